// Reports the page's title and scroll position, and brings it to a stored position.
import { MAX_TEXT_LENGTH } from '@/lib/web/wire'
import type { Point } from '@/types/geometry'
import type { View } from './types'

const REPORT_DELAY_MS = 50
const SETTLE_STEP_MS = 100
const SETTLE_STEPS = 30

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms))

function picturesInViewLoaded(): boolean {
  return [...document.images].every((image) => {
    if (image.complete) return true
    const { top, bottom } = image.getBoundingClientRect()
    return bottom <= 0 || top >= innerHeight
  })
}

/** Pages grow after they load, so this tries again until the position exists, or gives up. */
async function settle({ x, y }: Point): Promise<void> {
  for (let step = 0; step < SETTLE_STEPS; step++) {
    scrollTo({ left: x, top: y, behavior: 'instant' })
    await pause(SETTLE_STEP_MS)
    const arrived = Math.abs(scrollX - x) < 1 && Math.abs(scrollY - y) < 1
    if (arrived && document.fonts.status === 'loaded' && picturesInViewLoaded()) return
  }
}

export function reportState(view: View): void {
  let timer: unknown = null
  function report(): void {
    timer = null
    const title = String(document.title).slice(0, MAX_TEXT_LENGTH)
    view.signal({ type: 'state', title, scroll: { x: scrollX, y: scrollY } })
  }
  addEventListener('scroll', () => (timer ??= setTimeout(report, REPORT_DELAY_MS)))
  for (const type of ['DOMContentLoaded', 'load']) addEventListener(type, report)
  view.on('ping', report)
  // On Android the script may arrive after the page has loaded.
  if (document.readyState !== 'loading') report()
  view.on('settle', async ({ scroll }) => {
    await settle(scroll)
    report()
    view.signal({ type: 'settled' })
  })
}
