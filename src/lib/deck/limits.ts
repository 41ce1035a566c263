/** Sizes past which input is refused. */
export const LIMITS = {
  titleLength: 120,
  notesLength: 10_000,
  presetNameLength: 40,
  documentPages: 300,
  /** The desktop decodes a whole picture before it scales it down: this many take 1 GB. */
  imageMegapixels: 256,
} as const

/** The longer side, in pixels, of a stored thumbnail. */
export const THUMBNAIL_SIDE = 480

/** The Editor shows about this many slides when it opens. */
export const FIRST_LISTED = 12
