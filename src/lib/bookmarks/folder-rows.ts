// Lays links out for a list: each folder once, followed by its own links.
import { countOf } from '@/lib/deck/words'
import type { BookmarkLink } from './read-bookmarks'

/** `links` is what the row's checkbox stands for. */
export interface ChoiceRow {
  kind: 'folder' | 'link'
  title: string
  detail: string
  links: BookmarkLink[]
}

export function folderRows(links: readonly BookmarkLink[]): ChoiceRow[] {
  const folders = new Map<string, BookmarkLink[]>()
  for (const link of links) {
    if (!folders.has(link.folder)) folders.set(link.folder, [])
    folders.get(link.folder)?.push(link)
  }
  return [...folders].flatMap(([folder, inside]): ChoiceRow[] => [
    {
      kind: 'folder',
      title: folder || 'No folder',
      detail: countOf(inside.length, 'link'),
      links: inside,
    },
    ...inside.map((link): ChoiceRow => ({
      kind: 'link',
      title: link.title,
      detail: link.url,
      links: [link],
    })),
  ])
}
