// A locked PDF for tests, by the format's oldest scheme: 40-bit RC4.
import { createHash } from 'node:crypto'
import { PDFHexString, PDFRawStream, PDFStream } from 'pdf-lib'
import { numberedPdf, temporaryFile } from './make-pdf'

const PADDING = Buffer.from(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
  'hex',
)
const PERMISSIONS = Buffer.from('fcffffff', 'hex')

const md5 = (...parts: Uint8Array[]): Buffer =>
  createHash('md5').update(Buffer.concat(parts)).digest()
const hex = (bytes: Uint8Array): PDFHexString => PDFHexString.of(Buffer.from(bytes).toString('hex'))

/** Node no longer offers this cipher. */
function rc4(key: Uint8Array, data: Uint8Array): Uint8Array {
  const state = Array.from({ length: 256 }, (_, index) => index)
  let j = 0
  function stir(i: number, extra: number): number {
    j = (j + state[i]! + extra) % 256
    ;[state[i], state[j]] = [state[j]!, state[i]!]
    return state[(state[i]! + state[j]!) % 256]!
  }
  for (let i = 0; i < 256; i++) stir(i, key[i % key.length]!)
  j = 0
  return data.map((byte, index) => byte ^ stir((index + 1) % 256, 0))
}

/** Gives the path of a numbered PDF that opens only with `password`. */
export async function makeLockedPdf(pageCount: number, password: string): Promise<string> {
  const pdf = await numberedPdf(pageCount)
  await pdf.flush()
  const { context } = pdf
  const [id, owner] = [Buffer.alloc(16, 1), Buffer.alloc(32, 2)]
  const padded = Buffer.concat([Buffer.from(password), PADDING], 32)
  const key = md5(padded, owner, PERMISSIONS, id).subarray(0, 5)

  for (const [reference, object] of context.enumerateIndirectObjects()) {
    if (!(object instanceof PDFStream)) continue
    const number = Buffer.alloc(5)
    number.writeUInt16LE(reference.objectNumber)
    const sealed = rc4(md5(key, number).subarray(0, 10), object.getContents())
    context.assign(reference, PDFRawStream.of(object.dict, sealed))
  }
  const user = rc4(key, Uint8Array.from(PADDING))
  context.trailerInfo.Info = undefined
  context.trailerInfo.ID = context.obj([hex(id), hex(id)])
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O: hex(owner), U: hex(user) }),
  )
  return temporaryFile('locked.pdf', await pdf.save({ useObjectStreams: false }))
}
