// Reads the bookmarks HTML that every browser exports: nested <DL> lists of <H3> folders and links.
import { Parser } from 'htmlparser2'
import type { Bookmark } from '@/types/deck'

export type BookmarkLink = Pick<Bookmark, 'title' | 'url' | 'folder'>

export const BOOKMARK_LIMITS = { fileBytes: 200_000_000, links: 100_000, folderDepth: 100 } as const

const WEB_ADDRESS = /^https?:\/\/[^\s/?#]/i

/** A missing end tag must not make one title of the rest of the file. */
const ENDS_A_TITLE = new Set(['a', 'h3', 'dt', 'dd', 'dl'])

function refuseOver(count: number, limit: number, what: string): void {
  if (count > limit)
    throw new Error(`This file has more than ${limit.toLocaleString('en')} ${what}.`)
}

/** The file's http and https links in order, each once per folder. Folders read `Outer / Inner`. */
export function readBookmarks(html: string): BookmarkLink[] {
  const links = new Map<string, BookmarkLink>()
  const folders: string[] = []
  let nextFolder = ''
  let inList = false
  let reading: { text: string; url: string | null } | null = null

  function endTitle(): void {
    if (!reading) return
    const { url } = reading
    const title = reading.text.replace(/\s+/g, ' ').trim()
    reading = null
    if (url === null) nextFolder = title
    if (url === null || !WEB_ADDRESS.test(url)) return
    const folder = folders.filter(Boolean).join(' / ')
    const key = `${folder}\n${url}`
    if (!links.has(key)) links.set(key, { title: title || url, url, folder })
    refuseOver(links.size, BOOKMARK_LIMITS.links, 'bookmarks')
  }

  const parser = new Parser({
    onopentag(name, attributes) {
      if (ENDS_A_TITLE.has(name)) endTitle()
      // The links of an ordinary web page are no bookmarks.
      inList ||= name === 'dl' || name === 'dt'
      if (name === 'h3') reading = { text: '', url: null }
      if (name === 'a' && inList) reading = { text: '', url: attributes.href?.trim() ?? '' }
      if (name === 'dt') nextFolder = ''
      if (name !== 'dl') return
      folders.push(nextFolder)
      nextFolder = ''
      refuseOver(folders.length - 1, BOOKMARK_LIMITS.folderDepth, 'levels of folders')
    },
    ontext(text) {
      if (reading) reading.text += text
    },
    onclosetag(name) {
      if (ENDS_A_TITLE.has(name)) endTitle()
      if (name === 'dl') folders.pop()
    },
  })
  parser.end(html)
  return [...links.values()]
}

/** Whether some letters were lost because the file is not UTF-8. */
export function hasLostLetters(links: readonly BookmarkLink[]): boolean {
  return links.some(({ title, url, folder }) => (title + url + folder).includes('\ufffd'))
}
