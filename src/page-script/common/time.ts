// Timers for work that must not slow the page. No animation frames: a hidden view gets none.

/** Taken before the page can replace them, as frameworks do to hear of every timer. */
export const { setTimeout, setInterval, clearTimeout, clearInterval, queueMicrotask } = window
export const now = performance.now.bind(performance)

const STYLE_WAIT_MS = 3000
/** A venue's firewall may hold back a deferred script for minutes. */
const SCRIPT_WAIT_MS = 5000
/** Work rests this many times as long as it ran, so it takes at most a tenth of the time. */
const REST_FACTOR = 9
const MAX_REST_MS = 1000

/** When work that began then, and has just ended, may run again. */
export const restAfter = (began: number): number =>
  now() + Math.min(MAX_REST_MS, (now() - began) * REST_FACTOR)

/** Gives a function that asks for `work` to run soon. Requests made meanwhile count as one. */
export function paced(work: () => void): () => void {
  let waiting = false
  let restUntil = 0
  function run(): void {
    waiting = false
    const began = now()
    work()
    restUntil = restAfter(began)
  }
  return () => {
    if (!waiting) setTimeout(run, restUntil - now())
    waiting = true
  }
}

/** Waits for all of them to settle, but no longer than `limitMs`. */
export function atMost(limitMs: number, promises: Promise<unknown>[]): Promise<unknown> {
  const late = new Promise((resolve) => setTimeout(resolve, limitMs))
  return Promise.race([Promise.allSettled(promises), late])
}

export function nextEvent(target: EventTarget, ...types: string[]): Promise<unknown> {
  return new Promise((resolve) => {
    for (const type of types) target.addEventListener(type, resolve, { once: true })
  })
}

export function loadingStyles(doc: Document): Promise<unknown>[] {
  return [...doc.querySelectorAll<HTMLLinkElement>('link[rel=stylesheet][href]:not([disabled])')]
    .filter((link) => !link.sheet)
    .map((link) => nextEvent(link, 'load', 'error'))
}

/** Resolves once the document is parsed and styled, so that it can be painted whole. */
export async function paintable(): Promise<void> {
  if (document.readyState === 'loading') {
    const scripted = nextEvent(document, 'DOMContentLoaded')
    await nextEvent(document, 'readystatechange')
    await atMost(SCRIPT_WAIT_MS, [scripted])
  }
  if (document.readyState === 'complete') return
  const styled = atMost(STYLE_WAIT_MS, loadingStyles(document))
  await Promise.race([styled, nextEvent(window, 'load')])
}
