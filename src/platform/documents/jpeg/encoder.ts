// A baseline JPEG encoder for pages. A canvas takes as long over a slide's flat colour as over a
// photograph, and with it encoding was most of the work of an import.
import { AC, DC, header, quantizationSteps, scalesFor, ZIGZAG } from './tables'

export interface Pixels {
  /** Row by row, one value each: red in the lowest byte, then green and blue. */
  data: Uint32Array
  /** At most 16,384. */
  width: number
  height: number
}

export interface JpegEncoder {
  encode(pixels: Pixels): Uint8Array<ArrayBuffer>
  /** A quarter as wide and high, rounded up. */
  quarter(pixels: Pixels): Pixels
}

type Table = 'ZIGZAG' | 'DC_CODES' | 'AC_CODES' | 'SCALES' | 'STRIP' | 'OUTPUT'

/** What `assembly/index.ts` exports. */
interface Kernel extends Record<Table, WebAssembly.Global<'i32'>> {
  memory: WebAssembly.Memory
  startScan(): void
  encodeStrip(stride: number): void
  halveStrip(stride: number, rows: number): void
  endScan(): void
  takeOutput(): number
}

const TILE = 16
const END_OF_IMAGE = Uint8Array.of(0xff, 0xd9)

function join(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const whole = new Uint8Array(parts.reduce((length, part) => length + part.length, 0))
  let at = 0
  for (const part of parts) {
    whole.set(part, at)
    at += part.length
  }
  return whole
}

/** `quality` is from 0.5 to 1, and means what it does to a canvas. */
export function createJpegEncoder(wasm: WebAssembly.Module, quality: number): JpegEncoder {
  const kernel = new WebAssembly.Instance(wasm).exports as unknown as Kernel
  const { buffer } = kernel.memory
  const strip = new Uint32Array(buffer, kernel.STRIP.value)
  const output = new Uint8Array(buffer, kernel.OUTPUT.value)
  const [luma, chroma] = quantizationSteps(quality)
  new Uint8Array(buffer).set(ZIGZAG, kernel.ZIGZAG.value)
  new Int32Array(buffer, kernel.DC_CODES.value).set(DC.codes)
  new Int32Array(buffer, kernel.AC_CODES.value).set(AC.codes)
  new Float32Array(buffer, kernel.SCALES.value).set([luma, chroma, chroma].flatMap(scalesFor))

  /** Loads each strip in turn, filled out to whole tiles with the last row and column. */
  function forEachStrip(pixels: Pixels, work: (paddedWidth: number, top: number) => void): void {
    const { data, width, height } = pixels
    const paddedWidth = Math.ceil(width / TILE) * TILE
    for (let top = 0; top < height; top += TILE) {
      for (let row = 0, to = 0; row < TILE; row++, to += paddedWidth) {
        const from = Math.min(top + row, height - 1) * width
        strip.set(data.subarray(from, from + width), to)
        strip.fill(data[from + width - 1]!, to + width, to + paddedWidth)
      }
      work(paddedWidth, top)
    }
  }

  return {
    encode(pixels) {
      const parts = [Uint8Array.from(header(pixels.width, pixels.height, [luma, chroma]))]
      kernel.startScan()
      forEachStrip(pixels, (paddedWidth) => {
        kernel.encodeStrip(paddedWidth * 4)
        parts.push(output.slice(0, kernel.takeOutput()))
      })
      kernel.endScan()
      return join([...parts, output.slice(0, kernel.takeOutput()), END_OF_IMAGE])
    },

    quarter(pixels) {
      const [width, height] = [Math.ceil(pixels.width / 4), Math.ceil(pixels.height / 4)]
      const data = new Uint32Array(width * height)
      forEachStrip(pixels, (paddedWidth, top) => {
        kernel.halveStrip(paddedWidth * 4, TILE)
        kernel.halveStrip(paddedWidth * 2, TILE / 2)
        for (let row = 0; row < TILE / 4 && top / 4 + row < height; row++) {
          const from = (row * paddedWidth) / 4
          data.set(strip.subarray(from, from + width), (top / 4 + row) * width)
        }
      })
      return { data, width, height }
    },
  }
}
