// The app's mark, a phone before a screen with a laser dot, as boxes. The header and the icons draw it.
import { palettes } from './theme'

export interface MarkShape {
  x: number
  y: number
  width: number
  height: number
  corner: number
  color: string
}

const { accent, canvas, text } = palettes.paper

export const MARK_GRID = 28
export const MARK_TILE: MarkShape = { x: 0, y: 0, width: 28, height: 28, corner: 6, color: accent }
export const MARK_SHAPES: readonly MarkShape[] = [
  { x: 7, y: 6, width: 16, height: 11, corner: 1.5, color: canvas },
  { x: 16, y: 9, width: 4, height: 4, corner: 2, color: accent },
  { x: 4, y: 11, width: 9, height: 12, corner: 2.5, color: accent },
  { x: 5, y: 12, width: 7, height: 11, corner: 1.5, color: text },
]
