// The search of the jump grid.
import type { Slide } from '@/types/deck'

/** The indices of the slides that match: the one of that number first, then those by title. */
export function findSlides(slides: readonly Pick<Slide, 'title'>[], search: string): number[] {
  const wanted = search.trim().toLowerCase()
  const byTitle = slides.flatMap(({ title }, index) =>
    title.toLowerCase().includes(wanted) ? [index] : [],
  )
  const numbered = /^\d+$/.test(wanted) ? Number(wanted) - 1 : -1
  if (!slides[numbered]) return byTitle
  return [numbered, ...byTitle.filter((index) => index !== numbered)]
}
