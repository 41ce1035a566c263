// Steps through a deck's slides on Slide Detail.
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GlyphAction } from '@/components/primitives/GlyphAction'
import { Type } from '@/components/primitives/Type'

interface Props {
  index: number
  count: number
  onStep: (by: number) => void
}

export function SlidePager({ index, count, onStep }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <GlyphAction
        label="Previous slide"
        icon="chevron-left"
        disabled={index === 0}
        onPress={() => onStep(-1)}
      />
      <Type aria-live="polite" look="label">{`Slide ${index + 1} of ${count}`}</Type>
      <GlyphAction
        label="Next slide"
        icon="chevron-right"
        disabled={index === count - 1}
        onPress={() => onStep(1)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
})
