// Arithmetic on rectangles that are given in fractions of another.
import type { Point, Rect, Size } from '@/types/geometry'

export const WHOLE: Rect = { x: 0, y: 0, w: 1, h: 1 }

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value))

export function contains(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= rect.x + rect.w && y >= rect.y && y <= rect.y + rect.h
}

/** Has no area where the two do not meet. */
export function intersect(a: Rect, b: Rect): Rect {
  const x = Math.max(a.x, b.x)
  const y = Math.max(a.y, b.y)
  const w = Math.max(0, Math.min(a.x + a.w, b.x + b.w) - x)
  const h = Math.max(0, Math.min(a.y + a.h, b.y + b.h) - y)
  return { x, y, w, h }
}

/** Takes `inner`, in fractions of `outer`, to the units of `outer`. */
export function nest(inner: Rect, outer: Rect): Rect {
  return {
    x: outer.x + inner.x * outer.w,
    y: outer.y + inner.y * outer.h,
    w: inner.w * outer.w,
    h: inner.h * outer.h,
  }
}

/** The inverse of `nest`: gives `rect` in fractions of `outer`. */
export function relativeTo(rect: Rect, outer: Rect): Rect {
  return {
    x: (rect.x - outer.x) / outer.w,
    y: (rect.y - outer.y) / outer.h,
    w: rect.w / outer.w,
    h: rect.h / outer.h,
  }
}

type BoxStyle = Size & { position: 'absolute'; left: number; top: number }

/** The style that puts a view at a box that is given in points. */
export function placed({ x, y, w, h }: Rect): BoxStyle {
  return { position: 'absolute', left: x, top: y, width: w, height: h }
}

/** The style that puts a view at `rect` in a parent of that size. */
export function boxStyle(rect: Rect, parent: Size): BoxStyle {
  return placed(nest(rect, { x: 0, y: 0, w: parent.width, h: parent.height }))
}
