export interface Point {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

/** Fractions from 0 to 1 of the content, from its top left, unless a use says otherwise. */
export interface Rect {
  x: number
  y: number
  w: number
  h: number
}
