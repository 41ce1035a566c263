// Test PDFs whose pages carry their own number, and the reader of that number from pixels.
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { PDFDocument, rgb, StandardFonts, type PDFPage } from 'pdf-lib'
import { PNG } from 'pngjs'
import type { Rect } from '../../src/types/geometry'

/** A page's number is nine squares along its foot, black for 1, highest bit first. */
const BITS = Array.from({ length: 9 }, (_, index) => ({
  value: 1 << (8 - index),
  x: (30 + 20 * index) / 960,
  y: 520 / 540,
}))

export interface PdfOptions {
  /** In points. */
  size?: [width: number, height: number]
  /** Adds to each page after its heading and number are drawn. */
  decorate?: (page: PDFPage, pageNumber: number, pdf: PDFDocument) => void | Promise<void>
}

/** White pages headed "Page N". */
export async function numberedPdf(
  pageCount: number,
  { size = [960, 540], decorate }: PdfOptions = {},
): Promise<PDFDocument> {
  const pdf = await PDFDocument.create()
  const font = await pdf.embedFont(StandardFonts.Helvetica)
  const [width, height] = size
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const page = pdf.addPage(size)
    page.drawText(`Page ${pageNumber}`, {
      font,
      x: width / 16,
      y: height * 0.85,
      size: height / 14,
    })
    const square = { width: width / 60, height: height / 30, color: rgb(0, 0, 0) }
    for (const bit of BITS.filter(({ value }) => pageNumber & value)) {
      const x = bit.x * width - square.width / 2
      page.drawRectangle({ ...square, x, y: (1 - bit.y) * height - square.height / 2 })
    }
    await decorate?.(page, pageNumber, pdf)
  }
  return pdf
}

let folder: string | undefined

/** Writes a file that goes when the process ends, and gives its path. */
export function temporaryFile(name: string, bytes: Uint8Array | string): string {
  if (!folder) {
    folder = fs.mkdtempSync(path.join(os.tmpdir(), 'web-presentation-inputs-'))
    process.once('exit', () => fs.rmSync(folder!, { recursive: true, force: true }))
  }
  const file = path.join(fs.mkdtempSync(folder + path.sep), name)
  fs.writeFileSync(file, bytes)
  return file
}

/** Gives the path of a numbered PDF. */
export async function makePdf(
  pageCount: number,
  { name = 'deck.pdf', ...options }: PdfOptions & { name?: string } = {},
): Promise<string> {
  return temporaryFile(name, await (await numberedPdf(pageCount, options)).save())
}

/**
 * The number of the page in a screenshot, where `area` is the page's share of it. A white picture
 * reads 0 and a black one 511.
 */
export function readPageNumber(png: Buffer, area: Rect = { x: 0, y: 0, w: 1, h: 1 }): number {
  const { width, height, data } = PNG.sync.read(png)
  return BITS.reduce((sum, bit) => {
    const x = Math.floor((area.x + bit.x * area.w) * width)
    const y = Math.floor((area.y + bit.y * area.h) * height)
    return data[(y * width + x) * 4 + 1]! < 128 ? sum + bit.value : sum
  }, 0)
}
