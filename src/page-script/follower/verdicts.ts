// Says whether this view shows what the leader's check describes.
import type { Sent } from '@/lib/mirror/wire'
import { isMoving, likeness } from '@/page-script/common/likeness'
import { mediaOfDocument } from '@/page-script/common/media'
import { clearTimeout, now, setTimeout } from '@/page-script/common/time'
import type { Pending } from './pending'

/**
 * How long a difference may last. An idle page has only the events that are queued already, a busy
 * one may answer an input a frame later here, and a player takes longer still to start.
 */
const PATIENCE = {
  idle: { tries: 2, gapMs: 1 },
  busy: { tries: 3, gapMs: 10 },
  media: { tries: 10, gapMs: 50 },
}
/** A player takes as long to stop. This outlasts the gap between two checks. */
const STOPPING_MS = 1500

export function compareChecks(
  pending: Pending,
  tell: (same: boolean) => void,
): (check: Sent<'check'>) => void {
  let misses = 0
  let movingUntil = 0
  let timer: number | undefined

  return function compare(check) {
    clearTimeout(timer)
    const media = mediaOfDocument()
    const same = media === check.media && check.digest !== null && check.digest === likeness(media)
    if (isMoving(check.media)) movingUntil = now() + STOPPING_MS
    const { tries, gapMs } =
      PATIENCE[now() < movingUntil ? 'media' : pending.any() ? 'busy' : 'idle']
    misses = same ? 0 : misses + 1
    if (same || misses >= tries) tell(same)
    else timer = setTimeout(() => compare(check), gapMs)
  }
}
