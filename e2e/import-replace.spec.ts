import { PDFDocument, rgb } from 'pdf-lib'
import {
  button,
  choose,
  createDeck,
  deckMenu,
  goBack,
  openDeck,
  openSlide,
  setNotes,
  slideMenu,
} from './driver/deck'
import { finishImports, importFile, importMessages, pickFiles } from './driver/import'
import { temporaryFile } from './driver/make-pdf'
import { colourOn, plugDisplay } from './driver/output'
import { addPreset } from './driver/presets'
import { readDeck } from './driver/read-deck'
import { present } from './driver/show'
import { storedNames } from './driver/storage'
import { expect, test } from './fixtures'

/** A page is its heading, or a colour and no text at all. */
async function pdfOf(...pages) {
  const pdf = await PDFDocument.create()
  for (const content of pages) {
    const page = pdf.addPage([960, 540])
    if (typeof content === 'string') page.drawText(content, { x: 60, y: 460, size: 40 })
    else page.drawRectangle({ width: 960, height: 540, color: content })
  }
  return temporaryFile('talk.pdf', await pdf.save())
}

async function replace(phone, file) {
  await openSlide(phone, 1)
  await pickFiles(phone, file, () => button(phone, 'Replace PDF').click())
  await expect(importMessages(phone)).toBeVisible()
  return finishImports(phone)
}

const outline = async (phone) => (await readDeck(phone)).map(({ title, notes }) => [title, notes])

test('Replace PDF keeps the user’s work, says what changed and leaves a duplicate alone', async ({
  app: { phone },
}) => {
  await createDeck(phone)
  await importFile(phone, await pdfOf('Intro', 'Dropped', 'Costs rose in spring'))
  await slideMenu(phone, 1, 'Insert after')
  await pickFiles(phone, await pdfOf('Between'), () => choose(phone, 'PDF'))
  await finishImports(phone)
  await setNotes(phone, 3, 'Keep me')
  await openSlide(phone, 4)
  await phone.getByRole('textbox', { name: 'Notes' }).fill('On costs')
  await addPreset(phone, { kind: 'crop', name: 'Corner', rect: { x: 0, y: 0, w: 0.5, h: 0.5 } })
  await goBack(phone)
  const before = await outline(phone)
  await goBack(phone)
  await deckMenu(phone, 'Talk', 'Duplicate')
  await openDeck(phone, 'Talk')

  expect(await replace(phone, temporaryFile('bad.pdf', 'words'))).toBe('This file is not a PDF.')
  expect(await replace(phone, await pdfOf('Cover', 'Intro', 'Costs rose in summer'))).toBe(
    'Replaced the PDF and kept 2 slides. Changed: page 3. Added: page 1. Removed: old page 2. The notes of old page 2 moved to the nearest slide.',
  )
  expect(await outline(phone)).toEqual([
    ['Cover', ''],
    ['Intro', 'From the removed slide “Dropped”:\nKeep me'],
    ['Between', ''],
    ['Costs rose in summer', 'On costs'],
  ])
  await openSlide(phone, 4)
  await expect(phone.getByText('Corner')).toBeVisible()
  await goBack(phone)
  await goBack(phone)
  await openDeck(phone, 'Talk copy')
  expect(await outline(phone)).toEqual(before)
  expect(await storedNames(phone, 'files')).toHaveLength(3)
})

test('pages without text are matched by their pictures', async ({ app: { phone } }) => {
  const [red, lime, blue] = [rgb(1, 0, 0), rgb(0, 1, 0), rgb(0, 0, 1)]
  await createDeck(phone)
  await importFile(phone, await pdfOf(red, blue))
  await setNotes(phone, 1, 'On red')
  expect(await replace(phone, await pdfOf(lime, red, blue))).toContain('Added: page 1.')
  expect((await readDeck(phone)).map((slide) => slide.notes)).toEqual(['', 'On red', ''])
  await expect.poll(() => storedNames(phone, 'files')).toHaveLength(1)

  await present(phone)
  const output = await plugDisplay(phone, { width: 480, height: 270 })
  await expect.poll(() => colourOn(output)).toBe('lime')
})

test('a revision with notes is offered a split, though the old file had one wide page', async ({
  app: { phone },
}) => {
  async function pdfOfWidths(...widths) {
    const pdf = await PDFDocument.create()
    for (const width of widths) pdf.addPage([width, 540]).drawText('Plan', { x: 60, y: 460 })
    return temporaryFile('talk.pdf', await pdf.save())
  }
  await createDeck(phone)
  await importFile(phone, await pdfOfWidths(960, 1920, 960))
  await openSlide(phone, 1)
  const revised = await pdfOfWidths(1920, 1920, 1920)
  await pickFiles(phone, revised, () => button(phone, 'Replace PDF').click())
  await expect(phone.getByRole('dialog')).toContainText(/notes/i)
})
