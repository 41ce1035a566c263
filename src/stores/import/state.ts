// What the imports show: a card for each running job, and the messages of those that ended.
import { create } from 'zustand'
import type { StoredPage } from '@/lib/deck/picture'
import type { NotesSide } from '@/types/deck'

/** What a job waits for the user to say. */
export type Question =
  | {
      kind: 'password'
      /** Rejects, with words for the user, when it is wrong. */
      unlock(password: string): Promise<void>
      answer(): void
    }
  | {
      kind: 'split'
      /** The page to preview. */
      page: StoredPage
      suggested: NotesSide
      answer(side: NotesSide): void
    }

interface Progress {
  label: string
  /** From 0 to 1. */
  share: number
}

export interface ImportJob {
  id: number
  presentationId: string
  fileName: string
  progress: Progress
  question: Question | null
  /** Null once there is no way back. */
  cancel: (() => void) | null
}

export interface ImportNotice {
  id: number
  presentationId: string
  fileName: string
  text: string
  tone: 'info' | 'error'
}

export interface Imports {
  jobs: ImportJob[]
  notices: ImportNotice[]
}

export const useImports = create<Imports>(() => ({
  jobs: [],
  notices: [],
}))

export function updateJob(id: number, patch: Partial<ImportJob>): void {
  useImports.setState(({ jobs }) => ({
    jobs: jobs.map((job) => (job.id === id ? { ...job, ...patch } : job)),
  }))
}

/** The deck's old messages go, so that those on screen are about what the user just did. */
export function addJobs(added: readonly ImportJob[]): void {
  useImports.setState(({ jobs, notices }) => ({
    jobs: [...jobs, ...added],
    notices: notices.filter(
      (old) => !added.some((job) => job.presentationId === old.presentationId),
    ),
  }))
}

export function endJob(id: number, notice: ImportNotice | null): void {
  useImports.setState(({ jobs, notices }) => ({
    jobs: jobs.filter((job) => job.id !== id),
    notices: notice ? [...notices, notice] : notices,
  }))
}

export function dismissNotice(id: number): void {
  useImports.setState(({ notices }) => ({ notices: notices.filter((notice) => notice.id !== id) }))
}

export function cancelImports(presentationId: string): void {
  for (const job of useImports.getState().jobs) {
    if (job.presentationId === presentationId) job.cancel?.()
  }
}
