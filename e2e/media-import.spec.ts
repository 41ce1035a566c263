import { button, createDeck, slideCount, slideRow } from './driver/deck'
import { finishImports, importFile, startImport } from './driver/import'
import { makeImage, makeTurnedPhoto, makeVideo } from './driver/make-media'
import { temporaryFile } from './driver/make-pdf'
import { colourOn, COLOURS, plugDisplay } from './driver/output'
import { readDeck } from './driver/read-deck'
import { present } from './driver/show'
import { expect, test } from './fixtures'

const redThenBlue = (x) => (x < 0.5 ? COLOURS.red : COLOURS.blue)

test('photos come in together, in order and upright, however large', async ({ app: { phone } }) => {
  const photos = [
    { width: 640, height: 360 },
    { width: 5120, height: 2880 },
  ].map((size, i) =>
    makeTurnedPhoto(
      temporaryFile(`Photo ${i + 1}.JPG`, ''),
      makeImage(temporaryFile('a.png', ''), redThenBlue, size),
    ),
  )
  await createDeck(phone)
  expect(
    await importFile(phone, [...photos, makeImage(temporaryFile('Last.png', ''), COLOURS.lime)]),
  ).toBeNull()
  await expect(slideRow(phone, 2)).toContainText('Photo 2')

  await present(phone)
  const output = await plugDisplay(phone, { width: 640, height: 360 })
  const look = async () => [
    await colourOn(output, 0.5, 0.2),
    await colourOn(output, 0.5, 0.8),
    await colourOn(output, 0.3, 0.5),
  ]
  await expect.poll(look).toEqual(['red', 'blue', 'black'])
  await phone.keyboard.press('End')
  await expect.poll(look).toEqual(['lime', 'lime', 'lime'])
  await phone.keyboard.press('ArrowLeft')
  await expect.poll(look).toEqual(['red', 'blue', 'black'])
})

test('many photos keep their order though a later one is ready first', async ({
  app: { phone },
}) => {
  const names = [...'abcdefg']
  const photos = names.map((name, index) =>
    makeImage(temporaryFile(`${name}.png`, ''), COLOURS.red, {
      width: index % 3 ? 16 : 4200,
      height: index % 3 ? 9 : 1000,
    }),
  )
  await createDeck(phone)
  expect(await importFile(phone, photos)).toBeNull()
  expect((await readDeck(phone)).map(({ title }) => title)).toEqual(names)
})

test('a file that cannot be shown is refused by name, and spoils no other', async ({
  app: { phone },
}) => {
  await createDeck(phone)
  const image = makeImage(temporaryFile('good.png', ''), COLOURS.red)
  expect(await importFile(phone, [temporaryFile('bad.png', 'no picture'), image])).toMatch(
    /This image cannot be shown/,
  )
  const video = makeVideo(temporaryFile('good.webm', ''), [COLOURS.red])
  expect(await importFile(phone, [video, temporaryFile('bad.mp4', 'no video')])).toMatch(
    /This video cannot be played/,
  )
  await expect(phone.getByText('bad.mp4')).toBeVisible()
  await expect.poll(() => slideCount(phone)).toBe(2)
})

test('a video whose decoder stalls can be cancelled', async ({ app: { phone } }) => {
  await createDeck(phone)
  const stalled = phone.evaluate(
    () =>
      new Promise((tell) => (HTMLVideoElement.prototype.requestVideoFrameCallback = () => tell())),
  )
  await startImport(phone, makeVideo(temporaryFile('a.webm', ''), [COLOURS.red]))
  await stalled
  await button(phone, 'Cancel').click()
  expect(await finishImports(phone)).toBeNull()
  expect(await slideCount(phone)).toBe(0)
})
