// The bookmarks table.
import type { Bookmark } from '@/types/deck'
import { insertRows, type TableContext } from './sql'
import type { BookmarkTable } from './types'

const COLUMNS = ['id', 'title', 'url', 'folder', 'importedAt']

export function bookmarkTable({ sql, newId, now, changed }: TableContext): BookmarkTable {
  return {
    list({ search = '', offset = 0, limit = -1 } = {}) {
      return sql.all<Bookmark>(
        `SELECT ${COLUMNS.join()} FROM bookmarks WHERE instr(searchText, ?) ORDER BY rowid LIMIT ? OFFSET ?`,
        [search.trim().toLowerCase(), limit, offset],
      )
    },

    async count() {
      const [row] = await sql.all<{ count: number }>('SELECT count(*) AS count FROM bookmarks')
      return row?.count ?? 0
    },

    add(bookmarks) {
      const importedAt = now()
      const rows = bookmarks.map(({ title, url, folder }) => ({
        id: newId(),
        title,
        url,
        folder,
        importedAt,
        // SQLite folds the case of ASCII letters only.
        searchText: `${title}\n${url}\n${folder}`.toLowerCase(),
      }))
      changed(['bookmarks'])
      return insertRows(
        sql,
        'bookmarks',
        [...COLUMNS, 'searchText'],
        rows,
        'ON CONFLICT DO NOTHING',
      )
    },

    async remove(id) {
      await sql.all('DELETE FROM bookmarks WHERE id = ?', [id])
      changed(['bookmarks'])
    },
  }
}
