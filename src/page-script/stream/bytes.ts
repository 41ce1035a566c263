// Gets the bytes of what the leader has already loaded or drawn, with no request of its own.
import { toDataUrl } from '@/page-script/common/data-urls'
import type { Size } from '@/types/geometry'

const MAX_FILE_BYTES = 4_000_000
const QUALITY = 0.9

/** Taken before it is wrapped, so that these reads are not shared as the page's own. */
const fetch = window.fetch.bind(window)

/** Null unless the browser's cache has it. Only the page's own origin can be asked like that. */
export async function cachedFile(
  url: string,
  cache: RequestCache = 'only-if-cached',
): Promise<string | null> {
  if (!url.startsWith(`${location.origin}/`)) return null
  try {
    const response = await fetch(url, { cache, mode: 'same-origin' })
    const blob = await response.blob()
    return response.ok && blob.size <= MAX_FILE_BYTES ? await toDataUrl(blob) : null
  } catch {
    return null
  }
}

/** Null for a picture from another origin, or a protected one. */
export async function pictureOf(
  source: CanvasImageSource,
  { width, height }: Size,
  maxSide: number,
  type: 'image/png' | 'image/webp' | 'image/jpeg',
): Promise<string | null> {
  const scale = Math.min(1, maxSide / Math.max(width, height))
  const canvas = new OffscreenCanvas(Math.ceil(width * scale), Math.ceil(height * scale))
  try {
    canvas.getContext('2d')!.drawImage(source, 0, 0, canvas.width, canvas.height)
    return await toDataUrl(await canvas.convertToBlob({ type, quality: QUALITY }))
  } catch {
    return null
  }
}
