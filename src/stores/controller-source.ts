// Makes a gesture controller of any pointer device: motion points, a button clicks, the wheel zooms.
import { clamp } from '@/lib/geometry/rect'
import { MAX_ZOOM } from '@/lib/show/tools'
import type { Pointer, PointerSignal } from '@/platform/pointer/types'
import type { InputAction, InputSource } from '@/types/input'

const ZOOM_PER_NOTCH = 1.25

interface Surroundings {
  /** The zoom now, which also changes with the slide. */
  zoom: () => number
  /** The user asks for the pointer back. */
  onLeave: () => void
}

function actionOf(signal: Exclude<PointerSignal, { kind: 'leave' }>, zoom: number): InputAction {
  const at = { x: clamp(signal.x, 0, 1), y: clamp(signal.y, 0, 1) }
  if (signal.kind !== 'wheel') return { action: signal.kind === 'move' ? 'point' : 'click', ...at }
  return { action: 'zoom', scale: clamp(zoom * ZOOM_PER_NOTCH ** signal.steps, 1, MAX_ZOOM), ...at }
}

export function pointerSource(pointer: Pointer, { zoom, onLeave }: Surroundings): InputSource {
  return {
    listen({ onEvent, onConnection }) {
      const stopWatching = pointer.watchConnection(onConnection)
      const release = pointer.capture((signal) => {
        if (signal.kind === 'leave') return onLeave()
        onEvent({ ...actionOf(signal, zoom()), source: 'gesture', at: Date.now() })
      })
      return () => {
        release()
        stopWatching()
      }
    },
  }
}
