// Turns a drawn page into JPEGs.
import { JPEG_QUALITY } from '@/lib/pictures/plan'
import { noteGarbage } from './garbage'

function createContext(): OffscreenCanvasRenderingContext2D {
  // The pixels go straight to the encoder, so a trip to the GPU would only cost time.
  return new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true })!
}

const [page, half, small] = [createContext(), createContext(), createContext()]

function resize(
  { canvas }: OffscreenCanvasRenderingContext2D,
  width: number,
  height: number,
): void {
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height })
}

async function toJpeg({ canvas }: OffscreenCanvasRenderingContext2D): Promise<ArrayBuffer> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })
  noteGarbage(blob.size)
  return blob.arrayBuffer()
}

/** The pixels are copied before this returns. */
export function encodePage(pixels: ImageData): Promise<ArrayBuffer> {
  resize(page, pixels.width, pixels.height)
  page.putImageData(pixels, 0, 0)
  return toJpeg(page)
}

/** A copy of the page that was encoded last, at about a quarter of its width. */
export function encodeThumbnail(width: number): Promise<ArrayBuffer> {
  const height = Math.max(1, Math.round((page.canvas.height * width) / page.canvas.width))
  // Halving twice is as smooth as the canvas's better scaling, which is slower and fills a cache.
  resize(half, 2 * width, 2 * height)
  half.drawImage(page.canvas, 0, 0, 2 * width, 2 * height)
  resize(small, width, height)
  small.drawImage(half.canvas, 0, 0, width, height)
  return toJpeg(small)
}
