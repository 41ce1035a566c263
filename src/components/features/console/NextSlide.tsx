// A still of the slide that comes next, with its title.
import { LinearGradient } from 'expo-linear-gradient'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SlideThumbnail } from '@/components/features/deck/SlideThumbnail'
import { Glyph } from '@/components/primitives/Glyph'
import { Type } from '@/components/primitives/Type'
import { slidePicture } from '@/lib/deck/picture'
import { slideName } from '@/lib/deck/words'
import { frameSize } from '@/lib/geometry/frame'
import { radius, size, space, usePalette } from '@/tokens/theme'
import type { Slide } from '@/types/deck'
import { StillPicture } from './StillPicture'
import { MOST_TEXT_SCALE } from './ToolButton'

interface Props {
  slide: Slide | null
  width: number
  height: number
  aspect: number
}

export const NextSlide = memo(function NextSlide(props: Props): ReactElement {
  const { slide, width, height, aspect } = props
  const palette = usePalette()
  const small = height <= size.target
  const picture = small ? frameSize({ width, height }, aspect) : { width, height }
  const title = slide ? slideName(slide) : 'End of the deck'
  const words = (
    <>
      <Type look="label" tone={small ? 'textSoft' : 'text'} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
        Up next
      </Type>
      <Type
        look="strong"
        numberOfLines={1}
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
        style={styles.title}
      >
        {title}
      </Type>
    </>
  )
  return (
    <View testID="next-slide" accessible style={[styles.row, { width, height }]}>
      <View style={[styles.picture, picture, { backgroundColor: palette.raised }]}>
        {slide ? (
          <SlideThumbnail bare slide={slide} size={picture} />
        ) : (
          <Glyph name="flag" tone="textFaint" />
        )}
        {slide && picture.width > 2 * size.thumbnail.width && (
          <StillPicture source={slidePicture(slide)} label="" style={StyleSheet.absoluteFill} />
        )}
        {!small && (
          <LinearGradient
            colors={['transparent', palette.scrim, palette.canvas]}
            locations={[0, 0.4, 1]}
            style={styles.fade}
          >
            {words}
          </LinearGradient>
        )}
      </View>
      {small && <View style={styles.words}>{words}</View>}
    </View>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.box,
    overflow: 'hidden',
  },
  words: { flex: 1 },
  title: { flexShrink: 1 },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingTop: space.medium,
    paddingBottom: space.tight,
    paddingHorizontal: space.small,
  },
})
