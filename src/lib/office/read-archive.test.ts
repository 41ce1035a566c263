import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { pptxParts, zipOf } from '../../../e2e/driver/make-pptx'
import { readArchive } from './read-archive'

const read = (bytes) =>
  readArchive(bytes.length, async (offset, length) => bytes.slice(offset, offset + length))
const line = fc.string({ unit: 'grapheme' }).map((text) => text.replace(/\s+/g, ' ').trim())
const notes = fc.array(line).map((lines) => lines.join('\n').trim())

/** Overwrites the unpacked size that the archive's directory states for its last part. */
function stating(size, archive) {
  const bytes = Buffer.from(archive)
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24)
  return new Uint8Array(bytes)
}

test('slides come in show order, with their titles and only the notes’ body', async () => {
  const slides = fc.array(fc.record({ title: line, notes, hidden: fc.boolean() }), {
    minLength: 1,
    maxLength: 5,
  })
  await fc.assert(
    fc.asyncProperty(slides, async (written) => {
      expect(await read(zipOf(pptxParts(written)))).toEqual({ kind: 'pptx', slides: written })
    }),
    { numRuns: 30 },
  )
})

test('finds a Keynote preview, also in a zipped package', async () => {
  const pdf = new Uint8Array([1, 2, 3])
  expect(await read(zipOf({ 'Talk.key/QuickLook/Preview.pdf': pdf }))).toEqual({
    kind: 'preview',
    pdf,
  })
  expect(await read(zipOf({ 'Index/Document.iwa': pdf }))).toEqual({ kind: 'unknown' })
})

test('refuses an archive that unpacks past the limit, or past what it states', async () => {
  const archive = zipOf({ 'QuickLook/Preview.pdf': new Uint8Array(5_000_000) })
  expect(await read(stating(1_000_000_001, archive))).toEqual({ kind: 'tooLarge' })
  await expect(read(stating(10, archive))).rejects.toThrow()
})
