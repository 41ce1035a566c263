// One slide of the jump grid.
import { LinearGradient } from 'expo-linear-gradient'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SlideThumbnail } from '@/components/features/deck/SlideThumbnail'
import { Tappable } from '@/components/primitives/Tappable'
import { Type } from '@/components/primitives/Type'
import { slideName } from '@/lib/deck/words'
import { radius, space, usePalette } from '@/tokens/theme'
import type { Slide } from '@/types/deck'
import type { Size } from '@/types/geometry'

interface Props extends Size {
  slide: Slide
  index: number
  onStage: boolean
  onPress: (index: number) => void
}

export const JumpCell = memo(function JumpCell(props: Props): ReactElement {
  const { slide, index, onStage, width, height, onPress } = props
  const palette = usePalette()
  const picture = { width: width - space.small, height: height - space.small }
  return (
    <Tappable
      aria-label={`Go to slide ${index + 1}: ${slideName(slide)}`}
      aria-current={onStage}
      onPress={() => onPress(index)}
      style={[styles.cell, { width, height }, onStage && { backgroundColor: palette.accent }]}
    >
      <View style={styles.picture}>
        <SlideThumbnail bare slide={slide} size={picture} />
        <LinearGradient
          colors={['transparent', palette.scrim, palette.canvas]}
          locations={[0, 0.35, 1]}
          style={styles.caption}
        >
          <Type look="figure">{index + 1}</Type>
          <Type look="small" numberOfLines={1} style={styles.title}>
            {slideName(slide)}
          </Type>
        </LinearGradient>
      </View>
    </Tappable>
  )
})

const styles = StyleSheet.create({
  cell: { padding: space.tight, borderRadius: radius.box },
  picture: { borderRadius: space.hair, overflow: 'hidden' },
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: space.small,
    paddingTop: space.medium,
    paddingBottom: space.hair,
    paddingHorizontal: space.small,
  },
  title: { flex: 1 },
})
