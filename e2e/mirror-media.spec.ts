// Video and WebGL pages, which the output runs for itself.
import fs from 'node:fs'
import { button } from './driver/deck'
import { makeVideo } from './driver/make-media'
import {
  clickInPage,
  expectOutputText,
  frameOf,
  liveView,
  outputMode,
  pageView,
  pointInPage,
  presentPages,
  readOutput,
} from './driver/mirror'
import { COLOURS, colourOn } from './driver/output'
import { expect, test } from './fixtures'

const PLAYER = `<style>button { font-size: 40px }</style>
  <button id="start" onclick="film.play()">Play</button>
  <button id="last" onclick="film.pause(); film.currentTime = 33">Last scene</button><br>`
const SIZE = 'id="film" style="width: 1200px; height: 600px"'

const stateOf = ({ paused, muted }) => ({ paused, muted })
const times = (site, request) => site.requests.filter((other) => other === request).length

/** Thirty seconds of red, then five of blue. It answers ranges, without which no player seeks. */
function film() {
  const scenes = Array.from({ length: 35 }, (_, second) =>
    second < 30 ? COLOURS.red : COLOURS.blue,
  )
  fs.mkdirSync(test.info().outputDir, { recursive: true })
  const bytes = fs.readFileSync(makeVideo(test.info().outputPath('film.webm'), scenes))
  return ({ headers: { range } }, response) => {
    const from = Number(/\d+/.exec(range)?.[0] ?? 0)
    const part = range && { 'content-range': `bytes ${from}-${bytes.length - 1}/${bytes.length}` }
    response.writeHead(range ? 206 : 200, { 'content-type': 'video/webm', ...part })
    response.end(bytes.subarray(from))
  }
}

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

test('a player that is fed by POST plays live after a link, and a like is sent once', async ({
  app: { phone },
  serve,
}) => {
  let likes = 0
  const site = await serve({
    '/': '<a href="/watch?v=1" style="font-size: 60px">Watch</a>',
    '/watch': `<button id="like">Like</button>${PLAYER}<video ${SIZE}></video><script>
      const post = (url) => fetch(url, { method: 'POST' })
      const source = new MediaSource()
      source.onsourceopen = async () => {
        const buffer = source.addSourceBuffer('video/webm; codecs="vp8, opus"')
        buffer.appendBuffer(await (await post('/media')).arrayBuffer())
      }
      film.src = URL.createObjectURL(source)
      film.onseeking = async () => (document.title = (await post('/media?piece=2')).headers.get('content-type'))
      like.onclick = async () => (like.textContent = await (await post('/like')).text())</script>`,
    '/media': film(),
    '/like': (_, response) => response.end(`${++likes} likes`),
  })
  const output = await presentPages(phone, site.url)
  await clickInPage(phone, 'a')
  await expect.poll(() => times(site, 'POST /media')).toBe(2)
  await playsAndSeeks(phone, output, 'live')
  await expect.poll(() => readOutput(output, 'body', () => document.title)).toBe('video/webm')

  await clickInPage(phone, '#like')
  await expectOutputText(output, '1 likes')
  expect(await outputMode(output)).toBe('live')
  expect(likes).toBe(1)
})

test('a tap beside a live video reaches the server once, whatever carries it', async ({
  app: { phone },
  serve,
}) => {
  const send = (path) => `onmessage = () => fetch('${path}', { method: 'POST' })`
  const video = `<video ${SIZE} src="/film.webm" autoplay></video>`
  const site = await serve({
    '/film.webm': film(),
    '/worker.js': (_, response) =>
      response.writeHead(200, { 'content-type': 'text/javascript' }).end(send('/by-worker')),
    '/helper': `<script>${send('/by-helper')}</script>`,
    '/rent': `Rented${video}`,
    '/': `<button id="vote">Vote</button><form action="/rent"><button id="rent">Rent</button></form>
      ${video}<iframe src="/helper" hidden></iframe><script>
      const worker = new Worker('/worker.js')
      const add = (tag, src) => document.body.append(Object.assign(document.createElement(tag), { src }))
      vote.onclick = () => {
        new Image().src = '/by-image'
        add('script', '/by-script')
        add('iframe', '/by-frame')
        worker.postMessage('vote')
        frames[0].postMessage('vote')
        vote.textContent = 'Voted'
      }</script>`,
  })
  const output = await presentPages(phone, site.url)
  await expect.poll(() => times(site, 'GET /helper')).toBeGreaterThan(1)
  await expect(liveView(output)).toBeAttached()
  await clickInPage(phone, '#vote')
  await expectOutputText(output, 'Voted')
  const caused = () => site.requests.filter((request) => /\/(by-|rent)/.test(request)).sort()
  await expect.poll(() => caused().length).toBeGreaterThan(4)
  expect(await outputMode(output)).toBe('live')

  await clickInPage(phone, '#rent')
  await expectOutputText(output, 'Rented')
  await expect
    .poll(() => readOutput(output, 'video', (video) => video.currentTime))
    .toBeGreaterThan(1.5)
  expect(caused()).toEqual([
    ...['GET /by-frame', 'GET /by-image', 'GET /by-script', 'GET /rent?'],
    ...['POST /by-helper', 'POST /by-worker'],
  ])
})

test('a video from another origin plays live, and in the stream of a one-time page', async ({
  app: { phone },
  serve,
}) => {
  const other = await serve({ '/film.webm': film() })
  const page = `${PLAYER}<video ${SIZE} src="${other.url}/film.webm"></video>`
  const site = await serve({
    '/': `<a href="/ticket?token=7" style="font-size: 40px">Ticket</a>${page}`,
    '/ticket': `Your seat${page}`,
  })
  const output = await presentPages(phone, site.url)
  await expect(liveView(output)).toBeAttached()
  await playsAndSeeks(phone, output, 'live')

  await clickInPage(phone, 'a')
  await expectOutputText(output, 'Your seat')
  await playsAndSeeks(phone, output, 'stream')
  expect(times(site, 'GET /ticket?token=7')).toBe(1)
})

test('an embedded player plays live, and is silent until its slide is on stage', async ({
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
  const player = (window) =>
    window
      .frames()
      .find((frame) => frame.url().startsWith(embed))
      ?.locator('video')
  const isHeard = () =>
    player(phone)?.evaluate((video) =>
      video.readyState > 2 ? !video.paused && !video.muted : null,
    )
  await expect.poll(isHeard).toBe(false)

  await button(phone, 'Next').click()
  await expect.poll(isHeard).toBe(true)
  await expect(liveView(output)).toBeAttached()
  await expect.poll(() => player(output).evaluate(stateOf)).toEqual({ paused: false, muted: true })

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
