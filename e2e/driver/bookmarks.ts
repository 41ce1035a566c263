// Importing and reading bookmarks, as a user does.
import { expect, type Page } from '@playwright/test'
import { button } from './deck'
import { pickFiles } from './import'

export interface ListedBookmark {
  title: string
  url: string
  folder: string
}

/** From any tab. Ends on the file's list of links, or on the reason why it has none. */
export async function chooseBookmarksFile(phone: Page, file: string): Promise<void> {
  await phone.getByRole('tab', { name: 'Bookmarks' }).click()
  await button(phone, 'Import').click()
  await pickFiles(phone, [file], () => button(phone, 'Choose file').click())
}

/** From any tab, with every link ticked. Ends on Bookmarks, and gives the message shown. */
export async function importBookmarks(phone: Page, file: string): Promise<string> {
  await chooseBookmarksFile(phone, file)
  const accept = phone.getByRole('button', { name: /^Import [\d,]+ bookmark/ })
  const refusal = phone.getByRole('heading', { name: /^This file/ })
  await expect(accept.or(refusal)).toBeVisible({ timeout: 60_000 })
  if (await refusal.isVisible()) {
    const message = await refusal.innerText()
    await button(phone, 'Back').click()
    return message
  }
  const warnings = await phone.getByRole('alert').filter({ hasText: 'UTF-8' }).allInnerTexts()
  await accept.click()
  await expect(phone.getByRole('heading', { name: 'Your bookmarks' })).toBeVisible({
    timeout: 60_000,
  })
  return [await phone.getByText(/bookmarks? added\./).innerText(), ...warnings].join(' ')
}

/** On Bookmarks, with no search: scrolls through the whole list. */
export async function listedBookmarks(phone: Page): Promise<ListedBookmark[]> {
  const count = phone.getByText(/^[\d,]+ bookmarks?$/)
  await expect(count.or(phone.getByText('No bookmarks yet'))).toBeVisible()
  const total = Number((await count.allTextContents()).join('').replace(/\D/g, ''))
  const seen = new Map<string, ListedBookmark>()
  const deadline = Date.now() + 30_000 + total * 50
  while (seen.size < total) {
    if (Date.now() > deadline)
      throw new Error(`Only ${seen.size} of ${total} bookmarks were listed.`)
    const rows = await phone.getByTestId('bookmarks').evaluate((list) => {
      const links = [...list.querySelectorAll('[role=link]')]
      links.at(-1)?.scrollIntoView()
      return links.map((link) => [...link.children].map((line) => line.textContent))
    })
    for (const [title = '', url = '', folder = ''] of rows)
      seen.set(`${folder}\n${url}`, { title, url, folder })
  }
  return [...seen.values()]
}
