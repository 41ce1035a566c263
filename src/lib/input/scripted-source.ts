// The test version of a gesture controller: it replays a list.
import type { InputAction, InputSource } from '@/types/input'

/** `at` is in milliseconds from the start of listening. */
export type ScriptStep = (InputAction | { connected: boolean }) & { at: number }

export function scriptedSource(script: readonly ScriptStep[]): InputSource {
  return {
    listen({ onEvent, onConnection }) {
      const play = (step: ScriptStep): void =>
        'connected' in step ? onConnection(step.connected) : onEvent({ ...step, source: 'gesture' })
      const timers = script.map((step) => setTimeout(() => play(step), step.at))
      return () => timers.forEach(clearTimeout)
    },
  }
}
