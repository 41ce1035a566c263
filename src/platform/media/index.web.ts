// Pictures on the desktop.
import { JPEG_QUALITY } from '@/lib/pictures/plan'
import { files } from '@/platform/files'
import { readBlob, writeBlob } from '@/platform/files/opfs'
import type { Size } from '@/types/geometry'
import { pixelBox } from './pixel-box'
import type { Media, PictureCopy } from './types'

async function save(source: ImageBitmapSource, natural: Size, copy: PictureCopy): Promise<Size> {
  const scale = Math.min(1, copy.maxSide / Math.max(natural.width, natural.height))
  const bitmap = await createImageBitmap(source, {
    resizeWidth: Math.max(1, Math.round(natural.width * scale)),
    resizeHeight: Math.max(1, Math.round(natural.height * scale)),
    resizeQuality: 'high',
  })
  const { x, y, width, height } = pixelBox(bitmap, copy.region)
  const canvas = new OffscreenCanvas(width, height)
  canvas.getContext('2d')?.drawImage(bitmap, -x, -y)
  bitmap.close()
  const type = copy.target.endsWith('.png') ? 'image/png' : 'image/jpeg'
  await writeBlob(copy.target, await canvas.convertToBlob({ type, quality: JPEG_QUALITY }))
  return { width, height }
}

async function load(
  element: HTMLImageElement | HTMLVideoElement,
  event: string,
  file: string,
): Promise<void> {
  element.src = await files.uri(file)
  return new Promise((resolve, reject) => {
    element.addEventListener(event, () => resolve())
    element.addEventListener('error', () => reject(new Error('The file did not load')))
  })
}

async function measureImage(file: string): Promise<Size> {
  const image = new Image()
  await load(image, 'load', file)
  return { width: image.naturalWidth, height: image.naturalHeight }
}

export const media: Media = {
  measureImage,
  copyImage: async (file, copy) => save(await readBlob(file), await measureImage(file), copy),

  async copyFirstFrame(file, copy) {
    const video = document.createElement('video')
    video.muted = true
    video.preload = 'auto'
    // The data is loaded a moment before its first frame can be read.
    const framed = new Promise((resolve) => video.requestVideoFrameCallback(resolve))
    try {
      await load(video, 'loadeddata', file)
      // With a codec that Chromium lacks, the sound still loads.
      if (video.videoWidth === 0) throw new Error('The video has no picture')
      await framed
      return await save(video, { width: video.videoWidth, height: video.videoHeight }, copy)
    } finally {
      video.removeAttribute('src')
      video.load()
    }
  },
}
