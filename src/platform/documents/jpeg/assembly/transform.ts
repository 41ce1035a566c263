// The cosine transform of an 8 x 8 block of floats, four columns at a time, by the factorisation
// of Arai, Agui and Nakajima. It leaves each frequency too large by a factor that `scales` takes out.
const ROW = 32
const COS_2: f32 = 0.9238795
const COS_4: f32 = 0.7071068
const COS_6: f32 = 0.3826834

const HALFWAY = memory.data(256, 16)

function times(values: v128, factor: f32): v128 {
  return f32x4.mul(values, f32x4.splat(factor))
}

/** Stores four rows of four as columns. */
function storeTurned(to: usize, a: v128, b: v128, c: v128, d: v128): void {
  const abLow = v128.shuffle<f32>(a, b, 0, 4, 1, 5)
  const abHigh = v128.shuffle<f32>(a, b, 2, 6, 3, 7)
  const cdLow = v128.shuffle<f32>(c, d, 0, 4, 1, 5)
  const cdHigh = v128.shuffle<f32>(c, d, 2, 6, 3, 7)
  v128.store(to, v128.shuffle<f64>(abLow, cdLow, 0, 2))
  v128.store(to + ROW, v128.shuffle<f64>(abLow, cdLow, 1, 3))
  v128.store(to + 2 * ROW, v128.shuffle<f64>(abHigh, cdHigh, 0, 2))
  v128.store(to + 3 * ROW, v128.shuffle<f64>(abHigh, cdHigh, 1, 3))
}

/** A row plus its mirror image across the block's middle. */
function sum(from: usize, row: usize): v128 {
  return f32x4.add(v128.load(from + row * ROW), v128.load(from + (7 - row) * ROW))
}

function gap(from: usize, row: usize): v128 {
  return f32x4.sub(v128.load(from + row * ROW), v128.load(from + (7 - row) * ROW))
}

/** Transforms four columns of `from` into four rows of `to`. */
function pass(from: usize, to: usize): void {
  const ends = f32x4.add(sum(from, 0), sum(from, 3))
  const middles = f32x4.add(sum(from, 1), sum(from, 2))
  const slope = f32x4.sub(sum(from, 0), sum(from, 3))
  const turn = times(f32x4.add(slope, f32x4.sub(sum(from, 1), sum(from, 2))), COS_4)

  const outerGaps = f32x4.add(gap(from, 0), gap(from, 1))
  const innerGaps = f32x4.add(gap(from, 2), gap(from, 3))
  const middleGaps = times(f32x4.add(gap(from, 1), gap(from, 2)), COS_4)
  const high = f32x4.add(gap(from, 0), middleGaps)
  const low = f32x4.sub(gap(from, 0), middleGaps)
  const outer = f32x4.add(times(outerGaps, COS_2), times(innerGaps, COS_6))
  const inner = f32x4.sub(times(innerGaps, COS_2), times(outerGaps, COS_6))

  storeTurned(
    to,
    f32x4.add(ends, middles),
    f32x4.add(high, outer),
    f32x4.add(slope, turn),
    f32x4.sub(low, inner),
  )
  storeTurned(
    to + 16,
    f32x4.sub(ends, middles),
    f32x4.add(low, inner),
    f32x4.sub(slope, turn),
    f32x4.sub(high, outer),
  )
}

/** Turns samples into whole-numbered frequencies, in place. */
export function transform(block: usize, scales: usize): void {
  pass(block, HALFWAY)
  pass(block + 16, HALFWAY + 4 * ROW)
  pass(HALFWAY, block)
  pass(HALFWAY + 16, block + 4 * ROW)
  // Adding 1.5 * 2^23 rounds a float and leaves the whole number in its low bits.
  const rounder = f32x4.splat(12582912)
  for (let at: usize = 0; at < 256; at += 16) {
    const scaled = f32x4.mul(v128.load(block + at), v128.load(scales + at))
    v128.store(block + at, i32x4.sub(f32x4.add(scaled, rounder), rounder))
  }
}
