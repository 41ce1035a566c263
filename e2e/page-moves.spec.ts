// A web slide as its page moves on, fails, stalls and starts again.
import { button, goBack, openSlide } from './driver/deck'
import { clickInPage, deckOfPages, OUTPUT, presentPages } from './driver/mirror'
import { colourAt, colourName, colourOn, plugDisplay, recordFrames } from './driver/output'
import { addPreset } from './driver/presets'
import { openTools, present } from './driver/show'
import { reply } from './driver/site'
import { expect, test } from './fixtures'

const page = (colour, body = '') => `<body style="background: ${colour}; font-size: 60px">${body}`
const expectColour = (window, colour) => expect.poll(() => colourOn(window, 0.9, 0.9)).toBe(colour)

test('Back returns from a dead link', async ({ app: { phone }, serve }) => {
  const site = await serve({
    '/': page('lime', '<a href="/dead">On</a>'),
    '/dead': (request) => request.destroy(),
  })
  const output = await presentPages(phone, site.url)
  await expectColour(output, 'lime')
  await clickInPage(phone, 'a')
  await expectColour(output, 'placeholder')
  await button(phone, 'Back').click()
  await expectColour(output, 'lime')
  await expect(button(phone, 'Retry')).toBeHidden()
})

test('a page shows without a deferred script that never comes', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/': `<script defer src="/never"></script>${page('lime')}`,
    '/never': () => {},
  })
  await expectColour(await presentPages(phone, site.url), 'lime')
})

test('a page that a script holds up offers Retry, and shows if the script comes', async ({
  app: { phone },
  serve,
}) => {
  const { promise: late, resolve: answer } = Promise.withResolvers()
  const site = await serve({
    '/': `<script src="/late"></script>${page('lime')}`,
    '/late': (...exchange) => late.then(() => reply('text/javascript', '')(...exchange)),
  })
  await deckOfPages(phone, site.url)
  await phone.evaluate(() => {
    const later = setTimeout
    window.setTimeout = (work, ms, ...rest) => later(work, ms === 30_000 ? 5000 : ms, ...rest)
  })
  await present(phone)
  const output = await plugDisplay(phone, OUTPUT)
  await expect(phone.getByText('took too long')).toBeVisible()
  await expect(button(phone, 'Retry')).toBeVisible()
  answer()
  await expectColour(output, 'lime')
  await expect(button(phone, 'Retry')).toBeHidden()
})

test('a crop outlasts a page that rewrites its address, and no link', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/': page(
      'lime',
      `<b onclick="history.replaceState(null, '', '?at=1'); document.body.style.background = 'cyan'">Pan</b>
       <a href="/two">On</a>`,
    ),
    '/two': page('blue', '<a href="/three">On</a>'),
    '/three': page('red'),
  })
  await deckOfPages(phone, site.url)
  await openSlide(phone, 1)
  const rect = { x: 0, y: 0, w: 0.5, h: 0.5 }
  await addPreset(phone, { kind: 'crop', name: 'Corner', rect, onEntry: true })
  await goBack(phone)
  await present(phone)
  const output = await plugDisplay(phone, OUTPUT)
  async function expectPage(colour, cropped) {
    await expectColour(output, colour)
    await expect(button(phone, 'Corner')).toHaveAttribute('aria-pressed', String(cropped))
  }

  await expectPage('lime', true)
  await clickInPage(phone, 'b')
  await expectPage('cyan', true)
  await clickInPage(phone, 'a')
  await expectPage('blue', false)
  await button(phone, 'Corner').click()
  await expectPage('blue', true)
  await clickInPage(phone, 'a')
  await expectPage('red', false)
  await button(phone, 'Back').click()
  await expectPage('blue', false)
  await button(phone, 'Back').click()
  await expectPage('lime', true)
})

test('Reset on one screen shows no white or half-loaded page', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/': (_, response) => {
      response.writeHead(200, { 'content-type': 'text/html' }).write(page('red', 'Half'))
      setTimeout(() => response.end('<style>body { background: lime !important }</style>'), 500)
    },
  })
  await deckOfPages(phone, site.url)
  await present(phone)
  await expect.poll(() => colourOn(phone)).toBe('lime')
  await openTools(phone)
  const { frames } = await recordFrames(phone)
  const seen = () =>
    frames
      .map((frame) => colourName(colourAt(frame, 0.5, 0.45)))
      .filter((colour, index, all) => colour !== all[index - 1])
  await expect.poll(seen).toEqual(['lime'])
  await button(phone, 'Reset').click()
  await expect.poll(seen).toEqual(['lime', 'placeholder', 'lime'])
})
