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
