// Slides of every kind that are one plain colour, so that a pixel tells which is on stage.
import { expect, type Page } from '@playwright/test'
import { rgb, type PDFPage } from 'pdf-lib'
import { PNG } from 'pngjs'
import { importFile } from './import'
import { makeImage, makeVideo } from './make-media'
import { makePdf, temporaryFile, type PdfOptions } from './make-pdf'
import { colourAt, colourName, COLOURS } from './output'

type Name = keyof typeof COLOURS

export const colourPage = (name: Name, body = ''): string =>
  `<title>${name}</title><body style="margin: 0; height: 100vh; background: ${name}">${body}`

function paint(page: PDFPage, name: Name): void {
  const [red, green, blue] = COLOURS[name]
  page.drawRectangle({ ...page.getSize(), color: rgb(red / 255, green / 255, blue / 255) })
}

async function add(phone: Page, file: string): Promise<void> {
  expect(await importFile(phone, file)).toBeNull()
}

export async function addColourPdf(
  phone: Page,
  names: Name[],
  decorate?: PdfOptions['decorate'],
): Promise<void> {
  const file = await makePdf(names.length, {
    decorate(page, number, pdf) {
      paint(page, names[number - 1]!)
      return decorate?.(page, number, pdf)
    },
  })
  await add(phone, file)
}

export async function addColourImage(phone: Page, name: Name): Promise<void> {
  await add(phone, makeImage(temporaryFile(`${name}.png`, ''), COLOURS[name]))
}

/** Shows each colour for a second. */
export async function addColourVideo(phone: Page, names: Name[]): Promise<void> {
  const colours = names.map((name) => COLOURS[name])
  await add(phone, makeVideo(temporaryFile(`${names[0]}.webm`, ''), colours))
}

/** For `expect.poll`: the colour in the middle of the phone's own slide. */
export async function colourOnPhone(phone: Page): Promise<string> {
  const picture = await phone.getByTestId('touch-stage').screenshot()
  return colourName(colourAt(PNG.sync.read(picture), 0.5, 0.5))
}
