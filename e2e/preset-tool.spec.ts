import { SMALL_DISPLAY } from './driver/console'
import { button, choose, createDeck, goBack, openSlide } from './driver/deck'
import { importFile } from './driver/import'
import { makeImage } from './driver/make-media'
import { colourOn, COLOURS, plugDisplay } from './driver/output'
import { endShow, present } from './driver/show'
import { expect, test } from './fixtures'

test('a crop is drawn, moved, resized, tried, saved, switched in a show and deleted', async ({
  app: { phone },
}, info) => {
  const { red, lime, blue, yellow } = COLOURS
  const quarters = (x, y) =>
    [
      [red, lime],
      [blue, yellow],
    ][Math.round(y)][Math.round(x)]
  await createDeck(phone)
  await importFile(phone, makeImage(info.outputPath('quarters.png'), quarters))
  await openSlide(phone, 1)
  await button(phone, 'Add crop').click()
  await button(phone, 'Save').click()
  await expect(phone.getByText('Mark an area first')).toBeVisible()

  const box = await phone.getByTestId('rect-canvas').boundingBox()
  const at = ([x, y]) => [box.x + x * box.width, box.y + y * box.height]
  async function drag(from, to, expected) {
    await phone.mouse.move(...at(from))
    await phone.mouse.down()
    await phone.mouse.move(...at(to), { steps: 4 })
    await phone.mouse.up()
    const read = async (label) =>
      Math.round(Number(await phone.getByRole('textbox', { name: `${label} %` }).inputValue()))
    await expect
      .poll(() => Promise.all(['Left', 'Top', 'Width', 'Height'].map(read)))
      .toEqual(expected)
  }
  await drag([0.1, 0.1], [0.5, 0.2], [10, 10, 40, 40])
  await drag([0.5, 0.5], [0.11, 0.11], [10, 10, 5, 5])
  await phone.getByRole('switch', { name: 'Keep the output’s shape' }).uncheck()
  await drag([0.15, 0.15], [0.5, 0.3], [10, 10, 40, 20])
  await phone.getByRole('switch', { name: 'Keep the output’s shape' }).check()
  await drag([0.3, 0.2], [0.99, 0.99], [60, 60, 40, 40])

  await phone.getByRole('radio', { name: 'Result' }).click()
  const { width, height } = phone.viewportSize()
  const [x, y] = at([0.1, 0.1])
  await expect.poll(() => colourOn(phone, x / width, y / height)).toBe('yellow')

  await goBack(phone)
  await choose(phone, 'Cancel')
  await phone.getByRole('textbox', { name: 'Name' }).fill(' ')
  await button(phone, 'Save').click()
  await expect(phone.getByRole('alert')).toHaveText('Give it a name.')
  await phone.getByRole('textbox', { name: 'Name' }).fill('Corner')
  await phone.getByRole('switch', { name: 'Active on entry' }).check()
  await button(phone, 'Save').click()
  await expect(button(phone, 'Corner')).toContainText('On entry')

  await goBack(phone)
  await present(phone)
  const output = await plugDisplay(phone, SMALL_DISPLAY)
  await expect.poll(() => colourOn(output, 0.1, 0.1)).toBe('yellow')
  await button(phone, 'Corner').click()
  await expect.poll(() => colourOn(output, 0.1, 0.1)).toBe('red')
  await endShow(phone)

  await openSlide(phone, 1)
  await button(phone, 'Corner').click()
  await button(phone, 'Delete crop').click()
  await choose(phone, 'Delete')
  await expect(button(phone, 'Add crop')).toBeVisible()
  await expect(button(phone, 'Corner')).toHaveCount(0)
})
