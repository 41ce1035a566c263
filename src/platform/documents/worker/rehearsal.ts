// A made-up page with what slides usually hold. The browser optimises WebAssembly only after it
// has run for a while, so drawing this during the choice of a file makes the first real pages fast.
import { encodePage } from './encode'
import type { ReadableFile } from './storage'

const SIDE = 320

const CONTENT = `
  q 400 0 0 300 20 20 cm /Photo Do Q  q 400 0 0 300 300 120 cm /Overlay Do Q
  0.2 0.4 0.8 rg 500 20 m 900 40 900 200 600 300 c B
  BT /Sans 24 Tf 26 TL 40 500 Td ${'(Sphinx of black quartz, judge my vow: 0123456789) Tj T* '.repeat(12)} ET`

async function deflate(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer> {
  const stream = new Blob([bytes]).stream().pipeThrough(new CompressionStream('deflate'))
  return new Response(stream).arrayBuffer()
}

/** It has no table of offsets and no stream lengths; PDFium works those out. */
export async function rehearsalPdf(): Promise<ReadableFile> {
  const data = new Uint32Array(SIDE * SIDE).map(
    (_, index) => ((index % SIDE) * 0x030201) | 0xff000000,
  )
  const flat = await deflate(new Uint8Array(data.buffer))
  const image = (entries: string, bytes: BlobPart): BlobPart[] => [
    `<</Subtype/Image/Width ${SIDE}/Height ${SIDE}/BitsPerComponent 8${entries}>>stream\n`,
    bytes,
    '\nendstream',
  ]
  const objects: BlobPart[][] = [
    ['<</Type/Catalog/Pages 2 0 R>>'],
    ['<</Type/Pages/Count 1/Kids[3 0 R]>>'],
    [
      '<</Type/Page/Parent 2 0 R/MediaBox[0 0 960 540]/Contents 4 0 R/Resources<<',
      '/Font<</Sans<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>',
      '/XObject<</Photo 5 0 R/Overlay 6 0 R>>>>>>',
    ],
    [`<<>>stream\n${CONTENT}\nendstream`],
    image(
      '/ColorSpace/DeviceRGB/Filter/DCTDecode',
      await encodePage(new ImageData(new Uint8ClampedArray(data.buffer), SIDE)),
    ),
    image('/ColorSpace/DeviceRGB/Filter/FlateDecode/SMask 7 0 R', flat),
    image('/ColorSpace/DeviceGray/Filter/FlateDecode', flat),
  ]
  const body = objects.flatMap((parts, index) => [`${index + 1} 0 obj\n`, ...parts, '\nendobj\n'])
  const file = new Blob(['%PDF-1.7\n', ...body, 'trailer<</Root 1 0 R>>\n%%EOF'])
  const bytes = new Uint8Array(await file.arrayBuffer())
  return {
    getSize: () => bytes.length,
    read(into, { at }) {
      const part = bytes.subarray(at, at + into.length)
      into.set(part)
      return part.length
    },
    close: () => undefined,
  }
}
