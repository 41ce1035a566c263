// How presentations and slides are named in lists.
import type { Slide, SlideType } from '@/types/deck'
import { LIMITS } from './limits'

export const UNTITLED_DECK = 'Untitled presentation'

export const SLIDE_TYPE_NAMES: Record<SlideType, string> = {
  web: 'Web',
  image: 'Image',
  video: 'Video',
  docPage: 'Page',
}

export const PRESET_KIND_NAMES = { crop: 'Crop', highlight: 'Highlight' }

/** At most `length` UTF-16 units, and never half of a character. */
export function clip(text: string, length: number): string {
  return text.slice(0, length).replace(/[\ud800-\udbff]$/, '')
}

/** As in "1 slide" and "3,000 slides". */
export function countOf(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`
}

export function slideName(slide: Pick<Slide, 'title'>): string {
  return slide.title.trim() || 'Untitled slide'
}

/** The line under a slide's title: the start of its notes, or else where it is from. */
export function slideDetail(slide: Slide, { hideNotes }: { hideNotes: boolean }): string {
  const notes = clip(slide.notes.trim(), LIMITS.titleLength).replace(/\s+/g, ' ')
  if (notes) return hideNotes ? 'Has notes' : notes
  if (slide.type === 'web') return slide.sourceRef.replace(/^https?:\/\/(www\.)?|\/$/g, '')
  return 'No notes'
}

/** The title of a duplicate: within the limit, and none of `taken`. */
export function copyTitle(title: string, taken: readonly string[]): string {
  const stem = title.replace(/ copy( \d+)?$/, '')
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? ' copy' : ` copy ${number}`
    const kept = clip(stem, LIMITS.titleLength - suffix.length)
    if (!taken.includes(kept + suffix)) return kept + suffix
  }
}

/** The time for today, the day for this year, and otherwise the whole date. */
export function shortDate(iso: string, now: Date, locale?: string): string {
  const date = new Date(iso)
  if (date.toDateString() === now.toDateString()) {
    return date.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' })
  }
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric'
  return date.toLocaleDateString(locale, { day: 'numeric', month: 'short', year })
}
