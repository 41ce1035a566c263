// An `OutputDisplay` for tests, which records what it is given to render.
import type { Size } from '@/types/geometry'
import type { SlideState } from '@/types/stage'
import { createOutputDisplay, type OutputDisplay } from './output-display'

export interface RecordingDisplay extends OutputDisplay {
  rendered: (SlideState | null)[]
  isHeld(): boolean
  /** Null unplugs. */
  plug(size: Size | null): void
}

export function createRecordingDisplay(): RecordingDisplay {
  const rendered: (SlideState | null)[] = []
  const listeners = new Set<() => void>()
  let size: Size | null = null
  let held = false

  function change(nextSize: Size | null, nextHeld: boolean): void {
    const before = held && size
    size = nextSize
    held = nextHeld
    if (before !== (held && size) && (before || size)) listeners.forEach((listener) => listener())
  }

  const display = createOutputDisplay(
    {
      current: () => (held && size ? { size, pixelRatio: 1 } : null),
      subscribe(listener) {
        listeners.add(listener)
        return () => listeners.delete(listener)
      },
      hold: () => change(size, true),
      release: () => change(size, false),
    },
    (state) => rendered.push(state),
  )
  return { ...display, rendered, isHeld: () => held, plug: (next) => change(next, held) }
}
