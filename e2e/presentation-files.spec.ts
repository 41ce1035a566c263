import { createDeck, openSlide, slideCount, slideRow } from './driver/deck'
import { importFile } from './driver/import'
import { numberedPdf, temporaryFile } from './driver/make-pdf'
import { pptxParts, zipOf } from './driver/make-pptx'
import { colourOn, plugDisplay } from './driver/output'
import { endShow, present } from './driver/show'
import { storedNames } from './driver/storage'
import { expect, test } from './fixtures'

const UNREADABLE = 'This file could not be read; export it as PDF and import that.'
const archive = (name, parts) => temporaryFile(name, zipOf(parts))

test('check 4: a PowerPoint file with transitions gives still slides and a notice', async ({
  app: { phone },
}) => {
  await createDeck(phone)
  const slides = [
    { title: 'Q&A <live>', colour: 'FF0000' },
    { title: 'Spare', colour: '00FF00', hidden: true },
    { colour: '0000FF', notes: 'Pause.\nThen ask.' },
  ]
  const message = await importFile(phone, archive('Talk.pptx', pptxParts(slides)))
  expect(message).toMatch(/Animations, transitions and embedded media were dropped.*1 hidden slide/)
  await expect(slideRow(phone, 1)).toContainText('Q&A <live>')
  expect(await slideCount(phone)).toBe(2)

  await present(phone)
  const output = await plugDisplay(phone, { width: 640, height: 360 })
  await expect.poll(() => colourOn(output)).toBe('red')
  await phone.keyboard.press('ArrowRight')
  await expect.poll(() => colourOn(output)).toBe('blue')
  await endShow(phone)
  await openSlide(phone, 2)
  await expect(phone.getByRole('textbox', { name: 'Notes' })).toHaveValue('Pause.\nThen ask.')
})

test('a Keynote file imports by its preview, and what cannot be read leaves nothing', async ({
  app: { phone },
}) => {
  await createDeck(phone)
  expect(await importFile(phone, archive('new.key', { 'Index/Document.iwa': 'data' }))).toBe(
    UNREADABLE,
  )
  expect(await importFile(phone, temporaryFile('text.pptx', 'no archive'))).toBe(UNREADABLE)
  const damaged = { ...pptxParts([{}, {}]), 'ppt/slides/slide1.xml': '<p:sld' }
  expect(await importFile(phone, archive('damaged.pptx', damaged))).toBe(UNREADABLE)
  const long = pptxParts(Array(301).fill({}))
  expect(await importFile(phone, archive('long.pptx', long))).toMatch(/301 slides, and at most 300/)
  expect(await storedNames(phone, 'files')).toEqual([])

  const preview = { 'QuickLook/Preview.pdf': await (await numberedPdf(3)).save() }
  expect(await importFile(phone, archive('old.key', preview))).toMatch(/were dropped/)
  await expect.poll(() => slideCount(phone)).toBe(3)
})
