// A picture at full resolution in a box, for a size at which a thumbnail would blur.
import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import type { ImageStyle, StyleProp } from 'react-native'
import { usePicture } from '@/hooks/usePicture'
import type { PictureSource } from '@/types/picture'

interface Props {
  source: PictureSource | null
  /** Read by screen readers; empty for decoration. */
  label: string
  style: StyleProp<ImageStyle>
}

export function StillPicture({ source, label, style }: Props): ReactElement | null {
  const { picture } = usePicture(source, 'full', 'next')
  return picture && <Image alt={label} source={picture.uri} contentFit="contain" style={style} />
}
