// What a stage draws. This is all that the output gets: it has no notes, title, error or address.
import type { FitMode, ToolPreset } from './deck'
import type { Point, Rect, Size } from './geometry'
import type { PictureSource } from './picture'

export type VideoStatus = 'cued' | 'playing' | 'paused' | 'ended'

export interface VideoContent {
  kind: 'video'
  file: string
  firstFrame: PictureSource | null
  size: Size
  loop: boolean
  status: VideoStatus
  positionSec: number
  /** Counts Restart and Stop, which move even the player that reports the position. */
  take: number
}

export type Content =
  | { kind: 'picture'; source: PictureSource }
  | { kind: 'page' }
  | VideoContent
  | { kind: 'placeholder' }

export type Highlight = Pick<ToolPreset, 'rect' | 'dimOpacity'>

/** Magnifies around a point of the frame, which stays where it is. */
export interface Zoom extends Point {
  scale: number
}

export interface Layer {
  /** The slide's id, or that of a link's page. For a web page it is also its `pageId`. */
  id: string
  content: Content
  crop: Rect | null
  highlight: Highlight | null
  zoom: Zoom | null
}

export interface SlideState {
  current: Layer
  /** Kept ready, out of sight and silent. */
  neighbours: Layer[]
  /** The frame's width over its height. */
  aspect: number
  fitMode: FitMode
  blank: boolean
}
