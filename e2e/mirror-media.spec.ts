// Video and WebGL pages, which move on the output at their own rate.
import { button } from './driver/deck'
import { film, FILM_TYPE, filmSegments } from './driver/film'
import {
  clickInPage,
  copyIn,
  deckOfPages,
  expectOutputText,
  frameOf,
  liveView,
  OUTPUT,
  outputMode,
  pageView,
  pointInPage,
  presentPages,
  readOutput,
} from './driver/mirror'
import { colourOn, plugDisplay } from './driver/output'
import { present } from './driver/show'
import { reply, times } from './driver/site'
import { expect, test } from './fixtures'

const PLAYER = `<style>button { font-size: 40px }</style>
  <button id="start" onclick="film.play()">Play</button>
  <button id="last" onclick="film.pause(); film.currentTime = 33">Last scene</button><br>`
const SIZE = 'id="film" style="width: 1200px; height: 600px"'

const stateOf = ({ paused, muted }) => ({ paused, muted })

async function playsAndSeeks(phone, output, mode) {
  const leader = pageView(phone, 'leader').contentFrame().locator('video')
  await clickInPage(phone, '#start')
  await expect
    .poll(() => readOutput(output, 'video', (video) => video.currentTime))
    .toBeGreaterThan(0.2)
  await expect.poll(() => outputMode(output)).toBe(mode)
  await expect
    .poll(() => readOutput(output, 'video', stateOf))
    .toEqual({ paused: false, muted: true })
  expect(await leader.evaluate(stateOf)).toEqual({ paused: false, muted: false })
  await expect.poll(() => colourOn(output)).toBe('red')

  await clickInPage(phone, '#last')
  await expect.poll(() => colourOn(output)).toBe('blue')
  expect(await readOutput(output, 'video', stateOf)).toEqual({ paused: true, muted: true })
}

const FROM_SOURCE = `const source = new MediaSource()
  film.src = URL.createObjectURL(source)
  await new Promise((resolve) => (source.onsourceopen = resolve))
  URL.revokeObjectURL(film.src)
  const buffer = source.addSourceBuffer('${FILM_TYPE}')
  const append = (bytes) => new Promise((resolve) => {
    buffer.onupdateend = resolve
    buffer.appendBuffer(bytes)
  })`

/** Ways for a script to play `pieces`, the film's segments. */
const FEEDS = {
  segments: `${FROM_SOURCE}
    for (const piece of pieces) await append(await piece.arrayBuffer())
    source.endOfStream()`,
  'odd slices': `${FROM_SOURCE}
    const bytes = new Uint8Array(await new Blob(pieces).arrayBuffer())
    for (let at = 0; at < bytes.length; at += 9001) await append(bytes.subarray(at, at + 9001))`,
  'a blob': `film.src = URL.createObjectURL(new Blob(pieces))`,
}

function videoSite(feed) {
  const segments = filmSegments()
  return {
    '/': '<a href="/watch" style="font-size: 60px">Watch</a>',
    '/watch': `${PLAYER}<video ${SIZE}></video><script type="module">
      const post = async (url) => (await fetch(url, { method: 'POST' })).blob()
      const pieces = []
      while (pieces.length < ${segments.length}) pieces.push(await post('/media/' + pieces.length))
      ${feed}
      document.body.append('Fetched')</script>`,
    ...Object.fromEntries(
      segments.map((bytes, index) => [`/media/${index}`, reply('video/webm', bytes)]),
    ),
  }
}

const repeated = ({ requests }) => requests.filter((it, index) => requests.indexOf(it) !== index)

for (const [name, feed] of Object.entries(FEEDS)) {
  test(`a video fed by POST as ${name} plays after a link, and nothing is asked for twice`, async ({
    app: { phone },
    serve,
  }) => {
    const site = await serve(videoSite(feed))
    const output = await presentPages(phone, site.url)
    await expect(liveView(output)).toBeAttached()
    await clickInPage(phone, 'a')
    await expectOutputText(output, 'Fetched')
    await playsAndSeeks(phone, output, 'stream')
    expect(repeated(site)).toEqual(['GET /'])
  })
}

test('a display plugged in during a fed video joins it, and follows it back', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve(videoSite(FEEDS.segments))
  await deckOfPages(phone, `${site.url}/watch`)
  await present(phone)
  const leader = pageView(phone, 'leader').contentFrame()
  await expect(leader.locator('body')).toContainText('Fetched')
  await leader.locator('video').evaluate((video) => (video.currentTime = 34.9))

  const output = await plugDisplay(phone, OUTPUT)
  await expect.poll(() => readOutput(output, 'video', (video) => video.readyState > 1)).toBe(true)
  await expect.poll(() => colourOn(output)).toBe('blue')
  await leader.locator('video').evaluate((video) => (video.currentTime = 0))
  await playsAndSeeks(phone, output, 'stream')
  expect(repeated(site)).toEqual([])
})

test('a player that is emptied and fed again shows nothing, and then the new film', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve(
    videoSite(`window.feed = async () => { ${FEEDS.segments} }; await feed()`),
  )
  const output = await presentPages(phone, `${site.url}/watch`)
  const video = pageView(phone, 'leader').contentFrame().locator('video')
  await expectOutputText(output, 'Fetched')
  await playsAndSeeks(phone, output, 'stream')
  await video.evaluate((film) => (film.removeAttribute('src'), film.load()))
  await expect.poll(() => colourOn(output)).toBe('white')
  await video.evaluate(() => window.feed())
  await playsAndSeeks(phone, output, 'stream')
})

test('a video from another origin plays live, and in the stream after a link', async ({
  app: { phone },
  serve,
}) => {
  const other = await serve({ '/film.webm': film() })
  const page = `${PLAYER}<video ${SIZE} src="${other.url}/film.webm"></video>`
  const site = await serve({
    '/': `<a href="/ticket" style="font-size: 40px">Ticket</a>${page}`,
    '/ticket': `Your seat${page}`,
  })
  const output = await presentPages(phone, site.url)
  await expect(liveView(output)).toBeAttached()
  await playsAndSeeks(phone, output, 'live')

  await clickInPage(phone, 'a')
  await expectOutputText(output, 'Your seat')
  await playsAndSeeks(phone, output, 'stream')
  expect(times(site, 'GET /ticket')).toBe(1)
})

test('a video that only the signed-in view may fetch is shown as pictures', async ({
  app: { phone },
  serve,
}) => {
  const play = film()
  const site = await serve({
    '/': `<a href="/course" style="font-size: 60px" onclick="document.cookie = 'session=1'">Course</a>`,
    '/course': `${PLAYER}<video ${SIZE} src="/film.webm" autoplay></video>`,
    '/film.webm': (request, response) =>
      request.headers.cookie ? play(request, response) : response.writeHead(403).end(),
  })
  const output = await presentPages(phone, site.url)
  await clickInPage(phone, 'a')
  await expect.poll(() => colourOn(output)).toBe('red')
  await clickInPage(phone, '#last')
  await expect.poll(() => colourOn(output)).toBe('blue')
})

test('an embedded player plays on the output, and is silent until its slide is on stage', async ({
  app: { phone },
  serve,
}) => {
  const other = await serve({
    '/': `<video ${SIZE} src="/film.webm" autoplay></video>`,
    '/film.webm': film(),
  })
  const embed = other.url.replace('127.0.0.1', 'localhost')
  const site = await serve({
    '/': 'First',
    '/post': `<iframe src="${embed}" allow="autoplay" width="1250" height="650"></iframe>`,
  })
  const output = await presentPages(phone, site.url, `${site.url}/post`)
  const isHeard = () =>
    phone
      .frames()
      .find((frame) => frame.url().startsWith(embed))
      ?.locator('video')
      .evaluate((video) => (video.readyState > 2 ? !video.paused && !video.muted : null))
  await expect.poll(isHeard).toBe(false)

  await button(phone, 'Next').click()
  await expect.poll(isHeard).toBe(true)
  const frame = copyIn(pageView(output, 'follower')).contentFrame().locator('iframe')
  const shown = copyIn(frame).contentFrame().locator('video')
  await expect.poll(() => shown.evaluate(stateOf)).toEqual({ paused: false, muted: true })
  await expect.poll(() => colourOn(output)).toBe('red')

  await button(phone, 'Prev').click()
  await expect.poll(isHeard).toBe(false)
})

test('a WebGL page follows a drag live', async ({ app: { phone }, serve }) => {
  const site = await serve({
    '/': `<canvas id="scene" width="1200" height="650"></canvas><p id="noise"></p><script>
      noise.textContent = performance.timeOrigin
      const gl = scene.getContext('webgl')
      const paint = (turn) => { gl.clearColor(1 - turn, 0, turn, 1); gl.clear(gl.COLOR_BUFFER_BIT) }
      scene.onpointerdown = (event) => scene.setPointerCapture(event.pointerId)
      scene.onpointermove = (event) => scene.hasPointerCapture(event.pointerId) && paint(Math.round(event.offsetX / 1200))
      paint(0)</script>`,
  })
  const output = await presentPages(phone, site.url)
  await expect(liveView(output)).toBeAttached()
  await expect.poll(() => colourOn(output)).toBe('red')
  const live = await frameOf(liveView(output))

  const [from, to] = [
    await pointInPage(phone, 'canvas', 0.2, 0.2),
    await pointInPage(phone, 'canvas', 0.7, 0.2),
  ]
  await phone.mouse.move(from.x, from.y)
  await phone.mouse.down()
  await phone.mouse.move(to.x, to.y, { steps: 5 })
  await phone.mouse.up()
  await expect.poll(() => colourOn(output)).toBe('blue')
  expect(await frameOf(liveView(output))).toBe(live)
})
