// The importers of images and videos. Each file is decoded now, so that it cannot fail on stage.
import { LIMITS, THUMBNAIL_SIDE } from '@/lib/deck/limits'
import { copyExtension, extensionOf, titleFromFileName } from '@/lib/deck/file-names'
import { refuseWith } from '@/lib/errors'
import { PAGE_SIDE } from '@/lib/pictures/plan'
import { media } from '@/platform/media'
import { whenAborted } from './abort'
import type { Importer } from './types'

/** Twice the width of a full HD output, so that a crop still has pixels to show. */
const KEPT_SIDE = 4096
/** An image of more pixels takes so much memory that it is not decoded beside another such. */
const HUGE_PIXELS = 25e6
const DECODE_LIMIT_MS = 30_000

const badImage = refuseWith(
  'This image cannot be shown: it is damaged, or in a format that this device cannot read. Save it as JPEG or PNG.',
)
const badVideo = refuseWith(
  'This video cannot be played: it is damaged, or in a format that this device cannot read. Save it as MP4 (H.264).',
)

/** A decoder may stall without a word, and the deck's other files wait behind this one. */
function unlessStalled<T>(decoding: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, DECODE_LIMIT_MS, new Error('The decoder stalled.'))
    void whenAborted(signal).then(reject)
    decoding.finally(() => clearTimeout(timer)).then(resolve, reject)
  })
}

export const importImage: Importer = async (file, task) => {
  let sourceRef = await task.copyIn(extensionOf(file))
  let size = await media.measureImage(sourceRef).catch(badImage)
  if (size.width * size.height > LIMITS.imageMegapixels * 1e6) {
    throw new Error(`This image is over ${LIMITS.imageMegapixels} megapixels. Scale it down first.`)
  }
  if (size.width * size.height > HUGE_PIXELS) await task.awaitTurn()
  if (Math.max(size.width, size.height) > KEPT_SIDE) {
    const target = task.newFile(copyExtension(sourceRef))
    size = await media.copyImage(sourceRef, { target, maxSide: KEPT_SIDE }).catch(badImage)
    sourceRef = target
  }
  const thumbRef = task.newFile(copyExtension(sourceRef))
  await media.copyImage(sourceRef, { target: thumbRef, maxSide: THUMBNAIL_SIDE }).catch(badImage)
  await task.addSlides([
    { type: 'image', title: titleFromFileName(file.name), sourceRef, thumbRef, size },
  ])
}

export const importVideo: Importer = async (file, task) => {
  const sourceRef = await task.copyIn(extensionOf(file))
  const [stillRef, thumbRef] = [task.newFile('jpg'), task.newFile('jpg')]
  const still = media.copyFirstFrame(sourceRef, { target: stillRef, maxSide: PAGE_SIDE })
  const size = await unlessStalled(still, task.signal).catch(badVideo)
  await media.copyImage(stillRef, { target: thumbRef, maxSide: THUMBNAIL_SIDE })
  const video = { autoplay: false, loop: false, advanceAtEnd: false, lastPositionSec: 0 }
  await task.addSlides([
    {
      type: 'video',
      title: titleFromFileName(file.name),
      sourceRef,
      stillRef,
      thumbRef,
      size,
      video,
    },
  ])
}
