// Starts, works and ends a show from the phone's side.
import { expect, type Locator, type Page } from '@playwright/test'
import { button, choose } from './deck'

export const runningShow = (phone: Page): Locator => phone.getByTestId(/^show-/)

/** Has text such as `3 / 41`. It is in the presenter view, and in the tools of a single screen. */
export const position = (phone: Page): Locator => phone.getByTestId('position')

export async function expectMode(
  phone: Page,
  mode: 'single' | 'dual' | 'rehearsal',
): Promise<void> {
  await expect(phone.getByTestId(`show-${mode}`)).toBeVisible()
}

async function start(phone: Page, action: string, resume: boolean): Promise<void> {
  await button(phone, action).click()
  const fromStart = button(phone, 'Start from the beginning')
  await expect(runningShow(phone).or(fromStart)).toBeVisible()
  if (await fromStart.isVisible()) {
    await (resume ? phone.getByRole('button', { name: /^Resume/ }) : fromStart).click()
  }
  await expect(runningShow(phone)).toBeVisible()
}

/** From the Editor. The show starts on one screen, at the first slide unless `resume` is set. */
export async function present(phone: Page, { resume = false } = {}): Promise<void> {
  await start(phone, 'Present', resume)
}

/** From the Editor: the presenter view with no display. */
export async function rehearse(phone: Page): Promise<void> {
  await start(phone, 'Preview', false)
}

/** Makes the show's controls reachable: on a single screen they are in an overlay. */
export async function openTools(phone: Page): Promise<void> {
  await expect(runningShow(phone)).toBeVisible()
  if (await button(phone, 'End show').isVisible()) return
  // A text field in a page would take the key.
  await phone.evaluate(() => (document.activeElement as HTMLElement | null)?.blur())
  await phone.keyboard.press('t')
  await expect(button(phone, 'End show')).toBeVisible()
}

/** Ends in the Editor. */
export async function endShow(phone: Page): Promise<void> {
  await openTools(phone)
  await button(phone, 'End show').click()
  const question = phone.getByRole('dialog', { name: 'End the show?' })
  await expect(question.or(button(phone, 'Add slide')).first()).toBeVisible()
  if (await question.isVisible()) await choose(phone, 'End show')
  await expect(runningShow(phone)).toBeHidden()
}
