import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import type { ImageStyle } from 'react-native'
import type { StageImageProps } from './types'

export function PlainImage({ picture, style, onLoad, onError }: StageImageProps): ReactElement {
  return (
    <Image
      source={picture.uri}
      style={style as ImageStyle}
      contentFit="fill"
      loading="eager"
      draggable={false}
      accessibilityLabel=""
      // The stage itself keeps the neighbours, so a cache would only grow.
      cachePolicy="none"
      // Or every change of size would decode the file again.
      allowDownscaling={false}
      onLoad={onLoad}
      onError={onError}
    />
  )
}
