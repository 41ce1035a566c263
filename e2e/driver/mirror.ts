// The views of the web page on stage: the phone's, the output's and the preview's.
import { expect, type Frame, type FrameLocator, type Locator, type Page } from '@playwright/test'
import type { Point } from '../../src/types/geometry'
import { createDeck } from './deck'
import { plugDisplay } from './output'
import { present } from './show'
import { addWebSlide, clickInView } from './web'

export const OUTPUT = { width: 1280, height: 720 }

const PAGE_WIDTH = 1280
const ON_STAGE = ':not([data-testid="stage"] [aria-hidden="true"] *)'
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

export function outputMode(output: Page): Promise<'live' | 'stream'> {
  return output.evaluate((live) => (document.querySelector(live) ? 'live' : 'stream'), LIVE)
}

/** Resolves in the very task in which the output goes live, where a locator would poll. */
export function goesLive(output: Page): Promise<void> {
  return output.evaluate(
    (live) =>
      new Promise<void>((resolve) => {
        if (document.querySelector(live)) return resolve()
        new MutationObserver((_changes, observer) => {
          if (!document.querySelector(live)) return
          observer.disconnect()
          resolve()
        }).observe(document, { subtree: true, childList: true, attributes: true })
      }),
    LIVE,
  )
}

/** The document that a replica shows. Another may be building, unseen, beside it. */
export const copyIn = (replica: Locator): Locator =>
  replica.contentFrame().locator('iframe[style*="opacity: 1"]')

/** The document that the audience sees at this moment. */
export async function shownPage(output: Page): Promise<FrameLocator> {
  const live = (await outputMode(output)) === 'live'
  return (live ? liveView(output) : copyIn(pageView(output, 'follower'))).contentFrame()
}

/** For `expect.poll`: runs `read` on an element of that document. Null while there is none. */
export async function readOutput<T>(
  output: Page,
  selector: string,
  read: (element: never) => T,
): Promise<T | null> {
  const element = (await shownPage(output)).locator(selector)
  return element.evaluate(read as () => T, null, { timeout: 1000 }).catch(() => null)
}

export async function expectOutputText(output: Page, text: string): Promise<void> {
  const read = (body: HTMLElement): string => body.innerText
  await expect.poll(() => readOutput(output, 'body', read)).toContain(text)
}

/** Where an element of the leader's page is in the phone's window. Fractions are of its box. */
export async function pointInPage(phone: Page, selector: string, x = 0.5, y = 0.5): Promise<Point> {
  const view = pageView(phone, 'leader')
  const inner = await view
    .contentFrame()
    .locator(selector)
    .evaluate((element) => element.getBoundingClientRect().toJSON() as DOMRect)
  const box = (await view.boundingBox())!
  const scale = box.width / PAGE_WIDTH
  return {
    x: box.x + (inner.x + inner.width * x) * scale,
    y: box.y + (inner.y + inner.height * y) * scale,
  }
}

export async function clickInPage(phone: Page, selector: string): Promise<void> {
  const view = pageView(phone, 'leader')
  await clickInView(view, view.contentFrame().locator(selector))
}

/** From the Library to the Editor. It is done offline, so the servers see nothing before the show. */
export async function deckOfPages(phone: Page, ...urls: string[]): Promise<void> {
  await createDeck(phone, 'Pages')
  await phone.context().setOffline(true)
  for (const url of urls) await addWebSlide(phone, url)
  await phone.context().setOffline(false)
}

/** From the Library to a show on two screens. Gives the output window. */
export async function presentPages(phone: Page, ...urls: string[]): Promise<Page> {
  await deckOfPages(phone, ...urls)
  await present(phone)
  return plugDisplay(phone, OUTPUT)
}
