// The PDF importer: one slide for each page.
import { LIMITS } from '@/lib/deck/limits'
import { openPdf, renderPages } from '@/stores/pictures'
import type { DocumentKind } from '@/types/deck'
import type { Importer, ImportTask } from './types'

/** For a PDF that is already at a path from `task.newFile`, such as one printed from a deck. */
export async function importStoredPdf(
  path: string,
  source: { name: string; kind: DocumentKind },
  task: ImportTask,
): Promise<void> {
  const sizes = await openPdf(path)
  if (sizes.length > LIMITS.documentPages) throw new Error('This PDF has over 300 pages.')
  const read = { title: '', notes: '', text: '' }
  await task.addSlides(
    sizes.map((size, index) => ({
      type: 'docPage',
      title: `${source.name}, page ${index + 1}`,
      sourceRef: path,
      pageNumber: index + 1,
      size,
      pdf: { links: [], notesSide: 'none', read },
    })),
    {
      originalName: source.name,
      kind: source.kind,
      pageCount: sizes.length,
      status: 'ready',
      errorMessage: null,
      path,
    },
  )
  const part = { x: 0, y: 0, w: 1, h: 1 }
  await renderPages(
    sizes.map((size, index) => ({
      kind: 'pdfPage',
      file: path,
      pageNumber: index + 1,
      size,
      part,
    })),
    {
      signal: task.signal,
      onProgress(done) {
        if (!task.signal.aborted)
          task.progress(`Page ${done} of ${sizes.length}`, done / sizes.length)
      },
    },
  )
}

export const importPdf: Importer = async (file, task) =>
  importStoredPdf(await task.copyIn('pdf'), { name: file.name, kind: 'pdf' }, task)
