// The table of imported documents.
import type { ImportedDocument } from '@/types/deck'
import { insertRows, updateRow, type TableContext } from './sql'
import type { DocumentTable } from './types'

const COLUMNS = ['id', 'originalName', 'kind', 'pageCount', 'status', 'errorMessage', 'path']

export function documentTable({ sql, newId }: TableContext): DocumentTable {
  return {
    async get(id) {
      const [row] = await sql.all<ImportedDocument>('SELECT * FROM documents WHERE id = ?', [id])
      return row ?? null
    },

    async add(document) {
      const id = newId()
      await insertRows(sql, 'documents', COLUMNS, [{ ...document, id }])
      return id
    },

    setStatus: (id, status) => updateRow(sql, 'documents', ['status'], id, { status }),

    unfinished: () => sql.all("SELECT * FROM documents WHERE status = 'importing'"),

    removeFailed: () =>
      sql.exec(`DELETE FROM documents
        WHERE status = 'failed' AND NOT EXISTS (SELECT 1 FROM slides WHERE docId = documents.id)`),
  }
}
