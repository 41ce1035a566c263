// Makes a PDF's strings fit to be titles and notes.
import { LIMITS } from '@/lib/deck/limits'
import { clip } from '@/lib/deck/words'

/** At most `length` UTF-16 units, with an ellipsis where it was cut. */
export function shorten(text: string, length: number): string {
  if (text.length <= length) return text
  return `${clip(text, length - 1).trimEnd()}…`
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
