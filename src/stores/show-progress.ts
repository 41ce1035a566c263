// Saves where a show has got to, so that it can be resumed after the app is killed.
// A rehearsal saves only the talk's length: the real show starts as if it had never been.
import type { Repository } from '@/data/types'
import { currentSlide } from '@/lib/show/selectors'
import type { Show } from '@/lib/show/types'
import { reportFailure } from './toasts'

/** Long enough for the new slide to be painted first. */
const SAVE_DELAY_MS = 50

export interface ProgressSaver {
  note(show: Show): void
  /** Saves at once, with the position of a video that is still playing. */
  finish(show: Show): Promise<void>
}

export function createProgressSaver(repository: Repository): ProgressSaver {
  const saved = new Map<string, number>()
  let latest: Show
  let hasFailed = false
  let timer: ReturnType<typeof setTimeout> | undefined

  /** `key` is a video slide's id or the name of a column. */
  function isNew(key: string, value: number): boolean {
    const changed = saved.get(key) !== value
    saved.set(key, value)
    return changed
  }

  async function save(show: Show, includePlaying: boolean): Promise<void> {
    clearTimeout(timer)
    timer = undefined
    const playingId = show.videoState === 'playing' && !includePlaying && currentSlide(show).id
    const positions = Object.entries(show.videoPositions).filter(
      ([id, seconds]) => !show.rehearsal && id !== playingId && isNew(id, seconds),
    )
    const moved = !show.rehearsal && isNew('lastSlideIndex', show.index)
    const timed = isNew('talkMinutes', show.talkMinutes ?? 0)
    if (!moved && !timed && positions.length === 0) return

    const { presentationId, index: lastSlideIndex, talkMinutes } = show
    await repository
      .transaction(async ({ presentations, slides }) => {
        await presentations.update(presentationId, {
          ...(moved && { lastSlideIndex }),
          ...(timed && { talkMinutes }),
        })
        for (const [id, lastPositionSec] of positions) {
          const video = (await slides.getMany([id]))[0]?.video
          if (video) await slides.update(id, { video: { ...video, lastPositionSec } })
        }
      })
      .catch((error: unknown) => {
        hasFailed = true
        reportFailure('Your place in the show was not saved')(error)
      })
  }

  return {
    note(show) {
      if (!saved.has('talkMinutes')) saved.set('talkMinutes', show.talkMinutes ?? 0)
      latest = show
      timer ??= setTimeout(() => void save(latest, false), SAVE_DELAY_MS)
    },
    finish(show) {
      // What could not be saved gets one more try, rather than a message at every second of a video.
      if (hasFailed) saved.clear()
      return save(show, true)
    },
  }
}
