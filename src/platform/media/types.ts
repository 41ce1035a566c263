import type { Rect, Size } from '@/types/geometry'

/** A picture to write to app storage: a PNG if `target` ends in `.png`, else a JPEG. */
export interface PictureCopy {
  target: string
  /** The source is scaled down to this many pixels each way, before any `region` is cut. */
  maxSide: number
  region?: Rect
}

/** Reads images and videos in app storage. Each call rejects when the file cannot be shown. */
export interface Media {
  /** An image's size in pixels when upright, read without decoding it. */
  measureImage(file: string): Promise<Size>
  /** Writes an upright copy, and gives the copy's size. */
  copyImage(file: string, copy: PictureCopy): Promise<Size>
  /** The same for a video's first frame. */
  copyFirstFrame(file: string, copy: PictureCopy): Promise<Size>
}
