// Turns a drawn page into stored JPEGs.
import { JPEG_QUALITY } from '@/lib/pictures/plan'
import type { RenderOptions } from '@/platform/documents/types'
import { store } from './storage'

const JPEG = { type: 'image/jpeg', quality: JPEG_QUALITY }

function surface(): (width: number, height: number) => OffscreenCanvasRenderingContext2D {
  const canvas = new OffscreenCanvas(1, 1)
  // Pixels that only go to an encoder are best kept off the GPU.
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true })!
  return (width, height) => {
    if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height })
    return context
  }
}

const pageSurface = surface()
const thumbnailSurface = surface()

/** Takes its copy of the pixels before it returns. */
export async function storePictures(pixels: ImageData, options: RenderOptions): Promise<void> {
  const page = pageSurface(pixels.width, pixels.height)
  page.putImageData(pixels, 0, 0)
  const pictures = [{ target: options.target, canvas: page.canvas }]
  if (options.thumbnail) {
    const { target, width } = options.thumbnail
    const height = Math.max(1, Math.round((pixels.height * width) / pixels.width))
    const small = thumbnailSurface(width, height)
    small.imageSmoothingQuality = 'medium'
    small.drawImage(page.canvas, 0, 0, width, height)
    pictures.push({ target, canvas: small.canvas })
  }
  await Promise.all(
    pictures.map(async ({ target, canvas }) => store(target, await canvas.convertToBlob(JPEG))),
  )
}
