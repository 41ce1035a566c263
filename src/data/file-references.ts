// Which stored files the slides still need.
import { selectJson, type TableContext } from './sql'
import type { FileTable } from './types'

export function fileTable({ sql }: TableContext): FileTable {
  return {
    async used() {
      return (
        (await selectJson<string[]>(
          sql,
          'SELECT json_group_array(DISTINCT path) FROM usedFiles',
        )) ?? []
      )
    },

    async takeUnused() {
      const rows = await sql.all<{ path: string }>(
        `SELECT path FROM (SELECT DISTINCT path FROM releasedFiles WHERE path NOT NULL) AS released
         WHERE NOT EXISTS (SELECT 1 FROM slides
           WHERE sourceRef = released.path OR stillRef = released.path OR thumbRef = released.path)`,
      )
      await sql.all('DELETE FROM releasedFiles')
      return rows.map((row) => row.path)
    },
  }
}
