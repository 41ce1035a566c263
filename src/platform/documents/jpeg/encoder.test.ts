import fs from 'node:fs'
import * as fc from 'fast-check'
import { decode } from 'jpeg-js'
import { beforeAll, expect, test } from 'vitest'
import { MAX_SIDE } from '@/lib/pictures/plan'
import { compileJpeg } from '../../../../scripts/compile-jpeg'
import { createJpegEncoder } from './encoder'

let jpeg

beforeAll(() => {
  jpeg = createJpegEncoder(new WebAssembly.Module(fs.readFileSync(compileJpeg())), 0.9)
}, 120_000)

const rgb = (r, g, b) => r | (g << 8) | (b << 16) | 0xff000000
const grey = (level) => rgb(level, level, level)
const channels = (pixel) => [pixel & 255, (pixel >> 8) & 255, (pixel >> 16) & 255]
const byte = fc.integer({ min: 0, max: 255 })
const side = fc.integer({ min: 1, max: 70 })

function picture(width, height, colourAt) {
  const data = new Uint32Array(width * height)
  return { width, height, data: data.map((_, i) => colourAt(i % width, Math.floor(i / width))) }
}

/** How far another decoder's reading is from the pixels, in levels out of 255. */
function errors(pixels) {
  const read = decode(jpeg.encode(pixels), { useTArray: true, tolerantDecoding: false })
  expect([read.width, read.height]).toEqual([pixels.width, pixels.height])
  let worst = 0
  let sum = 0
  pixels.data.forEach((pixel, index) => {
    channels(pixel).forEach((level, channel) => {
      const error = Math.abs(level - read.data[index * 4 + channel])
      worst = Math.max(worst, error)
      sum += error
    })
  })
  return { worst, mean: sum / pixels.data.length / 3 }
}

test('a flat colour of any size keeps its colour', () =>
  fc.assert(
    fc.property(side, side, byte, byte, byte, (width, height, r, g, b) => {
      expect(errors(picture(width, height, () => rgb(r, g, b))).worst).toBeLessThanOrEqual(3)
    }),
  ))

test('colour gradients keep their direction and hue', () =>
  fc.assert(
    fc.property(side, side, (width, height) => {
      const pixels = picture(width, height, (x, y) => rgb(x * 3, y * 2, 255 - x - y))
      expect(errors(pixels).mean).toBeLessThan(2.5)
    }),
  ))

test('one dark pixel anywhere on a white page is kept', () =>
  fc.assert(
    fc.property(fc.nat(36), fc.nat(20), (left, top) => {
      const pixels = picture(37, 21, (x, y) => grey(x === left && y === top ? 0 : 255))
      expect(errors(pixels).worst).toBeLessThan(40)
    }),
  ))

test('flat blocks of different colours side by side stay apart', () => {
  const colours = [rgb(255, 0, 0), rgb(0, 0, 255), rgb(255, 255, 255), rgb(0, 160, 0)]
  const pixels = picture(64, 32, (x, y) => colours[((x >> 3) + (y >> 3)) % 4])
  expect(errors(pixels).mean).toBeLessThan(3)
})

test('the hardest contrast at the greatest width is encoded whole', () => {
  let seed = 1
  const noise = () => ((seed = Math.imul(seed, 1664525) + 1013904223) < 0 ? 0 : 255)
  expect(errors(picture(MAX_SIDE, 33, () => grey(noise()))).mean).toBeLessThan(5)
})

test('a quarter is the mean of each square of four by four', () =>
  fc.assert(
    fc.property(side, side, (width, height) => {
      const colourAt = (x, y) => rgb(x * 3, y * 3, (x + y) % 2 ? 200 : 0)
      const small = jpeg.quarter(picture(width * 4, height * 4, (x, y) => colourAt(x % 80, y % 80)))
      expect([small.width, small.height]).toEqual([width, height])
      const misses = [...small.data].filter((pixel, index) => {
        const [x, y] = [(index % width) % 20, Math.floor(index / width) % 20]
        const wanted = [x * 12 + 4.5, y * 12 + 4.5, 100]
        return channels(pixel).some((level, channel) => Math.abs(level - wanted[channel]) > 2)
      })
      expect(misses).toEqual([])
    }),
  ))

test('a sliver still has a quarter', () => {
  expect(jpeg.quarter(picture(5, 1, () => grey(9)))).toEqual(picture(2, 1, () => grey(9)))
})
