// Readies a page's annotations for the audience: marks are drawn, notes never.
import { withStruct, type Pdfium } from './pdfium'

const TEXT = 1
const INK = 15
const POPUP = 16
const HIDDEN = 2

export function prepareAnnotations(api: Pdfium, page: number): void {
  for (let index = 0; index < api.FPDFPage_GetAnnotCount(page); index++) {
    const annotation = api.FPDFPage_GetAnnot(page, index)
    const subtype = api.FPDFAnnot_GetSubtype(annotation)
    if (subtype === TEXT || subtype === POPUP) api.FPDFAnnot_SetFlags(annotation, HIDDEN)
    // PDFium clips bare strokes to their stated box, which some writers get wrong.
    if (subtype === INK && !api.FPDFAnnot_HasKey(annotation, 'AP')) {
      withStruct(api, 4, (box) => {
        if (api.FPDF_GetPageBoundingBox(page, box)) api.FPDFAnnot_SetRect(annotation, box)
      })
    }
    api.FPDFPage_CloseAnnot(annotation)
  }
}
