import type { Rect, Size } from './geometry'

/** Where a still picture comes from. It holds no words, so it may go to the output. */
export type PictureSource =
  | { kind: 'image'; file: string; thumbFile: string | null; size: Size }
  | {
      kind: 'pdfPage'
      file: string
      pageNumber: number
      /** Of `part`, in points. */
      size: Size
      /** The part of the page that is this picture: all of it, or a half. */
      part: Rect
    }

export type PageSource = Extract<PictureSource, { kind: 'pdfPage' }>

/**
 * A small picture for lists, the whole at output resolution, or a `region` of the source that
 * will be shown `width` device pixels wide.
 */
export type PictureWant = 'thumbnail' | 'full' | { region: Rect; width: number }

/** On stage now, about to be, in a list on screen, or wanted by nobody yet. */
export type Urgency = 'shown' | 'next' | 'listed' | 'background'

export interface Picture {
  /** For an image view. */
  uri: string
  /** In app storage. */
  file: string
  /** The part of the source that it shows, which may be more than was asked for. */
  region: Rect
}
