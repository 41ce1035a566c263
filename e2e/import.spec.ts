import { PDFHexString, rgb } from 'pdf-lib'
import { button, choose, createDeck, goBack, openSlide, pageOrder, slideMenu } from './driver/deck'
import { finishImports, importFile, pickFiles, startImport } from './driver/import'
import { makeLockedPdf } from './driver/lock-pdf'
import { makePdf, readPageNumber } from './driver/make-pdf'
import { colourOn, plugDisplay } from './driver/output'
import { readDeck } from './driver/read-deck'
import { endShow, present } from './driver/show'
import { storedNames } from './driver/storage'
import { expect, test } from './fixtures'

const SMALL = { width: 480, height: 270 }

test('check 3: a 12-page PDF becomes 12 slides in order', async ({ app: { phone } }) => {
  await createDeck(phone)
  expect(await importFile(phone, await makePdf(12))).toBeNull()
  const numbers = Array.from({ length: 12 }, (_, index) => index + 1)
  expect(await readDeck(phone)).toEqual(
    numbers.map((number) => ({ type: 'docPage', title: `Page ${number}`, notes: '' })),
  )

  await present(phone)
  const output = await plugDisplay(phone, SMALL)
  for (const number of numbers) {
    await expect.poll(async () => readPageNumber(await output.screenshot())).toBe(number)
    await phone.keyboard.press('ArrowRight')
  }
})

test('annotations become notes, and one that is too long is reported', async ({
  app: { phone },
}) => {
  const notes = ['<b>Say</b> 12 °C', 'long '.repeat(3000)]
  const file = await makePdf(2, {
    decorate(page, number, { context }) {
      const Contents = PDFHexString.of(Buffer.from(notes[number - 1]).toString('hex'))
      const note = context.obj({ Subtype: 'Text', F: 6, Rect: [0, 0, 9, 9], Contents })
      page.node.addAnnot(context.register(note))
    },
  })
  await createDeck(phone)
  expect(await importFile(phone, file)).toContain('notes on page 2 were cut short')
  const [first, second] = await readDeck(phone)
  expect(first.notes).toBe(notes[0])
  expect(second.notes).toBe(`${notes[1].slice(0, 9999)}…`)
})

test('several PDFs go in after the chosen slide, in order', async ({ app: { phone } }) => {
  await createDeck(phone)
  await importFile(phone, await makePdf(2))
  await slideMenu(phone, 1, 'Insert after')
  await pickFiles(phone, [await makePdf(3), await makePdf(1)], () => choose(phone, 'PDF'))
  expect(await finishImports(phone)).toBeNull()
  await expect.poll(() => pageOrder(phone)).toEqual([1, 1, 2, 3, 1, 2])
})

test('a locked PDF asks until its password is right', async ({ app: { phone } }) => {
  const file = await makeLockedPdf(2, ' open sesame')
  await createDeck(phone)
  expect(await importFile(phone, file)).toBe('This PDF needs a password')
  expect(await storedNames(phone, 'files')).toEqual([])

  await startImport(phone, file)
  await phone.getByLabel('Password', { exact: true }).fill('open sesame')
  await choose(phone, 'Unlock')
  await expect(phone.getByText('That password is wrong')).toBeVisible()
  await phone.getByLabel('Password', { exact: true }).fill(' open sesame')
  await choose(phone, 'Unlock')
  await expect(phone.getByRole('dialog')).toBeHidden()
  expect(await finishImports(phone)).toBeNull()
  expect((await readDeck(phone)).map((slide) => slide.title)).toEqual(['Page 1', 'Page 2'])
})

test.describe('double-wide pages', () => {
  const doubleWide = () =>
    makePdf(2, {
      size: [1920, 540],
      decorate(page, number) {
        page.drawRectangle({ x: 0, y: 100, width: 960, height: 300, color: rgb(0, 0, 1) })
        page.drawRectangle({ x: 960, y: 100, width: 960, height: 300, color: rgb(1, 0, 0) })
        page.drawText(`Right ${number}`, { x: 1000, y: 460, size: 50 })
      },
    })

  async function expectOutput(phone, colours) {
    await present(phone)
    const output = await plugDisplay(phone, SMALL)
    await expect
      .poll(async () => [await colourOn(output, 0.25), await colourOn(output, 0.75)])
      .toEqual(colours)
    await endShow(phone)
    await output.close()
  }

  test('are split by default, and the side can be changed later', async ({ app: { phone } }) => {
    await createDeck(phone)
    await startImport(phone, await doubleWide())
    await expect(phone.getByRole('img', { name: 'Page 1' }).locator('img')).toBeVisible()
    await expect(phone.getByRole('radio', { name: 'Right' })).toBeChecked()
    await finishImports(phone)
    await expectOutput(phone, ['blue', 'blue'])

    await openSlide(phone, 2)
    await expect(phone.getByRole('textbox', { name: 'Title' })).toHaveValue('Page 2')
    await phone.getByRole('radio', { name: 'Left' }).click()
    await expect(phone.getByRole('textbox', { name: 'Title' })).toHaveValue('Right 2')
    await goBack(phone)
    await expectOutput(phone, ['red', 'red'])
  })

  test('can be kept whole', async ({ app: { phone } }) => {
    await createDeck(phone)
    await startImport(phone, await doubleWide())
    await phone.getByRole('radio', { name: 'No notes' }).click()
    await finishImports(phone)
    await expect(button(phone, 'Present')).toBeEnabled()
    await expectOutput(phone, ['blue', 'red'])
  })
})
