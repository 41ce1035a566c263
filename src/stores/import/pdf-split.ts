// Changes which half of a PDF's double-wide pages holds the notes, after the import.
import { repository } from '@/data/repository'
import { isDoubleWide } from '@/lib/pdf/split'
import type { NotesSide, Slide } from '@/types/deck'
import { fillInSlides } from './pdf-fill-in'

/** For all of that PDF's double-wide pages in the slide's deck. */
export async function setNotesSide(
  { presentationId, docId }: Slide,
  notesSide: NotesSide,
): Promise<void> {
  await repository.transaction(async ({ slides, documents }) => {
    const wide = (await slides.list(presentationId)).filter(
      (slide) => slide.docId === docId && isDoubleWide(slide.size!),
    )
    await slides.updateMany(wide.map(({ id, pdf }) => ({ id, pdf: { ...pdf!, notesSide } })))
    await documents.setStatus(docId!, 'importing')
  })
  // Headings are taken from the half that the audience sees.
  await fillInSlides(docId!)
}
