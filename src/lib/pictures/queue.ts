// Runs drawing jobs a few at a time. Those who want the same picture share one job.
import type { Urgency } from '@/types/picture'
import { mostUrgent, pickNext, type PagePlace, type Waiting } from './order'

export class Withdrawn extends Error {
  constructor() {
    super('The page is no longer needed.')
  }
}

export interface Job extends PagePlace {
  key: string
  work(): Promise<void>
}

export interface RenderQueue {
  /** Rejects with `Withdrawn` when `signal` aborts; a job that nobody wants never starts. */
  run(job: Job, urgency: Urgency, signal?: AbortSignal): Promise<void>
  /** Holds back less urgent work until the returned function is called. */
  makeRoomForShow(): () => void
  /** Background work goes on from this page, where the presenter is. */
  drawOnFrom(page: PagePlace): void
  /** Withdraws a file's waiting jobs and waits for its running ones. */
  drain(file: string): Promise<void>
}

interface Claim {
  urgency: Urgency
  resolve(): void
  reject(error: unknown): void
}

interface Entry extends Job, Waiting {
  claims: Set<Claim>
  running?: Promise<void>
}

export function createRenderQueue(slots: number, backlog = 0): RenderQueue {
  const entries = new Map<string, Entry>()
  let running = 0
  let shows = 0
  let place: PagePlace | null = null

  async function start(entry: Entry): Promise<void> {
    running += 1
    const [outcome] = await Promise.allSettled([entry.work()])
    running -= 1
    entries.delete(entry.key)
    for (const claim of entry.claims) {
      if (outcome.status === 'fulfilled') claim.resolve()
      else claim.reject(outcome.reason)
    }
    fill()
  }

  function fill(): void {
    if (running >= slots + backlog) return
    const waiting = [...entries.values()].filter((entry) => !entry.running)
    const next = pickNext(waiting, { slots, backlog, running, showing: shows > 0, place })
    if (!next) return
    next.running = start(next)
    fill()
  }

  function reconsider(entry: Entry): void {
    const urgency = mostUrgent([...entry.claims].map((claim) => claim.urgency))
    if (urgency) entry.urgency = urgency
    else if (!entry.running) entries.delete(entry.key)
  }

  function withdraw(entry: Entry, claim: Claim): void {
    if (!entry.claims.delete(claim)) return
    claim.reject(new Withdrawn())
    reconsider(entry)
  }

  return {
    run: (job, urgency, signal) =>
      new Promise((resolve, reject) => {
        if (signal?.aborted) return reject(new Withdrawn())
        const entry = entries.get(job.key) ?? { ...job, urgency, claims: new Set() }
        const claim = { urgency, resolve, reject }
        entries.set(job.key, entry)
        entry.claims.add(claim)
        signal?.addEventListener('abort', () => withdraw(entry, claim))
        reconsider(entry)
        fill()
      }),

    makeRoomForShow() {
      shows += 1
      return () => {
        shows -= 1
        fill()
      }
    },

    drawOnFrom(page) {
      place = page
    },

    async drain(file) {
      const own = [...entries.values()].filter((entry) => entry.file === file)
      for (const entry of own) for (const claim of entry.claims) withdraw(entry, claim)
      await Promise.all(own.map((entry) => entry.running))
    },
  }
}
