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
  /** The page on stage, if any. */
  onStage: PagePlace | null
}

const URGENCIES: Urgency[] = ['shown', 'next', 'listed', 'background']

export const mostUrgent = (claims: readonly Urgency[]): Urgency | undefined =>
  URGENCIES.find((urgency) => claims.includes(urgency))

/** With a page on stage, other work leaves room for the show and for a page that it needs. */
function slotsFor(urgency: Urgency, { slots, onStage }: Load): number {
  if (!onStage || urgency === 'shown' || urgency === 'next') return slots
  return urgency === 'listed' ? Math.ceil(slots / 2) : 1
}

/** Pages from the one on stage onward come before the rest. */
function distance(page: PagePlace, onStage: PagePlace | null): number {
  const ahead = page.file === onStage?.file && page.pageNumber >= onStage.pageNumber
  return ahead ? page.pageNumber - onStage.pageNumber : Infinity
}

/** `waiting` is in order of arrival, which settles ties. Undefined when nothing may start now. */
export function pickNext<T extends Waiting>(waiting: readonly T[], load: Load): T | undefined {
  const urgency = mostUrgent(waiting.map((job) => job.urgency))
  if (!urgency || load.running >= slotsFor(urgency, load)) return undefined
  const onStage = urgency === 'background' ? load.onStage : null
  return waiting
    .filter((job) => job.urgency === urgency)
    .reduce((best, job) => (distance(job, onStage) < distance(best, onStage) ? job : best))
}
