// Writes blocks as the Huffman-coded data of a JPEG.
import { transform } from './transform'

/** The app fills these in; see `tables.ts`. */
export const ZIGZAG = memory.data(64)
export const DC_CODES = memory.data(256 * 4, 4)
export const AC_CODES = memory.data(256 * 4, 4)
export const SCALES = memory.data(3 * 256, 16)

/** Room for the worst that the widest strip can give. */
export const OUTPUT = memory.data(1 << 21)

const END_OF_BLOCK = 0x00
const SIXTEEN_ZEROS = 0xf0

/** By channel. Each block's level is written as a change from the one before. */
const LEVELS = memory.data(3 * 4, 4)
let end = OUTPUT
let pending: u64 = 0
let pendingBits: u32 = 0

function writeBits(value: u32, count: u32): void {
  pending = (pending << count) | value
  pendingBits += count
  while (pendingBits >= 8) {
    pendingBits -= 8
    const byte = u32(pending >> pendingBits) & 0xff
    // A zero after 0xff tells it from a marker.
    store<u16>(end, byte)
    end += byte === 0xff ? 2 : 1
  }
}

function writeSymbol(codes: usize, symbol: u32, value: i32): void {
  const size = 32 - clz(abs(value))
  const code = load<u32>(codes + (symbol | size) * 4)
  const bits = (value + (value >> 31)) & ((1 << size) - 1)
  writeBits(((code >> 5) << size) | bits, (code & 31) + size)
}

function writeLevel(channel: usize, level: i32): void {
  writeSymbol(DC_CODES, 0, level - load<i32>(LEVELS + channel * 4))
  store<i32>(LEVELS + channel * 4, level)
}

function frequency(block: usize, order: u32): i32 {
  return load<i32>(block + usize(load<u8>(ZIGZAG + order)) * 4)
}

/** A block whose samples all equal `sample`. */
export function writeFlatBlock(channel: usize, sample: f32): void {
  writeLevel(channel, i32(nearest(sample * 64 * load<f32>(SCALES + channel * 256))))
  writeSymbol(AC_CODES, END_OF_BLOCK, 0)
}

/** Uses up the block's samples. */
export function writeBlock(channel: usize, block: usize): void {
  transform(block, SCALES + channel * 256)
  writeLevel(channel, load<i32>(block))
  let present: u64 = 0
  for (let order: u32 = 1; order < 64; order++) {
    present |= u64(frequency(block, order) !== 0) << order
  }
  let last: u32 = 0
  for (; present !== 0; present &= present - 1) {
    const order = u32(ctz(present))
    let zeros = order - last - 1
    for (; zeros >= 16; zeros -= 16) writeSymbol(AC_CODES, SIXTEEN_ZEROS, 0)
    writeSymbol(AC_CODES, zeros << 4, frequency(block, order))
    last = order
  }
  if (last < 63) writeSymbol(AC_CODES, END_OF_BLOCK, 0)
}

export function startScan(): void {
  memory.fill(LEVELS, 0, 3 * 4)
  pendingBits = 0
  end = OUTPUT
}

/** Fills up the last byte. */
export function endScan(): void {
  writeBits(0x7f, 7)
}

/** How many bytes were written at `OUTPUT` since this was last called. */
export function takeOutput(): usize {
  const length = end - OUTPUT
  end = OUTPUT
  return length
}
