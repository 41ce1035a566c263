import { expectLaser, expectSlide, onStage, SMALL_DISPLAY } from './driver/console'
import { button, createDeck, goBack, openSlide } from './driver/deck'
import { importFile } from './driver/import'
import { makePdf } from './driver/make-pdf'
import { pageView } from './driver/mirror'
import { colourAt, colourOn, plugDisplay, screenPixels } from './driver/output'
import { addPreset } from './driver/presets'
import { position, present } from './driver/show'
import { handOn } from './driver/touch'
import { addWebSlide } from './driver/web'
import { expect, test } from './fixtures'

test.use({ appOptions: { touch: true, viewport: { width: 800, height: 450 } } })

/** Sixteen cells that count their taps, above a long scroll. */
const GRID = `<body style="margin:0;height:300vh;background:white">
  <div style="display:grid;grid-template:repeat(4,25vh)/repeat(4,1fr)">
  ${Array.from({ length: 16 }, (_, cell) => `<div onclick="taps.push(${cell});style.background='lime'"></div>`).join('')}
  </div><script>taps = []</script>`

const inPage = (phone, read) =>
  pageView(phone, 'leader').contentFrame().locator('body').evaluate(read)
const tools = (phone) => phone.getByRole('dialog', { name: 'Tools' })
const twoFingers = [
  { x: 350, y: 100 },
  { x: 450, y: 100 },
]

test('one screen: edge taps, swipes, a held laser and the two-finger overlay', async ({
  app: { phone },
}) => {
  await createDeck(phone)
  await importFile(phone, await makePdf(4))
  await openSlide(phone, 2)
  await phone.getByRole('textbox', { name: 'Notes' }).fill('Only for me')
  await goBack(phone)
  await present(phone)
  const hand = await handOn(phone)

  await hand.tap({ x: 620, y: 200 })
  await expectSlide(phone, 2)
  await expect(phone.getByRole('button')).toHaveCount(0)
  await hand.tap({ x: 400, y: 200 })
  await hand.drag({ x: 500, y: 200 }, { x: 300, y: 220 })
  await expectSlide(phone, 3)
  await hand.drag({ x: 300, y: 200 }, { x: 500, y: 200 })
  await expectSlide(phone, 2)
  await hand.tap({ x: 180, y: 200 })
  await expectSlide(phone, 1)

  await hand.down({ x: 720, y: 90 })
  await expectLaser(phone, { x: 0.9, y: 0.2 })
  await hand.move({ x: 200, y: 360 })
  await expectLaser(phone, { x: 0.25, y: 0.8 })
  await hand.up()
  await expectLaser(phone, null)
  await expectSlide(phone, 1)

  await hand.tap({ x: 680, y: 100 }, { x: 760, y: 100 })
  await expect(position(phone)).toHaveText('1 / 4')
  await button(phone, 'Next').tap()
  await expect(phone.getByText('Only for me').filter({ visible: true })).toHaveCount(0)
  await button(phone, 'Notes').tap()
  await expect(tools(phone).getByText('Only for me')).toBeVisible()
  await button(phone, 'Laser').tap()
  await expect(tools(phone)).toBeHidden()
  await hand.down({ x: 400, y: 225 })
  await expectLaser(phone, { x: 0.5, y: 0.5 })
  await hand.up()
  await hand.tap(...twoFingers)
  await button(phone, 'End show').tap()
  await expect(button(phone, 'Add slide')).toBeVisible()
})

test('one screen: a page gets taps and drags, but not the strips, a hold or two fingers', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({ '/': GRID })
  await createDeck(phone)
  await addWebSlide(phone, site.url)
  await importFile(phone, await makePdf(1))
  await present(phone)
  await button(phone, 'Hide').press('Enter')
  await expect.poll(() => colourOn(phone)).toBe('white')
  const hand = await handOn(phone)

  await hand.tap({ x: 770, y: 170 })
  await expect.poll(() => inPage(phone, () => taps)).toEqual([7])

  await hand.down({ x: 240, y: 270 })
  await expectLaser(phone, { x: 0.3, y: 0.6 })
  await hand.move({ x: 560, y: 45 })
  await expectLaser(phone, { x: 0.7, y: 0.1 })
  await hand.up()
  await expectLaser(phone, null)
  await hand.down({ x: 240, y: 270 })
  await expectLaser(phone, { x: 0.3, y: 0.6 })
  await hand.up()

  expect(await inPage(phone, () => [taps, scrollY])).toEqual([[7], 0])

  await hand.drag({ x: 500, y: 400 }, { x: 400, y: 100 })
  await expect.poll(() => inPage(phone, () => scrollY)).toBeGreaterThan(100)
  await expectSlide(phone, 1)
  await hand.tap({ x: 790, y: 200 })
  await expectSlide(phone, 2)
  await phone.keyboard.press('Home')
  await expectSlide(phone, 1)
  await hand.drag({ x: 790, y: 200 }, { x: 500, y: 200 })
  await expectSlide(phone, 2)

  await phone.keyboard.press('Home')
  await expectSlide(phone, 1)
  await hand.tap(...twoFingers)
  await expect(tools(phone)).toBeVisible()
  expect(await inPage(phone, () => taps)).toEqual([7])
})

test('under a crop and a pinch, taps, the laser and a dragged highlight land right', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({ '/': GRID })
  await phone.setViewportSize({ width: 390, height: 844 })
  await createDeck(phone)
  await addWebSlide(phone, site.url)
  await openSlide(phone, 1)
  await addPreset(phone, { kind: 'crop', rect: { x: 0.5, y: 0.25, w: 0.5, h: 0.5 }, onEntry: true })
  await goBack(phone)
  await present(phone)
  const output = await plugDisplay(phone, SMALL_DISPLAY)
  await expect.poll(() => colourOn(output)).toBe('white')
  const hand = await handOn(phone)

  await hand.tap(await onStage(phone, 0.25, 0.75))
  await expect.poll(() => inPage(phone, () => taps)).toEqual([10])
  await expect.poll(() => colourOn(output, 0.25, 0.75)).toBe('lime')
  await hand.down(await onStage(phone, 0.8, 0.3))
  await expectLaser(output, { x: 0.8, y: 0.3 })
  await hand.up()

  const unzoomed = await onStage(phone, 0, 0)
  await hand.pinch(await onStage(phone, 0.6, 0.5), 2)
  await expect(button(phone, 'Zoom out')).toBeVisible()
  expect((await onStage(phone, 0, 0)).x).toBeLessThan(unzoomed.x)
  expect(await colourOn(output, 0.25, 0.75)).toBe('lime')
  await hand.down(await onStage(phone, 0.66, 0.34))
  await expectLaser(output, { x: 0.66, y: 0.34 })
  await hand.up()
  await hand.tap(await onStage(phone, 0.66, 0.34))
  await expect.poll(() => inPage(phone, () => taps)).toEqual([10, 7])
  await button(phone, 'Zoom out').press('Enter')

  await button(phone, 'Highlight').tap()
  await hand.drag(await onStage(phone, 0.1, 0.1), await onStage(phone, 0.4, 0.4))
  const greens = async () => {
    const pixels = await screenPixels(output)
    const points = [
      [0.12, 0.12],
      [0.38, 0.38],
      [0.08, 0.12],
      [0.42, 0.38],
    ]
    return points.map(([across, down]) => colourAt(pixels, across, down)[1])
  }
  await expect.poll(greens).toEqual([255, 255, 102, 102])
  await button(phone, 'Highlight').press('Enter')
  await expect.poll(greens).toEqual([255, 255, 255, 255])
  expect(await inPage(phone, () => taps)).toEqual([10, 7])
})
