// Replace PDF: the revised file takes the old one's place in one deck, in one transaction.
import { fromByteArray } from 'base64-js'
import { CryptoDigestAlgorithm, digest } from 'expo-crypto'
import { repository } from '@/data/repository'
import { cacheFolder } from '@/data/stored-files'
import type { Tables } from '@/data/types'
import { SLIDE_PART } from '@/lib/deck/picture'
import { planReplace, type RevisedPage } from '@/lib/pdf/replace-plan'
import { UNREAD, type ReadPage } from '@/lib/pdf/slide-fields'
import { pagesToSplit, sideFor } from '@/lib/pdf/split'
import { describeFaults } from '@/lib/pdf/words'
import { documents } from '@/platform/documents'
import { files } from '@/platform/files'
import { withPdf } from '@/stores/pictures-documents'
import type { NotesSide, Slide } from '@/types/deck'
import { documentRow, drawPages, type AdmittedPdf } from './pdf'
import { admitPdf, chooseNotesSide } from './pdf-open'
import { withReader } from './pdf-reader'
import type { Importer, ImportTask } from './types'

const FINGERPRINT_WIDTH = 64

/** Stands for the text of a page that has none, such as a scan: the same page draws the same. */
async function fingerprint(path: string, pageNumber: number, side: NotesSide): Promise<string> {
  const options = { target: `${cacheFolder(path)}/fingerprint.jpg`, region: SLIDE_PART[side] }
  await withPdf(path, () => documents.renderPage(path, pageNumber, FINGERPRINT_WIDTH, options))
  const bytes = (await files.read(options.target)) as Uint8Array<ArrayBuffer>
  await files.remove(options.target)
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))
  return fromByteArray(hash).replace(/\W/g, '')
}

/** `sides` has an entry for each page. */
function readPages(
  { path, name }: { path: string; name: string },
  sides: readonly NotesSide[],
  task: ImportTask,
): Promise<(ReadPage & { unread: boolean })[]> {
  return withReader(path, task.signal, async (reader) => {
    const pages = []
    for (const [index, notesSide] of sides.entries()) {
      const pageNumber = index + 1
      task.progress(`Comparing page ${pageNumber} of ${name}`, index / sides.length)
      const read = await reader.readPage(pageNumber, notesSide)
      // A page with neither text nor a picture is matched by its position.
      const text = read?.text || (await fingerprint(path, pageNumber, notesSide).catch(() => ''))
      const details = { ...(read ?? UNREAD), text }
      pages.push({ fileName: name, pageNumber, notesSide, details, unread: !read })
    }
    return pages
  })
}

async function swap(
  tables: Tables,
  { presentationId, docId: oldDocId }: Slide,
  pdf: AdmittedPdf,
  oldTexts: readonly string[],
  pages: readonly ReadPage[],
): Promise<string[]> {
  const deck = await tables.slides.list(presentationId)
  const slides = deck.filter((slide) => slide.docId === oldDocId)
  if (slides.length === 0) throw new Error('The slides to replace are no longer in this deck.')
  const { updated, added, removedIds, summary } = planReplace(slides, oldTexts, pages)
  if (updated.length + added.length === 0) {
    throw new Error('This PDF has none of the pages that this deck shows, and no new ones.')
  }

  const docId = await tables.documents.add(documentRow(pdf, 'ready'))
  const row = <Page extends RevisedPage>(page: Page) => ({
    ...page,
    type: 'docPage' as const,
    docId,
    sourceRef: pdf.path,
    size: pdf.sizes[page.pageNumber - 1]!,
  })
  await tables.slides.updateMany(updated.map(row))
  for (const { slideId, side, pages: run } of added) {
    await tables.slides.add({ presentationId, afterSlideId: slideId }, run.map(row))
    // A run that goes before its slide is the first, so the deck's order is still as listed.
    const index = deck.findIndex((slide) => slide.id === slideId)
    if (side === 'before') await tables.slides.move(slideId, index + run.length)
  }
  await tables.slides.removeMany(removedIds)
  return summary
}

/** Undefined where the user has never been asked. */
function chosenSide(slides: readonly Slide[]): NotesSide | undefined {
  const split = slides.find(({ pdf }) => pdf && pdf.notesSide !== 'none')
  if (split) return split.pdf!.notesSide
  return pagesToSplit(slides.map(({ size }) => size!)).length > 0 ? 'none' : undefined
}

/** The importer that replaces the PDF behind `slide`. Other decks keep the old file. */
export function replacePdfOf(slide: Slide): Importer {
  return async (file, task) => {
    const path = await task.copyIn('pdf')
    const sizes = await admitPdf(path, task)
    const old = await repository.documents.get(slide.docId!)
    const deck = await repository.slides.list(slide.presentationId)
    const siblings = deck.filter(({ docId }) => docId === slide.docId)
    const oldSide = chosenSide(siblings)
    const notesSide = oldSide ?? (await chooseNotesSide(path, sizes, task))
    const pdf: AdmittedPdf = { path, name: file.name, kind: 'pdf', sizes, notesSide }

    const oldSides = Array.from({ length: old?.pageCount ?? 0 }, (_, index) => {
      const shown = siblings.find(({ pageNumber }) => pageNumber === index + 1)
      return shown?.pdf?.notesSide ?? oldSide ?? 'none'
    })
    const oldFile = { path: slide.sourceRef, name: 'the old PDF' }
    const oldTexts = (await readPages(oldFile, oldSides, task)).map((page) => page.details.text)
    const newSides = sizes.map((size) => sideFor(size, notesSide))
    const pages = await readPages(pdf, newSides, task)

    const summary = await task.commit((tables) => swap(tables, slide, pdf, oldTexts, pages))
    const unread = pages.filter((page) => page.unread).map((page) => page.pageNumber)
    ;[...summary, ...describeFaults({ unread })].forEach(task.notify)
    await drawPages(pdf, task)
  }
}
