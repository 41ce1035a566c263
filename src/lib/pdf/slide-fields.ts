// What a PDF page gives its slide, and how that meets what the user has written.
import { titleFromFileName } from '@/lib/deck/file-names'
import { LIMITS } from '@/lib/deck/limits'
import type { NotesSide, PdfPage, Slide } from '@/types/deck'
import { shorten } from './text'
import type { PageDetails } from './types'

export type PageFields = Pick<Slide, 'title' | 'notes'> & { pdf: PdfPage }
type Written = Pick<Slide, 'title' | 'notes' | 'pdf'>

export const UNREAD: PageDetails = { title: '', notes: '', links: [], text: '' }
export const UNWRITTEN: Written = { title: '', notes: '', pdf: null }

export interface ReadPage {
  fileName: string
  pageNumber: number
  notesSide: NotesSide
  details: PageDetails
}

export function fallbackTitle(fileName: string, pageNumber: number): string {
  const page = `, page ${pageNumber}`
  return shorten(titleFromFileName(fileName), LIMITS.titleLength - page.length) + page
}

export function isEdited({ title, notes, pdf }: Written): boolean {
  return title !== (pdf?.read.title ?? '') || notes !== (pdf?.read.notes ?? '')
}

export const joinNotes = (...notes: string[]): string => notes.filter(Boolean).join('\n\n')

/** The file's notes take the place of its earlier ones, and otherwise go after the user's. */
function mergeNotes(current: string, earlier: string, incoming: string): string {
  if (!incoming || incoming === earlier) return current
  if (current === earlier) return incoming
  return current.includes(incoming) ? current : joinNotes(current, incoming)
}

/** Never drops a word of the user's. `cut` says that the file's notes did not all fit. */
export function pageFields(
  slide: Written,
  { fileName, pageNumber, notesSide, details }: ReadPage,
): { fields: PageFields; cut: boolean } {
  const earlier = slide.pdf?.read ?? { title: '', notes: '' }
  const read = {
    title: details.title || fallbackTitle(fileName, pageNumber),
    notes: shorten(details.notes, LIMITS.notesLength),
  }
  const merged = mergeNotes(slide.notes, earlier.notes, read.notes)
  const fitted = shorten(merged, LIMITS.notesLength)
  const overflows = fitted !== merged
  return {
    fields: {
      title: slide.title === earlier.title ? read.title : slide.title,
      notes: overflows && !fitted.startsWith(slide.notes) ? slide.notes : fitted,
      pdf: { links: details.links, notesSide, read },
    },
    cut: overflows || read.notes !== details.notes,
  }
}
