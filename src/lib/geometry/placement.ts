// Where a slide lands in the frame, and the way back for taps. Every view and the export use this.
import type { FitMode } from '@/types/deck'
import type { Point, Rect, Size } from '@/types/geometry'
import type { Zoom } from '@/types/stage'
import { clamp, contains, intersect, nest, relativeTo, WHOLE } from './rect'

export interface Framing {
  /** The frame's width over its height. */
  aspect: number
  fitMode: FitMode
  crop?: Rect | null
  zoom?: Zoom | null
}

export interface SlidePlacement {
  /** The whole source, in fractions of the frame. Under a crop it reaches far past the frame. */
  content: Rect
  /** The part of the frame that shows the source. The rest is black. */
  window: Rect
  /** The part of the source that shows there, in fractions of the source. */
  visible: Rect
}

function magnify(rect: Rect, zoom: Zoom | null | undefined): Rect {
  if (!zoom) return rect
  const { scale } = zoom
  // From a point on the black beside the slide, the slide would grow away out of the frame.
  const x = clamp(zoom.x, rect.x, rect.x + rect.w)
  const y = clamp(zoom.y, rect.y, rect.y + rect.h)
  return nest(rect, { x: x * (1 - scale), y: y * (1 - scale), w: scale, h: scale })
}

export function placeSlide(source: Size, { aspect, fitMode, crop, zoom }: Framing): SlidePlacement {
  const kept = crop ?? WHOLE
  const keptWidth = kept.w * source.width
  const keptHeight = kept.h * source.height
  const scale = (fitMode === 'fit' ? Math.min : Math.max)(aspect / keptWidth, 1 / keptHeight)
  const w = (keptWidth * scale) / aspect
  const h = keptHeight * scale
  const shown = magnify({ x: (1 - w) / 2, y: (1 - h) / 2, w, h }, zoom)
  const content = nest(relativeTo(WHOLE, kept), shown)
  const window = intersect(shown, WHOLE)
  return { content, window, visible: relativeTo(window, content) }
}

/** Of the part in sight, on each side: how far beyond it a browser has drawn a page. */
const DRAWN_MARGIN = 0.28

/** Whether `after` shows a part of the source that is well outside what `before` does. */
export function uncovers(before: SlidePlacement, after: SlidePlacement): boolean {
  const { x, y, w, h } = relativeTo(after.visible, before.visible)
  return Math.max(-x, -y, x + w - 1, y + h - 1) > DRAWN_MARGIN
}

/** The point of the source under a point of the frame. Null on the black around it. */
export function toSource({ content, window }: SlidePlacement, point: Point): Point | null {
  if (!contains(window, point)) return null
  return { x: (point.x - content.x) / content.w, y: (point.y - content.y) / content.h }
}

/** Where a rectangle of the source is in the frame. */
export function toFrame({ content }: SlidePlacement, rect: Rect): Rect {
  return nest(rect, content)
}
