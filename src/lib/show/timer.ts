// The talk's timer. It holds timestamps and never ticks, so a sleeping app loses no time.
export interface Timer {
  startedAt: number
  pausedAt: number | null
}

export type Pace = 'onTime' | 'behind' | 'over'

export function elapsedMs({ startedAt, pausedAt }: Timer, now: number): number {
  return Math.max(0, (pausedAt ?? now) - startedAt)
}

export function toggleTimer(timer: Timer, now: number): Timer {
  if (timer.pausedAt === null) return { ...timer, pausedAt: now }
  return { startedAt: now - elapsedMs(timer, now), pausedAt: null }
}

/** A paused timer stays paused. */
export function resetTimer(timer: Timer, now: number): Timer {
  return { startedAt: now, pausedAt: timer.pausedAt === null ? null : now }
}

interface Talk {
  timer: Timer
  talkMinutes: number | null
  index: number
  slides: readonly unknown[]
}

/** Each slide gets an equal share of the talk. Null when the talk has no length. */
export function pace({ timer, talkMinutes, index, slides }: Talk, now: number): Pace | null {
  if (!talkMinutes) return null
  const used = elapsedMs(timer, now) / (talkMinutes * 60_000)
  if (used > 1) return 'over'
  return used > (index + 1) / slides.length ? 'behind' : 'onTime'
}
