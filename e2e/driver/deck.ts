// The Library, the Editor and Slide Detail, as a user works them.
import { expect, type Locator, type Page } from '@playwright/test'

/** A button with that name, or a row with that label above a line of detail. */
export function button(within: Page | Locator, name: string): Locator {
  const page = 'page' in within ? within.page() : within
  const rows = within
    .getByRole('button', { name })
    .filter({ has: page.getByText(name, { exact: true }) })
  return within
    .getByRole('button', { name, exact: true })
    .or(rows.and(page.locator(':not([aria-label])')))
}

/** The Editor's row for a slide, from 1. Only rows near the scroll position exist. */
export const slideRow = (phone: Page, number: number): Locator =>
  phone.getByRole('button', { name: new RegExp(`^Slide ${number}: `) })

/** The Library's row for a presentation. */
export const deckRow = (phone: Page, title: string): Locator =>
  phone.getByRole('button').filter({ has: phone.getByText(title, { exact: true }) })

/** Presses a button of the open sheet. */
export async function choose(phone: Page, name: string): Promise<void> {
  await button(phone.getByRole('dialog'), name).click()
}

/** From the Library. Ends in the Editor. */
export async function createDeck(phone: Page, title = 'Talk'): Promise<void> {
  await button(phone, 'Create').click()
  await phone.getByRole('textbox', { name: 'Title' }).fill(title)
  await choose(phone, 'Create')
  await expect(phone.getByRole('heading', { name: 'Add your first slide' })).toBeVisible()
}

/** From the Library. Ends in the Editor. */
export async function openDeck(phone: Page, title: string): Promise<void> {
  await deckRow(phone, title).click()
  await expect(button(phone, 'Add slide')).toBeVisible()
}

/** From the Editor: picks a row of the add menu, such as "Web page" or "PDF". */
export async function addSlide(phone: Page, item: string): Promise<void> {
  await button(phone, 'Add slide').click()
  await choose(phone, item)
}

export async function goBack(phone: Page): Promise<void> {
  await button(phone, 'Back').click()
}

/** How many slides the Editor says there are. */
export async function slideCount(phone: Page): Promise<number> {
  const text = await phone
    .getByText(/^[\d,]+ slides?$/)
    .filter({ visible: true })
    .textContent()
  return Number(text?.replace(/\D/g, ''))
}

/** Scrolls the Editor until the row of a slide, from 1, exists. */
export async function revealSlide(phone: Page, number: number): Promise<Locator> {
  const row = slideRow(phone, number)
  await expect(async () => {
    await phone.getByTestId('slides').evaluate((list, index) => {
      const [first, second] = [...list.querySelectorAll('[aria-label^="Slide "]')].map(
        (card) => card.getBoundingClientRect().top,
      )
      list.scrollTop = index * ((second ?? 0) - (first ?? 0))
    }, number - 1)
    await expect(row).toBeVisible({ timeout: 1000 })
  }).toPass()
  return row
}

/** From the Editor: picks a row of a slide's menu, such as "Present from here". */
export async function slideMenu(phone: Page, number: number, item: string): Promise<void> {
  await revealSlide(phone, number)
  await button(phone, `Options for slide ${number}`).click()
  await choose(phone, item)
}

/** From the Editor. Ends on Slide Detail. */
export async function openSlide(phone: Page, number: number): Promise<void> {
  await (await revealSlide(phone, number)).click()
  await expect(phone.getByRole('textbox', { name: 'Notes' })).toBeVisible()
}

/** From the Editor, and back to it. */
export async function setNotes(phone: Page, number: number, notes: string): Promise<void> {
  await openSlide(phone, number)
  await phone.getByRole('textbox', { name: 'Notes' }).fill(notes)
  await goBack(phone)
}

/** From the Library: picks a row of a presentation's menu. */
export async function deckMenu(phone: Page, title: string, item: string): Promise<void> {
  await button(phone, `Options for ${title}`).click()
  await choose(phone, item)
}

/** The number that ends the title of each of the Editor's rows: for a numbered PDF, its page. */
export function pageOrder(phone: Page): Promise<number[]> {
  return phone
    .getByRole('button', { name: /^Slide \d+: / })
    .evaluateAll((rows) =>
      rows.map((row) => Number(/\d+(?=\n)/.exec((row as HTMLElement).innerText))),
    )
}
