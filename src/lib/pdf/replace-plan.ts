// What becomes of a deck's slides when their PDF is replaced by its revision.
import { LIMITS } from '@/lib/deck/limits'
import { countOf, slideName } from '@/lib/deck/words'
import type { Slide } from '@/types/deck'
import { matchPages } from './match-pages'
import { joinNotes, pageFields, UNWRITTEN, type PageFields, type ReadPage } from './slide-fields'
import { describeFaults, pageList } from './words'

export type RevisedPage = PageFields & { pageNumber: number }

export interface ReplacePlan {
  /** The slides that stay, in their places, and the page that each now shows. */
  updated: (RevisedPage & { id: string })[]
  /** New pages, in runs that go beside a slide. */
  added: { slideId: string; side: 'before' | 'after'; pages: RevisedPage[] }[]
  removedIds: string[]
  /** What changed, for the user. */
  summary: string[]
}

/** Hands a gone page's notes to the nearest slide that has room. False when none has. */
function rehomeNotes(gone: Slide, nearest: readonly RevisedPage[]): boolean {
  const notes = `From the removed slide “${slideName(gone)}”:\n${gone.notes}`
  const home = nearest.find((page) => joinNotes(page.notes, notes).length <= LIMITS.notesLength)
  if (home) home.notes = joinNotes(home.notes, notes)
  return home !== undefined
}

/**
 * `slides` are the deck's slides from the old PDF, in order, and `oldTexts` all of that PDF's
 * pages: one whose slide the user deleted does not come back.
 */
export function planReplace(
  slides: readonly Slide[],
  oldTexts: readonly string[],
  pages: readonly ReadPage[],
): ReplacePlan {
  const matches = matchPages(
    oldTexts,
    pages.map((page) => page.details.text),
  )
  const cut: number[] = []
  function revise(slide: Parameters<typeof pageFields>[0], page: ReadPage): RevisedPage {
    const result = pageFields(slide, page)
    if (result.cut) cut.push(page.pageNumber)
    return { ...result.fields, pageNumber: page.pageNumber }
  }

  const changed: number[] = []
  const revised = slides.map((slide) => {
    const old = slide.pageNumber! - 1
    const page = pages[matches[old] ?? -1]
    if (page && isReworded(oldTexts[old]!, page.details.text)) changed.push(page.pageNumber)
    return page ? { ...revise(slide, page), id: slide.id } : null
  })
  const updated = revised.filter((slide) => slide !== null)

  const earliest = Math.min(...updated.map((slide) => slide.pageNumber))
  const first = updated.find((slide) => slide.pageNumber === earliest) ?? slides[0]!
  const runs: ReplacePlan['added'] = [{ slideId: first.id, side: 'before', pages: [] }]
  for (const [index, page] of pages.entries()) {
    const slide = updated.findLast(({ pageNumber }) => pageNumber === page.pageNumber)
    if (slide) runs.push({ slideId: slide.id, side: 'after', pages: [] })
    else if (!matches.includes(index)) runs.at(-1)!.pages.push(revise(UNWRITTEN, page))
  }
  const fresh = runs.flatMap((run) => run.pages)

  const removed: Slide[] = []
  const stranded: Slide[] = []
  for (const [index, slide] of slides.entries()) {
    if (revised[index]) continue
    const nearest = [...revised.slice(0, index).reverse(), ...revised.slice(index), ...fresh]
    const free =
      !slide.notes.trim() ||
      rehomeNotes(
        slide,
        nearest.filter((page) => page !== null),
      )
    ;(free ? removed : stranded).push(slide)
  }

  const oldPages = (some: Slide[]): string => `old ${pageList(some.map((one) => one.pageNumber!))}`
  const noted = removed.filter((slide) => slide.notes.trim())
  const kept = matches.filter((page) => page !== null)
  const summary = [
    `Replaced the PDF and kept ${countOf(updated.length, 'slide')}.`,
    changed.length > 0 && `Changed: ${pageList(changed)}.`,
    fresh.length > 0 && `Added: ${pageList(fresh.map((page) => page.pageNumber))}.`,
    removed.length > 0 && `Removed: ${oldPages(removed)}.`,
    noted.length > 0 && `The notes of ${oldPages(noted)} moved to the nearest slide.`,
    stranded.length > 0 &&
      `Kept ${oldPages(stranded)}, which the new PDF lacks, because the notes there fit on no other slide.`,
    kept.some((page, index) => page < (kept[index - 1] ?? 0)) &&
      'Some pages moved in the PDF; their slides keep their order here.',
    ...describeFaults({ cut }),
  ].filter((sentence) => sentence !== false)

  return {
    updated,
    added: runs.filter((run) => run.pages.length > 0),
    removedIds: removed.map((slide) => slide.id),
    summary,
  }
}

/** A line such as "3 / 20" is the page's number, and no change of its own. */
function isReworded(before: string, after: string): boolean {
  const words = (text: string): string => text.replace(/(^|\n)\d+( ?\/ ?\d+)?(?=\n|$)/g, '')
  return words(before) !== words(after)
}
