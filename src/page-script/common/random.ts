// Makes `Math.random` give the same numbers in both views. `crypto` is left as it is.

export const newSeed = (): number => Math.floor(Math.random() * 2 ** 32)

/** The public-domain sfc32 generator, with two draws for each number to fill a double. */
export function seedRandom(seed: number): void {
  let [a, b, c, count] = [0, seed, 0, 1]
  function draw(): number {
    const sum = (a + b + count++) | 0
    a = b ^ (b >>> 9)
    b = (c + (c << 3)) | 0
    c = (((c << 21) | (c >>> 11)) + sum) | 0
    return sum >>> 0
  }
  for (let warmUp = 0; warmUp < 12; warmUp++) draw()
  Math.random = () => ((draw() >>> 5) * 2 ** 26 + (draw() >>> 6)) / 2 ** 53
}
