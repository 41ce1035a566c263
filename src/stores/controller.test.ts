import { beforeEach, expect, test, vi } from 'vitest'
import { scriptedSource } from '@/lib/input/scripted-source'
import { DISCONNECTED, followSource, LASER_REST_MS } from './controller'
import { pointerSource } from './controller-source'
import { dismissToast, useToast } from './toasts'

beforeEach(() => {
  vi.useFakeTimers()
  dismissToast()
})

function follow(script) {
  const actions = []
  return { actions, stop: followSource(scriptedSource(script), (action) => actions.push(action)) }
}

test('a controller’s events reach the show, and its laser goes out when it rests', () => {
  const script = [
    { action: 'point', x: 0.2, y: 0.3, at: 10 },
    { action: 'click', x: 0.2, y: 0.3, at: 20 },
    { action: 'zoom', scale: 2, x: 0.2, y: 0.3, at: 30 },
  ]
  const { actions } = follow(script)
  vi.advanceTimersByTime(LASER_REST_MS)
  expect(actions).toEqual(script.map((step) => ({ ...step, source: 'gesture' })))
  vi.advanceTimersByTime(30)
  expect(actions.slice(3)).toEqual([{ action: 'pointEnd' }])
})

test('only the loss of a controller that was there shows the toast', () => {
  const { actions } = follow([false, true, false].map((connected, at) => ({ connected, at })))
  vi.advanceTimersByTime(1)
  expect(useToast.getState().toast).toBe(null)
  vi.advanceTimersByTime(1)
  expect(useToast.getState().toast.text).toBe(DISCONNECTED)
  expect(actions).toEqual([{ action: 'pointEnd' }])
})

test('stopping puts the laser out and ends the events', () => {
  const { actions, stop } = follow([{ action: 'point', x: 0, y: 0, at: 10 }])
  stop()
  vi.runAllTimers()
  expect(actions).toEqual([{ action: 'pointEnd' }])
})

test('a pointer device points, clicks, and zooms from 1x to 4x', () => {
  let signal
  const release = vi.fn()
  const onLeave = vi.fn()
  const pointer = {
    capture: (listener) => ((signal = listener), release),
    watchConnection: () => () => undefined,
  }
  const events = []
  const stop = pointerSource(pointer, { zoom: () => 2, onLeave }).listen({
    onEvent: (event) => events.push(event),
    onConnection: vi.fn(),
  })
  signal({ kind: 'move', x: -0.1, y: 0.5 })
  signal({ kind: 'press', x: 0.4, y: 0.5 })
  for (const steps of [1, 40, -40]) signal({ kind: 'wheel', steps, x: 0.4, y: 0.5 })
  signal({ kind: 'leave' })
  stop()
  expect(events).toMatchObject([
    { action: 'point', x: 0, y: 0.5, source: 'gesture' },
    { action: 'click', x: 0.4, y: 0.5 },
    ...[2.5, 4, 1].map((scale) => ({ action: 'zoom', scale })),
  ])
  expect(onLeave).toHaveBeenCalledOnce()
  expect(release).toHaveBeenCalledOnce()
})
