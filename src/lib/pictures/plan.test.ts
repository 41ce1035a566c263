import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { WHOLE } from '@/lib/geometry/rect'
import {
  detailDrawing,
  isDetailName,
  MAX_PIXELS,
  MAX_SIDE,
  pageDrawing,
  thumbnailDrawing,
} from './plan'

const page = (width, height, part = WHOLE) => ({
  kind: 'pdfPage',
  file: 'files/a.pdf',
  pageNumber: 7,
  size: { width, height },
  part,
})
const slide = page(960, 540)

test('a page is 1920 pixels on its longer side, whatever its size in points', () => {
  const pages = [slide, page(612, 792), page(14_400, 14_400), page(1, 14_400)]
  expect(pages.map((source) => pageDrawing(source).width)).toEqual([1920, 1484, 1920, 1])
  expect(thumbnailDrawing(slide).width).toBe(480)
})

test('the halves of a page never share a file with each other or with the whole', () => {
  const parts = [WHOLE, { x: 0, y: 0, w: 0.5, h: 1 }, { x: 0.5, y: 0, w: 0.5, h: 1 }]
  const names = parts
    .map((part) => page(960, 540, part))
    .flatMap((source) => [
      pageDrawing(source).name,
      thumbnailDrawing(source).name,
      detailDrawing(source, { region: WHOLE, width: 3840 }).name,
    ])
  expect(new Set(names).size).toBe(9)
  expect(names.filter(isDetailName)).toHaveLength(3)
})

test('a detail is drawn only where the page’s own picture would be stretched', () => {
  const quarter = { x: 0.5, y: 0.25, w: 0.25, h: 0.25 }
  expect(detailDrawing(slide, { region: WHOLE, width: 1920 })).toBeNull()
  expect(detailDrawing(slide, { region: quarter, width: 480 })).toBeNull()
  expect(detailDrawing(slide, { region: quarter, width: 1920 })).toMatchObject({
    region: quarter,
    width: 1920,
  })
  expect(detailDrawing(slide, { region: WHOLE, width: 3840 }).width).toBe(3840)
})

test('a view with no area asks for no detail', () => {
  expect(detailDrawing(slide, { region: { x: 0, y: 0, w: 0, h: 0 }, width: 0 })).toBeNull()
})

test('a detail covers what was asked for, inside the page and the pixel limits', () => {
  const share = (min, max) => fc.double({ min, max, noNaN: true })
  const span = share(0.001, 1).chain((size) => fc.tuple(share(0, 1 - size), fc.constant(size)))
  const points = fc.integer({ min: 3, max: 14_400 })
  const pixels = fc.integer({ min: 1, max: 100_000 })
  return fc.assert(
    fc.property(points, points, span, span, pixels, (width, height, [x, w], [y, h], wanted) => {
      const detail = detailDrawing(page(width, height), { region: { x, y, w, h }, width: wanted })
      if (!detail) return
      const { region } = detail
      expect(Math.max(region.x - x, region.y - y)).toBeLessThan(1e-6)
      expect(Math.max(x + w - region.x - region.w, y + h - region.y - region.h)).toBeLessThan(1e-6)
      expect(Math.max(region.x + region.w, region.y + region.h)).toBeLessThan(1 + 1e-6)
      const tall = (detail.width * height * region.h) / (width * region.w)
      expect(detail.width * tall).toBeLessThan(MAX_PIXELS + 1)
      expect(Math.max(detail.width, tall)).toBeLessThan(MAX_SIDE + 1)
    }),
  )
})
