// Joins the tables into the repository. Transactions are queued: one connection cannot overlap them.
import { isStorageFull } from '@/lib/errors'
import { bookmarkTable } from './bookmarks'
import { documentTable } from './documents'
import { fileTable } from './file-references'
import { migrate } from './migrations'
import { presentationTable } from './presentations'
import { presetTable } from './presets'
import { slideTable } from './slides'
import type { Change, SqlConnection, TableContext } from './sql'
import type { Repository, Tables } from './types'

export interface RepositoryOptions {
  connect: () => Promise<SqlConnection>
  newId: () => string
  /** Called when the disk is full. If it frees some of it, the transaction is run once more. */
  makeRoom?: () => Promise<boolean>
  /** Called after a commit that changed something, with the files that it left unused. */
  onCommit?: (changes: Change[], unusedFiles: string[]) => void
}

function createTables(context: TableContext): Tables {
  const slides = slideTable(context)
  return {
    presentations: presentationTable(context, slides),
    slides,
    presets: presetTable(context),
    documents: documentTable(context),
    bookmarks: bookmarkTable(context),
    files: fileTable(context),
  }
}

export function createRepository(options: RepositoryOptions): Repository {
  const { connect, newId, makeRoom, onCommit } = options
  let connection: SqlConnection | undefined
  let queue: Promise<unknown> = Promise.resolve()

  async function open(): Promise<SqlConnection> {
    const sql = await connect()
    await migrate(sql)
    return sql
  }

  async function run<T>(work: (tables: Tables) => Promise<T>): Promise<T> {
    const sql = (connection ??= await open())
    const changes: Change[] = []
    const now = (): string => new Date().toISOString()
    const tables = createTables({ sql, newId, now, changed: (...more) => changes.push(...more) })
    let result: T
    let unusedFiles: string[] = []
    await sql.exec('BEGIN')
    try {
      result = await work(tables)
      if (changes.some(([kind]) => kind === 'slides')) unusedFiles = await tables.files.takeUnused()
      await sql.exec('COMMIT')
    } catch (error) {
      // A full disk rolls back by itself, and ROLLBACK then fails; the first error is the cause.
      await Promise.allSettled([sql.exec('ROLLBACK')])
      throw error
    }
    if (changes.length > 0) onCommit?.(changes, unusedFiles)
    return result
  }

  function transaction<T>(work: (tables: Tables) => Promise<T>): Promise<T> {
    const result = queue
      .then(() => run(work))
      .catch(async (error: unknown) => {
        if (isStorageFull(error) && (await makeRoom?.())) return run(work)
        throw error
      })
    queue = Promise.allSettled([result])
    return result
  }

  /** The table, with each of its calls in a transaction of its own. */
  function queued<Name extends keyof Tables>(name: Name): Tables[Name] {
    type Calls = Record<string | symbol, (...args: unknown[]) => Promise<unknown>>
    return new Proxy({} as Tables[Name], {
      get:
        (_, method) =>
        (...args: unknown[]) =>
          transaction((tables) => (tables[name] as unknown as Calls)[method]!(...args)),
    })
  }

  return {
    transaction,
    presentations: queued('presentations'),
    slides: queued('slides'),
    presets: queued('presets'),
    documents: queued('documents'),
    bookmarks: queued('bookmarks'),
    files: queued('files'),
  }
}
