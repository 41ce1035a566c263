// A page's notes and links, both of which are annotations.
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs'
import { intersect, WHOLE } from '@/lib/geometry/rect'
import { asNote } from '@/lib/pdf/text'
import { isWebAddress } from '@/lib/web/address'
import type { PageLink } from '@/types/deck'
import type { Rect } from '@/types/geometry'
import { pageOf, type Destination } from './destinations'
import { mendEncoding } from './encoding'

interface Annotation {
  subtype: string
  rect: [number, number, number, number]
  contentsObj?: { str: string }
  /** Set on the annotation that records a comment's review status. */
  stateModel?: string | null
  url?: string
  dest?: Destination
  action?: string
}

const MOST_LINKS = 300

const round = (value: number): number => Math.round(value * 1e4) / 1e4

function displayedRect(page: PDFPageProxy, [x1, y1, x2, y2]: Annotation['rect']): Rect {
  const view = page.getViewport({ scale: 1 })
  const [ax, ay] = view.convertToViewportPoint(x1, y1)
  const [bx, by] = view.convertToViewportPoint(x2, y2)
  const { x, y, w, h } = intersect(WHOLE, {
    x: Math.min(ax, bx) / view.width,
    y: Math.min(ay, by) / view.height,
    w: Math.abs(ax - bx) / view.width,
    h: Math.abs(ay - by) / view.height,
  })
  return { x: round(x), y: round(y), w: round(w), h: round(h) }
}

async function toLink(
  pdf: PDFDocumentProxy,
  page: PDFPageProxy,
  { rect: corners, url, dest, action }: Annotation,
): Promise<PageLink | null> {
  const rect = displayedRect(page, corners)
  if (!(rect.w > 0 && rect.h > 0)) return null
  if (url) return isWebAddress(url) ? { rect, url } : null
  const own = page.pageNumber
  const named: Record<string, number> = {
    FirstPage: 1,
    PrevPage: Math.max(1, own - 1),
    NextPage: Math.min(pdf.numPages, own + 1),
    LastPage: pdf.numPages,
  }
  const pageNumber =
    action && Object.hasOwn(named, action) ? named[action] : await pageOf(pdf, dest)
  // A link to its own page would only swallow a tap.
  return pageNumber && pageNumber !== own ? { rect, pageNumber } : null
}

export async function readAnnotations(
  pdf: PDFDocumentProxy,
  page: PDFPageProxy,
): Promise<{ notes: string; links: PageLink[] }> {
  // pdfpc hides its notes, and any other intent leaves hidden annotations out.
  const annotations: Annotation[] = await page.getAnnotations({ intent: 'any' })
  const notes = annotations
    .filter(({ subtype, stateModel }) => subtype === 'Text' && !stateModel)
    .map(({ contentsObj }) => asNote(mendEncoding(contentsObj?.str ?? '')))
  const links = await Promise.all(
    annotations
      .filter(({ subtype }) => subtype === 'Link')
      .slice(0, MOST_LINKS)
      .map((link) => toLink(pdf, page, link)),
  )
  return {
    notes: [...new Set(notes)].filter(Boolean).join('\n\n'),
    links: links.filter((link) => link !== null),
  }
}
