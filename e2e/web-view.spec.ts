// What makes a desktop frame a browser view.
import { button, choose } from './driver/deck'
import {
  addressField,
  browsedPage,
  browseTo,
  clickInBrowser,
  clickInView,
  openBrowser,
} from './driver/web'
import { expect, test } from './fixtures'

const page =
  (html, headers = {}) =>
  (_, response) =>
    response
      .writeHead(200, { 'content-type': 'text/html', ...headers })
      .end(`<!doctype html>${html}`)
const redirect =
  (location, headers = {}) =>
  (_, response) =>
    response.writeHead(302, { location, ...headers }).end()
/** The same server under another site's name. */
const elsewhere = (site) => site.url.replace('127.0.0.1', 'localhost')
const shows = (phone, text) =>
  expect(browsedPage(phone).getByText(text, { exact: true })).toBeVisible()
const inPage = (phone, script) => browsedPage(phone).locator('html').evaluate(script)

const UNFRAMEABLE = {
  'x-frame-options': 'DENY',
  'cache-control': 'max-age=600',
  'permissions-policy': 'camera=(), sync-xhr=(), usb=()',
  'content-security-policy': "frame-ancestors 'none'; script-src 'none'; connect-src 'none'",
}

test('only the frame of a view may show a site that forbids framing', async ({
  app: { phone, context },
  serve,
}) => {
  const bank = await serve({
    '/': page(
      '<title>Bank</title><h1>Balance</h1><script>document.body.remove()</script>',
      UNFRAMEABLE,
    ),
  })
  const site = await serve({
    '/': `<a href="/hop">Bank</a><iframe src="${elsewhere(bank)}" onload="document.title = 'done'"></iframe>`,
    '/hop': (request, response) =>
      request.headers['sec-fetch-dest'] === 'document'
        ? redirect(elsewhere(bank))(request, response)
        : response.writeHead(403).end(),
  })
  await openBrowser(phone)
  await browseTo(phone, site.url)
  const tab = await context.newPage()
  await tab.goto(site.url)
  for (const window of [phone, tab]) {
    await expect.poll(() => window.frames().at(-1).url()).toMatch(/^chrome-error:/)
  }
  expect(await tab.evaluate(() => [String(alert), String(history.back)].join())).toMatch(
    /native.*native/,
  )
  await tab.close()

  await clickInBrowser(phone, 'Bank')
  await shows(phone, 'Balance')
  await expect(addressField(phone)).toHaveValue(`${elsewhere(bank)}/`)
  expect(await inPage(phone, () => String(alert))).not.toContain('native')

  await browseTo(phone, site.url)
  await expect.poll(() => phone.frames().at(-1).url()).toMatch(/^chrome-error:/)
})

test('a view has its own history, across documents and within one', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/': '<h1>Home</h1><a href="/app">App</a> <button onclick="history.back()">Back</button>',
    '/app': `<h1>Step 0</h1><a href="#notes">Notes</a> <button onclick="history.back()">Back</button>
      <button onclick="history.pushState({ step: 1 }, '', '?one'); draw()">Push</button>
      <script>draw = onpopstate = () => document.querySelector('h1').textContent = 'Step ' + (history.state?.step ?? 0)</script>`,
  })
  await openBrowser(phone)
  await browseTo(phone, site.url)
  await expect(button(phone, 'Previous page')).toBeDisabled()
  await clickInBrowser(phone, 'Back')
  await clickInBrowser(phone, 'App')
  await clickInBrowser(phone, 'Push')
  await expect(addressField(phone)).toHaveValue(`${site.url}/app?one`)
  await clickInBrowser(phone, 'Back')
  await shows(phone, 'Step 0')
  await button(phone, 'Next page').click()
  await shows(phone, 'Step 1')
  expect(site.requests.filter((request) => request.includes('/app'))).toHaveLength(1)

  await clickInBrowser(phone, 'Notes')
  await expect(addressField(phone)).toHaveValue(`${site.url}/app?one#notes`)
  await button(phone, 'Reload').click()
  await expect.poll(() => site.requests).toContain('GET /app?one')
  await shows(phone, 'Step 0')
  await inPage(phone, () => history.go(-3))
  await shows(phone, 'Home')
  await expect(button(phone, 'Previous page')).toBeDisabled()
  await expect(button(phone, 'Next page')).toBeEnabled()
})

test('new windows open in place, and a page cannot leave its view', async ({
  app: { phone, context },
  serve,
}) => {
  const ways = ['Blank', 'Top', 'Form', 'Script']
  const site = await serve({
    '/': `<a href="/there" target="_blank">Blank</a> <a href="/there" target="_top">Top</a>
      <form action="/there" method="post" target="_blank"><button>Form</button></form>
      <button onclick="window.open('/there')">Script</button> <a href="mailto:a@example.org">Mail</a>
      <a href="data:text/plain,x" download>Save</a>
      <script>open('/pop-up'); try { top.location = '/escape' } catch {}</script>`,
    '/there': '<h1>There</h1>',
    '/framing': `<iframe src="/inner" style="position: fixed; inset: 0; width: 100%; height: 100%; border: 0"></iframe>`,
    '/inner': '<a href="/there" target="_top">Inner</a>',
  })
  const downloads = []
  phone.on('download', (download) => downloads.push(download))
  await openBrowser(phone)
  for (const way of ways) {
    await browseTo(phone, site.url)
    await clickInBrowser(phone, way)
    await shows(phone, 'There')
  }
  await browseTo(phone, `${site.url}/framing`)
  await clickInView(
    phone.locator('iframe'),
    browsedPage(phone).frameLocator('iframe').getByText('Inner'),
  )
  await shows(phone, 'There')

  await browseTo(phone, site.url)
  await clickInBrowser(phone, 'Save')
  await clickInBrowser(phone, 'Mail')
  const allowed = await inPage(phone, () => document.featurePolicy.allowedFeatures())
  expect(allowed.filter((feature) => /camera|microphone|geolocation/.test(feature))).toEqual([])
  await clickInBrowser(phone, 'Blank')
  await shows(phone, 'There')
  expect(site.requests.filter((request) => /pop-up|escape/.test(request))).toEqual([])
  expect([context.pages().length, downloads.length]).toEqual([1, 0])
})

test('a page may ask in answer to a tap, and no loop of dialogs holds the app', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({
    '/': `<h1></h1><script>
        const say = (text) => document.querySelector('h1').textContent = text
        say('Unasked: ' + confirm('Subscribe?'))
        const nag = () => { for (let n = 0; n < 1000; n++) { confirm('Stay?'); alert('Stay!') } say('Nagged') }
      </script>
      <button onclick="say(confirm('Delete it?') && 'Deleted ' + prompt('Which?', 'this'))">Delete</button>
      <button onclick="alert('Saved <b>well</b>')">Save</button> <button onclick="nag()">Nag</button>`,
  })
  await openBrowser(phone)
  await browseTo(phone, site.url)
  await shows(phone, 'Unasked: false')
  // A click is over only when the page's handler is.
  const deleting = clickInBrowser(phone, 'Delete')
  await expect(phone.getByRole('dialog')).toContainText('Delete it?')
  await choose(phone, 'OK')
  await phone.getByRole('textbox', { name: 'Reply' }).fill('Größe 5%')
  await choose(phone, 'OK')
  await deleting
  await shows(phone, 'Deleted Größe 5%')
  await Promise.all([clickInBrowser(phone, 'Nag'), choose(phone, 'Cancel')])
  await shows(phone, 'Nagged')
  await clickInBrowser(phone, 'Save')
  await expect(phone.getByText('The page says: Saved <b>well</b>')).toBeVisible()
})

test('a site reads and writes its own cookies by script, and keeps its sign-in', async ({
  app: { phone },
  serve,
}) => {
  const echo = (request, response) =>
    page(`<h1>Sent: ${request.headers.cookie}</h1>`)(request, response)
  const site = await serve({
    '/': page('<script>first = document.cookie</script>', {
      'set-cookie': ['csrf=1; SameSite=Lax', 'session=s; HttpOnly; SameSite=Lax'],
    }),
    '/rotate': page('', { 'set-cookie': 'csrf=2; SameSite=Strict' }),
    '/echo': echo,
    '/callback': redirect('/echo', { 'set-cookie': 'token=t; SameSite=Lax' }),
  })
  const other = await serve({
    '/': `<a href="${site.url}/echo">Visit</a> <a href="${site.url}/callback">Return</a><h1></h1>
      <script>document.querySelector('h1').textContent = 'Mine: ' + document.cookie</script>`,
    '/hop': redirect(`${site.url}/echo`),
  })
  await openBrowser(phone)
  await browseTo(phone, site.url)
  const seen = await inPage(phone, async () => {
    await fetch('/rotate')
    const rotated = document.cookie
    document.cookie = 'theme=dark'
    document.cookie = 'session=forged'
    const sent = await (await fetch('/echo')).text()
    document.cookie = 'theme=; max-age=0'
    return [first, rotated, /Sent: (.*)</.exec(sent)[1].split('; ').sort(), document.cookie]
  })
  expect(seen).toEqual(['csrf=1', 'csrf=2', ['csrf=2', 'session=s', 'theme=dark'], 'csrf=2'])

  await browseTo(phone, elsewhere(other))
  await shows(phone, 'Mine:')
  await clickInBrowser(phone, 'Visit')
  await expect(browsedPage(phone).locator('h1')).toHaveText('Sent: session=s')
  await browseTo(phone, `${elsewhere(other)}/hop`)
  await expect(browsedPage(phone).locator('h1')).toContainText('session=s')
  await browseTo(phone, elsewhere(other))
  await clickInBrowser(phone, 'Return')
  await expect(browsedPage(phone).locator('h1')).toHaveText('Sent: session=s; token=t')
  await button(phone, 'Previous page').click()
  await shows(phone, 'Mine:')
})

test('a hung or crashed page is taken away', async ({ app: { phone, context }, serve }) => {
  const site = await serve({ '/': '<h1>Alive</h1>' })
  await openBrowser(phone)
  await browseTo(phone, site.url)
  await inPage(
    phone,
    () =>
      void setTimeout(() => {
        for (;;);
      }, 100),
  )
  await expect(phone.getByText('The page stopped responding.')).toBeVisible({ timeout: 60_000 })
  await button(phone, 'Retry').click()
  await shows(phone, 'Alive')

  // Playwright gives a window up when one of its frames crashes, so the rest goes by the protocol.
  const app = await context.newCDPSession(phone)
  const frame = await context.newCDPSession(phone.frames()[1])
  void Promise.allSettled([frame.send('Page.crash')])
  const expression = 'document.body.innerText'
  await expect
    .poll(async () => (await app.send('Runtime.evaluate', { expression })).result.value)
    .toContain('The page crashed.')
})
