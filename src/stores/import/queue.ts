// Runs a deck's imports in the order that their files were picked.
import type { PickedFile } from '@/platform/files/types'
import type { Placement } from '@/types/routes'
import { prepareJob } from './job'
import { addJobs } from './state'
import type { Importer } from './types'

/** For each deck, when its next file may start. */
const turns = new Map<string, Promise<void>>()

export function queueImports(
  picked: readonly PickedFile[],
  importer: Importer,
  { presentationId, afterSlideId }: Placement,
): void {
  const destination = { presentationId, anchors: afterSlideId ? [afterSlideId] : [] }
  const jobs = picked.map((file) => prepareJob(file, importer, destination))
  addJobs(jobs.map((job) => job.card))
  for (const job of jobs) {
    turns.set(presentationId, job.run(turns.get(presentationId) ?? Promise.resolve()))
  }
}
