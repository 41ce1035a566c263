// How PDF pages are drawn: geometry, colour, annotations, forms, fonts, and pages that go too far.
import { cmyk, degrees, PDFDocument, PDFName, PDFString, rgb } from 'pdf-lib'
import { createDeck } from './driver/deck'
import { importFile } from './driver/import'
import { makePdf, numberedPdf, readPageNumber, temporaryFile } from './driver/make-pdf'
import { addedMegabytes } from './driver/memory'
import { colourAt, colourName, colourOn, plugDisplay } from './driver/output'
import { cachedPage } from './driver/page-cache'
import { present } from './driver/show'
import { expect, test } from './fixtures'

const QUARTERS = [
  [0.25, 0.25],
  [0.75, 0.25],
  [0.25, 0.75],
  [0.75, 0.75],
]
const quarters = (picture) => QUARTERS.map(([x, y]) => colourName(colourAt(picture, x, y)))

/** The share of a picture's pixels that are far from white. */
function inked({ data }) {
  let count = 0
  for (let at = 0; at < data.length; at += 4) {
    if (Math.min(data[at], data[at + 1], data[at + 2]) < 200) count++
  }
  return count / (data.length / 4)
}

function addContent(page, operators) {
  const { context } = page.doc
  page.node.addContentStream(context.register(context.stream(operators)))
}

function annotate(page, entries) {
  const { context } = page.doc
  page.node.addAnnot(context.register(context.obj({ Type: 'Annot', ...entries })))
}

/** Imports a page of 400 x 300 points for each painter, and gives their stored pictures. */
async function drawn(phone, ...painters) {
  const pdf = await PDFDocument.create()
  for (const paint of painters) paint(pdf.addPage([400, 300]))
  await createDeck(phone)
  expect(await importFile(phone, temporaryFile('pages.pdf', await pdf.save()))).toBeNull()
  return Promise.all(painters.map((_, index) => cachedPage(phone, index + 1)))
}

test('rotation, crop boxes, CMYK and one-bit scans are drawn right', async ({ app: { phone } }) => {
  const colours = (page) =>
    [rgb(1, 0, 0), rgb(0, 1, 0), rgb(0, 0, 1), cmyk(0, 0, 1, 0)].forEach((color, index) => {
      const [x, y] = [(index % 2) * 200, index < 2 ? 150 : 0]
      page.drawRectangle({ x, y, width: 200, height: 150, color })
    })
  const [plain, turned, cropped, scan] = await drawn(
    phone,
    colours,
    (page) => (colours(page), page.setRotation(degrees(90))),
    (page) => (colours(page), page.setCropBox(200, 50, 200, 200), page.setRotation(degrees(180))),
    (page) => addContent(page, '400 0 0 300 0 0 cm BI /W 2 /H 2 /BPC 1 /CS /G /F /AHx ID 40C0> EI'),
  )
  const sizes = [plain, turned, cropped].map(({ width, height }) => `${width}x${height}`)
  expect(sizes).toEqual(['1920x1440', '1440x1920', '1920x1920'])
  expect(quarters(plain)).toEqual(['red', 'lime', 'blue', 'yellow'])
  expect(quarters(turned)).toEqual(['blue', 'red', 'yellow', 'lime'])
  expect(quarters(cropped)).toEqual(['yellow', 'yellow', 'lime', 'lime'])
  expect(quarters(scan)).toEqual(['black', 'white', 'white', 'white'])
})

test('marks and form values are drawn, and notes never', async ({ app: { phone } }) => {
  const Contents = PDFString.of('Only for me')
  const [notes, marks, form] = await drawn(
    phone,
    (page) => {
      const { context } = page.doc
      const icon = context.stream('1 0 0 rg 0 0 50 50 re f', { BBox: [0, 0, 50, 50] })
      const AP = { N: context.register(icon) }
      annotate(page, { Subtype: 'Text', Rect: [10, 10, 60, 60], Contents })
      annotate(page, { Subtype: 'Text', Rect: [100, 10, 150, 60], Contents, AP, Open: true })
      annotate(page, { Subtype: 'Popup', Rect: [200, 100, 390, 290], Contents, AP, Open: true })
    },
    (page) => {
      const QuadPoints = [50, 250, 150, 250, 50, 200, 150, 200]
      const box = { Rect: [50, 200, 150, 250], Contents }
      annotate(page, { Subtype: 'Highlight', ...box, QuadPoints, C: [1, 1, 0] })
      // Its box misses its stroke, as some writers leave it.
      const stroke = { InkList: [[250, 75, 350, 75]], BS: { W: 10 } }
      annotate(page, { Subtype: 'Ink', ...box, ...stroke, C: [1, 0, 0] })
    },
    (page) => {
      const { context, catalog } = page.doc
      const value = { FT: 'Tx', T: PDFString.of('name'), V: PDFString.of('Alice') }
      const DA = PDFString.of('/Helv 90 Tf 0 g')
      annotate(page, { Subtype: 'Widget', Rect: [10, 90, 390, 210], F: 4, DA, ...value })
      const fields = { Fields: page.node.Annots(), NeedAppearances: true, DA }
      catalog.set(PDFName.of('AcroForm'), context.obj(fields))
    },
  )
  expect(inked(notes)).toBe(0)
  expect(quarters(marks)).toEqual(['yellow', 'white', 'white', 'red'])
  expect(inked(form)).toBeGreaterThan(0.01)
})

test('CJK text is drawn when the file holds no font for it', async ({ app: { phone } }) => {
  const write = (Ordering, Encoding, character) => (page) => {
    const BaseFont = `Absent${Ordering}`
    const CIDSystemInfo = { Registry: PDFString.of('Adobe'), Ordering: PDFString.of(Ordering) }
    const FontDescriptor = { FontName: BaseFont, Flags: 4 }
    const inner = { Subtype: 'CIDFontType0', BaseFont, CIDSystemInfo, FontDescriptor }
    const font = { Type: 'Font', Subtype: 'Type0', BaseFont, Encoding, DescendantFonts: [inner] }
    const name = page.node.newFontDictionary('F', page.doc.context.obj(font))
    addContent(page, `BT ${name} 250 Tf 50 50 Td <${character.charCodeAt(0).toString(16)}> Tj ET`)
  }
  const scripts = [
    ['Japan1', 'UniJIS-UCS2-H', 'ぬ'],
    ['GB1', 'UniGB-UCS2-H', '龙'],
    ['CNS1', 'UniCNS-UCS2-H', '龍'],
    ['Korea1', 'UniKS-UCS2-H', '한'],
  ]
  const painters = scripts.flatMap(([ordering, encoding, character]) => [
    write(ordering, encoding, character),
    write(ordering, encoding, ordering === 'Korea1' ? '그' : '一'),
  ])
  const ink = (await drawn(phone, ...painters)).map(inked)
  // A box in place of each character would give both pages of a pair the same ink.
  for (let page = 0; page < ink.length; page += 2) {
    expect(ink[page + 1]).toBeGreaterThan(0.01)
    expect(ink[page]).toBeGreaterThan(1.2 * ink[page + 1])
  }
})

test('a page of 200 x 200 inches is drawn in bounded memory', async ({ app: { phone } }) => {
  test.skip(process.platform !== 'linux', 'Memory is read from /proc')
  const file = await makePdf(1, { size: [14_400, 14_400] })
  await createDeck(phone)
  // At one pixel a point, the page alone would take 829 MB.
  expect(await addedMegabytes(() => importFile(phone, file))).toBeLessThan(500)
  const picture = await cachedPage(phone, 1)
  expect([picture.width, picture.height]).toEqual([1920, 1920])
  expect(inked(picture)).toBeGreaterThan(0)
})

test('a page that cannot be drawn is named in the show, and the next one is shown', async ({
  app: { phone },
}) => {
  const pdf = await numberedPdf(2)
  await pdf.flush()
  pdf.context.assign(pdf.getPage(0).ref, pdf.context.obj(7))
  await createDeck(phone)
  await importFile(
    phone,
    temporaryFile('deck.pdf', await pdf.save({ updateFieldAppearances: false })),
  )
  await present(phone)
  const output = await plugDisplay(phone, { width: 480, height: 270 })
  await expect(phone.getByText('Page 1 of the PDF could not be drawn.')).toBeVisible()
  await expect.poll(() => colourOn(output, 0.1, 0.1)).toBe('placeholder')
  await phone.keyboard.press('ArrowRight')
  await expect.poll(async () => readPageNumber(await output.screenshot())).toBe(2)
})
