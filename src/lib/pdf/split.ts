// Double-wide pages, which hold a slide in one half and its notes in the other.
import { SLIDE_PART } from '@/lib/deck/picture'
import type { NotesSide } from '@/types/deck'
import type { Size } from '@/types/geometry'
import type { TextRun } from './types'

/** Each half has the shape of a slide, from 5:4 to 2:1. A 21:9 slide is narrower than this. */
export function isDoubleWide({ width, height }: Size): boolean {
  const half = width / 2 / height
  return half > 1.24 && half < 2.01
}

/** Fewer wide pages than this, among more of another shape, are fold-outs or panoramas. */
const SHORTEST_TALK = 3

/** The numbers of the pages to offer a split for; the user has the last word. */
export function pagesToSplit(sizes: readonly Size[]): number[] {
  const wide = sizes.flatMap((size, index) => (isDoubleWide(size) ? [index + 1] : []))
  return wide.length >= Math.min(SHORTEST_TALK, sizes.length / 2) ? wide : []
}

/** A choice of side holds only for the pages that are double-wide. */
export function sideFor(size: Size, chosen: NotesSide): NotesSide {
  return isDoubleWide(size) ? chosen : 'none'
}

/** The runs that the audience sees. */
export function slideRuns(runs: readonly TextRun[], notesSide: NotesSide): TextRun[] {
  const { x, w } = SLIDE_PART[notesSide]
  return runs.filter((run) => run.across >= x && run.across < x + w)
}

/**
 * Beamer repeats the slide in miniature above its notes, so the half with the small copies of the
 * other's text holds the notes. Without that sign they are on the right, as is usual.
 */
export function guessNotesSide(pages: readonly (readonly TextRun[])[]): 'left' | 'right' {
  const miniatures = (notes: NotesSide, slide: NotesSide): number =>
    pages.flatMap((runs) => {
      const sizes = new Map(slideRuns(runs, notes).map((run) => [run.text, run.size]))
      return slideRuns(runs, slide).filter((run) => run.size < (sizes.get(run.text) ?? 0) * 0.4)
    }).length
  return miniatures('left', 'right') > miniatures('right', 'left') ? 'left' : 'right'
}
