// Readies a page's annotations for the audience: marks are drawn, notes never.
import { callWithText, withStruct, type Pdfium } from './pdfium'

const TEXT = 1
const INK = 15
const POPUP = 16
const HIDDEN = 2

export function prepareAnnotations(api: Pdfium, page: number): void {
  for (let index = 0; index < api._FPDFPage_GetAnnotCount(page); index++) {
    const annotation = api._FPDFPage_GetAnnot(page, index)
    const subtype = api._FPDFAnnot_GetSubtype(annotation)
    if (subtype === TEXT || subtype === POPUP) api._FPDFAnnot_SetFlags(annotation, HIDDEN)
    // PDFium clips bare strokes to their stated box, which some writers get wrong.
    if (subtype === INK && !callWithText(api, 'FPDFAnnot_HasKey', annotation, 'AP')) {
      withStruct(api, 4, (box) => {
        if (api._FPDF_GetPageBoundingBox(page, box)) api._FPDFAnnot_SetRect(annotation, box)
      })
    }
    api._FPDFPage_CloseAnnot(annotation)
  }
}
