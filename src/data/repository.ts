// The app's repository, on expo-sqlite.
import { randomUUID } from 'expo-crypto'
import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite'
import { createRepository } from './create-repository'
import { makeRoom } from './full-disk'
import { queryClient } from './query-client'
import type { SqlConnection, SqlValue } from './sql'
import { removeStoredFiles } from './stored-files'

async function connect(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('presentations.db')
  const prepared = new Map<string, SQLiteStatement>()
  return {
    exec: (sql) => database.execAsync(sql),
    async all<Row>(sql: string, params: readonly SqlValue[] = []) {
      const statement = prepared.get(sql) ?? (await database.prepareAsync(sql))
      // It is kept again only once it has run to its end.
      prepared.delete(sql)
      try {
        const rows = await (await statement.executeAsync<Row>([...params])).getAllAsync()
        prepared.set(sql, statement)
        return rows
      } catch (error) {
        // This fails too, and would hide the error that names the cause.
        await Promise.allSettled([statement.finalizeAsync()])
        throw error
      }
    },
  }
}

export const repository = createRepository({
  connect,
  newId: randomUUID,
  makeRoom,
  onCommit(changes, unusedFiles) {
    for (const queryKey of new Map(changes.map((key) => [key.join(), key])).values()) {
      void queryClient.invalidateQueries({ queryKey })
    }
    void removeStoredFiles(unusedFiles)
  },
})
