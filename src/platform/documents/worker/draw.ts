// Draws a page, or a region of it, into pixels.
import { WHOLE } from '@/lib/geometry/rect'
import { MAX_PIXELS, MAX_SIDE } from '@/lib/pictures/plan'
import type { PageRequest } from '@/platform/documents/protocol'
import { DocumentError } from '@/platform/documents/types'
import { prepareAnnotations } from './annotations'
import type { OpenPdf } from './document'
import { heap, type Pdfium } from './pdfium'

const WITH_ANNOTATIONS = 0x01
const RGBA_ORDER = 0x10
const WITH_ALPHA = 4
const WHITE = 0xff

/** The pixels live in PDFium's memory, and only while `take` runs. */
export function drawPage<T>(
  api: Pdfium,
  pdf: OpenPdf,
  { page: pageNumber, width, region = WHOLE }: Pick<PageRequest, 'page' | 'width' | 'region'>,
  take: (pixels: ImageData) => T,
): T {
  const page = api._FPDF_LoadPage(pdf.handle, pageNumber - 1)
  if (!page) throw new DocumentError('unreadable')
  let [start, bitmap] = [0, 0]
  try {
    const pageWidth = width / region.w
    const pageHeight = (pageWidth * api._FPDF_GetPageHeightF(page)) / api._FPDF_GetPageWidthF(page)
    const height = Math.max(1, Math.round(pageHeight * region.h))
    if (width * (height - 1) <= MAX_PIXELS && Math.max(width, height - 1) <= MAX_SIDE) {
      // A buffer of PDFium's making would be cleared to black first, for nothing.
      start = api.wasmExports.malloc(width * height * 4)
    }
    bitmap = start && api._FPDFBitmap_CreateEx(width, height, WITH_ALPHA, start, width * 4)
    if (!bitmap) throw new DocumentError('unreadable')

    const place = [-region.x * pageWidth, -region.y * pageHeight, pageWidth, pageHeight]
    const box = place.map(Math.round) as [number, number, number, number]
    const flags = WITH_ANNOTATIONS | RGBA_ORDER
    prepareAnnotations(api, page)
    if (pdf.form) api._FORM_OnAfterLoadPage(page, pdf.form)
    heap(api).fill(WHITE, start, start + width * height * 4)
    api._FPDF_RenderPageBitmap(bitmap, page, ...box, 0, flags)
    if (pdf.form) api._FPDF_FFLDraw(pdf.form, bitmap, page, ...box, 0, flags)

    const bytes = new Uint8ClampedArray(heap(api).buffer as ArrayBuffer, start, width * height * 4)
    return take(new ImageData(bytes, width, height))
  } finally {
    api._FPDFBitmap_Destroy(bitmap)
    api.wasmExports.free(start)
    if (pdf.form) api._FORM_OnBeforeClosePage(page, pdf.form)
    api._FPDF_ClosePage(page)
  }
}
