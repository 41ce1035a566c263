// What the mirror's speed rests on, and what it must not cost.
import {
  clickInPage,
  copyIn,
  expectOutputText,
  frameOf,
  liveView,
  pageView,
  presentPages,
  readOutput,
} from './driver/mirror'
import { expect, test } from './fixtures'

const BIG = '<style>body { font: 40px sans-serif } input, button { font: inherit }</style>'

test('a live view has a thread of its own, and follows a field that scrolls as it is typed in', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/': `${BIG}<input size="2" style="margin: 200px">`,
  })
  const output = await presentPages(phone, site.url)
  const views = [await frameOf(pageView(phone, 'leader')), await frameOf(liveView(output))]
  const threads = views.map(async (view) => {
    const session = await phone.context().newCDPSession(view)
    return (await session.send('Runtime.getIsolateId')).id
  })
  expect(new Set(await Promise.all(threads)).size).toBe(2)

  await clickInPage(phone, 'input')
  await phone.keyboard.type('wider than its field', { delay: 60 })
  await expect.poll(() => readOutput(output, 'input', (it) => it.scrollLeft)).toBeGreaterThan(100)
  await expect(views[1].locator('input')).toHaveValue('wider than its field')
  await expect(liveView(output)).toBeAttached()
})

test('a page with more fields than a view may send messages reaches the output and the preview', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/': `${BIG}<a href="/form" style="margin: 200px">Open</a>`,
    '/form': `${BIG}<input id="first" style="margin: 200px">Census${'<input type="checkbox">'.repeat(5000)}`,
  })
  const output = await presentPages(phone, site.url)
  await clickInPage(phone, 'a')
  await expectOutputText(output, 'Census')
  await clickInPage(phone, '#first')
  await phone.keyboard.type('Ada')
  for (const replica of [pageView(output, 'follower'), pageView(phone, 'preview')]) {
    await expect(copyIn(replica).contentFrame().locator('#first')).toHaveValue('Ada')
  }
})
