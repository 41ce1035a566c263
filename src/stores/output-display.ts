// The external display as a show sees it, written once over the window that each platform lends.
import type { DisplayWindow } from '@/platform/output-display/types'
import type { Size } from '@/types/geometry'
import type { SlideState } from '@/types/stage'

type DisplayEvent = { type: 'display-added'; size: Size } | { type: 'display-removed' }

export interface OutputDisplay {
  /** Holds the display, now or whenever one is plugged in. It is black until `render`. */
  connect(): void
  /** Undoes one `connect`. After the last, the system has the display again. */
  disconnect(): void
  /** Null is black. */
  render(slideState: SlideState | null): void
  /**
   * `display-added` also comes when the size changes, and at once if a display is there.
   * Returns the function that stops listening.
   */
  listen(listener: (event: DisplayEvent) => void): () => void
}

export function createOutputDisplay(
  window: Pick<DisplayWindow, 'current' | 'subscribe' | 'hold' | 'release'>,
  render: OutputDisplay['render'],
): OutputDisplay {
  let holders = 0
  return {
    connect() {
      if (holders++ === 0) window.hold()
    },
    disconnect() {
      if (--holders === 0) window.release()
    },
    render,
    listen(listener) {
      const report = (): void => {
        const size = window.current()?.size
        listener(size ? { type: 'display-added', size } : { type: 'display-removed' })
      }
      if (window.current()) report()
      return window.subscribe(report)
    },
  }
}
