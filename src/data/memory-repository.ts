// The repository for tests: the same SQL on a database in memory. It runs in Node only.
import { randomUUID } from 'node:crypto'
import { DatabaseSync } from 'node:sqlite'
import { createRepository, type RepositoryOptions } from './create-repository'
import type { SqlConnection, SqlValue } from './sql'
import type { Repository } from './types'

export function nodeConnection(file = ':memory:'): SqlConnection {
  const database = new DatabaseSync(file)
  return {
    exec: async (sql) => database.exec(sql),
    async all<Row>(sql: string, params: readonly SqlValue[] = []) {
      // Node binds `?1` by name only.
      const numbered = Object.fromEntries(params.map((value, i) => [`?${i + 1}`, value]))
      const statement = database.prepare(sql)
      const rows = sql.includes('?1') ? statement.all(numbered) : statement.all(...params)
      return rows.map((row) => ({ ...row })) as Row[]
    },
  }
}

export function createMemoryRepository(options: Partial<RepositoryOptions> = {}): Repository {
  return createRepository({ connect: async () => nodeConnection(), newId: randomUUID, ...options })
}
