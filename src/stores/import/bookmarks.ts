// The two steps of importing bookmarks: read a file, then store what the user kept.
import { repository } from '@/data/repository'
import { BOOKMARK_LIMITS, readBookmarks, type BookmarkLink } from '@/lib/bookmarks/read-bookmarks'
import { countOf } from '@/lib/deck/words'
import { files } from '@/platform/files'
import { picker } from '@/platform/picker'
import { showToast } from '@/stores/toasts'

/** Null when the user backs out of the picker. What it throws is for the user to read. */
export async function pickBookmarks(): Promise<BookmarkLink[] | null> {
  const [file] = await picker.pick('bookmarks')
  if (!file) return null
  try {
    if (file.size > BOOKMARK_LIMITS.fileBytes) {
      throw new Error(`This file is over ${BOOKMARK_LIMITS.fileBytes / 1e6} MB.`)
    }
    const links = readBookmarks(await files.readPickedText(file))
    if (links.length === 0) throw new Error('This file has no readable bookmarks.')
    return links
  } finally {
    await picker.release(file)
  }
}

export async function storeBookmarks(links: readonly BookmarkLink[]): Promise<void> {
  const added = await repository.bookmarks.add(links)
  const known = links.length - added
  showToast(
    `${countOf(added, 'bookmark')} added.${known > 0 ? ` You had ${known.toLocaleString('en')} already.` : ''}`,
  )
}
