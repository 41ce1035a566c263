import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { placeSlide } from '@/lib/geometry/placement'
import { dragRect, lockFor, MIN_SIDE, reshapeRect, setMeasure, spanRect } from './rect-edit'

const between = (min, max) => fc.double({ min, max, noNaN: true })
const spread = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000)
const point = fc.record({ x: spread(-0.5, 1.5), y: spread(-0.5, 1.5) })
const source = fc.record({
  width: fc.integer({ min: 1, max: 9000 }),
  height: fc.integer({ min: 1, max: 9000 }),
})
const lock = fc.option(
  source.map((size) => lockFor(16 / 9, size)),
  { freq: 2 },
)
const reach = { x: 0.06, y: 0.1 }
const edit = fc.oneof(
  fc.tuple(point, point).map(
    ([from, to]) =>
      (rect, shape) =>
        dragRect(rect, { from, to, reach }, shape),
  ),
  fc.tuple(fc.constantFrom('x', 'y', 'w', 'h'), between(-10, 10)).map(
    ([measure, value]) =>
      (rect, shape) =>
        setMeasure(rect, measure, value, shape),
  ),
  fc.constant(reshapeRect),
)
const near = (rect) =>
  Object.fromEntries(Object.entries(rect).map(([key, value]) => [key, expect.closeTo(value, 9)]))

test('after any edits a rectangle is inside, at least 5% each way, and of its locked shape', async () => {
  await fc.assert(
    fc.property(lock, point, point, fc.array(edit), (shape, from, to, edits) => {
      let rect = spanRect(from, to, shape)
      for (const change of [(same) => same, ...edits]) {
        rect = change(rect, shape)
        expect(Math.min(rect.x, rect.y)).toBeGreaterThanOrEqual(0)
        expect(Math.max(rect.x + rect.w, rect.y + rect.h)).toBeLessThanOrEqual(1 + 1e-12)
        expect(Math.min(rect.w, rect.h)).toBeGreaterThanOrEqual(MIN_SIDE)
        if (shape) expect(rect.w / rect.h).toBeCloseTo(shape, 9)
      }
    }),
    { numRuns: 500 },
  )
})

test('a locked crop fills the output, whatever the slide’s shape', async () => {
  const ordinary = source.filter(({ width, height }) => width < 10 * height && height < 10 * width)
  await fc.assert(
    fc.property(ordinary, point, point, (size, from, to) => {
      const crop = spanRect(from, to, lockFor(4 / 3, size))
      const { window } = placeSlide(size, { aspect: 4 / 3, fitMode: 'fit', crop })
      expect(window).toEqual(near({ x: 0, y: 0, w: 1, h: 1 }))
    }),
  )
})

test('a drag moves from inside, resizes from a corner and draws from outside', () => {
  const rect = { x: 0.2, y: 0.2, w: 0.4, h: 0.4 }
  const dragged = ([x, y], to) =>
    dragRect(rect, { from: { x, y }, to: { x: to[0], y: to[1] }, reach }, null)
  expect(dragged([0.4, 0.4], [0.5, 2])).toEqual(near({ x: 0.3, y: 0.6, w: 0.4, h: 0.4 }))
  expect(dragged([0.22, 0.18], [0.12, 0.28])).toEqual(near({ x: 0.1, y: 0.3, w: 0.5, h: 0.3 }))
  expect(dragged([0.6, 0.6], [0.1, 0.1])).toEqual(near({ x: 0.1, y: 0.1, w: 0.1, h: 0.1 }))
  expect(dragged([0.9, 0.9], [0.7, 0.8])).toEqual(near({ x: 0.7, y: 0.8, w: 0.2, h: 0.1 }))
})

test('the smallest rectangle can still be moved by its middle', () => {
  const rect = { x: 0.5, y: 0.5, w: MIN_SIDE, h: MIN_SIDE }
  const drag = { from: { x: 0.525, y: 0.525 }, to: { x: 0.125, y: 0.525 }, reach }
  expect(dragRect(rect, drag, null)).toEqual(near({ ...rect, x: 0.1 }))
})
