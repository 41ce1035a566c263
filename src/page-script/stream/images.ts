// Streams each image as the leader got it, since a second request may be refused or answered otherwise.
import { findAll, isOnScreen, listen } from '@/page-script/common/roots'
import { cachedFile, pictureOf } from './bytes'
import type { Recording, Sweep } from './recording'

const MAX_SIDE = 2560
/** Images further away than this many screens are sent as a size alone, to keep their place. */
const AHEAD_SCREENS = 1

async function contentOf(image: HTMLImageElement): Promise<string> {
  const { currentSrc, naturalWidth, naturalHeight } = image
  if (currentSrc.startsWith('data:')) return currentSrc
  // A density in `srcset`, or a vector image, has more to show than its natural size.
  const detail = image.srcset || /\.svg\b/.test(currentSrc) ? 2 : 1
  const size = { width: naturalWidth * detail, height: naturalHeight * detail }
  const bytes =
    (await cachedFile(currentSrc)) ?? (await pictureOf(image, size, MAX_SIDE, 'image/webp'))
  // Another origin's image is left to the output to load, unless it is only there to be counted.
  return bytes ?? (naturalWidth > 1 ? currentSrc : '')
}

export function streamImages(recording: Recording): Sweep {
  async function send(image: HTMLImageElement): Promise<void> {
    const { currentSrc, naturalWidth: width, naturalHeight: height } = image
    if (!image.complete || width === 0) return
    const { run } = recording
    const picture = { kind: 'picture', id: recording.idOf(image)!, width, height } as const
    const near = isOnScreen(image, AHEAD_SCREENS)
    if (recording.isNews(image, 'size', `${width} ${height}`))
      recording.send({ ...picture, url: '' })
    if (!near || !recording.isNews(image, 'content', currentSrc)) return
    const url = await contentOf(image)
    if (recording.run === run && image.currentSrc === currentSrc)
      recording.send({ ...picture, url })
  }

  const sweep = (): Promise<void>[] => findAll<HTMLImageElement>('img').map(send)
  // The same address may give another picture when it is loaded again.
  listen(['load'], ({ target }) => target instanceof Image && recording.forget(target))
  recording.sweepOn(['load', 'scroll'], sweep)
  return sweep
}
