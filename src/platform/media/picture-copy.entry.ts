// The worker that scales and encodes one picture, which would hold up the app's thread.
import { JPEG_QUALITY } from '@/lib/pictures/plan'
import type { Size } from '@/types/geometry'
import { pixelBox } from './pixel-box'
import type { PictureCopy } from './types'

export type CopyRequest = PictureCopy & { source: Blob | ImageBitmap; natural: Size }
/** Null when the picture cannot be decoded. */
export type CopyReply = { bytes: ArrayBuffer; size: Size } | null

async function copy({ source, natural, target, maxSide, region }: CopyRequest): Promise<CopyReply> {
  const scale = Math.min(1, maxSide / Math.max(natural.width, natural.height))
  const bitmap = await createImageBitmap(source, {
    resizeWidth: Math.max(1, Math.round(natural.width * scale)),
    resizeHeight: Math.max(1, Math.round(natural.height * scale)),
    resizeQuality: 'high',
  })
  const { x, y, width, height } = pixelBox(bitmap, region)
  const canvas = new OffscreenCanvas(width, height)
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(bitmap, -x, -y)
  const type = target.endsWith('.png') ? 'image/png' : 'image/jpeg'
  const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY })
  return { bytes: await blob.arrayBuffer(), size: { width, height } }
}

self.onmessage = async ({ data }: MessageEvent<CopyRequest>) =>
  self.postMessage(await copy(data).catch(() => null))
