import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import { button, createDeck, slideRow } from './driver/deck'
import { importFile } from './driver/import'
import { PHONE } from './driver/launch'
import { makePdf } from './driver/make-pdf'
import { tour } from './driver/tour'
import { expect, test } from './fixtures'

const SIZES = [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
  { width: 1024, height: 1366 },
  PHONE,
]
const CONTROLS =
  'button, input, textarea, [role=button], [role=tab], [role=switch], [role=radio], [role=checkbox], [role=link]'

/** What is wrong with the controls that a user could reach now. */
function controlFaults(phone: Page) {
  return phone.locator(CONTROLS).evaluateAll((controls) =>
    controls
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
      .flatMap((control) => {
        const { left, right, width, height } = control.getBoundingClientRect()
        const name = control.ariaLabel ?? control.textContent
        return [
          Math.min(width, height) < 43.5 && `${name} is ${width} x ${height}`,
          (left < 0 || right > innerWidth) && `${name} is off the screen`,
          control.tabIndex < 0 && control.ariaDisabled !== 'true' && `${name} is no tab stop`,
        ].filter(Boolean)
      }),
  )
}

test('every screen outside a show passes axe, and its controls fit at every size', async ({
  app: { phone },
  serve,
}) => {
  test.slow()
  const site = await serve({ '/': '<title>Sales</title><h1>Sales</h1>' })
  // Colours are then never measured half-way through a fade.
  await phone.emulateMedia({ reducedMotion: 'reduce' })
  await phone.reload()
  await tour(phone, site.url, async (name) => {
    for (const size of SIZES) {
      await phone.setViewportSize(size)
      await expect.poll(() => controlFaults(phone), `${name} at ${size.width}`).toEqual([])
    }
    const { violations } = await new AxeBuilder({ page: phone })
      .setLegacyMode()
      .options({ iframes: false, resultTypes: ['violations'] })
      .analyze()
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')
    expect
      .soft(
        serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 120)}`)),
        name,
      )
      .toEqual([])
  })
})

test('a slide is reached, moved and given notes with the keyboard alone', async ({
  app: { phone },
}) => {
  async function use(name: string | RegExp, role: 'button' | 'textbox' = 'button') {
    const control = phone.getByRole(role, { name })
    await expect(control).toBeVisible()
    await expect(async () => {
      await phone.keyboard.press('Tab')
      expect(await control.evaluate((element) => element === document.activeElement)).toBe(true)
    }).toPass({ intervals: [0] })
    if (role === 'button') await phone.keyboard.press('Enter')
  }
  await createDeck(phone)
  await importFile(phone, await makePdf(2))
  await use('Options for slide 1')
  await use('Move down')
  await expect(slideRow(phone, 2)).toContainText('Page 1')
  await expect(button(phone, 'Options for slide 2')).toBeFocused()
  await use(/^Slide 2: /)
  await use('Notes', 'textbox')
  await phone.keyboard.type('No mouse')
  await use('Back')
  await expect(slideRow(phone, 2)).toContainText('No mouse')
})
