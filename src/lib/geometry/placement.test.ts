import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { frameSize, outputAspect, webViewport } from './frame'
import { placeSlide, toFrame, toSource, uncovers } from './placement'
import { boxStyle, nest, relativeTo, WHOLE } from './rect'

const FULL_HD = { width: 1920, height: 1080 }
const between = (min, max) =>
  fc.integer({ min: 0, max: 1e6 }).map((n) => min + ((max - min) * n) / 1e6)
const size = fc.record({ width: between(1, 15_000), height: between(1, 15_000) })
const point = fc.record({ x: between(0.001, 0.999), y: between(0.001, 0.999) })
const crop = fc
  .tuple(between(0.05, 1), between(0.05, 1), point)
  .map(([w, h, { x, y }]) => ({ x: x * (1 - w), y: y * (1 - h), w, h }))
const zoom = fc.tuple(point, between(1, 4)).map(([at, scale]) => ({ ...at, scale }))
const framing = fc.record({
  aspect: between(0.4, 3.6),
  fitMode: fc.constantFrom('fit', 'fill'),
  crop: fc.option(crop),
  zoom: fc.option(zoom),
})
const close = (numbers) =>
  Object.fromEntries(Object.entries(numbers).map(([key, n]) => [key, expect.closeTo(n, 6)]))

test('a half-wide, quarter-high crop of 720p is 3x between bars in fit and 6x in fill', () => {
  const source = { width: 1280, height: 720 }
  const rest = { aspect: 16 / 9, crop: { x: 0.1, y: 0.2, w: 0.5, h: 0.25 } }
  const fit = placeSlide(source, { ...rest, fitMode: 'fit' })
  expect(boxStyle(fit.content, FULL_HD)).toMatchObject(close({ width: 3840, height: 2160 }))
  expect(boxStyle(fit.window, FULL_HD)).toMatchObject(close({ left: 0, top: 270, height: 540 }))
  const fill = placeSlide(source, { ...rest, fitMode: 'fill' })
  expect(boxStyle(fill.content, FULL_HD)).toMatchObject(close({ width: 7680, height: 4320 }))
  expect(fill.window).toEqual(close(WHOLE))
  expect(fill.visible).toEqual(close({ x: 0.225, y: 0.2, w: 0.25, h: 0.25 }))
})

test('the scale is the formula’s, the same both ways, times the zoom', async () => {
  await fc.assert(
    fc.property(size, framing, (source, how) => {
      const { w, h } = how.crop ?? WHOLE
      const pick = how.fitMode === 'fit' ? Math.min : Math.max
      const scale = pick(how.aspect / (w * source.width), 1 / (h * source.height))
      const { content } = placeSlide(source, how)
      expect((content.w * how.aspect) / source.width / scale).toBeCloseTo(how.zoom?.scale ?? 1, 6)
      expect(content.h / source.height / scale).toBeCloseTo(how.zoom?.scale ?? 1, 6)
    }),
  )
})

test('fit shows exactly the crop, centred, and fill leaves no black', async () => {
  await fc.assert(
    fc.property(size, framing, (source, how) => {
      const { window, visible } = placeSlide(source, { ...how, zoom: null })
      if (how.fitMode === 'fit') expect(visible).toEqual(close(how.crop ?? WHOLE))
      else expect(window).toEqual(close(WHOLE))
      expect(window).toMatchObject(close({ x: (1 - window.w) / 2, y: (1 - window.h) / 2 }))
    }),
  )
})

test('a tap lands on the point that is drawn there, and never outside the crop', async () => {
  await fc.assert(
    fc.property(size, framing, point, (source, how, tap) => {
      const placement = placeSlide(source, how)
      const hit = toSource(placement, tap)
      if (!hit) return void expect(how.fitMode).toBe('fit')
      expect(toFrame(placement, { ...hit, w: 0, h: 0 })).toMatchObject(close(tap))
      const inCrop = relativeTo({ ...hit, w: 0, h: 0 }, how.crop ?? WHOLE)
      expect(Math.max(Math.abs(inCrop.x - 0.5), Math.abs(inCrop.y - 0.5))).toBeLessThan(0.500001)
    }),
  )
})

test('a zoom keeps the point under the pointer still, and always leaves some slide in sight', async () => {
  await fc.assert(
    fc.property(size, framing, zoom, (source, how, at) => {
      const before = toSource(placeSlide(source, { ...how, zoom: null }), at)
      const zoomed = placeSlide(source, { ...how, zoom: at })
      if (before) expect(toSource(zoomed, at)).toEqual(close(before))
      expect(zoomed.visible.w * zoomed.visible.h).toBeGreaterThan(0)
    }),
  )
})

test('relativeTo undoes nest', async () => {
  await fc.assert(
    fc.property(crop, crop, (a, b) => void expect(relativeTo(nest(a, b), b)).toEqual(close(a))),
  )
})

test('the frame has the format’s aspect and just fits its box', async () => {
  expect(frameSize(FULL_HD, outputAspect('4:3', FULL_HD))).toEqual(
    close({ width: 1440, height: 1080 }),
  )
  await fc.assert(
    fc.property(size, size, (box, display) => {
      const frame = frameSize(box, outputAspect('match', display))
      expect(frame.width / frame.height / (display.width / display.height)).toBeCloseTo(1, 6)
      expect(Math.max(frame.width / box.width, frame.height / box.height)).toBeCloseTo(1, 6)
    }),
  )
})

test('“match display” is 16:9 with no display, or one of no size', () => {
  expect(outputAspect('match', null)).toBe(16 / 9)
  expect(outputAspect('match', { width: 0, height: 0 })).toBe(16 / 9)
})

test('pages are laid out 1280 wide at the output’s aspect', () => {
  expect(['16:9', '16:10', '4:3'].map((format) => webViewport(outputAspect(format, null)))).toEqual(
    [720, 800, 960].map((height) => ({ width: 1280, height })),
  )
})

test('a wider or another crop uncovers the source; a closer one or a notch of zoom does not', () => {
  const at = (framing) => placeSlide(FULL_HD, { aspect: 16 / 9, fitMode: 'fit', ...framing })
  const [left, right] = [0, 0.5].map((x) => at({ crop: { x, y: 0, w: 0.5, h: 0.5 } }))
  const zoomed = (scale) => at({ zoom: { scale, x: 0, y: 0 } })
  expect([uncovers(left, at()), uncovers(left, right), uncovers(zoomed(4), at())]).not.toContain(
    false,
  )
  expect([uncovers(at(), left), uncovers(zoomed(1.25), at())]).not.toContain(true)
})
