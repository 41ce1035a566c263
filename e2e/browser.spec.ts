import { PNG } from 'pngjs'
import { importBookmarks } from './driver/bookmarks'
import {
  addSlide,
  button,
  choose,
  createDeck,
  goBack,
  openDeck,
  openSlide,
  slideRow,
} from './driver/deck'
import { temporaryFile } from './driver/make-pdf'
import { colourAt, colourName } from './driver/output'
import {
  addressField,
  addWebSlide,
  browsedPage,
  browseTo,
  clickInBrowser,
  openBrowser,
} from './driver/web'
import { expect, test } from './fixtures'

const OFFLINE = 'No connection; the page will load when online'
const TALL = `<title>Quarterly report</title><body style="margin: 0">
  <div style="height: 1000px; background: red"></div>
  <div style="height: 1000px; background: linear-gradient(90deg, lime 50%, blue 50%)"></div>`

const scrollOf = (phone) =>
  browsedPage(phone)
    .locator('body')
    .evaluate(() => scrollY)

test('check 2: "Use as slide" adds the page with its title, position and picture', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({ '/': '<a href="/report">Report</a>', '/report': TALL })
  await openBrowser(phone)
  await browseTo(phone, site.url.replace('http://', ''))
  await clickInBrowser(phone, 'Report')
  await expect(addressField(phone)).toHaveValue(`${site.url}/report`)
  const body = browsedPage(phone).locator('body:has(div + div)')
  const layout = await body.evaluate(async () => {
    scrollTo(0, 1100)
    await new Promise((resolve) => addEventListener('scrollend', resolve))
    return [document.documentElement.clientWidth, innerHeight]
  })
  expect(layout).toEqual([1280, 720])
  await button(phone, 'Use as slide').click()

  await expect(slideRow(phone, 1)).toContainText('Quarterly report')
  await expect
    .poll(async () => {
      const picture = PNG.sync.read(await slideRow(phone, 1).locator('img').screenshot())
      return [0.25, 0.9].map((x) => colourName(colourAt(picture, x, 0.3)))
    })
    .toEqual(['lime', 'blue'])

  await openSlide(phone, 1)
  await phone.getByRole('textbox', { name: 'Title' }).fill('My own title')
  await button(phone, 'Change page').click()
  await expect(async () => expect(await scrollOf(phone)).toBe(1100)).toPass({ timeout: 20_000 })
  await button(phone, 'Use as slide').click()
  await expect(addressField(phone)).toBeHidden()
  await expect(phone.getByRole('textbox', { name: 'Title' })).toHaveValue('My own title')

  await button(phone, 'Change page').click()
  await addressField(phone).fill(site.url)
  await button(phone, 'Use as slide').click()
  await expect(addressField(phone)).toBeHidden()
  await goBack(phone)
  await expect(slideRow(phone, 1)).not.toContainText('report')
  await expect(slideRow(phone, 1)).toContainText('My own title')
  await expect(slideRow(phone, 2)).toBeHidden()
})

test('a slide never has the title of a page that it has left', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({ '/': '<title>First</title>', '/slow': () => {} })
  await createDeck(phone)
  await addWebSlide(phone, site.url)
  await openSlide(phone, 1)
  await button(phone, 'Change page').click()
  await browseTo(phone, site.url)
  await addressField(phone).fill(`${site.url}/slow`)
  await button(phone, 'Use as slide').click()
  await expect(phone.getByRole('textbox', { name: 'Title' })).toHaveValue(new URL(site.url).host)
})

test('text that is no address is refused and kept', async ({ app: { phone } }) => {
  await openBrowser(phone)
  for (const text of ['', 'quarterly report', 'javascript:alert(1)', 'file:///notes.txt']) {
    await addressField(phone).fill(text)
    await button(phone, 'Use as slide').click()
    await expect(phone.getByRole('alert')).toContainText('not a web address')
    await expect(addressField(phone)).toHaveValue(text)
  }
  await expect(phone.locator('iframe')).toHaveCount(0)
})

test('offline, a typed address can be saved, and a page loads once online', async ({
  app: { phone, context },
  serve,
}) => {
  let reachable = false
  const site = await serve({
    '/': (request, response) =>
      reachable ? response.end('<h1>Back again</h1>') : request.destroy(),
  })
  await openBrowser(phone)
  await context.setOffline(true)
  await expect(phone.getByText(OFFLINE)).toBeVisible()
  await addressField(phone).fill('slides.invalid/talk')
  await button(phone, 'Use as slide').click()
  await expect(slideRow(phone, 1)).toContainText('slides.invalid/talk')

  await addSlide(phone, 'Web page')
  await browseTo(phone, site.url)
  await expect(phone.getByRole('heading', { name: OFFLINE })).toBeVisible()
  await expect(phone.locator('iframe')).toHaveCount(0)
  reachable = true
  await context.setOffline(false)
  await expect(browsedPage(phone).getByText('Back again')).toBeVisible()
})

test('a failed load names its cause, leaves no error page, and can be retried', async ({
  app: { phone },
  serve,
}) => {
  let status = 503
  const site = await serve({
    '/': '<a href="/dead">Dead link</a> <a href="/deck.pdf">Handout</a> <a href="/gone">Gone</a>',
    '/busy': (_, response) =>
      response.writeHead(status, { 'content-type': 'text/html' }).end('Sign in'),
    '/dead': (request) => request.destroy(),
    '/deck.pdf': (_, response) =>
      response.writeHead(200, { 'content-type': 'application/pdf' }).end('%PDF'),
    '/data.json': (_, response) =>
      response.writeHead(200, { 'content-type': 'application/json' }).end('[42]'),
  })
  await openBrowser(phone)
  for (const [path, words] of [
    ['/dead', 'could not be loaded'],
    ['/gone', 'does not exist'],
    ['/deck.pdf', 'is a file'],
    ['/busy', 'answered with an error'],
  ]) {
    await browseTo(phone, site.url + path)
    await expect(phone.getByText(words)).toBeVisible()
    await expect(phone.locator('iframe')).toHaveCount(0)
  }
  status = 403
  await button(phone, 'Retry').click()
  await expect(browsedPage(phone).getByText('Sign in')).toBeVisible()
  await browseTo(phone, `${site.url}/data.json`)
  await expect(browsedPage(phone).getByText('42')).toBeVisible()

  await browseTo(phone, site.url)
  await clickInBrowser(phone, 'Handout')
  await expect(phone.getByText('That link is a file')).toBeVisible()
  await expect(phone.getByRole('progressbar')).toBeHidden()
  await clickInBrowser(phone, 'Dead link')
  await expect(phone.getByText('could not be loaded')).toBeVisible()
  await button(phone, 'Previous page').click()
  await clickInBrowser(phone, 'Gone')
  await expect(browsedPage(phone).getByText('Not found')).toBeVisible()
})

test('a page that never finishes loading can still be a slide', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({ '/': '<title>Endless</title><img src="/never">', '/never': () => {} })
  await openBrowser(phone)
  await addressField(phone).fill(site.url)
  await button(phone, 'Use as slide').click()
  await expect(slideRow(phone, 1)).toContainText('Endless')
})

test('a page opened from a bookmark asks which presentation gets it', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({ '/': '<title>Summer menu</title>Soup' })
  await createDeck(phone)
  await goBack(phone)
  await importBookmarks(
    phone,
    temporaryFile('links.html', `<DL><DT><A HREF="${site.url}/">Café</A></DL>`),
  )
  for (const choice of ['Talk', 'New presentation']) {
    await phone.getByRole('link', { name: 'Café' }).click()
    await button(phone, 'Use as slide').click()
    await choose(phone, choice)
    await expect(addressField(phone)).toBeHidden()
  }
  await phone.getByRole('tab', { name: 'Library' }).click()
  for (const title of ['Talk', 'Untitled presentation']) {
    await openDeck(phone, title)
    await expect(slideRow(phone, 1)).toContainText('Summer menu')
    await goBack(phone)
  }
})
