// The page script in WebKit, the engine of an iPhone's web views.
import { FILM_TYPE, filmBytes } from './driver/film'
import { reply, times } from './driver/site'
import { openMirror } from './driver/webkit/mirror'
import { test as base, expect } from './fixtures'

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async mirror({}, provide) {
    const mirror = await openMirror()
    await provide(mirror)
    await mirror.close()
  },
})

test.skip(process.platform !== 'linux', 'WebKitGTK runs on Linux.')

const TEXT = 'document.body.innerText'
const expectOutput = (mirror, expression) => expect.poll(() => mirror.readOutput(expression))

for (const mode of ['live', 'stream']) {
  test(`taps, typing and scrolling reach the output: ${mode}`, async ({ mirror, serve }) => {
    const { leader, injected } = mirror
    const site = await serve({
      '/': `${injected}<a href="/form">Form</a>`,
      '/form': `${injected}<button id="add">Add</button> <label><input type="checkbox"> <b>Gift</b></label>
        <input id="note"><p id="log">Log: </p><p id="host"></p>
        <div id="box" style="height: 100px; overflow: auto"><p style="height: 900px">Terms</p></div>
        <div style="height: 3000px"></div><script>
        const say = (text) => log.append(text + '; ')
        const shadow = host.attachShadow({ mode: 'closed' })
        add.onclick = () => say((localStorage.count = Number(localStorage.count ?? 0) + 1) + ' ' + Math.random())
        document.querySelector('label').onchange = (event) => say('gift ' + event.target.checked)
        note.oninput = () => (shadow.textContent = note.value.toUpperCase())</script>`,
    })
    await mirror.present(mode === 'live' ? `${site.url}/form` : site.url)
    await expect.poll(mirror.mode).toBe('live')
    if (mode === 'stream') await leader.click('a')
    await expectOutput(mirror, TEXT).toContain('Log:')

    for (const selector of ['#add', 'b', '#note']) await leader.click(selector)
    await leader.type('hello')
    await expectOutput(mirror, TEXT).toMatch(/Log: 1 0\.\d+; gift true;/)
    await expectOutput(mirror, `document.querySelector('#host').shadowRoot.textContent`).toBe(
      'HELLO',
    )
    const fields = `[...document.querySelectorAll('input')].map((it) => it.checked || it.value)`
    await expectOutput(mirror, fields).toEqual([true, 'hello'])

    for (const [over, scroller] of [
      ['#box', '#box'],
      ['#log', 'html'],
    ]) {
      const offset = `document.querySelector('${scroller}').scrollTop`
      await leader.scroll(over, 120)
      await expectOutput(mirror, offset).toBeGreaterThan(0)
      await expect
        .poll(async () => (await leader.evaluate(offset)) - (await mirror.readOutput(offset)))
        .toBe(0)
    }
    expect(await mirror.readOutput(TEXT)).toBe(await leader.evaluate(TEXT))
    expect([mirror.mode(), await leader.evaluate('localStorage.count')]).toEqual([mode, '1'])
  })
}

test('a field in another site’s frame counts as typing', async ({ mirror, serve }) => {
  const form = await serve({
    '/': `${mirror.injected}<input style="position: fixed; inset: 0; width: 100%; height: 100%">`,
  })
  const site = await serve({
    '/': `${mirror.injected}<p>Poll</p><iframe src="${form.url}"></iframe>`,
  })
  await mirror.present(site.url)
  await mirror.leader.click('iframe')
  await expect.poll(mirror.isTyping).toBe(true)
  await mirror.leader.click('p')
  await expect.poll(mirror.isTyping).toBe(false)
})

test('a tap reaches the server and the storage once', async ({ mirror, serve }) => {
  const site = await serve({
    '/worker.js': reply('text/javascript', `fetch('/by-worker', { method: 'POST' })`),
    '/': `${mirror.injected}<button>Order</button><iframe name="side" hidden></iframe>
      <form method="post" action="/by-form" target="side"></form><script>
      const add = (tag, src) => document.body.append(Object.assign(document.createElement(tag), { src }))
      document.querySelector('button').onclick = async ({ target }) => {
        const name = crypto.randomUUID()
        document.cookie = name + '=' + (localStorage[name] = 1)
        try { indexedDB.open(name) } catch {}
        const xhr = new XMLHttpRequest()
        xhr.open('PUT', '/by-xhr')
        xhr.send()
        navigator.sendBeacon('/by-beacon')
        for (const tag of ['img', 'script', 'iframe']) add(tag, '/by-' + tag)
        new EventSource('/by-events')
        new Worker('/worker.js')
        document.forms[0].submit()
        await fetch('/by-fetch', { method: 'POST' })
        target.textContent = 'Ordered'
      }</script>`,
  })
  await mirror.present(site.url)
  await expect.poll(mirror.mode).toBe('live')
  await mirror.leader.click('button')
  await expectOutput(mirror, TEXT).toContain('Ordered')
  expect(await mirror.follower.evaluate('[localStorage.length, document.images.length]')).toEqual([
    1, 1,
  ])
  await expect
    .poll(() => site.requests.filter((request) => request.includes('/by-')).sort())
    .toEqual([
      ...['GET /by-events', 'GET /by-iframe', 'GET /by-img', 'GET /by-script'],
      ...['POST /by-beacon', 'POST /by-fetch', 'POST /by-form', 'POST /by-worker', 'PUT /by-xhr'],
    ])
  const stored = `indexedDB.databases().then((all) => [all, localStorage, document.cookie.split(';')].map((it) => it.length))`
  expect(await mirror.leader.evaluate(stored)).toEqual([1, 1, 1])
})

test('a revealed password stays off both views of the output', async ({ mirror, serve }) => {
  const site = await serve({
    '/': `${mirror.injected}<input id="word" type="password" oninput="this.setAttribute('value', value)">
      <button onclick="word.type = 'text'; this.textContent = 'It is ' + word.value">Show</button>`,
  })
  await mirror.present(site.url)
  await expect.poll(mirror.mode).toBe('live')
  await mirror.leader.click('input')
  await mirror.leader.type('sesame')
  await mirror.leader.click('button')
  const value = `document.querySelector('input').value`
  await expectOutput(mirror, TEXT).toContain('It is ••••••')
  await expectOutput(mirror, value).toBe('••••••')
  expect(await mirror.readOutput('document.body.outerHTML')).not.toContain('sesame')
  expect(await mirror.follower.evaluate(value)).toBe('')
})

test('a video fed by POST plays and seeks in the stream', async ({ mirror, serve }) => {
  const site = await serve({
    '/': `${mirror.injected}<a href="/watch">Watch</a>`,
    '/media': reply('video/webm', filmBytes()),
    '/watch': `${mirror.injected}<button id="start" onclick="film.play()">Play</button>
      <button id="last" onclick="film.pause(); film.currentTime = 33">Last scene</button>
      <video id="film" width="700" height="400" muted></video><script>
      const source = new MediaSource()
      source.onsourceopen = async () => {
        const buffer = source.addSourceBuffer('${FILM_TYPE}')
        buffer.appendBuffer(await (await fetch('/media', { method: 'POST' })).arrayBuffer())
      }
      film.src = URL.createObjectURL(source)</script>`,
  })
  const video = `document.querySelector('video')`
  await mirror.present(site.url)
  await mirror.leader.click('a')
  await expectOutput(mirror, `${video}.readyState`).toBeGreaterThan(1)
  await mirror.leader.click('#start')
  await expectOutput(mirror, `${video}.played.length`).toBeGreaterThan(0)
  await mirror.leader.click('#last')
  const restsAt = `${video}.paused && ${video}.readyState > 1 ? ${video}.currentTime : 0`
  await expectOutput(mirror, restsAt).toBeGreaterThan(32.9)
  await expect
    .poll(async () => (await mirror.leader.evaluate(restsAt)) - (await mirror.readOutput(restsAt)))
    .toBeCloseTo(0, 1)
  expect([times(site, 'GET /watch'), times(site, 'POST /media')]).toEqual([1, 1])
})
