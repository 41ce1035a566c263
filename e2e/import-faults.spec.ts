import fs from 'node:fs'
import {
  createDeck,
  deckMenu,
  choose,
  goBack,
  openDeck,
  setNotes,
  slideCount,
  slideRow,
} from './driver/deck'
import { importFile, importJobs, importMessages, startImport } from './driver/import'
import { makePdf, numberedPdf, readPageNumber, temporaryFile } from './driver/make-pdf'
import { plugDisplay } from './driver/output'
import { readDeck } from './driver/read-deck'
import { present } from './driver/show'
import { killAndRestart, storedNames } from './driver/storage'
import { expect, test } from './fixtures'

async function expectNothingStored(phone) {
  await expect.poll(() => storedNames(phone, 'files')).toEqual([])
  await expect.poll(() => storedNames(phone, 'cache')).toEqual([])
}

/** Starts an import that cannot end: its slides are in, and its reader never hears from the app. */
async function stalledImport(phone) {
  await createDeck(phone)
  await phone.evaluate(() => {
    window.Worker = class extends Worker {
      constructor(url, options) {
        super(url, options)
        if (String(url).includes('pdf-reader')) this.postMessage = () => {}
      }
    }
  })
  await startImport(phone, await makePdf(3))
  await expect(slideRow(phone, 3)).toContainText('deck, page 3')
}

test('each bad file is refused with its cause, and changes nothing', async ({ app: { phone } }) => {
  const whole = fs.readFileSync(await makePdf(12))
  await createDeck(phone)
  await importFile(phone, [
    await makePdf(301),
    temporaryFile('empty.pdf', ''),
    temporaryFile('truncated.pdf', whole.subarray(0, whole.length / 2)),
    temporaryFile('page.pdf', '<!doctype html><p>Sign in'),
    temporaryFile('damaged.pdf', '%PDF-1.7\nnothing\nstartxref\n0\n%%EOF'),
  ])
  await expect(importMessages(phone)).toHaveText([
    /301 pages/,
    /empty/,
    /cut off/,
    /web page/,
    /damaged/,
  ])
  expect(await slideCount(phone)).toBe(0)
  await expectNothingStored(phone)
})

test('a full disk is named, and changes nothing', async ({ app: { phone } }) => {
  await createDeck(phone)
  await phone.evaluate(() => {
    FileSystemWritableFileStream.prototype.write = () =>
      Promise.reject(new DOMException('No space', 'QuotaExceededError'))
  })
  expect(await importFile(phone, await makePdf(2))).toContain('storage is full')
  expect(await slideCount(phone)).toBe(0)
  await expectNothingStored(phone)
})

test('a broken page is reported and spoils no other', async ({ app: { phone } }) => {
  const pdf = await numberedPdf(3)
  await pdf.flush()
  pdf.context.assign(pdf.getPage(1).ref, pdf.context.obj(7))
  await createDeck(phone)
  const file = temporaryFile('deck.pdf', await pdf.save({ updateFieldAppearances: false }))
  expect(await importFile(phone, file)).toContain('Could not draw page 2;')
  await present(phone)
  const output = await plugDisplay(phone, { width: 480, height: 270 })
  await phone.keyboard.press('End')
  await expect.poll(async () => readPageNumber(await output.screenshot())).toBe(3)
})

test('Cancel takes the slides and their files away', async ({ app: { phone } }) => {
  await stalledImport(phone)
  await importJobs(phone).getByRole('button', { name: 'Cancel' }).click()
  await expect(importJobs(phone)).toBeHidden()
  await expect.poll(() => slideCount(phone)).toBe(0)
  await expectNothingStored(phone)
})

test('deleting the deck ends its import', async ({ app: { phone } }) => {
  await stalledImport(phone)
  await goBack(phone)
  await deckMenu(phone, 'Talk', 'Delete')
  await choose(phone, 'Delete presentation')
  await expectNothingStored(phone)
  await expect
    .poll(() => phone.workers().some((one) => one.url().includes('pdf-reader')))
    .toBe(false)
})

test('a killed import is finished at the next start, around what was typed', async ({ app }) => {
  await stalledImport(app.phone)
  await setNotes(app.phone, 2, 'Typed meanwhile')
  await expect(slideRow(app.phone, 2)).toContainText('Typed meanwhile')

  const phone = await killAndRestart(app)
  await openDeck(phone, 'Talk')
  await expect(slideRow(phone, 3)).toContainText('Page 3')
  expect((await readDeck(phone))[1]).toMatchObject({ title: 'Page 2', notes: 'Typed meanwhile' })
})
