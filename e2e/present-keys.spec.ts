import { expectLaser, expectPage, onStage, SMALL_DISPLAY } from './driver/console'
import { button, createDeck } from './driver/deck'
import { importFile } from './driver/import'
import { makePdf } from './driver/make-pdf'
import { frameOf, pageView } from './driver/mirror'
import { colourOn, plugDisplay } from './driver/output'
import { expectMode, position, present, rehearse } from './driver/show'
import { addWebSlide } from './driver/web'
import { expect, test } from './fixtures'

async function clickStage(phone, x, y) {
  const at = await onStage(phone, x, y)
  await phone.mouse.click(at.x, at.y)
}

test('check 9: Right shows the next slide, and does nothing on the last', async ({
  app: { phone },
}) => {
  await createDeck(phone)
  await importFile(phone, await makePdf(3))
  await present(phone)
  const output = await plugDisplay(phone, SMALL_DISPLAY)
  await expectPage(output, 1)

  await phone.keyboard.press('ArrowRight')
  await expectPage(output, 2)
  await phone.keyboard.press('ArrowRight')
  await phone.keyboard.press('ArrowRight')
  await expect(position(phone)).toHaveText('3 / 3')
  await expectPage(output, 3)
  await phone.keyboard.press('ArrowLeft')
  await expectPage(output, 2)

  await test.step('a held key acts once', async () => {
    await phone.keyboard.press('Home')
    for (let repeat = 0; repeat < 3; repeat++) await phone.keyboard.down('PageDown')
    await phone.keyboard.up('PageDown')
    await expect(position(phone)).toHaveText('2 / 3')
  })
  await test.step('Space on a focused button turns one slide and presses nothing', async () => {
    await button(phone, 'Blank').press('Space')
    await expect(position(phone)).toHaveText('3 / 3')
    await expect(button(phone, 'Blank')).toHaveAttribute('aria-pressed', 'false')
  })
  await test.step('a clicker’s keys work in the output window, and never end the show', async () => {
    for (const key of ['F5', 'Escape', 'PageUp']) await output.keyboard.press(key)
    await expectPage(output, 2)
    await output.keyboard.press('.')
    await expect.poll(() => colourOn(output)).toBe('black')
    for (const key of ['F5', 'Escape', 'Home', 'B']) await phone.keyboard.press(key)
    await expectPage(output, 1)
    await expectMode(phone, 'dual')
  })
})

test('keys work from a page and its frames, type in its fields, and cannot be forged', async ({
  app: { phone },
  serve,
}) => {
  const inner = await serve({ '/': '<body style="margin:0;height:100vh">Inner' })
  const site = await serve({
    '/': `<body style="margin:0">
      <input style="width:100%;height:30vh">
      <iframe src="${inner.url.replace('127.0.0.1', 'localhost')}" style="width:100%;height:30vh"></iframe>
      <script>
        heard = []
        addEventListener('keydown', (event) => (heard.push(event.key), event.stopImmediatePropagation()), true)
      </script>`,
  })
  await createDeck(phone)
  await addWebSlide(phone, site.url)
  await importFile(phone, await makePdf(2))
  await rehearse(phone)
  const page = pageView(phone, 'leader').contentFrame()
  await expect(page.frameLocator('iframe').getByText('Inner')).toBeVisible()

  async function focusPage(y, focused) {
    await expect(async () => {
      await clickStage(phone, 0.5, y)
      expect(await focused.evaluate(() => document.hasFocus())).toBe(true)
    }).toPass()
  }
  async function expectTurnAndBack(key) {
    await phone.keyboard.press(key)
    await expect(position(phone)).toHaveText('2 / 3')
    await phone.keyboard.press('ArrowLeft')
    await expect(position(phone)).toHaveText('1 / 3')
  }

  await focusPage(0.85, page.locator('body'))
  await page.locator('body').evaluate((body) => {
    const key = { key: 'End', bubbles: true }
    body.dispatchEvent(new KeyboardEvent('keydown', key))
    parent.postMessage({ kind: 'key', ...key, at: Date.now() }, '*')
  })
  await expectTurnAndBack('ArrowRight')

  await focusPage(0.45, page.frameLocator('iframe').locator('body'))
  await expectTurnAndBack('Space')

  await focusPage(0.15, page.locator('input'))
  await phone.keyboard.type('b. gt')
  await phone.keyboard.press('ArrowLeft')
  await phone.keyboard.type('l')
  await expect(page.locator('input')).toHaveValue('b. glt')
  await expectTurnAndBack('PageDown')

  await test.step('a page always hears Esc, and the arrows too when it is given them', async () => {
    await focusPage(0.85, page.locator('body'))
    await button(phone, 'Keys to page').click()
    await expect.poll(() => page.locator('body').evaluate(() => document.hasFocus())).toBe(true)
    await page.locator('body').evaluate(() => (heard.length = 0))
    for (const key of ['ArrowRight', 'Escape']) await phone.keyboard.press(key)
    expect(await page.locator('body').evaluate(() => heard)).toEqual(['ArrowRight', 'Escape'])
    await expectTurnAndBack('PageDown')
  })

  await test.step('the keypad types where a phone hides its keyboard', async () => {
    await focusPage(0.15, page.locator('input'))
    await page.locator('input').clear()
    await button(phone, 'Type').click()
    for (const key of ['Shift', 'H', 'i', 'x', 'Backspace', '123', '!', 'Hide keys']) {
      await button(phone, key).click()
    }
    await expect(page.locator('input')).toHaveValue('Hi!')
  })

  await test.step('a page that hangs loses the focus, so Next still works', async () => {
    await focusPage(0.85, page.locator('body'))
    const frame = await frameOf(pageView(phone, 'leader'))
    await frame.evaluate(
      () =>
        void setTimeout(() => {
          for (;;);
        }),
    )
    await phone.waitForFunction(() => document.activeElement.tagName !== 'IFRAME')
    await phone.keyboard.press('PageDown')
    await expect(position(phone)).toHaveText('2 / 3')
  })
})

test('the controller points, clicks the page and zooms, and touch outlasts it', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/': `<body style="margin:0;background:white">
      <button onclick="document.body.style.background='lime'; alert('Pressed')"
        style="position:fixed;left:70%;top:20%;width:10%;height:10%;background:blue;border:0"></button>`,
  })
  await createDeck(phone)
  await addWebSlide(phone, site.url)
  await importFile(phone, await makePdf(1))
  await present(phone)
  const output = await plugDisplay(phone, SMALL_DISPLAY)
  await expect.poll(() => colourOn(output, 0.75, 0.25)).toBe('blue')
  const { width, height } = phone.viewportSize()

  await button(phone, 'Controller').click()
  await phone.mouse.move(width * 0.3, height * 0.6)
  await expectLaser(output, { x: 0.3, y: 0.6 })
  // This part of the window is over the presenter's own copy of the page.
  await phone.mouse.move(width * 0.75, height * 0.25)
  await expectLaser(output, { x: 0.75, y: 0.25 })
  await phone.mouse.click(width * 0.75, height * 0.25)
  await expect.poll(() => colourOn(output)).toBe('lime')
  // A page may speak only after a gesture, and the controller's click is one.
  await expect(phone.getByText('Pressed')).toBeVisible()

  await phone.mouse.wheel(0, -2000)
  await expect(button(phone, 'Zoom 4.0×')).toBeVisible()
  await expect.poll(() => colourOn(output, 0.57, 0.1)).toBe('blue')
  expect(await colourOn(output, 0.53, 0.1)).toBe('lime')

  await phone.mouse.click(width / 2, height * 0.6, { button: 'right' })
  await expect(button(phone, 'Controller')).toHaveAttribute('aria-pressed', 'false')
  await button(phone, 'Controller').click()
  await expect(button(phone, 'Controller')).toHaveAttribute('aria-pressed', 'true')
  const devtools = await phone.context().newCDPSession(phone)
  await devtools.send('Emulation.setTouchEmulationEnabled', { enabled: true })
  await expect(phone.getByText('The gesture controller disconnected')).toBeVisible()
  const next = await button(phone, 'Next').boundingBox()
  const touchPoints = [{ x: next.x + 20, y: next.y + 20 }]
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints })
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  await expectPage(output, 1)
})

test('the Devices tab lists the keys and tries out a clicker and the controller', async ({
  app: { phone },
}) => {
  await phone.getByRole('tab', { name: 'Devices' }).click()
  await expect(phone.getByText('Right, Down, Space, Page Down')).toBeVisible()
  await expect(phone.getByText('Not found')).toBeVisible()
  await phone.keyboard.press('PageUp')
  const pad = phone.getByTestId('test-pad')
  await expect(pad).toHaveText('Page Up: Previous slide')
  await expect(phone.getByText('Not found')).toBeHidden()

  const test = phone.getByRole('switch', { name: 'Test the controller' })
  await test.check()
  await phone.mouse.click(39, 422)
  await expect(pad).toHaveText('Click at 10%, 50%')
  await phone.keyboard.press('Escape')
  await expect(test).not.toBeChecked()
})
