// The table of saved crops and highlights.
import type { ToolPreset } from '@/types/deck'
import { insertRows, jsonFields, type SqlConnection, type TableContext } from './sql'
import type { PresetTable } from './types'

const PLAIN = ['id', 'slideId', 'kind', 'name', 'dimOpacity']

/** The presets of the enclosing query's slide. */
export const PRESETS_JSON = `SELECT json_group_array(
  json_object(${jsonFields('presets', PLAIN)}, 'rect', json(presets.rect)) ORDER BY presets.rowid
) FROM presets WHERE presets.slideId = slides.id`

export async function writePresets(
  sql: SqlConnection,
  presets: readonly ToolPreset[],
): Promise<void> {
  const overwrite = `ON CONFLICT (id) DO UPDATE
    SET name = excluded.name, rect = excluded.rect, dimOpacity = excluded.dimOpacity`
  await insertRows(sql, 'presets', [...PLAIN, 'rect'], presets, overwrite)
}

export function presetTable({ sql, newId, changed }: TableContext): PresetTable {
  async function noteChange(presetId: string): Promise<void> {
    const [slide] = await sql.all<{ id: string; presentationId: string }>(
      'SELECT slides.id, presentationId FROM presets JOIN slides ON slides.id = slideId WHERE presets.id = ?',
      [presetId],
    )
    if (slide) changed(['slide', slide.id], ['slides', slide.presentationId])
  }

  return {
    async save(preset) {
      const id = preset.id ?? newId()
      await writePresets(sql, [{ ...preset, id }])
      await noteChange(id)
      return id
    },

    async remove(id) {
      await noteChange(id)
      await sql.all(
        `UPDATE slides SET activePresetId = NULL
         WHERE id = (SELECT slideId FROM presets WHERE id = ?1) AND activePresetId = ?1`,
        [id],
      )
      await sql.all('DELETE FROM presets WHERE id = ?', [id])
    },
  }
}
