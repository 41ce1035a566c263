// The tables of baseline JPEG, after annex K of ITU-T T.81, and the header that declares them.
const range = (length: number): number[] => Array.from({ length }, (_, index) => index)
const diagonal = (index: number): number => (index >> 3) + (index & 7)

/** The order in which a block's 64 frequencies are written. */
export const ZIGZAG = Uint8Array.from(
  range(64).sort((a, b) => diagonal(a) - diagonal(b) || (diagonal(a) % 2 ? a - b : b - a)),
)

// prettier-ignore
const LUMA_STEPS = [
  16, 11, 10, 16,  24,  40,  51,  61,   12, 12, 14, 19,  26,  58,  60,  55,
  14, 13, 16, 24,  40,  57,  69,  56,   14, 17, 22, 29,  51,  87,  80,  62,
  18, 22, 37, 56,  68, 109, 103,  77,   24, 35, 55, 64,  81, 104, 113,  92,
  49, 64, 78, 87, 103, 121, 120, 101,   72, 92, 95, 98, 112, 100, 103,  99,
]
const CHROMA_CORNER = [
  [17, 18, 24, 47],
  [18, 21, 26, 66],
  [24, 26, 56],
  [47, 66],
]
const CHROMA_STEPS = range(64).map((index) => CHROMA_CORNER[index >> 3]?.[index & 7] ?? 99)

/** Luma's and chroma's steps, scaled as libjpeg does for a quality from 0.5 to 1. */
export function quantizationSteps(quality: number): [luma: number[], chroma: number[]] {
  const scaled = (steps: number[]): number[] =>
    steps.map((step) => Math.max(1, Math.round(step * (2 - 2 * quality))))
  return [scaled(LUMA_STEPS), scaled(CHROMA_STEPS)]
}

/** What to multiply each frequency by: this divides by its step and by the transform's own gain. */
export function scalesFor(steps: number[]): number[] {
  const gain = (line: number): number => (line ? Math.SQRT2 * Math.cos((line * Math.PI) / 16) : 1)
  return steps.map((step, index) => 1 / (step * 8 * gain(index >> 3) * gain(index & 7)))
}

interface HuffmanTable {
  /** As the header gives it: the number of codes of each length, then the symbols. */
  declaration: number[]
  /** By symbol: its code, above five bits that hold the code's length. */
  codes: Int32Array
}

/** `symbolsByLength[n]` have codes of n + 1 bits. */
function huffmanTable(symbolsByLength: number[][]): HuffmanTable {
  const codes = new Int32Array(256)
  let code = 0
  symbolsByLength.forEach((symbols, index) => {
    for (const symbol of symbols) codes[symbol] = (code++ << 5) | (index + 1)
    code *= 2
  })
  const counts = range(16).map((index) => symbolsByLength[index]?.length ?? 0)
  return { declaration: [...counts, ...symbolsByLength.flat()], codes }
}

/** A symbol is a value's size in bits. An unchanged level, by far the commonest, takes one bit. */
export const DC = huffmanTable([[0], [], [], [1, 2, 3, 4, 5, 6, 7], [8], [9], [10], [11]])

/** A symbol is a run of zeros, then the next value's size, in four bits each. */
// prettier-ignore
const COMMON_AC = [
  [], [0x01, 0x02], [0x03], [0x00, 0x04, 0x11], [0x05, 0x12, 0x21], [0x31, 0x41],
  [0x06, 0x13, 0x51, 0x61], [0x07, 0x22, 0x71], [0x14, 0x32, 0x81, 0x91, 0xa1],
  [0x08, 0x23, 0x42, 0xb1, 0xc1], [0x15, 0x52, 0xd1, 0xf0], [0x24, 0x33, 0x62, 0x72], [], [], [0x82],
]
const RARE_AC = range(256).filter(
  (symbol) => symbol % 16 >= 1 && symbol % 16 <= 10 && !COMMON_AC.flat().includes(symbol),
)
export const AC = huffmanTable([...COMMON_AC, RARE_AC])

/** Everything before the data of a YCbCr picture whose chroma is halved both ways. */
export function header(width: number, height: number, steps: number[][]): number[] {
  const word = (value: number): number[] => [value >> 8, value & 0xff]
  const segment = (marker: number, body: number[]): number[] =>
    word(marker).concat(word(body.length + 2), body)
  return [
    word(0xffd8),
    segment(0xffe0, [0x4a, 0x46, 0x49, 0x46, 0, 1, 1, 0, 0, 1, 0, 1, 0, 0]), // JFIF 1.1
    ...steps.map((table, id) => segment(0xffdb, [id, ...ZIGZAG.map((index) => table[index]!)])),
    segment(0xffc0, [8, ...word(height), ...word(width), 3, 1, 0x22, 0, 2, 0x11, 1, 3, 0x11, 1]),
    segment(0xffc4, [0x00, ...DC.declaration]),
    segment(0xffc4, [0x10, ...AC.declaration]),
    segment(0xffda, [3, 1, 0, 2, 0, 3, 0, 0, 63, 0]),
  ].flat()
}
