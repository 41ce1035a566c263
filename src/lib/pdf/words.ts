// What an import tells the user about particular pages.
import { LIMITS } from '@/lib/deck/limits'

/** As in "page 4" and "pages 1–3, 7". */
export function pageList(numbers: readonly number[]): string {
  const pages = new Set(numbers)
  const spans = [...pages]
    .filter((page) => !pages.has(page - 1))
    .sort((a, b) => a - b)
    .map((first) => {
      let last = first
      while (pages.has(last + 1)) last += 1
      return last === first ? `${first}` : `${first}–${last}`
    })
  return `${pages.size === 1 ? 'page' : 'pages'} ${spans.join(', ')}`
}

export interface PageFaults {
  undrawn?: readonly number[]
  unread?: readonly number[]
  cut?: readonly number[]
}

export function describeFaults({ undrawn = [], unread = [], cut = [] }: PageFaults): string[] {
  const limit = LIMITS.notesLength.toLocaleString('en')
  return [
    undrawn.length > 0 &&
      `Could not draw ${pageList(undrawn)}; the audience will see a plain placeholder there.`,
    unread.length > 0 && `Could not read the title, notes and links of ${pageList(unread)}.`,
    cut.length > 0 &&
      `Notes hold at most ${limit} characters, so the PDF’s notes on ${pageList(cut)} were cut short. The rest is still in your PDF.`,
  ].filter((sentence) => sentence !== false)
}
