// Tells what the presenter asked for from what a page does by itself.
const LIFETIME_MS = 5000

export interface Gestures {
  /** True once for each recent tap or key press. */
  spend(): boolean
  /** Counts an answer given outside the page as a gesture. */
  renew(): void
}

export function watchGestures(): Gestures {
  // Taken now, since the page or the mirror may replace the clock.
  const now = performance.now.bind(performance)
  let last = -Infinity
  const renew = () => void (last = now())
  for (const type of ['pointerdown', 'keydown']) {
    addEventListener(type, (event) => event.isTrusted && renew(), true)
  }
  return {
    renew,
    spend() {
      const recent = now() - last < LIFETIME_MS
      last = -Infinity
      return recent
    },
  }
}
