// Which still picture stands for a slide.
import { WHOLE } from '@/lib/geometry/rect'
import type { NotesSide, Slide } from '@/types/deck'
import type { Rect, Size } from '@/types/geometry'
import type { PageSource, PictureSource } from '@/types/picture'

const LEFT: Rect = { x: 0, y: 0, w: 0.5, h: 1 }
const RIGHT: Rect = { x: 0.5, y: 0, w: 0.5, h: 1 }

/** The part of a PDF page that the audience sees. */
export const SLIDE_PART: Record<NotesSide, Rect> = { none: WHOLE, left: RIGHT, right: LEFT }

/** A web slide has no size of its own; its snapshot is drawn to fit. */
const SNAPSHOT_SIZE: Size = { width: 1280, height: 720 }

/** A page of a PDF in app storage. */
export type StoredPage = Pick<PageSource, 'file' | 'pageNumber' | 'size'>

/** What the audience sees of a page with its notes on that side. */
export function pagePicture(page: StoredPage, notesSide: NotesSide): PageSource {
  const part = SLIDE_PART[notesSide]
  const size = { width: page.size.width * part.w, height: page.size.height * part.h }
  return { ...page, kind: 'pdfPage', size, part }
}

function pagePart({ sourceRef, pageNumber, size }: Slide, side: NotesSide): PageSource | null {
  return size && pageNumber ? pagePicture({ file: sourceRef, pageNumber, size }, side) : null
}

/** The picture itself, a video's first frame or a page's snapshot. Null when there is none yet. */
export function slidePicture(slide: Slide): PictureSource | null {
  if (slide.pdf) return pagePart(slide, slide.pdf.notesSide)
  const file = slide.type === 'web' || slide.type === 'video' ? slide.stillRef : slide.sourceRef
  if (!file) return null
  return { kind: 'image', file, thumbFile: slide.thumbRef, size: slide.size ?? SNAPSHOT_SIZE }
}

/** The notes half of a double-wide page, which is for the phone alone. */
export function notesPicture(slide: Slide): PictureSource | null {
  if (!slide.pdf || slide.pdf.notesSide === 'none') return null
  return pagePart(slide, slide.pdf.notesSide === 'left' ? 'right' : 'left')
}
