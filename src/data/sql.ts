// What the repository needs of a database, and the helpers that its tables share.
export type SqlValue = string | number | null

export interface SqlConnection {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>
  /** Runs one statement and gives its rows. */
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>
}

/** What a write touched. The same arrays are the keys of the queries that it outdates. */
export type Change =
  | readonly ['library']
  | readonly ['presentation', string]
  | readonly ['slides', string]
  | readonly ['slide', string]
  | readonly ['bookmarks']

export interface TableContext {
  sql: SqlConnection
  newId: () => string
  now: () => string
  changed: (...changes: Change[]) => void
}

/** Objects are stored as JSON. */
function toSqlValue(value: unknown): SqlValue {
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as SqlValue)
}

/** Sets the patch's fields, which must be among `columns`, on one row. */
export async function updateRow(
  sql: SqlConnection,
  table: string,
  columns: readonly string[],
  id: string,
  patch: Record<string, unknown>,
): Promise<void> {
  const names = columns.filter((name) => patch[name] !== undefined)
  if (names.length === 0) return
  await sql.all(`UPDATE ${table} SET ${names.map((name) => `${name} = ?`).join()} WHERE id = ?`, [
    ...names.map((name) => toSqlValue(patch[name])),
    id,
  ])
}

/** The table `given`, of the objects in a JSON parameter. Each is parsed once, not for every field. */
export const WITH_GIVEN =
  'WITH given AS MATERIALIZED (SELECT jsonb(value) AS row FROM json_each(?))'

export const givenField = (name: string): string => `given.row ->> '$.${name}'`

/** Inserts any number of rows in one statement, and gives how many went in. */
export async function insertRows(
  sql: SqlConnection,
  table: string,
  columns: readonly string[],
  rows: readonly object[],
  onConflict = '',
): Promise<number> {
  await sql.all(
    `${WITH_GIVEN} INSERT INTO ${table} (${columns.join()})
     SELECT ${columns.map(givenField).join()} FROM given WHERE true ${onConflict}`,
    [JSON.stringify(rows)],
  )
  const [result] = await sql.all<{ count: number }>('SELECT changes() AS count')
  return result?.count ?? 0
}

/** Runs a query whose one value is JSON. One string crosses from the database far faster than rows. */
export async function selectJson<Value>(
  sql: SqlConnection,
  query: string,
  params: readonly SqlValue[] = [],
): Promise<Value | null> {
  const [row] = await sql.all<{ json: string | null }>(`SELECT (${query}) AS json`, params)
  return row?.json ? (JSON.parse(row.json) as Value) : null
}

/** The arguments of `json_object` for these columns of `table`. */
export function jsonFields(table: string, columns: readonly string[]): string {
  return columns.map((name) => `'${name}', ${table}.${name}`).join()
}
