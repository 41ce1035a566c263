// Reports what the document is for, how its players stand, and a digest for the follower to match.
import { likeness } from '@/page-script/common/likeness'
import {
  mediaOfDocument,
  ownPlayers,
  PLAYBACK_EVENTS,
  readPlayback,
} from '@/page-script/common/media'
import { listen } from '@/page-script/common/roots'
import { paced, setInterval } from '@/page-script/common/time'
import { shareScrolls } from './scrolls'
import { holdsSecret } from './secrets'
import type { Leader } from './types'

const HEARTBEAT_MS = 1000

/** Gives the function that asks for a check after a change. */
export function reportChecks(leader: Leader, ready: Promise<void>): () => void {
  const replaying = (): boolean => leader.settings.replay !== 'off'
  const sendScrolls = shareScrolls(leader)

  function check(): void {
    if (replaying() && holdsSecret()) leader.send({ type: 'unsafe' })
    // The top document's check covers its frames.
    if (leader.nested) return
    const media = mediaOfDocument()
    if (replaying()) sendScrolls()
    if (replaying() || media !== 'none') {
      leader.send({ type: 'check', media, digest: replaying() ? likeness(media) : null })
    }
  }
  const checkSoon = paced(check)

  function report(): void {
    for (const [index, player] of replaying() ? ownPlayers().entries() : []) {
      const playback = readPlayback(player)
      leader.send({ type: 'playback', index, playback, prompted: leader.touched })
    }
    checkSoon()
  }

  // At once, so that the app knows what kind of page this is before it loads a follower.
  void ready.then(() => {
    check()
    setInterval(report, HEARTBEAT_MS)
    listen(PLAYBACK_EVENTS, report)
    leader.on('replay', report)
  })
  return () => replaying() && checkSoon()
}
