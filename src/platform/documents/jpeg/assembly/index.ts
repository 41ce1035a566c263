// The encoder's inner loops, in AssemblyScript for its SIMD. They work on a strip of 16 rows of
// RGBX pixels, whose length in bytes, `stride`, is a whole number of 16-pixel tiles.
import { writeBlock, writeFlatBlock } from './scan'

export { AC_CODES, DC_CODES, endScan, OUTPUT, SCALES, startScan, takeOutput, ZIGZAG } from './scan'

export const STRIP = memory.data(1 << 20, 16)

const LUMA = 0
const BLUE = 1
const RED = 2

const SAMPLES = memory.data(256, 16)
const RED_SAMPLES = memory.data(256, 16)

/** Weighs the channels of four pixels, by weights out of 2^15. */
function mix(pixels: v128, red: i32, green: i32, blue: i32): v128 {
  const redAndBlue = v128.and(pixels, i32x4.splat(0xff00ff))
  const sums = i32x4.add(
    i32x4.dot_i16x8_s(redAndBlue, i32x4.splat((blue << 16) | (red & 0xffff))),
    i32x4.dot_i16x8_s(i16x8.shr_u(pixels, 8), i32x4.splat(green & 0xffff)),
  )
  return f32x4.mul(f32x4.convert_i32x4_s(sums), f32x4.splat(1.0 / 32768))
}

function luma(pixels: v128): v128 {
  return f32x4.sub(mix(pixels, 9798, 19235, 3735), f32x4.splat(128))
}

function blueness(pixels: v128): v128 {
  return mix(pixels, -5529, -10855, 16384)
}

function redness(pixels: v128): v128 {
  return mix(pixels, 16384, -13720, -2664)
}

/** Four pixels, each the mean of a square of four, from two rows of eight. */
function halved(at: usize, stride: usize): v128 {
  const left = i8x16.avgr_u(v128.load(at), v128.load(at + stride))
  const right = i8x16.avgr_u(v128.load(at + 16), v128.load(at + stride + 16))
  return i8x16.avgr_u(
    v128.shuffle<i32>(left, right, 0, 2, 4, 6),
    v128.shuffle<i32>(left, right, 1, 3, 5, 7),
  )
}

function isFlat(block: usize, stride: usize, colour: v128): bool {
  let differences = i32x4.splat(0)
  for (let at = block; at < block + 8 * stride; at += stride) {
    const row = v128.or(v128.xor(v128.load(at), colour), v128.xor(v128.load(at + 16), colour))
    differences = v128.or(differences, row)
  }
  return !v128.any_true(differences)
}

/** Whether the tile is all one colour. */
function encodeLuma(tile: usize, stride: usize): bool {
  let oneColour = true
  for (let quarter: usize = 0; quarter < 4; quarter++) {
    const block = tile + (quarter >> 1) * 8 * stride + (quarter & 1) * 32
    const colour = v128.load32_splat(block)
    if (isFlat(block, stride, colour)) {
      oneColour = oneColour && load<u32>(block) === load<u32>(tile)
      writeFlatBlock(LUMA, f32x4.extract_lane(luma(colour), 0))
      continue
    }
    oneColour = false
    for (let part: usize = 0; part < 16; part++) {
      const pixels = v128.load(block + (part >> 1) * stride + (part & 1) * 16)
      v128.store(SAMPLES + part * 16, luma(pixels))
    }
    writeBlock(LUMA, SAMPLES)
  }
  return oneColour
}

export function encodeStrip(stride: usize): void {
  for (let tile = STRIP; tile < STRIP + stride; tile += 64) {
    if (encodeLuma(tile, stride)) {
      writeFlatBlock(BLUE, f32x4.extract_lane(blueness(v128.load(tile)), 0))
      writeFlatBlock(RED, f32x4.extract_lane(redness(v128.load(tile)), 0))
      continue
    }
    for (let part: usize = 0; part < 16; part++) {
      const pixels = halved(tile + (part >> 1) * 2 * stride + (part & 1) * 32, stride)
      v128.store(SAMPLES + part * 16, blueness(pixels))
      v128.store(RED_SAMPLES + part * 16, redness(pixels))
    }
    writeBlock(BLUE, SAMPLES)
    writeBlock(RED, RED_SAMPLES)
  }
}

/** Halves the strip's first `rows` both ways, in place. Its rows are then half as long. */
export function halveStrip(stride: usize, rows: usize): void {
  let to = STRIP
  for (let row = STRIP; row < STRIP + rows * stride; row += 2 * stride) {
    for (let at = row; at < row + stride; at += 32, to += 16) v128.store(to, halved(at, stride))
  }
}
