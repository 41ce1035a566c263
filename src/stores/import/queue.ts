// Runs a deck's imports in the order that their files were picked.
import type { PickedFile } from '@/platform/files/types'
import type { Placement } from '@/types/routes'
import { prepareJob } from './job'
import { addJobs } from './state'
import type { Importer } from './types'

/** This many images are prepared at once, and one file of any other kind. */
export const MOST_AT_ONCE = 4

/** For each deck, when each of its latest files passes the turn on. */
const turns = new Map<string, Promise<void>[]>()

export function queueImports(
  picked: readonly PickedFile[],
  importer: Importer,
  { presentationId, afterSlideId }: Placement,
  atOnce = 1,
): void {
  const destination = { presentationId, anchors: afterSlideId ? [afterSlideId] : [] }
  const jobs = picked.map((file) => prepareJob(file, importer, destination))
  addJobs(jobs.map((job) => job.card))
  for (const job of jobs) {
    const before = turns.get(presentationId) ?? []
    const passed = job.run(before.at(-atOnce), before.at(-1))
    turns.set(presentationId, [...before, passed].slice(-MOST_AT_ONCE))
  }
}
