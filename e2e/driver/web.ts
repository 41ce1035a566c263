// The Browser, as a user works it.
import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test'
import { addSlide, button, createDeck } from './deck'

export const addressField = (phone: Page): Locator =>
  phone.getByRole('textbox', { name: 'Address' })

const browserView = (phone: Page) => phone.locator('iframe').filter({ visible: true })

/** The document in the Browser's view. */
export const browsedPage = (phone: Page): FrameLocator => browserView(phone).contentFrame()

/** In the Browser: types an address, and waits until the page has loaded or failed. */
export async function browseTo(phone: Page, url: string): Promise<void> {
  await addressField(phone).fill(url)
  await addressField(phone).press('Enter')
  await expect(phone.getByRole('progressbar', { name: 'Loading the page' })).toBeHidden()
}

/** From the Editor, and back to it. */
export async function addWebSlide(phone: Page, url: string): Promise<void> {
  await addSlide(phone, 'Web page')
  await browseTo(phone, url)
  await button(phone, 'Use as slide').click()
  await expect(addressField(phone)).toBeHidden()
}

/** Clicks inside a scaled view, where Playwright's own click would miss. */
export async function clickInView(view: Locator, target: Locator): Promise<void> {
  const point = await target.evaluate(async (element) => {
    element.scrollIntoView({ block: 'nearest' })
    // A frame takes clicks only once it has painted.
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))
    const { x, y, width, height } = element.getBoundingClientRect()
    return { x: (x + width / 2) / innerWidth, y: (y + height / 2) / innerHeight }
  })
  const box = (await view.boundingBox())!
  await view.page().mouse.click(box.x + point.x * box.width, box.y + point.y * box.height)
}

/** In the Browser: clicks the page's element that has this text. */
export function clickInBrowser(phone: Page, text: string): Promise<void> {
  return clickInView(browserView(phone), browsedPage(phone).getByText(text, { exact: true }))
}

/** From the Library: opens the Browser for a new presentation. */
export async function openBrowser(phone: Page): Promise<void> {
  await createDeck(phone)
  await addSlide(phone, 'Web page')
}
