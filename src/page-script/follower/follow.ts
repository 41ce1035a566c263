// The script of the output's live view: it replays the leader's input, under guard, and checks itself.
import type { Boot, FromFollower, Sent, ToFollower } from '@/lib/mirror/wire'
import { fireEvent } from '@/page-script/common/events'
import { isField, writeField } from '@/page-script/common/fields'
import type { Line } from '@/page-script/common/line'
import { mediaOfDocument, ownPlayers, writePlayback } from '@/page-script/common/media'
import { nodeAt, scrollNode } from '@/page-script/common/paths'
import { seedRandom } from '@/page-script/common/random'
import { paintable } from '@/page-script/common/time'
import { shareAlarm } from './alarm'
import { awaitAnswers } from './answers'
import { keepMute, pretendPointerCapture, stayPut } from './manners'
import { guardNetwork } from './network'
import { guardSideDoors } from './side-doors'
import { keepStoragePrivate } from './storage'
import { compareChecks } from './verdicts'

/** The presenter only looks around with these, and the page may still be loading its player. */
const LOOKS = /move$|over$|out$|enter$|leave$|^wheel$/

/** False if this view has no such element. */
function replay(input: Sent<'input'>): boolean {
  const target = nodeAt(input.path)
  if (!(target instanceof Element) || target.localName !== input.tag) return false
  if (input.field && isField(target)) writeField(target, input.field)
  if (input.event === 'submit') (target as HTMLFormElement).requestSubmit()
  else fireEvent(target, input)
  return true
}

export function follow(
  line: Line<FromFollower, ToFollower>,
  { seed, hasMedia }: Extract<Boot, { role: 'follower' }>,
): void {
  // On Android the page's scripts may have run already, and hold an unguarded `fetch`.
  const late = document.scripts.length > 0
  const unsafe = (): void => line.send({ type: 'unsafe' })
  // A page that is live for its picture stays so through whatever else it cannot do.
  const refused = hasMedia ? () => undefined : unsafe
  const answers = hasMedia ? awaitAnswers() : null
  const seal = guardNetwork(answers, refused)
  // A video plays on without a frame or a picture beside it. A scene would be drawn wrong.
  const spoiled = (): void => void (mediaOfDocument() === 'webgl' && unsafe())
  const doors = hasMedia ? guardSideDoors(spoiled) : null
  const acted = shareAlarm(line.nested, () => {
    seal()
    doors?.shut()
  })
  const compare = compareChecks((same) => line.send({ type: 'verdict', same }))
  keepStoragePrivate()
  stayPut(refused)
  keepMute()
  pretendPointerCapture()
  if (!line.nested) seedRandom(seed)

  line.onReceive((message) => {
    switch (message.type) {
      case 'input':
        // Only a plain page's seal, which is the browser's own, holds against a late start.
        // A video does without input, since its state is sent.
        if (late && hasMedia) return spoiled()
        if (LOOKS.test(message.event)) seal()
        else acted()
        return (doors?.withoutWorkers(() => replay(message)) ?? replay(message)) || refused()
      case 'scroll': {
        const node = nodeAt(message.path)
        if (message.prompted && (message.x || message.y)) seal()
        return node && scrollNode(node, message)
      }
      case 'playback': {
        const player = ownPlayers()[message.index]
        // A player with no source yet is still loading itself, and must be left to.
        if (!player?.currentSrc && !player?.srcObject) return
        if (message.prompted) seal()
        return writePlayback(player, message.playback)
      }
      case 'response':
        return answers?.take(message)
      case 'check':
        return compare(message)
    }
  })
  void paintable().then(() => line.send({ type: 'ready' }))
}
