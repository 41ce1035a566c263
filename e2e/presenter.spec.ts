import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import AxeBuilder from '@axe-core/playwright'
import { expectLaser, expectPage, expectSlide, SMALL_DISPLAY } from './driver/console'
import { button, choose, createDeck, openDeck, setNotes } from './driver/deck'
import { importFile } from './driver/import'
import { launchApp } from './driver/launch'
import { makePdf, readPageNumber } from './driver/make-pdf'
import { pageView } from './driver/mirror'
import { colourOn, plugDisplay, unplug } from './driver/output'
import { endShow, expectMode, openTools, position, present, rehearse } from './driver/show'
import { addWebSlide, clickInView } from './driver/web'
import { expect, test } from './fixtures'

async function expectAccessible(phone) {
  const { violations } = await new AxeBuilder({ page: phone })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze()
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')
  expect(serious.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([])
}

test('a rehearsal has the notes, the next slide, the timer and a preview that floats', async ({
  app: { phone, context },
}) => {
  await createDeck(phone)
  await importFile(phone, await makePdf(3))
  await setNotes(phone, 1, `Say hello.\n${'And go on.\n'.repeat(60)}`)
  await setNotes(phone, 2, `Second.\n${'And go on.\n'.repeat(60)}`)
  await rehearse(phone)
  await expectMode(phone, 'rehearsal')
  expect(context.pages()).toHaveLength(1)
  await expect(phone.getByTestId('next-slide')).toContainText('Page 2')
  await expectAccessible(phone)

  await test.step('notes grow, scroll at reading pace and start again on the next slide', async () => {
    const notes = phone.getByRole('region', { name: 'Notes' })
    const scrolled = () => notes.evaluate((view) => view.scrollTop)
    await expect(notes.getByText('Say hello.')).toHaveCSS('font-size', '18px')
    await button(phone, 'Larger notes').click()
    await expect(notes.getByText('Say hello.')).toHaveCSS('font-size', '21.6px')
    await button(phone, 'Scroll notes at reading pace').click()
    await expect.poll(scrolled).toBeGreaterThan(10)
    await button(phone, 'Stop scrolling notes').click()
    await button(phone, 'Next').click()
    await expect(notes).toContainText('Second.')
    await expect.poll(scrolled).toBe(0)
  })

  await test.step('the preview follows the show, is dragged within the screen and folds', async () => {
    const preview = phone.getByTestId('projector-preview')
    const picture = preview.getByTestId('stage')
    await expect.poll(async () => readPageNumber(await picture.screenshot())).toBe(2)
    await button(phone, 'Blank').click()
    await expect.poll(async () => readPageNumber(await picture.screenshot())).toBe(511)
    const before = await preview.boundingBox()
    await phone.mouse.move(before.x + 120, before.y + 60)
    await phone.mouse.down()
    await phone.mouse.move(5, before.y + 260, { steps: 12 })
    await phone.mouse.up()
    await expect.poll(async () => (await preview.boundingBox()).x).toBe(0)
    expect((await preview.boundingBox()).y).toBeGreaterThan(before.y + 150)
    await button(phone, 'Collapse Projector Preview').click()
    await expect(picture).toHaveCount(0)
    const folded = await preview.boundingBox()
    await phone.mouse.move(folded.x + 20, folded.y + 20)
    await phone.mouse.down()
    await phone.mouse.move(300, folded.y + 20, { steps: 12 })
    await phone.mouse.up()
    await expect.poll(async () => (await preview.boundingBox()).x).toBeGreaterThan(folded.x + 50)
    await expect(picture).toHaveCount(0)
    await button(phone, 'Show Projector Preview').click()
    await expect(picture).toBeVisible()
  })

  await test.step('the timer pauses, resets and says when the talk is behind', async () => {
    const timer = phone.getByRole('button', { name: /^Timer/ })
    await button(phone, 'Pause timer').click()
    await timer.click()
    const length = phone.getByRole('textbox', { name: 'Talk length in minutes' })
    await length.fill('1.5')
    await expect(phone.getByRole('alert')).toContainText('whole number')
    await length.fill('60')
    await choose(phone, 'Reset timer')
    await expect(timer).toHaveAccessibleName('Timer 00:00, Paused')
    await button(phone, 'Resume timer').click()
    await expect(timer).toHaveAccessibleName(/On time/)
    const skip = (minutes) =>
      phone.evaluate((ms) => {
        const { now } = Date
        Date.now = () => now() + ms
      }, minutes * 60_000)
    await skip(45)
    await expect(timer).toHaveAccessibleName(/^Timer 4\d:\d\d, Behind/)
    await skip(20)
    await expect(timer).toHaveAccessibleName(/^Timer 1:0\d:\d\d, Over/)
  })

  await button(phone, 'End show').click()
  await expect(button(phone, 'Add slide')).toBeVisible()
})

test('the jump grid is private, End asks first, and a killed app offers to resume', async () => {
  const profile = fs.mkdtempSync(path.join(os.tmpdir(), 'web-presentation-resume-'))
  let app = await launchApp({ profile })
  try {
    const { phone } = app
    await createDeck(phone)
    await importFile(phone, await makePdf(80))
    await present(phone)
    await expectAccessible(phone)
    await openTools(phone)
    await expectAccessible(phone)
    const output = await plugDisplay(phone, SMALL_DISPLAY)

    await button(phone, 'Slides').click()
    await expectAccessible(phone)
    await phone.getByRole('textbox', { name: 'Find a slide' }).pressSequentially('page 7')
    await expect(phone.getByRole('button', { name: /^Go to slide/ })).toHaveCount(11)
    await expectPage(output, 1)
    await button(phone, 'Go to slide 75: Page 75').click()
    await expectPage(output, 75)
    await phone.keyboard.press('g')
    await expect(button(phone, 'Go to slide 75: Page 75')).toBeInViewport()
    await expect(button(phone, 'Go to slide 30: Page 30')).toHaveCount(0)
    await phone.keyboard.type('7')
    await phone.keyboard.press('Enter')
    await expect(position(phone)).toHaveText('7 / 80')

    await button(phone, 'End show').click()
    await choose(phone, 'Cancel')
    await expectPage(output, 7)
    await unplug(output)
    await expectSlide(phone, 7)
    await app.close()

    app = await launchApp({ profile })
    await openDeck(app.phone, 'Talk')
    await present(app.phone, { resume: true })
    await expectSlide(app.phone, 7)
    await plugDisplay(app.phone, SMALL_DISPLAY)
    await endShow(app.phone)
    await expect.poll(() => app.context.pages().length).toBe(1)
  } finally {
    await app.close()
    fs.rmSync(profile, { recursive: true, force: true, maxRetries: 5 })
  }
})

test('a page outlives plugging and rotation, and has Back, Reload and Reset', async ({
  app: { phone },
  serve,
}) => {
  const link = (to) => `<a href="${to}" style="display:block;height:90vh">To ${to}</a>`
  const site = await serve({ '/': link('/second'), '/second': link('/third'), '/third': 'Third' })
  await createDeck(phone)
  await addWebSlide(phone, site.url)
  await present(phone)
  const view = pageView(phone, 'leader')
  const page = view.contentFrame()
  const marked = () => page.locator('body').evaluate(() => window.marked)
  await page.getByText('To /second').evaluate(() => (window.marked = true))

  await test.step('on one screen a held mouse is the laser, and a moved one finds the tools', async () => {
    await button(phone, 'Hide').click()
    await expect.poll(() => colourOn(phone)).toBe('white')
    await phone.mouse.move(117, 422)
    await phone.mouse.down()
    await expectLaser(phone, { x: 0.3, y: 0.5 })
    await phone.mouse.move(234, 422)
    await expectLaser(phone, { x: 0.6, y: 0.5 })
    await phone.mouse.up()
    await expectLaser(phone, null)
    await expect(async () => {
      await phone.mouse.move(100, 100)
      await phone.mouse.move(200, 100)
      await button(phone, 'Tools').click({ timeout: 2000 })
    }).toPass()
    await expect(phone.getByRole('dialog', { name: 'Tools' })).toBeVisible()
  })

  const output = await plugDisplay(phone, SMALL_DISPLAY)
  for (const [width, height] of [
    [844, 390],
    [1180, 820],
    [320, 568],
  ]) {
    await phone.setViewportSize({ width, height })
    for (const name of ['Prev', 'Next', 'Blank', 'End show']) {
      await expect(button(phone, name)).toBeInViewport({ ratio: 0.99 })
    }
  }
  await unplug(output)
  await plugDisplay(phone, SMALL_DISPLAY)
  expect(await marked()).toBe(true)
  await expectAccessible(phone)

  await button(phone, 'Reload').click()
  await expect(async () => expect(await marked()).toBe(undefined)).toPass()
  await expect(button(phone, 'Back')).toBeDisabled()
  await clickInView(view, page.getByText('To /second'))
  await clickInView(view, page.getByText('To /third'))
  await expect(page.getByText('Third', { exact: true })).toBeVisible()
  await button(phone, 'Back').click()
  await expect(page.getByText('To /third')).toBeVisible()
  await button(phone, 'Reset').click()
  await expect(page.getByText('To /second')).toBeVisible()
})
