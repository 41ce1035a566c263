import type { ComponentType, ReactElement } from 'react'
import type { Size } from '@/types/geometry'

export interface DisplayInfo {
  /** In the units that styles use inside the portal. */
  size: Size
  /** Display pixels per such unit. */
  pixelRatio: number
}

/** What a platform lends to `OutputDisplay`: a black window on the external display. */
export interface DisplayWindow {
  /** The display's window while one is held, else null. */
  current(): DisplayInfo | null
  /** Fires when `current` changes. Returns the function that stops listening. */
  subscribe(listener: () => void): () => void
  /** Takes the display, now or whenever one is plugged in, until `release`. */
  hold(): void
  release(): void
  /** Opens the window from a press. Null on phones, where plugging in does that. */
  open: (() => Promise<void>) | null
  /** Draws its one child in the window. Mount it only while `current` is set. */
  Portal: ComponentType<{ children: ReactElement }>
}
