// Which waiting page is drawn next.
import type { Urgency } from '@/types/picture'

export interface PagePlace {
  file: string
  pageNumber: number
}

export interface Waiting extends PagePlace {
  urgency: Urgency
}

export interface Load {
  /** How many pages the engine can draw at once. */
  slots: number
  running: number
  showing: boolean
  /** The page that was last on stage. */
  place: PagePlace | null
}

const URGENCIES: Urgency[] = ['shown', 'next', 'listed', 'background']

export const mostUrgent = (claims: readonly Urgency[]): Urgency | undefined =>
  URGENCIES.find((urgency) => claims.includes(urgency))

/** During a show, other work leaves room for it and for a page that it needs. */
function slotsFor(urgency: Urgency, { slots, showing }: Load): number {
  if (!showing || urgency === 'shown' || urgency === 'next') return slots
  return urgency === 'listed' ? Math.ceil(slots / 2) : 1
}

/** Pages from `place` onward come before the rest. */
function distance(page: PagePlace, place: PagePlace | null): number {
  const ahead = page.file === place?.file && page.pageNumber >= place.pageNumber
  return ahead ? page.pageNumber - place.pageNumber : Infinity
}

/** `waiting` is in order of arrival, which settles ties. Undefined when nothing may start now. */
export function pickNext<T extends Waiting>(waiting: readonly T[], load: Load): T | undefined {
  const urgency = mostUrgent(waiting.map((job) => job.urgency))
  if (!urgency || load.running >= slotsFor(urgency, load)) return undefined
  const place = urgency === 'background' ? load.place : null
  return waiting
    .filter((job) => job.urgency === urgency)
    .reduce((best, job) => (distance(job, place) < distance(best, place) ? job : best))
}
