// A still of the slide that comes next, with its title.
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SlideThumbnail } from '@/components/features/deck/SlideThumbnail'
import { Glyph } from '@/components/primitives/Glyph'
import { Type } from '@/components/primitives/Type'
import { CAPTION } from '@/lib/console/layout'
import { slidePicture } from '@/lib/deck/picture'
import { slideName } from '@/lib/deck/words'
import { frameSize } from '@/lib/geometry/frame'
import { radius, size, space, usePalette } from '@/tokens/theme'
import type { Slide } from '@/types/deck'
import { StillPicture } from './StillPicture'

interface Props {
  slide: Slide | null
  width: number
  height: number
  aspect: number
}

export const NextSlide = memo(function NextSlide(props: Props): ReactElement {
  const { slide, width, height, aspect } = props
  const palette = usePalette()
  // In one low row the words are beside the picture; otherwise they are its caption.
  const low = height <= size.target
  const picture = low ? frameSize({ width, height }, aspect) : { width, height: height - CAPTION }
  return (
    <View
      testID="next-slide"
      accessible
      style={[styles.card, low && styles.low, { width, height, backgroundColor: palette.raised }]}
    >
      <View style={low ? styles.beside : styles.caption}>
        <Type look="label" tone="textSoft">
          Up next
        </Type>
        <Type look={low ? 'strong' : 'small'} numberOfLines={1} style={!low && styles.title}>
          {slide ? slideName(slide) : 'End of the deck'}
        </Type>
      </View>
      <View style={[styles.picture, picture]}>
        {slide && <SlideThumbnail bare slide={slide} size={picture} />}
        {slide && picture.width > 2 * size.thumbnail.width && (
          <StillPicture source={slidePicture(slide)} label="" style={StyleSheet.absoluteFill} />
        )}
        {!slide && <Glyph name="flag" tone="textFaint" />}
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  card: { borderRadius: radius.box, overflow: 'hidden' },
  low: { flexDirection: 'row-reverse', alignItems: 'center' },
  beside: { flex: 1, paddingHorizontal: space.small },
  caption: {
    height: CAPTION,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.small,
  },
  title: { flex: 1 },
  picture: { alignItems: 'center', justifyContent: 'center' },
})
