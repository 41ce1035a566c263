// Reads titles, notes and links with pdf.js. Only a workshop tool may import this folder.
import { findHeading, pageText } from '@/lib/pdf/heading'
import { guessNotesSide, slideRuns } from '@/lib/pdf/split'
import { shorten } from '@/lib/pdf/text'
import type { PdfReader, TextRun } from '@/lib/pdf/types'
import { readAnnotations } from './annotations'
import { outlineTitles } from './destinations'
import {
  rangedDocument,
  type CharacterMaps,
  type RangedFile,
  type WithDocument,
} from './ranged-document'
import { readTextRuns } from './text-runs'

/** Enough to tell one page from another. */
const TEXT_LENGTH = 4000

export function createPdfReader(file: RangedFile, maps: CharacterMaps): PdfReader {
  let withDocument: WithDocument
  let titles: Map<number, string>

  /** A page whose text cannot be read still has its notes and links. */
  const runsOn = (pageNumber: number): Promise<TextRun[]> =>
    withDocument(async (pdf) => readTextRuns(await pdf.getPage(pageNumber))).catch(() => [])

  return {
    async open(password) {
      withDocument = rangedDocument(file, maps, password)
      titles = await withDocument(outlineTitles)
    },

    async readPage(pageNumber, notesSide) {
      const { notes, links } = await withDocument(async (pdf) =>
        readAnnotations(pdf, await pdf.getPage(pageNumber)),
      )
      const runs = slideRuns(await runsOn(pageNumber), notesSide)
      const title = titles.get(pageNumber) || findHeading(runs)
      return { title, notes, links, text: shorten(pageText(runs), TEXT_LENGTH) }
    },

    async findNotesSide(pageNumbers) {
      const pages: TextRun[][] = []
      for (const pageNumber of pageNumbers) pages.push(await runsOn(pageNumber))
      return guessNotesSide(pages)
    },
  }
}
