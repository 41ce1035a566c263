import path from 'node:path'
import { PNG } from 'pngjs'
import { button, createDeck, goBack, openSlide, setNotes } from './driver/deck'
import { exportPdf, pdfInfo, pdfPage, pdfPictureSizes, pdfTexts } from './driver/export'
import { importFile } from './driver/import'
import { makeImage, makeVideo } from './driver/make-media'
import { makePdf, readPageNumber, temporaryFile } from './driver/make-pdf'
import { colourAt, colourName, COLOURS } from './driver/output'
import { addPreset } from './driver/presets'
import { addWebSlide } from './driver/web'
import { expect, test } from './fixtures'

const pixel = (file, page, x = 0.5, y = 0.5) => colourAt(PNG.sync.read(pdfPage(file, page)), x, y)
const halves = (left, right) =>
  `<title>Halves</title><body style="margin:0;height:100vh;background:linear-gradient(90deg,${left} 50%,${right} 50%)">`

test('check 12: a deck of five slides exports as a five-page PDF', async ({
  app: { phone },
  serve,
}) => {
  const pages = { '/': halves('red', 'blue') }
  const site = await serve(pages)
  await createDeck(phone, 'Q3: plan/review')
  await importFile(phone, await makePdf(2))
  await importFile(
    phone,
    makeImage(temporaryFile('a.png', ''), COLOURS.white, { width: 400, height: 400 }),
  )
  await importFile(phone, makeVideo(temporaryFile('b.webm', ''), [COLOURS.magenta, COLOURS.cyan]))
  await addWebSlide(phone, site.url)
  await setNotes(phone, 1, 'Secret')
  await openSlide(phone, 3)
  await addPreset(phone, { kind: 'highlight', rect: { x: 0, y: 0, w: 1, h: 0.5 }, onEntry: true })
  await goBack(phone)
  await openSlide(phone, 5)
  await addPreset(phone, { kind: 'crop', rect: { x: 0.55, y: 0.1, w: 0.4, h: 0.4 }, onEntry: true })
  await goBack(phone)
  pages['/'] = halves('red', 'lime')

  const file = await exportPdf(phone)
  expect(path.basename(file)).toBe('Q3 plan review.pdf')
  expect(pdfInfo(file)).toMatch(/Pages: +5\n[^]*Page size: +960 x 540 pts/)
  expect([1, 2].map((page) => readPageNumber(pdfPage(file, page)))).toEqual([1, 2])
  expect(colourName(pixel(file, 3, 0.1))).toBe('black')
  expect(colourName(pixel(file, 3, 0.5, 0.25))).toBe('white')
  expect(pixel(file, 3, 0.5, 0.75)).toEqual([102, 102, 102])
  expect(colourName(pixel(file, 4))).toBe('magenta')
  expect([0.02, 0.98].map((x) => colourName(pixel(file, 5, x)))).toEqual(['lime', 'lime'])
  // What the crop hides is not in the file at all.
  expect(pdfPictureSizes(file).at(-1)).toEqual([768, 432])
  expect(pdfTexts(file).join('')).not.toContain('Secret')
})

test('notes follow their slide as text, whole and in any script', async ({ app: { phone } }) => {
  await createDeck(phone)
  await importFile(phone, await makePdf(3))
  await setNotes(phone, 1, '<script>document.body.remove()</script> & Привет\n発表資料')
  await setNotes(phone, 3, `${'word '.repeat(1990)}THE END`)

  const file = await exportPdf(phone, { withNotes: true })
  const texts = pdfTexts(file)
  expect(texts[1].replace(/\n+/g, '\n')).toContain(
    '<script>document.body.remove()</script> & Привет\n発表資料',
  )
  expect([1, 3, 4].map((page) => readPageNumber(pdfPage(file, page)))).toEqual([1, 2, 3])
  expect(texts.join('').match(/word/g)).toHaveLength(1990)
  expect(texts.at(-1)).toMatch(/THE\sEND/)
})

test('an unreachable page uses its last snapshot, and Cancel saves nothing', async ({
  app: { phone },
  serve,
}) => {
  const pages = { '/': halves('red', 'red') }
  const site = await serve(pages)
  await createDeck(phone)
  await addWebSlide(phone, site.url)
  pages['/'] = halves('yellow', 'yellow')
  await exportPdf(phone)
  await goBack(phone)
  const downloads = []
  phone.on('download', (download) => downloads.push(download))

  pages['/'] = () => {}
  await button(phone, 'Export PDF').click()
  await button(phone, 'Export').click()
  await button(phone, 'Cancel').click()
  await goBack(phone)

  site.close()
  expect(colourName(pixel(await exportPdf(phone), 1))).toBe('yellow')
  await expect(phone.getByText('The PDF has the last snapshot of slide 1')).toBeVisible()
  expect(downloads).toHaveLength(1)
})
