// Mends a string that pdf.js had to decode by the wrong table.

/** What PDFDocEncoding makes of the bytes from 0x80 to 0xA0. Later bytes are Latin-1. */
const HIGH_BYTES = '•†‡…—–ƒ⁄‹›−‰„“”‘’‚™ﬁﬂŁŒŠŸŽıłœšž\u009f€'

/**
 * pdfTeX writes UTF-8 with no byte-order mark, which a reader must take for PDFDocEncoding. Real
 * text in that encoding is almost never valid UTF-8, so what is valid is decoded again.
 */
export function mendEncoding(text: string): string {
  const bytes = Array.from(text, (character) => {
    const high = HIGH_BYTES.indexOf(character)
    return high < 0 ? character.codePointAt(0)! : 0x80 + high
  })
  if (bytes.some((byte) => byte > 0xff)) return text
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(Uint8Array.from(bytes))
  } catch {
    return text
  }
}
