// The presentations table.
import type { Presentation, PresentationSummary } from '@/types/deck'
import { writePresets } from './presets'
import { SLIDE_JSON } from './slides'
import { jsonFields, selectJson, updateRow, type TableContext } from './sql'
import type { PresentationTable, SlideTable } from './types'

const EDITABLE = [
  'title',
  'outputFormat',
  'fitMode',
  'lastSlideIndex',
  'lastOpenedAt',
  'talkMinutes',
  'updatedAt',
]
const FIELDS = jsonFields('presentations', ['id', 'createdAt', ...EDITABLE])
const ITS_SLIDES = 'FROM slides WHERE presentationId = presentations.id'

export function presentationTable(
  { sql, newId, now, changed }: TableContext,
  slides: SlideTable,
): PresentationTable {
  const table: PresentationTable = {
    async list() {
      const query = `SELECT json_group_array(json_object(${FIELDS},
          'slideCount', (SELECT count(*) ${ITS_SLIDES}),
          'firstSlide', json((SELECT ${SLIDE_JSON} ${ITS_SLIDES} ORDER BY position LIMIT 1))
        ) ORDER BY coalesce(lastOpenedAt, createdAt) DESC, rowid DESC) FROM presentations`
      return (await selectJson<PresentationSummary[]>(sql, query)) ?? []
    },

    get(id) {
      const query = `SELECT json_object(${FIELDS},
          'slideIds', json((SELECT json_group_array(slides.id ORDER BY position) ${ITS_SLIDES}))
        ) FROM presentations WHERE id = ?`
      return selectJson<Presentation>(sql, query, [id])
    },

    async create(title) {
      const id = newId()
      await sql.all(
        'INSERT INTO presentations (id, title, createdAt, updatedAt) VALUES (?1, ?2, ?3, ?3)',
        [id, title, now()],
      )
      changed(['library'])
      return id
    },

    async update(id, patch) {
      const edited = Object.keys(patch).some(
        (name) => !['lastOpenedAt', 'lastSlideIndex'].includes(name),
      )
      await updateRow(sql, 'presentations', EDITABLE, id, {
        ...patch,
        updatedAt: edited ? now() : undefined,
      })
      changed(['library'], ['presentation', id])
    },

    async duplicate(id, title) {
      const original = await table.get(id)
      if (!original) throw new Error('This presentation no longer exists.')
      const copyId = await table.create(title)
      const { outputFormat, fitMode, talkMinutes } = original
      await table.update(copyId, { outputFormat, fitMode, talkMinutes })

      const copies = (await slides.list(id)).map((slide) => {
        const presets = slide.presets.map((preset) => ({ ...preset, id: newId() }))
        const active =
          presets[slide.presets.findIndex((preset) => preset.id === slide.activePresetId)]
        return { ...slide, presets, activePresetId: active?.id ?? null }
      })
      const slideIds = await slides.add({ presentationId: copyId }, copies)
      await writePresets(
        sql,
        slideIds.flatMap(
          (slideId, i) => copies[i]?.presets.map((preset) => ({ ...preset, slideId })) ?? [],
        ),
      )
      return copyId
    },

    async remove(id) {
      await sql.all('DELETE FROM presentations WHERE id = ?', [id])
      changed(['library'], ['presentation', id], ['slides', id])
    },
  }
  return table
}
