// What a touch on the presenter's own copy of the slide means. Lengths are in points.
import { clamp } from '@/lib/geometry/rect'
import type { Point, Rect, Size } from '@/types/geometry'

/** The strip at each side of the screen that a web page never gets. */
const EDGE_STRIP = 24
const SWIPE = { distance: 48, flickDistance: 16, flickSpeed: 500 }
const MAX_VIEW_ZOOM = 5

export type Turn = 'next' | 'prev'

/** The presenter's own magnification: a point `p` of the area is drawn at `p * scale + (x, y)`. */
export interface ViewZoom extends Point {
  scale: number
}

export const UNZOOMED: ViewZoom = { scale: 1, x: 0, y: 0 }

/** Keeps what was under `from` under `to`, without showing anything beyond the area. */
export function pinchView(
  start: ViewZoom,
  pinch: { from: Point; to: Point; scale: number },
  area: Size,
): ViewZoom {
  const scale = clamp(start.scale * pinch.scale, 1, MAX_VIEW_ZOOM)
  const grown = scale / start.scale
  return {
    scale,
    x: clamp(pinch.to.x - (pinch.from.x - start.x) * grown, area.width * (1 - scale), 0),
    y: clamp(pinch.to.y - (pinch.from.y - start.y) * grown, area.height * (1 - scale), 0),
  }
}

/** Where the frame is drawn in the area. */
export function frameInArea(area: Size, frame: Size, { scale, x, y }: ViewZoom): Rect {
  return {
    x: ((area.width - frame.width) / 2) * scale + x,
    y: ((area.height - frame.height) / 2) * scale + y,
    w: frame.width * scale,
    h: frame.height * scale,
  }
}

/** In fractions of the frame, and so beyond 0 to 1 on the black around it. */
export function framePoint(point: Point, frame: Rect): Point {
  return { x: (point.x - frame.x) / frame.w, y: (point.y - frame.y) / frame.h }
}

/** The parts of the screen that still turn slides while a page or a tool takes the frame. */
export function turningZones(area: Size, frame: Rect): Rect[] {
  const left = Math.max(frame.x, EDGE_STRIP)
  const right = Math.min(frame.x + frame.w, area.width - EDGE_STRIP)
  const bottom = frame.y + frame.h
  return [
    { x: 0, y: 0, w: left, h: area.height },
    { x: right, y: 0, w: area.width - right, h: area.height },
    { x: left, y: 0, w: right - left, h: frame.y },
    { x: left, y: bottom, w: right - left, h: area.height - bottom },
  ].filter(({ w, h }) => w > 0 && h > 0)
}

export function tapTurn(x: number, area: Size): Turn | null {
  if (x <= area.width / 4) return 'prev'
  return x >= (area.width * 3) / 4 ? 'next' : null
}

export function swipeTurn(moved: Point, speedX: number): Turn | null {
  const flicked = Math.abs(speedX) >= SWIPE.flickSpeed && speedX * moved.x > 0
  const needed = flicked ? SWIPE.flickDistance : SWIPE.distance
  if (Math.abs(moved.x) < Math.max(needed, Math.abs(moved.y))) return null
  return moved.x < 0 ? 'next' : 'prev'
}
