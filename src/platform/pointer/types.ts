/** `x` and `y` are fractions of the window that the pointer is in. */
export type PointerSignal =
  | { kind: 'move' | 'press'; x: number; y: number }
  /** `steps` is in wheel notches, positive away from the user. */
  | { kind: 'wheel'; steps: number; x: number; y: number }
  /** The secondary button, on a device where a mouse may be the only way to work the app. */
  | { kind: 'leave' }

/** Mice and the controllers that pair as mice. Each function returns the one that undoes it. */
export interface Pointer {
  /** Takes the device's motion, buttons and wheel from the app's views. Touches are left alone. */
  capture(listener: (signal: PointerSignal) => void): () => void
  /** Reports at once, then on each change, whether such a device is there. */
  watchConnection(listener: (connected: boolean) => void): () => void
}
