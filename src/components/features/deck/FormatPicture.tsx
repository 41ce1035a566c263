// A small picture of the output: its shape, its black bars, and faintly whatever it cuts off.
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { frameSize, webViewport } from '@/lib/geometry/frame'
import { placeSlide, type Framing } from '@/lib/geometry/placement'
import { boxStyle } from '@/lib/geometry/rect'
import { slidePicture } from '@/lib/deck/picture'
import { output, radius, size, space, usePalette } from '@/tokens/theme'
import type { Slide } from '@/types/deck'
import { SlideThumbnail } from './SlideThumbnail'

/** Stands for the slides of an empty deck. A photo's shape differs from every format. */
const SAMPLE = { width: 3, height: 2 }
const CUT_OFF_OPACITY = 0.3

interface Props extends Pick<Framing, 'aspect' | 'fitMode'> {
  slide: Slide | null | undefined
}

export function FormatPicture({ slide, aspect, fitMode }: Props): ReactElement {
  const palette = usePalette()
  const source =
    slide?.type === 'web' ? webViewport(aspect) : ((slide && slidePicture(slide)?.size) ?? SAMPLE)
  const frame = frameSize(size.formatPicture, aspect)
  const content = boxStyle(placeSlide(source, { aspect, fitMode }).content, frame)
  const picture = (
    <View style={content}>
      <SlideThumbnail bare slide={slide} size={{ width: content.width, height: content.height }} />
    </View>
  )
  return (
    <View
      accessible
      role="img"
      aria-label="The first slide on the output"
      style={[styles.wall, { backgroundColor: palette.raised, borderColor: palette.lineStrong }]}
    >
      <View style={frame}>
        <View style={styles.cutOff}>{picture}</View>
        <View style={[styles.frame, { outlineColor: palette.text }]}>{picture}</View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  wall: {
    height: size.formatPicture.height + space.page,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.box,
    overflow: 'hidden',
  },
  cutOff: { opacity: CUT_OFF_OPACITY },
  frame: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: output.black,
    outlineWidth: space.hair,
    outlineStyle: 'solid',
  },
})
