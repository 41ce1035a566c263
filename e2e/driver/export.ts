// Exporting a deck, and reading the PDF with poppler, which shares no code with the app.
import { execFileSync } from 'node:child_process'
import type { Page } from '@playwright/test'
import { button } from './deck'
import { temporaryFile } from './make-pdf'

/** From the Editor. Ends on the Export screen, and gives the path of the saved file. */
export async function exportPdf(phone: Page, { withNotes = false } = {}): Promise<string> {
  await button(phone, 'Export PDF').click()
  await phone.getByRole('switch', { name: 'Include notes' }).setChecked(withNotes)
  const saved = phone.waitForEvent('download', { timeout: 0 })
  await button(phone, 'Export').click()
  const download = await saved
  const file = temporaryFile(download.suggestedFilename(), '')
  await download.saveAs(file)
  return file
}

const poppler = (tool: string, ...args: string[]): Buffer =>
  execFileSync(tool, args, { maxBuffer: Infinity })

export const pdfInfo = (file: string): string => poppler('pdfinfo', file).toString()

/** Each page's text. */
export const pdfTexts = (file: string): string[] =>
  poppler('pdftotext', file, '-').toString().split('\f').slice(0, -1)

/** A page, from 1, as a PNG with a pixel for each point. */
export const pdfPage = (file: string, page: number): Buffer =>
  poppler('pdftoppm', '-png', '-r', '72', '-f', `${page}`, '-l', `${page}`, file)

/** The width and height of each picture that the file holds. */
export function pdfPictureSizes(file: string): number[][] {
  const rows = poppler('pdfimages', '-list', file).toString().trim().split('\n').slice(2)
  return rows.map((row) => row.trim().split(/\s+/).slice(3, 5).map(Number))
}
