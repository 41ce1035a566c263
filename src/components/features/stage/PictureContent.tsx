// A still picture on a stage. Where it would be stretched, a sharper drawing of that part lies on it.
import { useLayoutEffect, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { usePicture } from '@/hooks/usePicture'
import { boxStyle } from '@/lib/geometry/rect'
import { StageImage } from '@/platform/stage-image'
import { output } from '@/tokens/theme'
import type { PictureSource } from '@/types/picture'
import type { ContentProps } from './types'

/** A crop that keeps less of the width than this is too blurred to show before its own drawing. */
const CLOSE_CROP = 0.75

export function PictureContent(props: ContentProps & { source: PictureSource }): ReactElement {
  const { source, placement, size, active, role, onStatus } = props
  const region = placement.visible
  const urgency = active ? 'shown' : 'next'
  const whole = usePicture(source, 'full', urgency)
  const sharp = usePicture(
    source,
    { region, width: region.w * size.width * role.pixelRatio },
    urgency,
  )
  const uri = whole.picture?.uri
  const detail = sharp.picture?.uri === uri ? null : sharp.picture

  const [loadedUri, setLoadedUri] = useState<string>()
  const [brokenUri, setBrokenUri] = useState<string>()
  const [detailDone, setDetailDone] = useState(false)
  const [wasReady, setWasReady] = useState(false)
  const sharpEnough =
    region.w > CLOSE_CROP || detailDone || sharp.error !== null || (sharp.settled && !detail)
  const ready = !!uri && uri === loadedUri && (wasReady || sharpEnough)
  const failed = !ready && (whole.error !== null || (!!uri && uri === brokenUri))
  if (ready && !wasReady) setWasReady(true)

  useLayoutEffect(
    () => onStatus(ready ? 'ready' : failed ? 'failed' : 'loading'),
    [ready, failed, onStatus],
  )

  const pixelWidth = size.width * role.pixelRatio * (role.pinch ?? 1)
  return (
    <>
      {whole.picture && (
        <StageImage
          picture={whole.picture}
          pixelWidth={pixelWidth}
          style={[size, uri === loadedUri && styles.paper]}
          onLoad={() => setLoadedUri(uri)}
          onError={() => setBrokenUri(uri)}
        />
      )}
      {detail && (
        <StageImage
          key={detail.uri}
          picture={detail}
          pixelWidth={detail.region.w * pixelWidth}
          style={boxStyle(detail.region, size)}
          onLoad={() => setDetailDone(true)}
          onError={() => setDetailDone(true)}
        />
      )}
    </>
  )
}

// Shows through the transparent parts of an image.
const styles = StyleSheet.create({ paper: { backgroundColor: output.page } })
