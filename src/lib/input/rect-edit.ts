// Drawing, moving and resizing a crop or a highlight. Every result lies inside the content and is
// at least the least size.
import { clamp, WHOLE } from '@/lib/geometry/rect'
import type { Point, Rect, Size } from '@/types/geometry'

/** The least width and height, as a fraction of the content. */
export const MIN_SIDE = 0.05

/** A rectangle's `w` over its `h` while its shape is locked; null while it is free. */
export type Lock = number | null

/** Each of `x` and `y` is 0 for the left or top, and 1 for the right or bottom. */
export const CORNERS: readonly Point[] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
]

/** The lock that gives a rectangle on `content` the output's aspect, or the nearest that fits. */
export function lockFor(aspect: number, content: Size): number {
  return clamp((aspect * content.height) / content.width, MIN_SIDE, 1 / MIN_SIDE)
}

export function hasShape(rect: Rect, lock: number): boolean {
  return Math.abs(rect.w / rect.h / lock - 1) < 0.01
}

type Sides = Pick<Rect, 'w' | 'h'>

/** Sides near to `wanted`, no larger than `room` unless the least size needs more. */
function sides(wanted: Sides, room: Sides, lock: Lock): Sides {
  const side = (length: number, most: number, least: number): number =>
    Math.max(least, Math.min(length, most))
  if (lock === null) {
    return { w: side(wanted.w, room.w, MIN_SIDE), h: side(wanted.h, room.h, MIN_SIDE) }
  }
  const least = MIN_SIDE * Math.max(1, lock)
  const w = side(Math.max(wanted.w, wanted.h * lock), Math.min(room.w, room.h * lock), least)
  return { w: Math.min(w, 1), h: clamp(w / lock, MIN_SIDE, 1) }
}

function moveRect(rect: Rect, by: Point): Rect {
  return { ...rect, x: clamp(rect.x + by.x, 0, 1 - rect.w), y: clamp(rect.y + by.y, 0, 1 - rect.h) }
}

const inside = (rect: Rect): Rect => moveRect(rect, { x: 0, y: 0 })

/** The rectangle dragged out from `from`, which stays a corner, towards `to`. */
export function spanRect(from: Point, to: Point, lock: Lock): Rect {
  const start = { x: clamp(from.x, 0, 1), y: clamp(from.y, 0, 1) }
  const leftward = to.x < start.x
  const upward = to.y < start.y
  const { w, h } = sides(
    { w: Math.abs(to.x - start.x), h: Math.abs(to.y - start.y) },
    { w: leftward ? start.x : 1 - start.x, h: upward ? start.y : 1 - start.y },
    lock,
  )
  return inside({ x: start.x - (leftward ? w : 0), y: start.y - (upward ? h : 0), w, h })
}

/** Sets one measure. Under a lock the other side follows. */
export function setMeasure(rect: Rect, measure: keyof Rect, value: number, lock: Lock): Rect {
  if (measure === 'x' || measure === 'y') return inside({ ...rect, [measure]: value })
  const wanted = { ...(lock === null ? rect : { w: 0, h: 0 }), [measure]: value }
  return inside({ ...rect, ...sides(wanted, WHOLE, lock) })
}

/** The locked shape around the same centre, covering as much as before where it can. */
export function reshapeRect(rect: Rect, lock: Lock): Rect {
  const { w, h } = sides(rect, WHOLE, lock)
  return inside({ x: rect.x + (rect.w - w) / 2, y: rect.y + (rect.h - h) / 2, w, h })
}

function cornerOf(rect: Rect, corner: Point): Point {
  return { x: rect.x + corner.x * rect.w, y: rect.y + corner.y * rect.h }
}

/**
 * What a drag from `from` to `to` makes of `rect`: it resizes from within `reach` of a corner,
 * moves from inside, and draws anew from outside.
 */
export function dragRect(
  rect: Rect | null,
  drag: { from: Point; to: Point; reach: Point },
  lock: Lock,
): Rect {
  const { from, to, reach } = drag
  if (!rect) return spanRect(from, to, lock)
  const by = { x: to.x - from.x, y: to.y - from.y }
  const within = { x: (from.x - rect.x) / rect.w, y: (from.y - rect.y) / rect.h }
  const corner = { x: within.x < 0.5 ? 0 : 1, y: within.y < 0.5 ? 0 : 1 }
  const held = cornerOf(rect, corner)
  const onCorner = Math.abs(from.x - held.x) <= reach.x && Math.abs(from.y - held.y) <= reach.y
  const offCentre = Math.max(Math.abs(within.x - 0.5), Math.abs(within.y - 0.5))
  // The middle always moves, or a small rectangle would be all corners.
  if (onCorner && offCentre > 0.25) {
    const opposite = cornerOf(rect, { x: 1 - corner.x, y: 1 - corner.y })
    return spanRect(opposite, { x: held.x + by.x, y: held.y + by.y }, lock)
  }
  return offCentre <= 0.5 ? moveRect(rect, by) : spanRect(from, to, lock)
}
