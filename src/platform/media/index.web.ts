// Pictures on the desktop.
import { files } from '@/platform/files'
import { readBlob, writeBlob } from '@/platform/files/opfs'
import type { Size } from '@/types/geometry'
import type { CopyReply, CopyRequest } from './picture-copy.entry'
import type { Media, PictureCopy } from './types'

/** Each picture has a worker of its own, whose end gives the memory back. */
async function save(source: Blob | ImageBitmap, natural: Size, copy: PictureCopy): Promise<Size> {
  const worker = new Worker('/scripts/picture-copy.js')
  const reply = await new Promise<CopyReply>((resolve) => {
    worker.onmessage = ({ data }: MessageEvent<CopyReply>) => resolve(data)
    worker.onerror = () => resolve(null)
    worker.postMessage({ ...copy, source, natural } satisfies CopyRequest)
  })
  worker.terminate()
  if (!reply) throw new Error('The picture could not be read')
  await writeBlob(copy.target, new Blob([reply.bytes]))
  return reply.size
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
      const size = { width: video.videoWidth, height: video.videoHeight }
      return await save(await createImageBitmap(video), size, copy)
    } finally {
      video.removeAttribute('src')
      video.load()
    }
  },
}
