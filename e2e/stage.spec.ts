// What the audience sees of one slide, read from the output's pixels.
import { PDFString, rgb } from 'pdf-lib'
import { addColourImage, addColourPdf, colourOnPhone, colourPage } from './driver/colour-slides'
import { button, createDeck, goBack, openSlide } from './driver/deck'
import {
  colourAt,
  colourName,
  colourOn,
  coloursIn,
  plugDisplay,
  screenPixels,
  unplug,
} from './driver/output'
import { addPreset } from './driver/presets'
import { endShow, expectMode, openTools, position, present } from './driver/show'
import { addWebSlide } from './driver/web'
import { expect, test } from './fixtures'

const HD = { width: 1280, height: 720 }
const leaderPage = (phone) => phone.getByTestId('touch-stage').locator('iframe').contentFrame()

async function setEntryPreset(phone, slide, kind, rect) {
  await openSlide(phone, slide)
  await addPreset(phone, { kind, rect, name: 'Detail', onEntry: true })
  await goBack(phone)
}

/** Clicks a point of the phone's slide, given in fractions. */
async function tapSlide(phone, x, y) {
  const { width, height } = await phone.getByTestId('touch-stage').boundingBox()
  const frameWidth = Math.min(width, (height * 16) / 9)
  const position = {
    x: width / 2 + (x - 0.5) * frameWidth,
    y: height / 2 + ((y - 0.5) * frameWidth * 9) / 16,
  }
  await phone.getByTestId('touch-stage').click({ position, force: true })
}

/** How many pixels the middle row takes, on average, to go between black and the slide's colour. */
async function edgeWidth(output, ground) {
  const picture = await screenPixels(output)
  const row = Array.from({ length: picture.width }, (_, x) =>
    colourAt(picture, x / picture.width, 0.5),
  )
  const light = row.map(([, green]) => green)
  const edges = light.filter((value, x) => x > 0 && value < 128 !== light[x - 1] < 128).length
  if (edges < 4 || !row.some((colour) => colourName(colour) === ground)) return Infinity
  return light.filter((value) => value > 30 && value < 225).length / edges
}

test('check 5: a web slide’s entry crop fills the 16:9 output, with no chrome', async ({
  app: { phone },
  serve,
}) => {
  const box = 'position: absolute; left: 640px; top: 180px; width: 320px; height: 180px'
  const site = await serve({
    '/': colourPage(
      'red',
      `<div style="height: 3000px"></div><a href="/other" style="${box}; background: linear-gradient(90deg, lime 50%, blue 50%)"></a>`,
    ),
    '/other': colourPage('yellow', `<div style="${box}; background: cyan"></div>`),
  })
  await createDeck(phone)
  await addWebSlide(phone, site.url)
  await setEntryPreset(phone, 1, 'crop', { x: 0.5, y: 0.25, w: 0.25, h: 0.25 })
  await present(phone)
  const output = await plugDisplay(phone)

  await expect.poll(() => colourOn(output, 0.25)).toBe('lime')
  const picture = await screenPixels(output)
  const across = (y) => [0, 0.49, 0.51, 1].map((x) => colourName(colourAt(picture, x, y)))
  expect([0, 1].map(across)).toEqual([0, 1].map(() => ['lime', 'lime', 'blue', 'blue']))
  expect(
    coloursIn(picture)
      .filter((name) => !name.startsWith('rgb(0,'))
      .sort(),
  ).toEqual(['blue', 'lime'])

  // The link is the cropped area, and the page that it opens has no crop.
  await tapSlide(phone, 0.3, 0.5)
  await expect.poll(() => colourOn(output, 0.25)).toBe('yellow')
  expect(await colourOn(output, 0.6, 0.4)).toBe('cyan')
})

test('check 10: an unplug leaves the phone on the same slide, with its page as it was', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/': colourPage(
      'blue',
      `<script>onclick = () => (document.body.style.background = 'yellow')</script>`,
    ),
  })
  await createDeck(phone)
  await addColourImage(phone, 'red')
  await addWebSlide(phone, site.url)
  await present(phone)
  let output = await plugDisplay(phone, HD)
  await button(phone, 'Next').click()
  await expect.poll(() => colourOn(output)).toBe('blue')
  await tapSlide(phone, 0.5, 0.5)
  await expect.poll(() => colourOn(output)).toBe('yellow')
  await leaderPage(phone)
    .locator('body')
    .evaluate(() => (window.isSameDocument = true))

  await unplug(output)
  await expectMode(phone, 'single')
  await phone.setViewportSize({ width: 844, height: 390 })
  await expect.poll(() => colourOnPhone(phone)).toBe('yellow')

  output = await plugDisplay(phone, HD)
  await expect.poll(() => colourOn(output)).toBe('yellow')
  await expect(position(phone)).toHaveText('2 / 2')
  expect(
    await leaderPage(phone)
      .locator('body')
      .evaluate(() => window.isSameDocument),
  ).toBe(true)
})

test('close crops of a PDF page and of web text are sharp, and so is a page in 4K', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/': colourPage(
      'yellow',
      `<div style="font: 14px/720px sans-serif; text-align: center">${'l'.repeat(60)}</div>`,
    ),
  })
  await createDeck(phone)
  await addColourPdf(phone, ['white', 'cyan'], (page) => {
    for (let x = 0.13; x < 960; x += 7.3)
      page.drawRectangle({ x, y: 0, width: 3, height: 540, color: rgb(0, 0, 0) })
  })
  await addWebSlide(phone, site.url)
  for (const slide of [2, 3])
    await setEntryPreset(phone, slide, 'crop', { x: 0.47, y: 0.47, w: 0.06, h: 0.06 })
  await present(phone)
  const output = await plugDisplay(phone, { width: 3840, height: 2160 })
  await expect.poll(() => edgeWidth(output, 'white')).toBeLessThan(1.2)

  await output.setViewportSize(HD)
  await phone.keyboard.press('PageDown')
  await expect.poll(() => edgeWidth(output, 'cyan')).toBeLessThan(1.5)
  await phone.keyboard.press('PageDown')
  await expect.poll(() => edgeWidth(output, 'yellow')).toBeLessThan(1.5)
})

test('a highlight dims the outside by 60%, within a 4:3 frame, and blank is pure black', async ({
  app: { phone },
}) => {
  await createDeck(phone)
  await addColourImage(phone, 'white')
  await setEntryPreset(phone, 1, 'highlight', { x: 0.5, y: 0, w: 0.5, h: 0.5 })
  await button(phone, 'Output format').click()
  await phone.getByRole('radio', { name: /^4:3/ }).click()
  await goBack(phone)
  await present(phone)
  const output = await plugDisplay(phone, HD)

  // The frame is the middle three quarters of the width, and the slide the same of its height.
  await expect.poll(() => colourOn(output, 0.51, 0.49)).toBe('white')
  const picture = await screenPixels(output)
  const grey = ([x, y]) => Math.round(colourAt(picture, x, y)[0] / 25.5) / 10
  expect(
    [
      [0.87, 0.13],
      [0.49, 0.49],
      [0.51, 0.51],
      [0.88, 0.3],
      [0.6, 0.12],
    ].map(grey),
  ).toEqual([1, 0.4, 0.4, 0, 0])

  // A slide that is out of sight is still drawn, very faintly. None of it may come through.
  await phone.keyboard.press('b')
  await expect.poll(async () => colourAt(await screenPixels(output), 0.6, 0.3)).toEqual([0, 0, 0])
})

test('a PDF’s web link opens live and Back returns; an internal link jumps', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({ '/': colourPage('yellow') })
  await createDeck(phone)
  await addColourPdf(phone, ['red', 'lime', 'blue'], (page, number, pdf) => {
    if (number !== 3) return
    const link = (Rect, target) =>
      page.node.addAnnot(
        pdf.context.register(
          pdf.context.obj({ Type: 'Annot', Subtype: 'Link', Border: [0, 0, 0], Rect, ...target }),
        ),
      )
    link([0, 270, 480, 540], { A: { S: 'URI', URI: PDFString.of(site.url) } })
    link([480, 270, 960, 540], { Dest: [pdf.getPage(0).ref, 'Fit'] })
  })
  await present(phone)
  const output = await plugDisplay(phone, HD)
  await phone.keyboard.press('End')
  await expect.poll(() => colourOn(output)).toBe('blue')

  await tapSlide(phone, 0.35, 0.25)
  await expect.poll(() => colourOn(output)).toBe('yellow')
  await phone.getByRole('button', { name: /^Back/ }).click()
  await expect.poll(() => colourOn(output)).toBe('blue')

  await tapSlide(phone, 0.65, 0.25)
  await expect.poll(() => colourOn(output)).toBe('red')
  await expect(position(phone)).toHaveText('1 / 3')
})

test('a render error leaves the output black, and the show goes on from the same slide', async ({
  app: { phone },
}) => {
  await createDeck(phone)
  await addColourPdf(phone, ['red', 'lime', 'blue'])
  await present(phone)
  const output = await plugDisplay(phone, HD)
  await button(phone, 'Next').click()
  await expect.poll(() => colourOn(output)).toBe('lime')

  // React makes elements as it renders, and tries a failed render once more before it gives up.
  await phone.evaluate(() => {
    let failures = 2
    document.createElement = function (...args) {
      if (failures-- > 0) throw new Error('Out of memory')
      return Document.prototype.createElement.apply(this, args)
    }
  })
  await phone.keyboard.press('g')
  await expect(phone.getByText('Out of memory')).toBeVisible()
  await expect.poll(async () => coloursIn(await screenPixels(output))).toEqual(['black'])

  await button(phone, 'Resume show').click()
  await expect.poll(() => colourOn(output)).toBe('lime')
  await phone.keyboard.press('PageDown')
  await expect.poll(() => colourOn(output)).toBe('blue')
  await endShow(phone)
  await expect.poll(() => output.isClosed()).toBe(true)
})

test.describe('on a laptop with a projector', () => {
  test.use({ appOptions: { screens: '{0,0 1280x800}{1280,0 1024x768}' } })

  test('the output opens full-screen on the other screen, with no cursor, and follows its cable', async ({
    app: { phone },
  }) => {
    await createDeck(phone)
    await addColourImage(phone, 'red')
    await present(phone)
    await openTools(phone)
    const [output] = await Promise.all([
      phone.context().waitForEvent('page'),
      button(phone, 'Open output window').click(),
    ])
    await expectMode(phone, 'dual')

    const place = () => phone.evaluate(async () => (await chrome.windows.getAll()).at(-1))
    await expect
      .poll(place)
      .toMatchObject({ state: 'fullscreen', left: 1280, width: 1024, height: 768 })
    await expect
      .poll(() => output.getByTestId('stage').boundingBox())
      .toMatchObject({ width: 1024, height: 768 })
    await expect(output.locator('body')).toHaveCSS('cursor', 'none')

    const devtools = await phone.context().newCDPSession(phone)
    const { screenInfos } = await devtools.send('Emulation.getScreenInfos')
    const { id: screenId, left, top, width, height } = screenInfos.at(-1)
    await devtools.send('Emulation.removeScreen', { screenId })
    await expectMode(phone, 'single')
    await devtools.send('Emulation.addScreen', { left, top, width, height })
    await expectMode(phone, 'dual')
    await expect.poll(place).toMatchObject({ state: 'fullscreen', left })
  })
})
