// The script of the output's live view: it replays the leader's input, under guard, and checks itself.
import type { Boot, FromFollower, Sent, ToFollower } from '@/lib/mirror/wire'
import { fireEvent } from '@/page-script/common/events'
import { isField, writeField } from '@/page-script/common/fields'
import type { Line } from '@/page-script/common/line'
import { ownPlayers, writePlayback } from '@/page-script/common/media'
import { nodeAt, scrollNode } from '@/page-script/common/paths'
import { seedRandom } from '@/page-script/common/random'
import { paintable } from '@/page-script/common/time'
import { shareAlarm } from './alarm'
import { awaitAnswers } from './answers'
import { hideEmptyFrames, keepMute, pretendPointerCapture, stayPut } from './manners'
import { guardNetwork } from './network'
import { watchPending } from './pending'
import { keepStoragePrivate } from './storage'
import { compareChecks } from './verdicts'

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
  let stopped = false
  function refused(): void {
    if (!stopped) line.send({ type: 'unsafe' })
    stopped = true
    hideEmptyFrames()
  }
  // On Android the page's scripts may have run already, and started a worker that no guard reaches.
  if (document.scripts.length > 0) refused()
  const answers = hasMedia ? awaitAnswers(refused) : null
  const seal = shareAlarm(line.nested, guardNetwork(answers, refused))
  const pending = watchPending()
  const compare = compareChecks(pending, (same) => line.send({ type: 'verdict', same }))
  keepStoragePrivate()
  stayPut(refused)
  keepMute()
  pretendPointerCapture()
  if (!line.nested) seedRandom(seed)

  line.onReceive((message) => {
    switch (message.type) {
      case 'input':
        seal()
        return stopped || replay(message) || refused()
      case 'scroll': {
        const node = nodeAt(message.path)
        if (message.prompted && (message.x || message.y)) seal()
        // The page hears of it at its next frame.
        pending.add()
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
