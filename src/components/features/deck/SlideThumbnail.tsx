// A small still of a slide, or its type's icon while there is none.
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Glyph, type GlyphName } from '@/components/primitives/Glyph'
import { radius, size, usePalette } from '@/tokens/theme'
import type { Slide, SlideType } from '@/types/deck'
import type { Size } from '@/types/geometry'

export const SLIDE_ICONS: Record<SlideType, GlyphName> = {
  web: 'globe',
  image: 'image',
  video: 'film',
  docPage: 'file-text',
}

interface Props {
  slide: Slide | null | undefined
  size?: Size
}

export function SlideThumbnail({ slide, size: box = size.thumbnail }: Props): ReactElement {
  const palette = usePalette()
  return (
    <View
      aria-hidden
      style={[styles.frame, box, { backgroundColor: palette.panel, borderColor: palette.line }]}
    >
      <Glyph name={slide ? SLIDE_ICONS[slide.type] : 'layers'} tone="textFaint" />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.box,
    overflow: 'hidden',
  },
})
