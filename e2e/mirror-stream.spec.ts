// What component libraries and players show without leaving it in the markup as it looks.
import { film } from './driver/film'
import { clickInPage, expectOutputText, presentPages, readOutput } from './driver/mirror'
import { colourOn } from './driver/output'
import { reply } from './driver/site'
import { expect, test } from './fixtures'

const BIG = '<style>body { font: 40px sans-serif } input, button { font: inherit }</style>'

/** Follows a link to the page, so that it is streamed. */
async function stream(phone, serve, page, routes) {
  const site = await serve({
    '/': `${BIG}<a href="/page">Open</a>`,
    '/page': BIG + page,
    ...routes,
  })
  const output = await presentPages(phone, site.url)
  await clickInPage(phone, 'a')
  return output
}

test('a password is hidden when it is spelled out, or typed into its revealed twin', async ({
  app: { phone },
  serve,
}) => {
  const output = await stream(
    phone,
    serve,
    `<p><input id="spelled" type="password"> <b id="letters"></b></p>
    <p><input type="password"><button id="swap" onclick="this.previousSibling.outerHTML = '<input id=swapped>'">Show</button></p>
    <p><input type="password" hidden><input id="twin"></p>
    <p><label>Password <input id="labelled"></label></p>
    <p><input id="plain"></p><script>
    spelled.oninput = () => letters.insertAdjacentHTML('beforeend', '<i><u>' + spelled.value.at(-1) + '</u></i>')</script>`,
  )
  await clickInPage(phone, '#swap')
  const typed = { spelled: 'hunter22', swapped: 'abc', twin: 'defg', labelled: 'ij', plain: 'Ada' }
  for (const [id, text] of Object.entries(typed)) {
    await clickInPage(phone, `#${id}`)
    await phone.keyboard.type(text)
  }
  const values = (body) => [...body.querySelectorAll('input[id]')].map(({ value }) => value)
  await expect
    .poll(() => readOutput(output, 'body', values))
    .toEqual(['••••••••', '•••', '••••', '••', 'Ada'])
  expect(await readOutput(output, 'b', (letters) => letters.textContent)).toBe('••••••••')
})

test("a custom element's own state styles it", async ({ app: { phone }, serve }) => {
  const output = await stream(
    phone,
    serve,
    `<style>on-off { position: fixed; inset: 0 } :state(off) { background: red }</style><script>
    customElements.define('on-off', class extends HTMLElement {
      constructor() {
        super()
        this.states = this.attachInternals().states
        this.states.add('off')
      }
      connectedCallback() {
        this.attachShadow({ mode: 'open' }).innerHTML = '<style>:host(:state(on)) { background: lime }</style>'
        this.onclick = () => { this.states.delete('off'); this.states.add('on') }
      }
    })</script><on-off></on-off>`,
  )
  await expect.poll(() => colourOn(output)).toBe('red')
  await clickInPage(phone, 'on-off')
  await expect.poll(() => colourOn(output)).toBe('lime')
})

test("a video's captions are shown", async ({ app: { phone }, serve }) => {
  const captions = 'WEBVTT\n\n00:00.000 --> 00:30.000\nRed\n\n00:30.000 --> 00:35.000\nBlue\n'
  const output = await stream(
    phone,
    serve,
    `<button onclick="film.pause(); film.currentTime = 33">Last scene</button><br>
    <video id="film" src="/film.webm" width="900" autoplay loop><track default src="/film.vtt"></video>`,
    { '/film.webm': film(), '/film.vtt': reply('text/vtt', captions) },
  )
  const showing = ({ textTracks }) =>
    [...textTracks].flatMap((track) => [...(track.activeCues ?? [])].map(({ text }) => text))
  await expectOutputText(output, 'Last scene')
  await expect.poll(() => readOutput(output, 'video', showing)).toEqual(['Red'])
  await clickInPage(phone, 'button')
  await expect.poll(() => readOutput(output, 'video', showing)).toEqual(['Blue'])
})
