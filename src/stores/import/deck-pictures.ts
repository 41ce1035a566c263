// Who draws a presentation file: the system's renderer where there is one, and else the library.
import { THUMBNAIL_SIDE } from '@/lib/deck/limits'
import type { DeckReader } from '@/lib/office/contract'
import { PAGE_SIDE } from '@/lib/pictures/plan'
import { documents } from '@/platform/documents'
import { files } from '@/platform/files'
import { openPdf } from '@/stores/pictures'
import type { Size } from '@/types/geometry'
import type { ImportTask } from './types'

/** Writes a slide's pictures. `index` counts hidden slides and `place` does not; both are from 0. */
export type SlideCamera = (
  slide: { index: number; place: number },
  paths: { sourceRef: string; thumbRef: string },
) => Promise<Size>

export async function printDeck(path: string, pdf: string): Promise<void> {
  if (!documents.printDeck) throw new Error('This system has no renderer for presentation files.')
  await documents.printDeck(path, pdf)
}

/** Pages can be matched to titles and notes only when the system printed just the visible slides. */
export async function slideCamera(
  path: string,
  visibleCount: number,
  reader: DeckReader,
  task: ImportTask,
): Promise<SlideCamera> {
  const pdf = task.newFile('pdf')
  const pages = await printDeck(path, pdf)
    .then(() => openPdf(pdf))
    .catch(() => [])

  if (pages.length === visibleCount) {
    return async ({ place }, { sourceRef, thumbRef }) => {
      const thumbnail = { target: thumbRef, width: THUMBNAIL_SIDE }
      await documents.renderPage(pdf, place + 1, PAGE_SIDE, { target: sourceRef, thumbnail })
      return pages[place]!
    }
  }
  return async ({ index }, { sourceRef, thumbRef }) => {
    const { picture, thumbnail, size } = await reader.draw(index)
    await Promise.all([files.write(sourceRef, picture), files.write(thumbRef, thumbnail)])
    return size
  }
}
