// What a follower may never do, even on a video or WebGL page, which it loads as freely as the leader.
import { once } from 'node:events'
import { Server } from 'ws'
import { film } from './driver/film'
import {
  clickInPage,
  expectOutputText,
  frameOf,
  liveView,
  outputMode,
  pageView,
  presentPages,
  readOutput,
} from './driver/mirror'
import { reply, times } from './driver/site'
import { expect, test } from './fixtures'

const VOTE = '<button id="vote" style="font-size: 40px">Vote</button><br>'
const VIDEO = '<video src="/film.webm" autoplay style="width: 1200px; height: 600px"></video>'
const SCENE = `<canvas id="scene" width="1200" height="600"></canvas>
  <script>scene.getContext('webgl')</script>`

const caused = (site) => site.requests.filter((request) => request.includes('/by-')).sort()

/** Time in which a follower that was going to repeat something has done so. */
async function playOn(output) {
  const time = () => readOutput(output, 'video', (video) => video.currentTime)
  await expect.poll(time).toBeGreaterThan((await time()) + 1.5)
}

test('a tap beside a live video reaches the server once, whatever carries it', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/film.webm': film(),
    '/by-film': reply('video/webm', ''),
    '/helper': `<script>onmessage = () => fetch('/by-helper', { method: 'POST' })</script>`,
    '/': `${VOTE}${VIDEO}<iframe src="/helper" hidden></iframe><p id="host"></p><script>
      const add = (tag, props, parent = document.body) =>
        parent.appendChild(Object.assign(document.createElement(tag), { hidden: true }, props))
      const shaded = add('iframe', {}, host.attachShadow({ mode: 'open' }))
      vote.onpointerdown = () => {
        frames[0].fetch('/by-old-frame', { method: 'POST' })
        shaded.contentWindow.fetch('/by-shaded-frame', { method: 'POST' })
      }
      vote.onclick = () => {
        new Image().src = '/by-image'
        add('img', { src: '/by-picture' })
        add('script', { src: '/by-script' })
        add('iframe', { src: '/by-frame' })
        add('link', { rel: 'prefetch', href: '/by-prefetch' })
        add('iframe').contentWindow.fetch('/by-new-frame', { method: 'POST' })
        new FontFace('any', 'url(/by-font)').load().catch(() => {})
        new Audio('/by-sound')
        new EventSource('/by-events')
        new WebSocket('/by-socket')
        fetch('/by-film', { method: 'POST' })
        frames[0].postMessage('vote')
        vote.textContent = 'Voted'
      }</script>`,
  })
  const output = await presentPages(phone, site.url)
  await expect(liveView(output)).toBeAttached()
  await clickInPage(phone, '#vote')
  await expectOutputText(output, 'Voted')
  await playOn(output)
  const reads = 'events font frame image picture prefetch script socket sound'
  const writes = 'film helper new-frame old-frame shaded-frame'
  await expect
    .poll(() => caused(site))
    .toEqual([
      ...reads.split(' ').map((way) => `GET /by-${way}`),
      ...writes.split(' ').map((way) => `POST /by-${way}`),
    ])
})

test('a video that a tap picks by its query is asked for in the presenter’s name once', async ({
  app: { phone },
  serve,
}) => {
  const named = []
  const serveFilm = film()
  const site = await serve({
    '/film.webm'(request, response) {
      if (request.headers.cookie && request.url.endsWith('=2')) named.push(request.url)
      if (request.url.endsWith('=2')) response.writeHead(404).end()
      else serveFilm(request, response)
    },
    '/': `${VOTE}${VIDEO.replace('.webm', '.webm?id=1')}<script>
      document.cookie = 'session=1; SameSite=None; Secure'
      vote.onclick = () => (new Audio('/film.webm?id=2').onerror = () => (vote.textContent = 'Voted'))
    </script>`,
  })
  const output = await presentPages(phone, site.url)
  await expect(liveView(output)).toBeAttached()
  await clickInPage(phone, '#vote')
  await expectOutputText(output, 'Voted')
  await playOn(output)
  expect(named).toEqual(['/film.webm?id=2'])
})

test('a picture or a style that a tap adds is asked for in the presenter’s name once', async ({
  app: { phone },
  serve,
}) => {
  const named = []
  const noting = (type, body) => (request, response) => {
    if (request.headers.cookie) named.push(request.url)
    reply(type, body)(request, response)
  }
  const picture = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'
  const site = await serve({
    '/film.webm': film(),
    '/by-picture': noting('image/svg+xml', picture),
    '/by-background': noting('image/svg+xml', picture),
    '/by-style': noting('text/css', 'button { color: rgb(0, 0, 255) }'),
    '/': `${VOTE}${VIDEO}<script>
      document.cookie = 'session=1; SameSite=None; Secure'
      vote.onclick = () => {
        vote.style.background = 'url(/by-background)'
        vote.insertAdjacentHTML('afterend', '<img src="/by-picture"><link rel="stylesheet" href="/by-style">')
      }</script>`,
  })
  const output = await presentPages(phone, site.url)
  await expect(liveView(output)).toBeAttached()
  await clickInPage(phone, '#vote')
  await expect
    .poll(() => readOutput(output, '#vote', (button) => getComputedStyle(button).color))
    .toBe('rgb(0, 0, 255)')
  await playOn(output)
  expect(named.sort()).toEqual(['/by-background', '/by-picture', '/by-style'])
})

test("a video page's worker sends and stores only for the leader", async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/film.webm': film(),
    '/worker.js': reply(
      'text/javascript',
      `indexedDB.open(crypto.randomUUID())
      onmessage = () => fetch('/by-worker', { method: 'POST' }).then(() => postMessage('Voted'))`,
    ),
    '/': `${VOTE}${VIDEO}<script>
      const worker = new Worker('/worker.js')
      worker.onmessage = ({ data }) => (vote.textContent = data)
      vote.onclick = () => setTimeout(() => worker.postMessage('vote'))</script>`,
  })
  const output = await presentPages(phone, site.url)
  await playOn(output)
  await clickInPage(phone, '#vote')
  await expectOutputText(output, 'Voted')
  await playOn(output)
  const leader = await frameOf(pageView(phone, 'leader'))
  expect.soft(await leader.evaluate(() => indexedDB.databases())).toHaveLength(1)
  expect(caused(site)).toEqual(['POST /by-worker'])
})

test("a frame that the follower makes is no way into the leader's storage", async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/': `${SCENE}<script>
      const frame = document.body.appendChild(document.createElement('iframe'))
      frame.hidden = true
      frame.contentWindow.localStorage[crypto.randomUUID()] = 1
      try { frame.contentWindow.indexedDB.open(crypto.randomUUID()) } catch {}</script>`,
  })
  const output = await presentPages(phone, site.url)
  await expect(liveView(output)).toBeAttached()
  const leader = await frameOf(pageView(phone, 'leader'))
  const counts = async () => [localStorage.length, (await indexedDB.databases()).length]
  expect(await leader.evaluate(counts)).toEqual([1, 1])
})

test("the follower's socket sets no cookie", async ({ app: { phone, context }, serve }) => {
  const sockets = new Server({ host: '127.0.0.1', port: 0 })
  await once(sockets, 'listening')
  let handshakes = 0
  sockets.on('headers', (headers) =>
    headers.push(`Set-Cookie: socket=${++handshakes}; SameSite=None; Secure`),
  )
  const page = `<script>
    new WebSocket('ws://127.0.0.1:${sockets.address().port}').onopen = () => (document.title = 'Open')</script>`
  const site = await serve({ '/': page })
  const output = await presentPages(phone, site.url)
  const live = await frameOf(liveView(output))
  await expect.poll(() => live.title()).toBe('Open')
  sockets.close()
  expect(await context.cookies()).toMatchObject([{ value: '1' }])
})

test("a page whose response clears the site's storage is loaded once", async ({
  app: { phone },
  serve,
}) => {
  const page = `${VIDEO}<script>localStorage.draft ??= performance.timeOrigin</script>`
  const site = await serve({
    '/film.webm': film(),
    '/': reply('text/html', page, { 'clear-site-data': '"storage"' }),
  })
  await playOn(await presentPages(phone, site.url))
  const leader = await frameOf(pageView(phone, 'leader'))
  expect(await leader.evaluate(() => localStorage.draft - performance.timeOrigin)).toBe(0)
  expect(times(site, 'GET /')).toBe(1)
})

test("a WebGL page stays live on the leader's answers, until it shows something else", async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/by-post': reply('text/plain', 'Counted'),
    '/': `<button id="ask" style="font-size: 40px">Ask</button>${VOTE}${SCENE}<script>
      ask.onclick = (event) => (ask.textContent = 'Real: ' + event.isTrusted)
      vote.onclick = async () => (vote.textContent = await (await fetch('/by-post', { method: 'POST' })).text())</script>`,
  })
  const output = await presentPages(phone, site.url)
  await expect(liveView(output)).toBeAttached()
  await clickInPage(phone, '#vote')
  await expectOutputText(output, 'Counted')
  expect(await outputMode(output)).toBe('live')
  expect(caused(site)).toEqual(['POST /by-post'])

  await clickInPage(phone, '#ask')
  await expectOutputText(output, 'Real: true')
})
