/** Sizes past which input is refused. */
export const LIMITS = {
  titleLength: 120,
  notesLength: 10_000,
  presetNameLength: 40,
  documentPages: 300,
} as const

/** The longer side, in pixels, of a stored thumbnail. */
export const THUMBNAIL_SIDE = 480
