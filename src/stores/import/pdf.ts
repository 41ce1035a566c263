// The PDF importer. The slides go in as soon as the file opens; pictures and words follow.
import type { NewSlide } from '@/data/types'
import { pagePicture } from '@/lib/deck/picture'
import { pageFields, UNREAD, UNWRITTEN } from '@/lib/pdf/slide-fields'
import { sideFor } from '@/lib/pdf/split'
import { describeFaults } from '@/lib/pdf/words'
import { documents } from '@/platform/documents'
import { renderPages, whenStaged } from '@/stores/pictures'
import { useShow } from '@/stores/show'
import type { DocumentKind, NotesSide } from '@/types/deck'
import type { Size } from '@/types/geometry'
import { admitPdf, chooseNotesSide } from './pdf-open'
import { fillInSlides } from './pdf-fill-in'
import type { Importer, ImportTask, NewDocument } from './types'
import { areWorkedOn } from './worked-on'

/** A PDF in app storage that has passed its checks. */
export interface AdmittedPdf {
  path: string
  name: string
  kind: DocumentKind
  sizes: readonly Size[]
  notesSide: NotesSide
}

export function documentRow(pdf: AdmittedPdf, status: NewDocument['status']): NewDocument {
  const { path, name, kind, sizes } = pdf
  return { originalName: name, kind, pageCount: sizes.length, status, errorMessage: null, path }
}

/** Draws every page into the cache, with progress, and reports those that cannot be drawn. */
export async function drawPages(
  { path, sizes, notesSide }: AdmittedPdf,
  task: ImportTask,
  onPage?: () => void,
): Promise<void> {
  const report = (done: number): void =>
    task.progress(`${done} of ${sizes.length} pages ready`, done / sizes.length)
  const sources = sizes.map((size, index) =>
    pagePicture({ file: path, pageNumber: index + 1, size }, sideFor(size, notesSide)),
  )
  report(0)
  const undrawn = await renderPages(sources, {
    signal: task.signal,
    onProgress(done) {
      if (!task.signal.aborted) report(done)
      onPage?.()
    },
  })
  describeFaults({ undrawn }).forEach(task.notify)
}

/** For a PDF that is already at a path from `task.newFile`, such as one printed from a deck. */
export async function importStoredPdf(
  path: string,
  { name, kind }: { name: string; kind: DocumentKind },
  task: ImportTask,
): Promise<void> {
  const sizes = await admitPdf(path, task)
  const notesSide = kind === 'pdf' ? await chooseNotesSide(path, sizes, task) : 'none'
  const pdf = { path, name, kind, sizes, notesSide }
  const slides = sizes.map((size, index): NewSlide => {
    const pageNumber = index + 1
    const page = {
      fileName: name,
      pageNumber,
      notesSide: sideFor(size, notesSide),
      details: UNREAD,
    }
    const { fields } = pageFields(UNWRITTEN, page)
    return { type: 'docPage', sourceRef: path, pageNumber, size, ...fields }
  })

  // Reading beside the drawing needs a spare core. Without one it follows, unless notes are needed.
  let startReading = (): void => {}
  const mayRead = new Promise<void>((resolve) => (startReading = resolve))
  const drawn = drawPages(pdf, task, documents.takesEveryCore ? undefined : startReading)
  void Promise.race([Promise.allSettled([drawn]), whenStaged(path)]).then(startReading)

  const { slideIds, docId } = await task.addSlides(slides, documentRow(pdf, 'importing'))
  const reading = mayRead
    .then(() => fillInSlides(docId!, task.signal))
    .then((faults) => faults.forEach(task.notify))
  const drawing = drawn.then(() => task.progress('Reading titles and notes…', 1))

  const failure = (await Promise.allSettled([drawing, reading])).find(
    (outcome) => outcome.status === 'rejected',
  )
  if (!failure) return
  // A full disk changes nothing, unless the slides are on stage or hold the user's work.
  if (!useShow.getState().show && !(await areWorkedOn(slideIds))) await task.removeSlides()
  throw failure.reason
}

export const importPdf: Importer = async (file, task) =>
  importStoredPdf(await task.copyIn('pdf'), { name: file.name, kind: 'pdf' }, task)
