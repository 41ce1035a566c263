// Reads a stored PDF's titles, notes and links, and fills them into the slides that show it.
import { repository } from '@/data/repository'
import { pageFields } from '@/lib/pdf/slide-fields'
import type { PageDetails, PdfReader } from '@/lib/pdf/types'
import { describeFaults } from '@/lib/pdf/words'
import { startTool } from '@/platform/workshop/start-tool'
import { pdfPassword } from '@/stores/pictures'
import { showToast } from '@/stores/toasts'
import type { ImportedDocument, NotesSide, Slide } from '@/types/deck'

/** Each write redraws the lists and a running show, so pages are saved in batches. */
const BATCH_PAGES = 50

export async function withReader<Result>(
  path: string,
  signal: AbortSignal | undefined,
  work: (reader: PdfReader) => Promise<Result>,
): Promise<Result> {
  const { calls, close } = startTool<PdfReader>('pdf-reader', path)
  signal?.addEventListener('abort', close)
  if (signal?.aborted) close()
  try {
    // A reader that cannot open the file fails on each page, and is reported that way.
    await Promise.allSettled([calls.open(await pdfPassword(path))])
    return await work(calls)
  } finally {
    close()
  }
}

/** Null where the page cannot be read, which spoils no other. */
export function readPage(
  reader: PdfReader,
  pageNumber: number,
  notesSide: NotesSide,
): Promise<PageDetails | null> {
  return reader.readPage(pageNumber, notesSide).catch(() => null)
}

/** Two decks may show different halves of one page. */
const viewOf = ({ pageNumber, pdf }: Slide): string => `${pageNumber} ${pdf!.notesSide}`

/** Gives the numbers of the pages whose notes did not fit. */
function saveBatch(
  { id: docId, originalName: fileName }: ImportedDocument,
  batch: ReadonlyMap<string, PageDetails>,
): Promise<number[]> {
  return repository.transaction(async ({ slides }) => {
    // Listed afresh: the user may have typed on these slides, or duplicated their deck.
    const filled = (await slides.ofDocument(docId)).flatMap((slide) => {
      const details = batch.get(viewOf(slide))
      if (!details) return []
      const page = { pageNumber: slide.pageNumber!, notesSide: slide.pdf!.notesSide }
      return { id: slide.id, ...page, ...pageFields(slide, { ...page, fileName, details }) }
    })
    await slides.updateMany(filled.map(({ id, fields }) => ({ id, ...fields })))
    return filled.filter(({ cut }) => cut).map(({ pageNumber }) => pageNumber)
  })
}

/**
 * Fills in the document's slides in every deck, around the user's edits, and then marks it ready.
 * Running it again does no harm. Gives what the user should be told.
 */
export async function fillInSlides(docId: string, signal?: AbortSignal): Promise<string[]> {
  const document = await repository.documents.get(docId)
  if (!document?.path) return []
  const slides = await repository.slides.ofDocument(docId)
  const views = [...new Map(slides.map((slide) => [viewOf(slide), slide]))]

  return withReader(document.path, signal, async (reader) => {
    const unread: number[] = []
    const cut: number[] = []
    for (let start = 0; start < views.length; start += BATCH_PAGES) {
      const batch = new Map<string, PageDetails>()
      for (const [view, { pageNumber, pdf }] of views.slice(start, start + BATCH_PAGES)) {
        const details = await readPage(reader, pageNumber!, pdf!.notesSide)
        if (signal?.aborted) return []
        if (details) batch.set(view, details)
        else unread.push(pageNumber!)
      }
      cut.push(...(await saveBatch(document, batch)))
    }
    await repository.documents.setStatus(docId, 'ready')
    return describeFaults({ unread, cut })
  })
}

/** Finishes the reading that an earlier run was killed in the middle of. */
export async function resumeReading(): Promise<void> {
  for (const { id, originalName } of await repository.documents.unfinished()) {
    const faults = await fillInSlides(id)
    if (faults.length > 0) showToast(`${originalName}: ${faults.join(' ')}`, 'error')
  }
}
