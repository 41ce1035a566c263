// The mouse on the desktop, and any controller that pairs as one.
import { isFromMouse } from '@/page-script/input/from-mouse'
import { want } from '@/platform/page-input/frames'
import type { Pointer, PointerSignal } from './types'

/** Chromium scrolls about this far for one notch of a wheel. */
const PIXELS_PER_NOTCH = 100
const TAKEN = [
  ...['pointerdown', 'pointermove', 'pointerup', 'wheel'],
  ...['mousedown', 'mousemove', 'mouseup', 'click', 'dblclick', 'contextmenu'],
]

function signalOf(event: MouseEvent): PointerSignal | null {
  const at = { x: event.clientX / innerWidth, y: event.clientY / innerHeight }
  if (event.type === 'pointermove') return { kind: 'move', ...at }
  if (event.type === 'pointerdown' && event.button === 0) return { kind: 'press', ...at }
  if (event.type === 'contextmenu') return { kind: 'leave' }
  if (event instanceof WheelEvent) {
    return { kind: 'wheel', steps: -event.deltaY / PIXELS_PER_NOTCH, ...at }
  }
  return null
}

export const pointer: Pointer = {
  capture(listener) {
    const listening = new AbortController()

    function take(event: Event): void {
      if (!isFromMouse(event)) return
      event.preventDefault()
      event.stopImmediatePropagation()
      const signal = signalOf(event as MouseEvent)
      if (signal) listener(signal)
    }

    for (const type of TAKEN) {
      addEventListener(type, take, { capture: true, passive: false, signal: listening.signal })
    }
    want({ mouse: true })
    return () => {
      listening.abort()
      want({ mouse: false })
    }
  },

  watchConnection(listener) {
    const query = matchMedia('(any-pointer: fine)')
    const report = (): void => listener(query.matches)
    report()
    query.addEventListener('change', report)
    return () => query.removeEventListener('change', report)
  },
}
