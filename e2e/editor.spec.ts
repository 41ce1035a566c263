import type { Page } from '@playwright/test'
import {
  button,
  choose,
  createDeck,
  goBack,
  openDeck,
  openSlide,
  slideMenu,
  slideRow,
  pageOrder,
} from './driver/deck'
import { importFile, importJobs, pickFiles, startImport } from './driver/import'
import { makeImage, makeVideo } from './driver/make-media'
import { makePdf, temporaryFile } from './driver/make-pdf'
import { endShow, openTools, position } from './driver/show'
import { handOn } from './driver/touch'
import { addWebSlide, browseTo } from './driver/web'
import { expect, test } from './fixtures'

const notes = (phone: Page) => phone.getByRole('textbox', { name: 'Notes' })

test.use({ appOptions: { touch: true } })

test.beforeEach(async ({ app: { phone } }) => {
  await createDeck(phone)
  await expect(button(phone, 'Present')).toBeDisabled()
  await importFile(phone, await makePdf(4))
})

test('slides are reordered by dragging and from their menu, inserted and deleted', async ({
  app: { phone },
}) => {
  const order = () => pageOrder(phone)
  const first = (await slideRow(phone, 1).boundingBox())!
  const third = (await slideRow(phone, 3).boundingBox())!
  await phone.mouse.move(first.x - 12, first.y + first.height / 2)
  await phone.mouse.down()
  await expect(slideRow(phone, 1).locator('..')).toHaveCSS('border-top-color', 'rgb(217, 46, 58)')
  await phone.mouse.move(first.x - 12, third.y + third.height * 0.75, { steps: 20 })
  await expect
    .poll(async () => (await slideRow(phone, 3).boundingBox())!.y)
    .toBeLessThan(third.y - 40)
  await phone.mouse.up()
  await expect.poll(order).toEqual([2, 3, 1, 4])

  await slideMenu(phone, 4, 'Move up')
  await expect.poll(order).toEqual([2, 3, 4, 1])
  await slideMenu(phone, 1, 'Move to position')
  await phone.getByRole('textbox', { name: 'Position' }).fill('5')
  await choose(phone, 'Move')
  await expect(phone.getByRole('alert')).toHaveText('Type a number from 1 to 4.')
  await phone.getByRole('textbox', { name: 'Position' }).fill('4')
  await choose(phone, 'Move')
  await expect.poll(order).toEqual([3, 4, 1, 2])

  await slideMenu(phone, 3, 'Delete')
  await choose(phone, 'Delete slide')
  await slideMenu(phone, 1, 'Insert after')
  await pickFiles(phone, [await makePdf(1, { name: 'extra.pdf' })], () => choose(phone, 'PDF'))
  await expect.poll(order).toEqual([3, 1, 4, 2])

  await phone.reload()
  await openDeck(phone, 'Talk')
  await expect.poll(order).toEqual([3, 1, 4, 2])
})

test('notes are written for slide after slide without leaving the field', async ({
  app: { phone },
}) => {
  await openSlide(phone, 1)
  await expect(button(phone, 'Previous slide')).toBeDisabled()
  await notes(phone).pressSequentially('Hello all')
  await phone.keyboard.press('Home')
  await phone.keyboard.type('Say: ')
  await phone.keyboard.press('PageDown')
  await expect(phone.getByText('Slide 2 of 4')).toBeVisible()
  await expect(notes(phone)).toBeFocused()
  await phone.keyboard.type('Second')
  await phone.getByRole('textbox', { name: 'Title' }).fill('Agenda')
  await button(phone, 'Previous slide').click()
  await expect(notes(phone)).toHaveValue('Say: Hello all')

  await button(phone, 'Delete slide').click()
  await choose(phone, 'Delete slide')
  await expect(slideRow(phone, 1)).toContainText(/Agenda.*Second/)
})

test('a show starts from any slide, and Present offers to resume it', async ({
  app: { phone },
}) => {
  for (const [start, place] of [
    [() => slideMenu(phone, 3, 'Present from here'), '3 / 4'],
    [
      () =>
        button(phone, 'Present')
          .click()
          .then(() => choose(phone, 'Resume at slide 3')),
      '3 / 4',
    ],
    [
      () =>
        button(phone, 'Present')
          .click()
          .then(() => choose(phone, 'Start from the beginning')),
      '1 / 4',
    ],
  ] as const) {
    await start()
    await openTools(phone)
    await expect(position(phone)).toHaveText(place)
    await endShow(phone)
  }
})

test('the output format is kept', async ({ app: { phone } }) => {
  await button(phone, 'Output format').click()
  await phone.getByRole('radio', { name: '4:3' }).click()
  await phone.getByRole('radio', { name: 'Fill' }).press('Space')
  await expect(phone.getByRole('radio', { checked: true })).toHaveText(['4:3', 'Fill'])
  await phone.reload()
  await openDeck(phone, 'Talk')
  await button(phone, 'Output format').click()
  await expect(phone.getByRole('radio', { checked: true })).toHaveText(['4:3', 'Fill'])
})

test('a long deck shows what was just added, keeps its place, and scrolls by finger', async ({
  app: { phone },
}) => {
  await importFile(phone, await makePdf(20))
  await importFile(phone, makeImage(temporaryFile('Last.png', ''), [200, 0, 0]))
  await expect(slideRow(phone, 25)).toBeInViewport()
  await slideRow(phone, 25).click()
  await goBack(phone)
  await expect(slideRow(phone, 25)).toBeInViewport()

  await (await handOn(phone)).drag({ x: 220, y: 200 }, { x: 220, y: 600 })
  await expect(slideRow(phone, 25)).not.toBeInViewport()
})

test('loop and advance at end exclude each other, and nothing plays on Slide Detail', async ({
  app: { phone },
}) => {
  const option = (name: string) => phone.getByRole('switch', { name })
  await importFile(phone, makeVideo(temporaryFile('clip.webm', ''), [[200, 0, 0]]))
  await openSlide(phone, 5)
  for (const name of ['Autoplay', 'Loop', 'Advance at end']) {
    await expect(option(name)).not.toBeChecked()
    await option(name).click()
    await expect(option(name)).toBeChecked()
  }
  await expect(option('Loop')).not.toBeChecked()
  await option('Loop').click()
  await expect(option('Advance at end')).not.toBeChecked()
  await expect(option('Autoplay')).toBeChecked()
  await expect(phone.locator('video')).toHaveCount(0)
})

test('a web slide’s page is changed, and Slide Detail says when it cannot load', async ({
  app: { phone, context },
  serve,
}) => {
  const site = await serve({ '/a': '<title>First</title>', '/b': '<title>Second</title>' })
  await addWebSlide(phone, `${site.url}/a`)
  await expect(slideRow(phone, 5)).toBeInViewport()
  await openSlide(phone, 5)
  await notes(phone).fill('Kept')
  await button(phone, 'Change page').click()
  await browseTo(phone, `${site.url}/b`)
  await button(phone, 'Use as slide').click()
  await expect(button(phone, 'Change page')).toContainText(`${site.url}/b`)
  await expect(notes(phone)).toHaveValue('Kept')

  site.close()
  await context.setOffline(true)
  await expect(phone.getByRole('alert')).toHaveText('No connection; the page will load when online')
  await context.setOffline(false)
  await expect(phone.getByRole('alert')).toHaveText('The page could not be loaded.')
  await expect(button(phone, 'Retry')).toBeVisible()
})

test('many files picked at once wait behind one line', async ({ app: { phone } }) => {
  const wide = await makePdf(1, { name: 'notes beside.pdf', size: [1920, 540] })
  // The first file's question holds the others back.
  await startImport(phone, Array<string>(6).fill(wide))
  await expect(phone.getByRole('dialog')).toBeVisible()
  await expect(phone.getByText('4 more files')).toBeVisible()
  await expect(importJobs(phone)).toHaveCount(2)
})
