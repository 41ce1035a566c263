// The views of the web page on stage: the phone's, the output's and the preview's.
import { expect, type Frame, type Locator, type Page } from '@playwright/test'

const ON_STAGE = ':not([aria-hidden="true"] *)'
const LIVE = `[data-testid="page-live"] iframe${ON_STAGE}`

/** The frame element of a view. The follower's is the one that draws the stream. */
export const pageView = (window: Page, view: 'leader' | 'follower' | 'preview'): Locator =>
  window.locator(`[data-testid="page-${view}"] iframe${ON_STAGE}`).first()

/** Present only while the audience sees the page itself rather than the stream. */
export const liveView = (output: Page): Locator => output.locator(LIVE)

export async function frameOf(view: Locator): Promise<Frame> {
  const element = await view.elementHandle()
  const frame = await element!.contentFrame()
  await element!.dispose()
  return frame!
}

export async function outputMode(output: Page): Promise<'live' | 'stream'> {
  return (await liveView(output).count()) > 0 ? 'live' : 'stream'
}

/** Resolves when the output is no longer in that mode. */
export async function modeEnds(output: Page, mode: 'live' | 'stream'): Promise<void> {
  await output.locator('html').evaluate(
    (html, [selector, live]) =>
      new Promise<void>((resolve) => {
        const observer = new MutationObserver(function () {
          if (!!html.querySelector(selector) === live) return
          observer.disconnect()
          resolve()
        })
        observer.observe(html, { subtree: true, childList: true, attributes: true })
        if (!!html.querySelector(selector) !== live) resolve()
      }),
    [LIVE, mode === 'live'] as const,
  )
}

/** The document that a replica shows. Another may be building, unseen, beside it. */
export const copyIn = (replica: Locator): Locator =>
  replica.contentFrame().locator('iframe[style*="opacity: 1"]')

/** The frame element of whatever the audience sees. */
export async function shownView(output: Page): Promise<Locator> {
  return (await outputMode(output)) === 'live'
    ? liveView(output)
    : copyIn(pageView(output, 'follower'))
}

export async function expectOnStage(window: Page, view: 'leader' | 'follower'): Promise<void> {
  await expect(pageView(window, view)).toBeAttached()
}
