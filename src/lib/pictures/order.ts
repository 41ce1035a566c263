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
  /** How many more may wait inside the engine. */
  backlog: number
  running: number
  showing: boolean
  /** The page that was last on stage. */
  place: PagePlace | null
}

const URGENCIES: Urgency[] = ['shown', 'next', 'listed', 'background']

export const mostUrgent = (claims: readonly Urgency[]): Urgency | undefined =>
  URGENCIES.find((urgency) => claims.includes(urgency))

function slotsFor(urgency: Urgency, waiting: number, { slots, backlog, showing }: Load): number {
  // The last pages go to whichever slot is free first, and not behind a page that may be slow.
  if (!showing) return waiting > 2 * backlog ? slots + backlog : slots
  // During a show, other work leaves room for it and for a page that it needs.
  if (urgency === 'shown' || urgency === 'next') return slots + backlog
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
  if (!urgency || load.running >= slotsFor(urgency, waiting.length, load)) return undefined
  const place = urgency === 'background' ? load.place : null
  return waiting
    .filter((job) => job.urgency === urgency)
    .reduce((best, job) => (distance(job, place) < distance(best, place) ? job : best))
}
