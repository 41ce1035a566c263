// Tells whether the page has work on its way that may still change what it shows.
import { listen } from '@/page-script/common/roots'
import { now } from '@/page-script/common/time'
import { wrap } from '@/page-script/common/wrap'

/** The leader may do the same work this much later, and its check is then behind this view. */
const SLACK_MS = 50

export interface Pending {
  any(): boolean
  /** Notes work that is due in `ms`. */
  add(ms?: number): void
}

export function watchPending(): Pending {
  let until = 0
  function add(ms = 0): void {
    until = Math.max(until, now() + (Number(ms) || 0) + SLACK_MS)
  }
  function noting<Result>(schedule: () => Result, ms?: number): Result {
    add(ms)
    return schedule()
  }
  wrap(window, 'setTimeout', (schedule, _window, [, ms]) => noting(schedule, ms))
  wrap(window, 'setInterval', (schedule) => noting(schedule, Infinity))
  wrap(window, 'requestAnimationFrame', (schedule) => noting(schedule))
  // React and others put off their work with a message to themselves.
  wrap(MessagePort.prototype, 'postMessage', (schedule) => noting(schedule))
  listen(['scroll', 'transitionend', 'animationend'], () => add())

  const animating = (): boolean => document.getAnimations().some((it) => it.playState === 'running')
  return { any: () => now() < until || animating(), add }
}
