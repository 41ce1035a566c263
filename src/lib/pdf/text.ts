// Mends the strings that PDFs hold.
import { LIMITS } from '@/lib/deck/limits'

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

/** At most `length` UTF-16 units, with an ellipsis where it was cut. */
export function shorten(text: string, length: number): string {
  if (text.length <= length) return text
  return `${text.slice(0, length - 1).replace(/[\ud800-\udbff]$|\s+$/, '')}…`
}

/** Without controls, and without the private glyphs that symbol fonts use for bullets. */
export function oneLine(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Co}\ufffd]+/gu, ' ').trim()
}

export function asTitle(text: string): string {
  return shorten(oneLine(text), LIMITS.titleLength)
}

export function asNote(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n\t]/gu, '')
    .trim()
}
