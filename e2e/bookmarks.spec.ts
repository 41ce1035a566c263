import { chooseBookmarksFile, importBookmarks, listedBookmarks } from './driver/bookmarks'
import { addSlide, button, choose, createDeck, slideRow } from './driver/deck'
import { temporaryFile } from './driver/make-pdf'
import { browsedPage } from './driver/web'
import { expect, test } from './fixtures'

const link = (url, title) => `<DT><A HREF="${url}">${title}</A>\n`
const folder = (name, inside) => `<DT><H3>${name}</H3>\n<DL><p>\n${inside}</DL><p>\n`
const exported = (inside) => `<!DOCTYPE NETSCAPE-Bookmark-file-1>\n<DL><p>\n${inside}</DL><p>\n`
const saved = (content) => temporaryFile('bookmarks.html', content)

test('check 11: 20 bookmarks are listed, and one opens in the Browser', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({ '/': '<title>Chart</title><h1>Sales by month</h1>' })
  const links = Array.from({ length: 20 }, (_, i) => ({
    title: `Page ${i + 1}`,
    url: `${site.url}/?${i}`,
    folder: 'Talks',
  }))
  const file = saved(
    exported(folder('Talks', links.map(({ url, title }) => link(url, title)).join(''))),
  )

  expect(await importBookmarks(phone, file)).toBe('20 bookmarks added.')
  expect(await importBookmarks(phone, file)).toBe('0 bookmarks added. You had 20 already.')
  expect(await listedBookmarks(phone)).toEqual(links)

  await phone.getByRole('link', { name: 'Page 20' }).click()
  await expect(browsedPage(phone).getByText('Sales by month')).toBeVisible()
})

test('only ticked links come in, and they can be searched, used and deleted', async ({
  app: { phone },
  serve,
}) => {
  const site = await serve({ '/': '<title>Summer menu</title>Soup' })
  const work = folder('Work', link(`${site.url}/1`, 'Mail') + link(`${site.url}/2`, 'Wiki'))
  const home =
    link(`${site.url}/`, 'Café d’Été') +
    link(`${site.url}/3`, '&lt;b&gt;100%') +
    link(`${site.url}/4`, 'News')
  await chooseBookmarksFile(phone, saved(Buffer.from(`\ufeff${exported(work + home)}`, 'utf16le')))
  await phone.getByRole('checkbox', { name: 'Work' }).click()
  await phone.getByRole('checkbox', { name: 'News' }).click()
  await expect(phone.getByRole('checkbox', { name: 'No folder' })).toHaveAttribute(
    'aria-checked',
    'mixed',
  )
  await button(phone, 'Import 2 bookmarks').click()

  const search = phone.getByLabel('Search bookmarks')
  await search.fill('ÉTÉ')
  await expect(phone.getByRole('link')).toHaveText([/^Café d’Été/])
  await search.fill('%')
  await expect(phone.getByRole('link')).toHaveText([/^<b>100%/])
  await button(phone, 'Delete <b>100%').click()
  await choose(phone, 'Delete')
  await expect(phone.getByText('No bookmark matches')).toBeVisible()

  await phone.getByRole('tab', { name: 'Library' }).click()
  await createDeck(phone)
  await addSlide(phone, 'From bookmark')
  await phone.getByRole('link', { name: 'Café' }).click()
  await expect(browsedPage(phone).getByText('Soup')).toBeVisible()
  await button(phone, 'Use as slide').click()
  await expect(slideRow(phone, 1)).toContainText('Summer menu')
})

test('a file with no bookmarks, or with lost letters, says so', async ({ app: { phone } }) => {
  expect(await importBookmarks(phone, saved('<p>Hello'))).toBe(
    'This file has no readable bookmarks.',
  )
  const latin = saved(Buffer.from(exported(link('https://example.org/', 'Café')), 'latin1'))
  expect(await importBookmarks(phone, latin)).toContain('not saved as UTF-8')
})
