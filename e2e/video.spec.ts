// Video slides in a show: what plays, what is heard, and where it goes on from.
import { addColourImage, addColourVideo, colourOnPhone } from './driver/colour-slides'
import { button, createDeck, goBack, openDeck, openSlide } from './driver/deck'
import { colourOn, plugDisplay, unplug } from './driver/output'
import { endShow, expectMode, position, present } from './driver/show'
import { expect, test } from './fixtures'

const SMALL = { width: 640, height: 360 }
/** A second of one colour, then long enough of another that no test outlasts it. */
const long = (first, rest) => [first, ...Array(90).fill(rest)]

async function switchOn(phone, slide, name) {
  await openSlide(phone, slide)
  await phone.getByRole('switch', { name }).click()
  await expect(phone.getByRole('switch', { name })).toBeChecked()
  await goBack(phone)
}

/** The players that are running, in every window. */
async function playing({ context }) {
  const inWindow = (page) =>
    page
      .locator('video')
      .evaluateAll((videos) =>
        videos
          .filter((video) => !video.paused)
          .map(({ src, muted, currentTime }) => ({ src, muted, currentTime })),
      )
  return (await Promise.all(context.pages().map(inWindow))).flat()
}

const heard = async (app) => (await playing(app)).filter(({ muted }) => !muted)
const filesPlaying = async (app) => new Set((await playing(app)).map(({ src }) => src)).size

test('check 7: opening a deck plays nothing, and at most one video plays, heard once', async ({
  app,
}) => {
  const { phone } = app
  await createDeck(phone, 'Films')
  await addColourVideo(phone, long('red', 'lime'))
  await addColourVideo(phone, long('blue', 'yellow'))
  await goBack(phone)
  await phone.evaluate(() =>
    document.addEventListener('play', () => (window.hasPlayed = true), true),
  )
  await openDeck(phone, 'Films')
  await present(phone)
  const output = await plugDisplay(phone, SMALL)
  await expect.poll(() => colourOn(output)).toBe('red')
  expect(await playing(app)).toEqual([])
  expect(await phone.evaluate(() => window.hasPlayed)).toBeUndefined()

  await button(phone, 'Play').click()
  await expect.poll(async () => (await heard(app))[0]?.currentTime).toBeGreaterThan(2)
  expect([await filesPlaying(app), (await heard(app)).length]).toEqual([1, 1])

  await button(phone, 'Next').click()
  await expect.poll(() => colourOn(output)).toBe('blue')
  expect(await playing(app)).toEqual([])
  await button(phone, 'Play').click()
  await expect.poll(() => colourOn(output)).toBe('yellow')
  expect([await filesPlaying(app), (await heard(app)).length]).toEqual([1, 1])

  // The first video waits where it was left, also in the next show.
  await button(phone, 'Prev').click()
  await expect.poll(() => colourOn(output)).toBe('lime')
  expect(await playing(app)).toEqual([])
  await endShow(phone)
  await present(phone)
  await expect.poll(() => colourOnPhone(phone)).toBe('lime')
})

test('check 8: a video that advances at its end starts the next one', async ({ app }) => {
  const { phone } = app
  await createDeck(phone)
  await addColourVideo(phone, ['red'])
  await addColourVideo(phone, long('blue', 'yellow'))
  await switchOn(phone, 1, 'Advance at end')
  await switchOn(phone, 2, 'Autoplay')
  await present(phone)
  const output = await plugDisplay(phone, SMALL)
  await button(phone, 'Play').click()

  await expect.poll(() => colourOn(output)).toBe('yellow')
  await expect(position(phone)).toHaveText('2 / 2')
  expect([await filesPlaying(app), (await heard(app)).length]).toEqual([1, 1])
})

test('a video keeps its place over a blank and an unplug; Stop cues it and Restart plays it', async ({
  app,
}) => {
  const { phone } = app
  await createDeck(phone)
  await addColourVideo(phone, long('red', 'lime'))
  await switchOn(phone, 1, 'Autoplay')
  await present(phone)
  const time = async () => (await heard(app))[0]?.currentTime
  await expect.poll(time).toBeGreaterThan(2)

  let output = await plugDisplay(phone, SMALL)
  await expect.poll(async () => (await heard(app)).length).toBe(1)
  expect(await time()).toBeGreaterThan(1.5)
  await phone.keyboard.press('b')
  await expect.poll(() => playing(app)).toEqual([])
  await phone.keyboard.press('b')
  await unplug(output)
  await expectMode(phone, 'single')
  await expect.poll(async () => (await heard(app)).length).toBe(1)
  expect(await time()).toBeGreaterThan(1.5)

  output = await plugDisplay(phone, SMALL)
  await button(phone, 'Stop').click()
  await expect.poll(() => colourOn(output)).toBe('red')
  await expect.poll(() => colourOnPhone(phone)).toBe('red')
  expect(await playing(app)).toEqual([])
  await button(phone, 'Restart').click()
  await expect.poll(() => colourOn(output)).toBe('lime')
  await button(phone, 'Pause').click()
  await expect.poll(() => playing(app)).toEqual([])
})

test('a looping video goes round, and stays on its slide', async ({ app }) => {
  const { phone } = app
  await createDeck(phone)
  await addColourVideo(phone, ['red'])
  await addColourImage(phone, 'blue')
  await switchOn(phone, 1, 'Loop')
  await switchOn(phone, 1, 'Autoplay')
  await present(phone)
  await phone
    .locator('video')
    .evaluate((video) => new Promise((done) => video.addEventListener('seeked', done)))
  expect(await heard(app)).toHaveLength(1)
  expect(await colourOnPhone(phone)).toBe('red')
})
