// Reads a stored PDF's titles, notes and links, and fills them into the slides that show it.
import { repository } from '@/data/repository'
import { pageFields } from '@/lib/pdf/slide-fields'
import type { PageDetails } from '@/lib/pdf/types'
import { describeFaults } from '@/lib/pdf/words'
import { rebaseDraft } from '@/stores/slide-drafts'
import { showToast } from '@/stores/toasts'
import type { ImportedDocument, Slide } from '@/types/deck'
import { whenAborted } from './abort'
import { withReader } from './pdf-reader'

/** Each write redraws the lists and a running show, so this many pages are saved, then the rest. */
const FIRST_PAGES = 50

/** Files are read one at a time, since each reader takes much memory. */
let lastReading: Promise<unknown> = Promise.resolve()

/** Two decks may show different halves of one page. */
const viewOf = ({ pageNumber, pdf }: Slide): string => `${pageNumber} ${pdf!.notesSide}`

/** Gives the numbers of the pages whose notes did not fit. */
async function saveBatch(
  { id: docId, originalName: fileName }: ImportedDocument,
  batch: ReadonlyMap<string, PageDetails>,
): Promise<number[]> {
  function fill(slide: Slide): ReturnType<typeof pageFields> {
    const page = { pageNumber: slide.pageNumber!, notesSide: slide.pdf!.notesSide }
    return pageFields(slide, { ...page, fileName, details: batch.get(viewOf(slide))! })
  }
  const before = await repository.transaction(async ({ slides }) => {
    // Listed afresh: the user may have typed on these slides, or duplicated their deck.
    const found = (await slides.ofDocument(docId)).filter((slide) => batch.has(viewOf(slide)))
    await slides.updateMany(found.map((slide) => ({ id: slide.id, ...fill(slide).fields })))
    return found
  })
  for (const slide of before) rebaseDraft(slide, (typed) => fill(typed).fields)
  return before.filter((slide) => fill(slide).cut).map((slide) => slide.pageNumber!)
}

async function readDocument(docId: string, signal?: AbortSignal): Promise<string[]> {
  const document = await repository.documents.get(docId)
  if (!document?.path) return []
  const slides = await repository.slides.ofDocument(docId)
  const views = [...new Map(slides.map((slide) => [viewOf(slide), slide]))]

  return withReader(document.path, signal, async (reader) => {
    const unread: number[] = []
    const cut: number[] = []
    for (const part of [views.slice(0, FIRST_PAGES), views.slice(FIRST_PAGES)]) {
      const batch = new Map<string, PageDetails>()
      for (const [view, { pageNumber, pdf }] of part) {
        const details = await reader.readPage(pageNumber!, pdf!.notesSide)
        if (signal?.aborted) return []
        if (details) batch.set(view, details)
        else unread.push(pageNumber!)
      }
      if (batch.size > 0) cut.push(...(await saveBatch(document, batch)))
    }
    await repository.documents.setStatus(docId, 'ready')
    return describeFaults({ unread, cut })
  })
}

/**
 * Fills in the document's slides in every deck, around the user's edits, and then marks it ready.
 * Running it again does no harm. Gives what the user should be told.
 */
export function fillInSlides(docId: string, signal?: AbortSignal): Promise<string[]> {
  const turn = signal ? Promise.race([lastReading, whenAborted(signal)]) : lastReading
  const reading = turn.then(() => readDocument(docId, signal))
  lastReading = Promise.allSettled([lastReading, reading])
  return reading
}

/** Finishes the reading that an earlier run was killed in the middle of. */
export async function resumeReading(): Promise<void> {
  for (const { id, originalName } of await repository.documents.unfinished()) {
    const faults = await fillInSlides(id)
    if (faults.length > 0) showToast(`${originalName}: ${faults.join(' ')}`, 'error')
  }
}
