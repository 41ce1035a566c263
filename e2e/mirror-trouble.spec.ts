// Pages that fail, and pages that forge or flood the mirror's messages.
import { CARRIED, HELLO } from '../src/lib/web/wire'
import { button } from './driver/deck'
import { clickInPage, expectOutputText, liveView, presentPages } from './driver/mirror'
import { colourOn } from './driver/output'
import { expect, test } from './fixtures'

/** Gives the page `send`, a line to the app like the page script's own. */
const FORGE = `const { port1, port2 } = new MessageChannel()
  top.postMessage('${HELLO}', '*', [port2])
  const send = (message) => port1.postMessage('${CARRIED}' + JSON.stringify(message))`

test('a failed load shows the placeholder, and Retry asks for the page once', async ({
  app: { phone },
  serve,
}) => {
  let down = true
  let reports = 0
  const site = await serve({
    '/': '<a href="/report" style="font-size: 60px">Report</a>',
    '/report': (request, response) =>
      down ? request.destroy() : response.end(`Report ${++reports}`),
  })
  const output = await presentPages(phone, site.url)
  await expectOutputText(output, 'Report')
  await clickInPage(phone, 'a')
  await expect.poll(() => colourOn(output, 0.1, 0.9)).toBe('placeholder')

  down = false
  await button(phone, 'Retry').click()
  await expectOutputText(output, 'Report 1')
  await expect.poll(() => colourOn(output, 0.1, 0.9)).toBe('white')
  await expect(output.getByTestId('page-live')).toHaveCount(0)
  expect(reports).toBe(1)
})

test('a forged stream runs no script and opens no page on the output', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/': `<button style="font-size: 60px">Go</button><script>
      document.querySelector('button').onclick = () => {
        ${FORGE}
        let id = 1
        const node = (tagName, attributes, ...childNodes) => ({ type: 2, id: ++id, tagName, attributes, childNodes })
        const text = (textContent) => ({ type: 3, id: ++id, textContent })
        const run = 'new Image().src = "' + origin + '/escaped"'
        const body = node('body', { onpageshow: run }, text('Forged'),
          node('SCRIPT', {}, text(run)),
          { ...node('x:script', {}, text(run)), isSVG: true },
          node('img', { src: 'data:,', ONERROR: run }),
          node('details', { open: '', ontoggle: run }),
          node('iframe', { src: origin + '/escaped', srcdoc: '<script>' + run + '</' + 'script>' }),
          node('meta', { 'http-equiv': 'refresh', content: '0; url=' + origin + '/escaped' }),
          node('object', { data: origin + '/escaped' }),
          node('div', { style: 'height: 9px; background: url(' + origin + '/drawn)' }))
        const page = { type: 0, id: 1, childNodes: [node('html', {}, node('head', {}), body)] }
        const stream = (part) => send({ type: 'stream', slot: '', part: JSON.stringify(part) })
        send({ type: 'unsafe' })
        stream({ kind: 'dom', event: { type: 2, data: { node: page, initialOffset: {} } } })
        stream({ kind: 'complete' })
      }</script>`,
  })
  const output = await presentPages(phone, site.url)
  await expect(liveView(output)).toBeAttached()
  await clickInPage(phone, 'button')
  await expectOutputText(output, 'Forged')
  await expect.poll(() => site.requests).toContain('GET /drawn')
  expect(site.requests).not.toContain('GET /escaped')
})

/** The second slide is on another site, and so in another process. */
async function presentBeforeCalmPage(phone, serve, site) {
  const calm = await serve({ '/': 'Second slide' })
  return presentPages(phone, site.url, calm.url.replace('127.0.0.1', 'localhost'))
}

test('one forged message of countless parts does not block Next', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/': `<button style="font-size: 60px">Go</button><script>
      document.querySelector('button').onclick = () => {
        ${FORGE}
        const page = JSON.stringify({ kind: 'dom', event: { type: 2, data: {} } })
        send({ type: 'stream', slot: '', part: (page + '\\n').repeat(200000) })
        setTimeout(() => fetch('/sent'), 500)
      }</script>`,
  })
  const output = await presentBeforeCalmPage(phone, serve, site)
  await expect(liveView(output)).toBeAttached()
  await clickInPage(phone, 'button')
  await expect.poll(() => site.requests).toContain('GET /sent')
  await button(phone, 'Next').click()
  await expectOutputText(output, 'Second slide')
})

test('a flood of forged messages and alerts does not block Next', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/': `Noisy<script>
      ${FORGE}
      setInterval(() => {
        for (let count = 0; count < 100; count++) {
          send({ type: 'hello', seed: 1 })
          send({ type: 'ready' })
          send({ type: 'check', media: 'video', digest: null })
          send({ action: 'next' })
        }
        alert('Look at me')
        new Image().src = '/flooding?' + Math.random()
      }, 20)</script>`,
  })
  const output = await presentBeforeCalmPage(phone, serve, site)
  await expect.poll(() => site.requests.length).toBeGreaterThan(20)
  await expect(phone.getByTestId('position')).toHaveText('1 / 2')
  await button(phone, 'Next').click()
  await expectOutputText(output, 'Second slide')
})
