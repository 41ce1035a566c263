// Why a file cannot be imported as a PDF, in words that name the cause.
import { fileType, type FileType } from '@/lib/deck/file-type'
import { LIMITS } from '@/lib/deck/limits'

/** Some programs leave padding or a web page after a PDF's end marker. */
export const TAIL_BYTES = 16 * 1024

const NOT_A_PDF: Record<Exclude<FileType, 'pdf'>, string> = {
  zip: 'This file is not a PDF: it is a ZIP archive, such as a PowerPoint, Keynote or Word file.',
  office: 'This file is not a PDF: it is an Office document.',
  image: 'This file is not a PDF: it is an image.',
  video: 'This file is not a PDF: it is a video.',
  html: 'This file is not a PDF: it is a web page. Its download may have failed.',
  unknown: 'This file is not a PDF.',
}

export const DAMAGED = 'This PDF is damaged and could not be read. Export it again.'
export const NO_PASSWORDS =
  'This PDF is locked, and this device cannot open locked PDFs. Save a copy without a password.'

/**
 * Judges a file by its first and last bytes. An engine would mend a file that is cut short and
 * draw what is missing as blank, which would be found only on stage.
 */
export function refusalOfBytes(head: Uint8Array, tail: Uint8Array): string | null {
  const type = fileType(head)
  if (type !== 'pdf') return NOT_A_PDF[type]
  const [ending, ...before] = String.fromCharCode(...tail)
    .split('startxref')
    .reverse()
  if (before.length > 0 && !/\d \d+ obj/.test(ending!)) return null
  return 'This PDF is incomplete: its end is cut off. Download or export it again.'
}

export function refusalOfLength(pageCount: number): string | null {
  if (pageCount === 0) return 'This PDF has no pages.'
  if (pageCount <= LIMITS.documentPages) return null
  return `This PDF has ${pageCount} pages, and at most ${LIMITS.documentPages} can be imported. Split it and import the parts.`
}
