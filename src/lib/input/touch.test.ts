import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { frameSize } from '@/lib/geometry/frame'
import { contains } from '@/lib/geometry/rect'
import {
  frameInArea,
  framePoint,
  pinchView,
  swipeTurn,
  tapTurn,
  turningZones,
  UNZOOMED,
} from './touch'

const side = fc.integer({ min: 200, max: 1400 })
const area = fc.record({ width: side, height: side })
const fraction = fc.integer({ min: 0, max: 999 }).map((n) => (n + 0.37) / 1000)
const spot = fc.record({ x: fraction, y: fraction })
const within = ({ width, height }, { x, y }) => ({ x: x * width, y: y * height })

test('a page gets its frame less 24 points at each side, and every other point turns slides', async () => {
  await fc.assert(
    fc.property(area, spot, fc.constantFrom(4 / 3, 16 / 9), (size, at, aspect) => {
      const frame = frameInArea(size, frameSize(size, aspect), UNZOOMED)
      const point = within(size, at)
      const forPage = contains(frame, point) && point.x > 24 && point.x < size.width - 24
      const zones = turningZones(size, frame).filter((zone) => contains(zone, point))
      expect(zones).toHaveLength(forPage ? 0 : 1)
    }),
    { numRuns: 1000 },
  )
})

test('spreading two fingers keeps the same point of the slide between them', async () => {
  await fc.assert(
    fc.property(area, spot, fc.double({ min: 1, max: 9, noNaN: true }), (size, at, scale) => {
      const frame = frameSize(size, 16 / 9)
      const from = within(size, at)
      const view = pinchView(UNZOOMED, { from, to: from, scale }, size)
      const before = framePoint(from, frameInArea(size, frame, UNZOOMED))
      const after = framePoint(from, frameInArea(size, frame, view))
      expect(after).toEqual({ x: expect.closeTo(before.x), y: expect.closeTo(before.y) })
      expect(pinchView(view, { from, to: { x: 0, y: 0 }, scale: 0.01 }, size)).toEqual({
        scale: 1,
        x: expect.closeTo(0),
        y: expect.closeTo(0),
      })
    }),
  )
})

test('the outer quarters turn, and so does a long or quick sideways swipe', () => {
  const screen = { width: 400, height: 800 }
  expect([99, 101, 299, 301].map((x) => tapTurn(x, screen))).toEqual(['prev', null, null, 'next'])
  expect(swipeTurn({ x: -60, y: 10 }, 0)).toBe('next')
  expect(swipeTurn({ x: 20, y: 0 }, 900)).toBe('prev')
  expect(swipeTurn({ x: 20, y: 0 }, 100)).toBe(null)
  expect(swipeTurn({ x: 20, y: 0 }, -900)).toBe(null)
  expect(swipeTurn({ x: -60, y: 200 }, -900)).toBe(null)
})
