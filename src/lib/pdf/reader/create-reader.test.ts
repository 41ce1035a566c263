import fs from 'node:fs/promises'
import * as fc from 'fast-check'
import { degrees, PDFDocument, PDFHexString, PDFName, PDFString } from 'pdf-lib'
import { expect, test } from 'vitest'
import { createPdfReader } from './create-reader'

const maps = (name) => fs.readFile(`node_modules/pdfjs-dist/cmaps/${name}.bcmap`)

/** `draw` gets the document and its blank pages. */
async function readerOf(count, draw, size = [800, 400]) {
  const pdf = await PDFDocument.create()
  const pages = Array.from({ length: count }, () => pdf.addPage(size))
  draw(pdf, pages)
  const bytes = await pdf.save({ useObjectStreams: false })
  const reads = []
  const read = async (offset, length) => (
    reads.push({ offset, length }),
    bytes.slice(offset, offset + length)
  )
  const reader = createPdfReader({ size: async () => bytes.length, read }, maps)
  await reader.open()
  return { ...reader, reads }
}

function annotate({ doc: { context }, node }, fields) {
  node.addAnnot(
    context.register(context.obj({ Type: 'Annot', Rect: [0, 300, 200, 400], ...fields })),
  )
}

test('hidden and plain text annotations are notes, and other comments are not', async () => {
  const { readPage } = await readerOf(1, (_, [page]) => {
    annotate(page, { Subtype: 'Text', F: 6, Contents: PDFHexString.fromText('Hidden\r二') })
    annotate(page, { Subtype: 'Text', Contents: PDFString.of('Caf\\351 \\200') })
    annotate(page, { Subtype: 'Highlight', Contents: PDFString.of('A remark') })
  })
  expect((await readPage(1, 'none')).notes).toBe('Hidden\n二\n\nCafé •')
})

test('any note in UTF-8 without a byte-order mark is read as written', async () => {
  const note = fc.string({ unit: 'grapheme', minLength: 1 }).map((text) => `[${text}]`)
  await fc.assert(
    fc.asyncProperty(note, async (text) => {
      const Contents = PDFHexString.of(Buffer.from(text).toString('hex'))
      const { readPage } = await readerOf(1, (_, [page]) =>
        annotate(page, { Subtype: 'Text', Contents }),
      )
      expect((await readPage(1, 'none')).notes).toBe(text)
    }),
    { numRuns: 30 },
  )
})

test('links lead to pages and to the web, and nowhere else', async () => {
  const { readPage } = await readerOf(3, (pdf, [first, second, third]) => {
    pdf.catalog.set(PDFName.of('Dests'), pdf.context.obj({ end: [third.ref, 'Fit'] }))
    const uri = (address) => ({ A: { S: 'URI', URI: PDFString.of(address) } })
    for (const target of [
      { Dest: [second.ref, 'Fit'] },
      { A: { S: 'GoTo', D: 'end' } },
      { A: { S: 'Named', N: 'NextPage' } },
      uri('https://example.org/a'),
      uri('javascript:alert(1)'),
      uri('mailto:a@example.org'),
      { Dest: 'missing' },
      { Dest: [first.ref, 'Fit'] },
    ]) {
      annotate(first, { Subtype: 'Link', ...target })
    }
  })
  const { links } = await readPage(1, 'none')
  expect(links.map((link) => link.url ?? link.pageNumber)).toEqual([
    2,
    3,
    2,
    'https://example.org/a',
  ])
  expect(links[0].rect).toEqual({ x: 0, y: 0, w: 0.25, h: 0.25 })
})

test('a link’s place follows the crop box and the rotation', async () => {
  const { readPage } = await readerOf(2, (_, [page, next]) => {
    page.setCropBox(100, 200, 400, 200)
    page.setRotation(degrees(90))
    annotate(page, { Subtype: 'Link', Dest: [next.ref, 'Fit'] })
  })
  expect((await readPage(1, 'none')).links[0].rect).toEqual({ x: 0.5, y: 0, w: 0.5, h: 0.25 })
})

test('the outline’s nearest entry is the title, and the heading where it has none', async () => {
  const { readPage } = await readerOf(3, ({ context, catalog }, pages) => {
    for (const page of pages) page.drawText('Heading', { x: 40, y: 340, size: 30 })
    const entry = (title, page, more) =>
      context.register(
        context.obj({ Title: PDFString.of(title), Dest: [page.ref, 'Fit'], ...more }),
      )
    const First = entry('Slide 1: Welcome', pages[0], { Next: entry('Slide 2', pages[1]) })
    const outline = context.obj({ First: entry('Default Section', pages[0], { First }) })
    catalog.set(PDFName.of('Outlines'), context.register(outline))
  })
  const titles = []
  for (const page of [1, 2, 3]) titles.push((await readPage(page, 'none')).title)
  expect(titles).toEqual(['Welcome', 'Heading', 'Heading'])
})

test.each([
  ['left', 400, 0],
  ['right', 0, 400],
])('notes on the %s are found, and give no title or text', async (side, slideX, notesX) => {
  const reader = await readerOf(
    1,
    (_, [page]) => {
      page.drawText('The slide', { x: slideX + 20, y: 200, size: 20 })
      page.drawText('The slide', { x: notesX + 300, y: 220, size: 5 })
      page.drawText('Secret notes', { x: notesX + 20, y: 150, size: 30 })
    },
    [800, 240],
  )
  expect(await reader.findNotesSide([1])).toBe(side)
  expect(await reader.readPage(1, side)).toMatchObject({ title: 'The slide', text: 'The slide' })
})

/** Ten pages, each with 4 MB of that kind behind its heading. */
async function readLarge(Subtype) {
  const { readPage, reads } = await readerOf(10, ({ context }, pages) => {
    for (const [index, page] of pages.entries()) {
      const bulk = context.stream(new Uint8Array(4e6), { Type: 'XObject', Subtype })
      page.node.setXObject(PDFName.of('Bulk'), context.register(bulk))
      page.node.addContentStream(context.register(context.stream('/Bulk Do')))
      page.drawText(`Photo ${index + 1}`, { x: 40, y: 340 })
    }
  })
  for (let page = 1; page <= 10; page++) {
    expect((await readPage(page, 'none')).title).toBe(`Photo ${page}`)
  }
  return reads
}

test('a file’s images are never read', async () => {
  const reads = await readLarge('Image')
  expect(reads.reduce((sum, read) => sum + read.length, 0)).toBeLessThan(2e6)
})

test('other bulk is read in short ranges, and let go of on the way', async () => {
  const reads = await readLarge('PS')
  expect(Math.max(...reads.map((read) => read.length))).toBeLessThanOrEqual(256 * 1024)
  const openings = reads.filter((read) => read.offset === 0)
  expect(openings.length).toBeGreaterThanOrEqual(3)
})
