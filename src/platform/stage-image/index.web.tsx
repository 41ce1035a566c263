// Chromium keeps every image that it has shown decoded, up to about 500 MB. A bitmap on a canvas
// is freed at once, so PDF pages are shown that way. The user's own images are not: they may move,
// and a `bitmaprenderer` ignores which way up a photo was taken.
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react'
import { View } from 'react-native'
import { readBlob } from '@/platform/files/opfs'
import { PlainImage } from './PlainImage'
import type { StageImageProps } from './types'

/** A canvas shrinks its bitmap roughly, so a box up to this wide gets one made for its size. */
const SMALL_BOX = 1024

function BitmapImage({
  picture: { file },
  pixelWidth,
  style,
  onLoad,
  onError,
}: StageImageProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null)
  const resizeWidth =
    pixelWidth <= SMALL_BOX ? 2 ** Math.ceil(Math.log2(Math.max(1, pixelWidth))) : undefined
  const report = useEffectEvent((loaded: boolean) => (loaded ? onLoad() : onError()))

  useEffect(() => {
    let wanted = true
    readBlob(file)
      .then((blob) => createImageBitmap(blob, { resizeWidth, resizeQuality: 'medium' }))
      .then(
        (bitmap) => {
          if (!wanted) return bitmap.close()
          canvas.current?.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap)
          report(true)
        },
        () => wanted && report(false),
      )
    return () => void (wanted = false)
  }, [file, resizeWidth])

  useEffect(() => {
    const context = canvas.current?.getContext('bitmaprenderer')
    return () => context?.transferFromImageBitmap(null)
  }, [])

  return (
    <View style={style}>
      <canvas ref={canvas} style={{ width: '100%', height: '100%' }} />
    </View>
  )
}

export function StageImage(props: StageImageProps): ReactElement {
  return props.picture.file.startsWith('cache/') ? (
    <BitmapImage {...props} />
  ) : (
    <PlainImage {...props} />
  )
}
