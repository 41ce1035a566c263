// Gives a document its part in the mirror: the leader on the phone, or a follower on the output.
import type { Boot } from '@/lib/mirror/wire'
import { lineTo } from './common/line'
import { watchRoots } from './common/roots'
import { watchCanvases } from './common/media'
import { follow } from './follower/follow'
import { lead } from './leader/lead'
import type { Connection } from './surface'

export function startMirror(connection: Connection): void {
  const boot: Boot = JSON.parse(connection.boot)
  watchRoots()
  watchCanvases()
  if (boot.role === 'leader') lead(lineTo(connection), connection.noteGesture)
  if (boot.role === 'follower') follow(lineTo(connection), boot)
}
