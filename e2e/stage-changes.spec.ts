// The output across slide changes: no frame that is not a slide, and never out of step with the phone.
import * as fc from 'fast-check'
import {
  addColourImage,
  addColourPdf,
  addColourVideo,
  colourOnPhone,
  colourPage,
} from './driver/colour-slides'
import { button, createDeck, goBack, openSlide, setNotes } from './driver/deck'
import {
  colourAt,
  colourName,
  colourOn,
  coloursIn,
  plugDisplay,
  recordFrames,
  unplug,
} from './driver/output'
import { addPreset } from './driver/presets'
import { expectMode, position, present } from './driver/show'
import { addWebSlide } from './driver/web'
import { expect, test } from './fixtures'

const SMALL = { width: 640, height: 360 }

/** A page that can be made to fail, or to stall, from its next request on. */
function unreliablePage(name) {
  const page = { state: 'up', stalled: [] }
  page.route = (request, response) => {
    const send = () =>
      response
        .writeHead(200, { 'content-type': 'text/html', 'cache-control': 'no-store' })
        .end(`<!doctype html>${colourPage(name)}`)
    if (page.state === 'down') request.socket.destroy()
    else if (page.state === 'stalled') page.stalled.push(send)
    else send()
  }
  page.recover = () => {
    page.state = 'up'
    page.stalled.splice(0).forEach((send) => send())
  }
  return page
}

test('every frame across every kind of slide change is one whole slide', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({ '/a': colourPage('yellow'), '/b': colourPage('cyan') })
  await createDeck(phone)
  await addColourPdf(phone, ['red', 'lime'])
  await addWebSlide(phone, `${site.url}/a`)
  await addWebSlide(phone, `${site.url}/b`)
  await addColourVideo(phone, ['magenta'])
  await addColourVideo(phone, ['blue'])
  await addColourImage(phone, 'lime')
  await addWebSlide(phone, `${site.url}/a`)
  await addColourImage(phone, 'red')
  await addColourVideo(phone, ['blue'])
  await setNotes(phone, 1, 'For the presenter alone')
  const deck = ['red', 'lime', 'yellow', 'cyan', 'magenta', 'blue', 'lime', 'yellow', 'red', 'blue']
  await present(phone)
  const output = await plugDisplay(phone, SMALL)
  await expect.poll(() => colourOn(output)).toBe('red')

  const steps = [
    ...deck.slice(1).map((colour) => ['PageDown', colour]),
    ...deck
      .toReversed()
      .slice(1)
      .map((colour) => ['PageUp', colour]),
    ['End', 'blue'],
    ['Home', 'red'],
    ['b', 'black'],
    // A jump behind the blank, lifted before the slide can be ready.
    ['End b', 'blue'],
  ]
  const film = await recordFrames(output)
  const seen = () => film.frames.map((frame) => coloursIn(frame).join('+'))
  for (const [keys, colour] of steps) {
    for (const key of keys.split(' ')) await phone.keyboard.press(key)
    await expect.poll(() => seen().at(-1), { intervals: [20] }).toBe(colour)
  }
  await film.stop()

  // On a busy machine a slide may be a second late, and then the placeholder is right.
  const changes = seen().filter((name, i, all) => name !== 'placeholder' && name !== all[i - 1])
  expect(changes.slice(changes[0] === 'red' ? 1 : 0)).toEqual(steps.map(([, colour]) => colour))
  expect(await output.locator('body').innerText()).toBe('')
})

test('a web slide’s crop goes off in one step, with no half-drawn page between', async ({
  app: { phone },
  serve,
}) => {
  const corner = '<div style="width: 50vw; height: 50vh; background: lime"></div>'
  const site = await serve({ '/': colourPage('blue', corner) })
  await createDeck(phone)
  await addWebSlide(phone, site.url)
  await openSlide(phone, 1)
  await addPreset(phone, { kind: 'crop', rect: { x: 0, y: 0, w: 0.4, h: 0.4 }, onEntry: true })
  await goBack(phone)
  await present(phone)
  const output = await plugDisplay(phone, SMALL)
  await expect.poll(() => colourOn(output)).toBe('lime')
  // So that the still outlasts the drawing on a machine of any speed.
  await output.addStyleTag({ content: '::view-transition-group(root) { animation-duration: 2s }' })

  const film = await recordFrames(output)
  const farCorner = () => [
    ...new Set(film.frames.map((frame) => colourName(colourAt(frame, 0.9, 0.9)))),
  ]
  await expect.poll(farCorner).toEqual(['lime'])
  await button(phone, 'Crop 1').click()
  await expect.poll(farCorner).toEqual(['lime', 'blue'])
})

test('a late or failed page is the placeholder on the output, and Retry brings it back', async ({
  app: { phone },
  serve,
}) => {
  const [late, broken] = [unreliablePage('yellow'), unreliablePage('cyan')]
  const site = await serve({ '/late': late.route, '/broken': broken.route })
  await createDeck(phone)
  await addColourImage(phone, 'red')
  await addWebSlide(phone, `${site.url}/late`)
  await addWebSlide(phone, `${site.url}/broken`)
  late.state = 'stalled'
  broken.state = 'down'
  await present(phone)
  const output = await plugDisplay(phone, SMALL)
  await expect.poll(() => colourOn(output)).toBe('red')

  const film = await recordFrames(output)
  const seen = () => film.frames.map((frame) => coloursIn(frame).join('+'))
  await phone.keyboard.press('PageDown')
  await expect.poll(() => seen().at(-1)).toBe('placeholder')
  late.recover()
  await expect.poll(() => seen().at(-1)).toBe('yellow')
  await phone.keyboard.press('PageDown')
  await expect(button(phone, 'Retry')).toBeVisible()
  await expect.poll(() => seen().at(-1)).toBe('placeholder')
  broken.recover()
  await button(phone, 'Retry').click()
  await expect.poll(() => seen().at(-1)).toBe('cyan')
  await film.stop()
  expect(seen().filter((name) => !['red', 'placeholder', 'yellow', 'cyan'].includes(name))).toEqual(
    [],
  )
  await expect(button(phone, 'Retry')).toBeHidden()
})

test('300 random inputs, unplugs and load failures leave phone and output on one slide', async ({
  app: { phone },
  serve,
}) => {
  const flaky = unreliablePage('cyan')
  const site = await serve({ '/': colourPage('yellow'), '/flaky': flaky.route })
  await createDeck(phone)
  await addWebSlide(phone, `${site.url}/flaky`)
  await addColourPdf(phone, ['red', 'lime'])
  await addColourVideo(phone, ['magenta'])
  await addWebSlide(phone, site.url)
  await addColourImage(phone, 'blue')
  const deck = ['cyan', 'red', 'lime', 'magenta', 'yellow', 'blue']
  await present(phone)

  const moves = { ArrowRight: 1, PageDown: 1, ArrowLeft: -1, PageUp: -1, Home: -9, End: 9, b: 0 }
  const round = fc.record({
    keys: fc.array(fc.constantFrom(...Object.keys(moves)), { minLength: 20, maxLength: 20 }),
    unplugAt: fc.nat(50),
    state: fc.constantFrom('up', 'down'),
  })
  let output = null
  let index = 0
  let blank = false
  for (const { keys, unplugAt, state } of await fc.sample(round, {
    numRuns: 15,
    seed: 2027,
    unbiased: true,
  })) {
    flaky.state = state
    output ??= await plugDisplay(phone, SMALL)
    for (const [i, key] of keys.entries()) {
      if (i === unplugAt) await unplug(output)
      await phone.keyboard.press(key)
      index = Math.max(0, Math.min(deck.length - 1, index + moves[key]))
      blank = blank !== (key === 'b')
    }
    if (output.isClosed()) {
      await expectMode(phone, 'single')
      output = await plugDisplay(phone, SMALL)
    }
    await expect(position(phone)).toHaveText(`${index + 1} / ${deck.length}`)
    await expect(async () => {
      const failed = await button(phone, 'Retry').isVisible()
      expect(failed && index !== 0).toBe(false)
      if (!failed) expect(await colourOnPhone(phone)).toBe(deck[index])
      expect(await colourOn(output)).toBe(blank ? 'black' : failed ? 'placeholder' : deck[index])
    }).toPass({ timeout: 20_000 })
  }
})

test('a web slide still shows when the browser loses its first word to the app', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({ '/': colourPage('yellow') })
  await createDeck(phone)
  await addWebSlide(phone, site.url)
  const lost = await phone.evaluateHandle(() => {
    const origins = new Set()
    addEventListener('message', (event) => {
      if (!origins.has(event.origin)) event.stopImmediatePropagation()
      origins.add(event.origin)
    })
    return origins
  })
  await present(phone)
  await expect.poll(() => colourOnPhone(phone)).toBe('yellow')
  expect(await lost.evaluate((origins) => [...origins])).toContain(site.url)
})
