// Where a PDF's links and outline lead.
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs'
import { asTitle } from '@/lib/pdf/text'
import { mendEncoding } from './encoding'

export type Destination = string | unknown[] | null | undefined
type Reference = Parameters<PDFDocumentProxy['getPageIndex']>[0]

interface OutlineEntry {
  title: string
  dest: Destination
  items: OutlineEntry[]
}

const MOST_ENTRIES = 5000
/** PowerPoint numbers its entries, and writes only the number for a slide without a title. */
const NUMBERING = /^(Slide|Page) (Number )?\d+(: |$)/

/** Null where it leads nowhere, as after pages were taken out of the file. */
export async function pageOf(pdf: PDFDocumentProxy, dest: Destination): Promise<number | null> {
  try {
    const [target] = (typeof dest === 'string' ? await pdf.getDestination(dest) : dest) ?? []
    if (target === undefined) return null
    const index = typeof target === 'number' ? target : await pdf.getPageIndex(target as Reference)
    return index >= 0 && index < pdf.numPages ? index + 1 : null
  } catch {
    return null
  }
}

/** By page number. Of a page's entries the first wins, or its own child on that page. */
export async function outlineTitles(pdf: PDFDocumentProxy): Promise<Map<number, string>> {
  const titles = new Map<number, string>()
  let seen = 0

  async function visit(entries: readonly OutlineEntry[]): Promise<void> {
    for (const entry of entries) {
      if (++seen > MOST_ENTRIES) return
      await visit(entry.items)
      const page = await pageOf(pdf, entry.dest)
      if (page === null || titles.has(page)) continue
      titles.set(page, asTitle(mendEncoding(entry.title).replace(NUMBERING, '')))
    }
  }

  await visit((await pdf.getOutline()) ?? [])
  return titles
}
