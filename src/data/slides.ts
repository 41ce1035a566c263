// The slides table. Order is a fractional `position`, so an insert or move writes only its own rows.
import type { Slide } from '@/types/deck'
import { PRESETS_JSON } from './presets'
import {
  givenField,
  insertRows,
  jsonFields,
  selectJson,
  updateRow,
  WITH_GIVEN,
  type TableContext,
} from './sql'
import type { SlideTable } from './types'

const PLAIN = [
  'title',
  'notes',
  'sourceRef',
  'docId',
  'pageNumber',
  'activePresetId',
  'stillRef',
  'thumbRef',
]
const JSON_VALUED = ['size', 'scroll', 'video', 'pdf']
const FIXED = ['id', 'presentationId', 'type', 'createdAt']
const EDITABLE = [...PLAIN, ...JSON_VALUED]
const AMONG_IDS = 'id IN (SELECT value FROM json_each(?))'
const SMALLEST_GAP = 1e-6

export const SLIDE_JSON = `json_object(
  ${jsonFields('slides', [...FIXED, ...PLAIN])},
  ${JSON_VALUED.map((name) => `'${name}', json(slides.${name})`).join()},
  'presets', json((${PRESETS_JSON})))`

export function slideTable({ sql, newId, now, changed }: TableContext): SlideTable {
  async function touch(presentationId: string): Promise<void> {
    await sql.all('UPDATE presentations SET updatedAt = ? WHERE id = ?', [now(), presentationId])
    changed(['library'], ['slides', presentationId])
  }

  async function deckOf(id: string): Promise<string | undefined> {
    const [row] = await sql.all<{ presentationId: string }>(
      'SELECT presentationId FROM slides WHERE id = ?',
      [id],
    )
    return row?.presentationId
  }

  /** Marks these slides and their decks as changed, and gives the decks. */
  async function touchSlides(ids: readonly string[]): Promise<string[]> {
    const rows = await sql.all<{ deck: string }>(
      `SELECT DISTINCT presentationId AS deck FROM slides WHERE ${AMONG_IDS}`,
      [JSON.stringify(ids)],
    )
    for (const { deck } of rows) await touch(deck)
    for (const id of ids) changed(['slide', id])
    return rows.map((row) => row.deck)
  }

  async function removeMany(ids: readonly string[]): Promise<void> {
    for (const deck of await touchSlides(ids)) changed(['presentation', deck])
    await sql.all(`DELETE FROM slides WHERE ${AMONG_IDS}`, [JSON.stringify(ids)])
  }

  /** Positions for `count` slides that are to follow the first `index` slides other than `except`. */
  async function roomAt(
    deck: string,
    index: number,
    count: number,
    except = '',
  ): Promise<number[]> {
    const rows = await sql.all<{ position: number }>(
      'SELECT position FROM slides WHERE presentationId = ? AND id <> ? ORDER BY position LIMIT 2 OFFSET ?',
      [deck, except, Math.max(0, index - 1)],
    )
    const [before, after] = index === 0 ? [undefined, rows[0]] : rows
    const low = before?.position ?? (after?.position ?? 0) - count - 1
    const step = after ? (after.position - low) / (count + 1) : 1
    if (step >= SMALLEST_GAP) return Array.from({ length: count }, (_, i) => low + step * (i + 1))
    await sql.all(
      `UPDATE slides SET position = ranked.place FROM (
         SELECT id, row_number() OVER (ORDER BY position) AS place FROM slides WHERE presentationId = ?
       ) AS ranked WHERE slides.id = ranked.id`,
      [deck],
    )
    return roomAt(deck, index, count, except)
  }

  /** How many slides there are up to and including `lastId`, or in all. */
  async function countThrough(deck: string, lastId?: string): Promise<number> {
    const [row] = await sql.all<{ count: number }>(
      `SELECT count(*) AS count FROM slides WHERE presentationId = ?1 AND position <=
         coalesce((SELECT position FROM slides WHERE id = ?2 AND presentationId = ?1), 1e300)`,
      [deck, lastId ?? null],
    )
    return row?.count ?? 0
  }

  return {
    async list(presentationId) {
      const query = `SELECT json_group_array(${SLIDE_JSON} ORDER BY position) FROM slides WHERE presentationId = ?`
      return (await selectJson<Slide[]>(sql, query, [presentationId])) ?? []
    },

    async getMany(ids) {
      const query = `SELECT json_group_array(${SLIDE_JSON} ORDER BY wanted.key)
        FROM json_each(?) AS wanted JOIN slides ON slides.id = wanted.value`
      return (await selectJson<Slide[]>(sql, query, [JSON.stringify(ids)])) ?? []
    },

    async ofDocument(docId) {
      const query = `SELECT json_group_array(${SLIDE_JSON} ORDER BY pageNumber) FROM slides WHERE docId = ?`
      return (await selectJson<Slide[]>(sql, query, [docId])) ?? []
    },

    async add({ presentationId, afterSlideId }, slides) {
      const index = await countThrough(presentationId, afterSlideId)
      const positions = await roomAt(presentationId, index, slides.length)
      const createdAt = now()
      const rows = slides.map((slide, i) => ({
        ...slide,
        notes: slide.notes ?? '',
        id: newId(),
        presentationId,
        createdAt,
        position: positions[i],
      }))
      await insertRows(sql, 'slides', [...FIXED, ...EDITABLE, 'position'], rows)
      await touch(presentationId)
      changed(['presentation', presentationId])
      return rows.map((row) => row.id)
    },

    async update(id, patch) {
      const deck = await deckOf(id)
      if (!deck) return
      await updateRow(sql, 'slides', EDITABLE, id, patch)
      await touch(deck)
      changed(['slide', id])
    },

    async updateMany(patches) {
      const names = EDITABLE.filter((name) => name in (patches[0] ?? {}))
      if (names.length === 0) return
      await sql.all(
        `${WITH_GIVEN} UPDATE slides SET ${names.map((name) => `${name} = ${givenField(name)}`).join()}
         FROM given WHERE slides.id = ${givenField('id')}`,
        [JSON.stringify(patches)],
      )
      await touchSlides(patches.map((patch) => patch.id))
    },

    async move(id, toIndex) {
      const deck = await deckOf(id)
      if (!deck) return
      const index = Math.max(0, Math.min(toIndex, (await countThrough(deck)) - 1))
      const [position] = await roomAt(deck, index, 1, id)
      await updateRow(sql, 'slides', ['position'], id, { position })
      await touch(deck)
      changed(['presentation', deck])
    },

    remove: (id) => removeMany([id]),
    removeMany,
  }
}
