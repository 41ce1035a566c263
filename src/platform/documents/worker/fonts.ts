// Stands in for CJK fonts that a PDF names but does not hold. PDFium would leave their text out.
import { heap, struct, type Pdfium } from './pdfium'

/** By Windows character set. The Chinese font covers traditional characters too. */
const FONT_FILES: Record<number, string> = {
  128: 'japanese.otf',
  129: 'korean.otf',
  134: 'chinese.otf',
  136: 'chinese.otf',
}

/** PDFium asks in the middle of a page and cannot wait for a promise. */
function readFont(charset: number): Uint8Array {
  const request = new XMLHttpRequest()
  request.open('GET', `/pdfium/${FONT_FILES[charset]}`, false)
  request.responseType = 'arraybuffer'
  request.send()
  return new Uint8Array(request.response as ArrayBuffer)
}

/** Fills in an `FPDF_SYSFONTINFO`. A font's handle is its character set. */
export function supplyFonts(api: Pdfium): void {
  const fonts = new Map<number, Uint8Array>()

  const mapFont = (_: number, _weight: number, _italic: number, charset: number): number =>
    charset in FONT_FILES ? charset : 0

  /** Gives the size alone when there is no room. Table 0 is the whole file. */
  function getFontData(_: number, font: number, table: number, to: number, room: number): number {
    if (table !== 0) return 0
    const bytes = fonts.get(font) ?? readFont(font)
    fonts.set(font, bytes)
    if (room >= bytes.length) heap(api).set(bytes, to)
    return bytes.length
  }

  const { addFunction } = api
  const [version, release, enumFonts, getFont, getFaceName, deleteFont] = [1, 0, 0, 0, 0, 0]
  const info = struct(api, [
    version,
    release,
    enumFonts,
    addFunction(mapFont, 'iiiiiiii'),
    getFont,
    addFunction(getFontData, 'iiiiii'),
    getFaceName,
    addFunction((_: number, font: number) => font, 'iii'),
    deleteFont,
  ])
  api._FPDF_SetSystemFontInfo(info)
}
