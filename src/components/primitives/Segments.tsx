// One choice among a few, side by side.
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, size, space, usePalette } from '@/tokens/theme'
import { Tappable } from './Tappable'
import { Type } from './Type'

interface Props<Value> {
  label: string
  /** Leaves the label to screen readers. */
  bare?: boolean
  options: readonly { value: Value; label: string; hint?: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function Segments<Value>({
  label,
  bare,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const palette = usePalette()
  const hint = options.find((option) => option.value === value)?.hint
  return (
    <View style={styles.field}>
      {!bare && (
        <Type aria-hidden look="label" tone="textSoft">
          {label}
        </Type>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { borderColor: palette.lineStrong }]}
      >
        {options.map((option) => {
          const chosen = option.value === value
          return (
            <Tappable
              row
              key={option.label}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.segment, chosen && { backgroundColor: palette.text }]}
            >
              <Type look="label" tone={chosen ? 'canvas' : 'textSoft'} style={styles.label}>
                {option.label}
              </Type>
            </Tappable>
          )
        })}
      </View>
      {hint && <Type tone="textSoft">{hint}</Type>}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: space.small },
  track: { flexDirection: 'row', flexWrap: 'wrap', borderWidth: 1, borderRadius: radius.box },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.target,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.small,
    borderRadius: radius.box - 1,
  },
  label: { textAlign: 'center' },
})
