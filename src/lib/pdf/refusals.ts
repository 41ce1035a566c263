// Why a file cannot be imported as a PDF, in words that name the cause.
import { LIMITS } from '@/lib/deck/limits'

/** Readers look this far into a file for its header. */
export const HEAD_BYTES = 1024
/** Some programs leave padding or a web page after a PDF's end marker. */
export const TAIL_BYTES = 16 * 1024

const OTHER_KINDS: [signature: RegExp, name: string][] = [
  [/^PK\x03\x04/, 'a ZIP archive, such as a PowerPoint, Keynote or Word file'],
  [/^\xd0\xcf\x11\xe0/, 'an Office document'],
  [/^(\x89PNG|\xff\xd8\xff|GIF8|RIFF.{4}WEBP|.{4}ftyp(hei|mif1|avif))/s, 'an image'],
  [/^(.{4}ftyp|\x1aE\xdf\xa3|RIFF.{4}AVI)/s, 'a video'],
  [/^%!PS/, 'a PostScript file'],
  [/<(!doctype (html|netscape)|html|head|body)\b/i, 'a web page'],
]

export const DAMAGED = 'This PDF is damaged and could not be read. Export it again.'
export const NO_PASSWORDS =
  'This PDF is locked, and this device cannot open locked PDFs. Save a copy without a password.'

const asText = (bytes: Uint8Array): string => String.fromCharCode(...bytes)

export const hasPdfHeader = (head: Uint8Array): boolean => asText(head).includes('%PDF-')

/**
 * Judges a file by its first and last bytes. An engine would mend a file that is cut short and
 * draw what is missing as blank, which would be found only on stage.
 */
export function refusalOfBytes(head: Uint8Array, tail: Uint8Array): string | null {
  if (!hasPdfHeader(head)) {
    const kind = OTHER_KINDS.find(([signature]) => signature.test(asText(head)))?.[1]
    return kind ? `This file is not a PDF: it is ${kind}.` : 'This file is not a PDF.'
  }
  const [ending, ...before] = asText(tail).split('startxref').reverse()
  if (before.length > 0 && !/\d \d+ obj/.test(ending!)) return null
  return 'This PDF is incomplete: its end is cut off. Download or export it again.'
}

export function refusalOfLength(pageCount: number): string | null {
  if (pageCount === 0) return 'This PDF has no pages.'
  if (pageCount <= LIMITS.documentPages) return null
  return `This PDF has ${pageCount} pages, and at most ${LIMITS.documentPages} can be imported. Split it and import the parts.`
}
