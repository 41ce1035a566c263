type InputOrigin = 'touch' | 'keyboard' | 'clicker' | 'gesture'

/** `x` and `y` are fractions of the output frame; `scale` is the zoom, from 1 to 4. */
export type InputAction =
  | { action: 'next' | 'prev' | 'first' | 'last' | 'blank' }
  | { action: 'point' | 'click'; x: number; y: number }
  | { action: 'zoom'; scale: number; x: number; y: number }

export type InputEvent = InputAction & { source: InputOrigin; at: number }

/** A hands-free controller. */
export interface InputSource {
  /** Returns the function that stops listening. */
  listen(listener: {
    onEvent: (event: InputEvent) => void
    onConnection: (connected: boolean) => void
  }): () => void
}
