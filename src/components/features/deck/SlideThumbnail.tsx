// A small still of a slide, or its type's icon while there is none.
import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Glyph, type GlyphName } from '@/components/primitives/Glyph'
import { usePicture } from '@/hooks/usePicture'
import { slidePicture } from '@/lib/deck/picture'
import { frameSize } from '@/lib/geometry/frame'
import { output, radius, size, usePalette } from '@/tokens/theme'
import type { Slide, SlideType } from '@/types/deck'
import type { Size } from '@/types/geometry'

const ICONS: Record<SlideType, GlyphName> = {
  web: 'globe',
  image: 'image',
  video: 'film',
  docPage: 'file-text',
}

interface Props {
  slide: Slide | null | undefined
  size?: Size
  /** Without the rounded border. */
  bare?: boolean
}

export function SlideThumbnail({ slide, size: box = size.thumbnail, bare }: Props): ReactElement {
  const palette = usePalette()
  const source = slide ? slidePicture(slide) : null
  const { picture, error } = usePicture(source, 'thumbnail')
  const icon = error ? 'alert-triangle' : slide ? ICONS[slide.type] : 'layers'
  const surface = { backgroundColor: palette.panel, borderColor: palette.line }
  return (
    <View aria-hidden style={[styles.box, !bare && styles.border, box, surface]}>
      {source && picture ? (
        <Image
          alt=""
          source={picture.uri}
          contentFit="cover"
          loading="eager"
          style={[styles.page, frameSize(box, source.size.width / source.size.height)]}
        />
      ) : (
        <Glyph name={icon} tone={error ? 'warning' : 'textFaint'} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  border: { borderWidth: 1, borderRadius: radius.box },
  page: { backgroundColor: output.page },
})
