// The rectangle as four numbers, for a keyboard, a screen reader or an exact result.
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Field } from '@/components/primitives/Field'
import { WHOLE } from '@/lib/geometry/rect'
import { reshapeRect, setMeasure, type Lock } from '@/lib/input/rect-edit'
import { space } from '@/tokens/theme'
import type { Rect } from '@/types/geometry'

const MEASURES = [
  ['x', 'Left %'],
  ['y', 'Top %'],
  ['w', 'Width %'],
  ['h', 'Height %'],
] as const

interface Props {
  rect: Rect | null
  lock: Lock
  onChange: (rect: Rect) => void
}

export function RectFields({ rect, lock, onChange }: Props): ReactElement {
  // The text stays as typed while it stands for this rectangle, so that "5" can become "50".
  const [typed, setTyped] = useState<{ measure: keyof Rect; text: string; rect: Rect | null }>()

  function type(measure: keyof Rect, text: string): void {
    const percent = parseFloat(text.replace(',', '.'))
    const next = Number.isFinite(percent)
      ? setMeasure(rect ?? reshapeRect(WHOLE, lock), measure, percent / 100, lock)
      : rect
    setTyped({ measure, text, rect: next })
    if (next) onChange(next)
  }

  function shown(measure: keyof Rect): string {
    if (typed?.measure === measure && typed.rect === rect) return typed.text
    return rect ? String(Math.round(rect[measure] * 1000) / 10) : ''
  }

  return (
    <View style={styles.row}>
      {MEASURES.map(([measure, label]) => (
        <View key={measure} style={styles.field}>
          <Field
            label={label}
            inputMode="decimal"
            selectTextOnFocus
            maxLength={5}
            value={shown(measure)}
            onChangeText={(text) => type(measure, text)}
            onBlur={() => setTyped(undefined)}
          />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.small },
  field: { flex: 1 },
})
