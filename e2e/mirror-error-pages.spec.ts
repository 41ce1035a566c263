// No frame that the output paints holds one of the browser's own error pages.
import { clickInPage, frameOf, liveView, pageView, presentPages } from './driver/mirror'
import { colourAt, colourName, colourOn, recordFrames } from './driver/output'
import { expect, test } from './fixtures'

const busyFor = (ms) => `for (const end = Date.now() + ${ms}; Date.now() < end; );`

/** Waits for a blue page to be live. Gives the function that lists the colours painted since. */
async function watchColours(output) {
  await expect(liveView(output)).toBeAttached()
  await expect.poll(() => colourOn(output)).toBe('blue')
  const { frames } = await recordFrames(output)
  const seen = () => [...new Set(frames.map((frame) => colourName(colourAt(frame, 0.2, 0.2))))]
  await expect.poll(seen).toEqual(['blue'])
  return seen
}

// Playwright takes a frame's crash for its window's, and then throws at each event from that window.
let listeners
function unlessDetached(error) {
  if (error.message !== 'Frame has been detached.') for (const hear of listeners) hear(error)
}
test.beforeAll(() => {
  listeners = process.listeners('unhandledRejection')
  process.removeAllListeners('unhandledRejection').on('unhandledRejection', unlessDetached)
})
test.afterAll(() => {
  process.off('unhandledRejection', unlessDetached)
  for (const hear of listeners) process.on('unhandledRejection', hear)
})

for (const busyMs of [0, 1500]) {
  test(`no frame of the output shows a crash, with the app busy for ${busyMs} ms`, async ({
    app: { phone, context },
    serve,
  }) => {
    const site = await serve({ '/': '<body style="background: blue">' })
    const output = await presentPages(phone, site.url)
    const targets = [
      output,
      await frameOf(liveView(output)),
      await frameOf(pageView(phone, 'leader')),
    ]
    const [app, follower, leader] = await Promise.all(
      targets.map((it) => context.newCDPSession(it)),
    )
    const run = async (expression) =>
      (await app.send('Runtime.evaluate', { expression })).result.value
    const seen = await watchColours(output)

    void Promise.allSettled([run(busyFor(busyMs)), follower.send('Page.crash')])
    await expect
      .poll(() => run(`!!document.querySelector('[data-testid="page-live"]')`))
      .toBe(false)
    void Promise.allSettled([leader.send('Page.crash')])
    await expect.poll(seen).toContain('placeholder')
    expect(seen()).toEqual(['blue', 'placeholder'])
  })
}

test('a frame that the guard refuses leaves no error page on the output', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/inner': '<body style="background: lime">',
    '/': `<body style="background: blue"><button style="font-size: 60px">Open</button><script>
      document.querySelector('button').onclick = () => setTimeout(() => document.body.insertAdjacentHTML('beforeend',
        '<iframe src="/inner" style="position: fixed; inset: 0; width: 100%; height: 100%"></iframe>'), 300)</script>`,
  })
  const output = await presentPages(phone, site.url)
  const seen = await watchColours(output)
  await clickInPage(phone, 'button')
  await phone.evaluate(busyFor(1500))
  await expect.poll(seen).toContain('lime')
  expect(seen()).toEqual(['blue', 'lime'])
})
