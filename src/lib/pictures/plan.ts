// Which drawing of a PDF page answers a wish for a picture: its pixels and its name in the cache.
import { THUMBNAIL_SIDE } from '@/lib/deck/limits'
import { clamp, WHOLE } from '@/lib/geometry/rect'
import type { Rect, Size } from '@/types/geometry'
import type { PageSource, PictureWant } from '@/types/picture'

/** Pixels on the longer side of a page's kept picture. */
export const PAGE_SIDE = 1920
export const JPEG_QUALITY = 0.9

/** No drawing is larger, whatever the page or the display: 48 MB while it is made. */
export const MAX_PIXELS = 12_000_000
export const MAX_SIDE = 8192

/** Details snap outward to this grid, so that nearly equal views share one drawing. */
const GRID = 240
/** A picture may be stretched this far before a sharper one is drawn. */
const STRETCH = 1.05

const DETAIL = 'detail-'

export const isDetailName = (name: string): boolean => name.startsWith(DETAIL)

export interface Drawing {
  /** The file's name in the document's cache. */
  name: string
  /** The part of the source that it shows. */
  region: Rect
  width: number
}

function baseName({ pageNumber, part }: PageSource): string {
  return part.w === 1 && part.h === 1 ? `${pageNumber}` : `${pageNumber}-${gridName(part)}`
}

function gridName({ x, y, w, h }: Rect): string {
  return [x, y, w, h].map((share) => Math.round(share * GRID)).join('_')
}

function widthAt(size: Size, longerSide: number): number {
  return Math.max(1, Math.round((longerSide * size.width) / Math.max(size.width, size.height)))
}

function snapSpan(start: number, length: number): [start: number, length: number] {
  const from = clamp(Math.floor(start * GRID + 1e-6), 0, GRID - 1)
  const to = clamp(Math.ceil((start + length) * GRID - 1e-6), from + 1, GRID)
  return [from / GRID, (to - from) / GRID]
}

export function pageDrawing(source: PageSource): Drawing {
  const width = widthAt(source.size, PAGE_SIDE)
  return { name: `${baseName(source)}.jpg`, region: WHOLE, width }
}

export function thumbnailDrawing(source: PageSource): Drawing {
  const width = widthAt(source.size, THUMBNAIL_SIDE)
  return { name: `${baseName(source)}-small.jpg`, region: WHOLE, width }
}

/** Null when the page's own picture is sharp enough for `want`. */
export function detailDrawing(source: PageSource, want: PictureWant): Drawing | null {
  if (typeof want === 'string') return null
  const [x, w] = snapSpan(want.region.x, want.region.w)
  const [y, h] = snapSpan(want.region.y, want.region.h)
  const aspect = (source.size.width * w) / (source.size.height * h)
  const widest = Math.min(MAX_SIDE, MAX_SIDE * aspect, Math.sqrt(MAX_PIXELS * aspect))
  const width = Math.min(Math.round((want.width * w) / want.region.w), Math.floor(widest))
  if (!(width > Math.max(1, pageDrawing(source).width * w * STRETCH))) return null
  const region = { x, y, w, h }
  return { name: `${DETAIL}${baseName(source)}-${gridName(region)}-${width}.jpg`, region, width }
}
