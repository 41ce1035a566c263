// One slide on the stage, in sight or waiting: its content, cut to its crop, under its highlight.
import {
  memo,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  type ComponentRef,
  type ReactElement,
} from 'react'
import { StyleSheet, View } from 'react-native'
import { placeSlide } from '@/lib/geometry/placement'
import { boxStyle, relativeTo } from '@/lib/geometry/rect'
import { contentSize } from '@/lib/show/layers'
import { standby } from '@/platform/standby'
import type { FitMode } from '@/types/deck'
import type { Size } from '@/types/geometry'
import type { Content, Layer } from '@/types/stage'
import { ErrorBoundary } from './ErrorBoundary'
import { HighlightShade } from './HighlightShade'
import { PageContent } from './PageContent'
import { PictureContent } from './PictureContent'
import { Placeholder } from './Placeholder'
import type { ContentProps, LayerStatus, StageRole } from './types'
import { useCoveredPlacement } from './useCoveredPlacement'
import { VideoContent } from './VideoContent'

interface Props {
  layer: Layer
  frame: Size
  aspect: number
  fitMode: FitMode
  visible: boolean
  active: boolean
  role: StageRole
  onStatus: (id: string, status: LayerStatus) => void
}

function contentView(content: Content, aspect: number, props: ContentProps): ReactElement {
  switch (content.kind) {
    case 'picture':
      return <PictureContent {...props} source={content.source} />
    case 'page':
      return <PageContent {...props} aspect={aspect} />
    case 'video':
      return <VideoContent {...props} video={content} />
    case 'placeholder':
      return <Placeholder size={props.size} />
  }
}

export const StageLayer = memo(function StageLayer(props: Props): ReactElement {
  const { layer, frame, aspect, fitMode, visible, active, role, onStatus: onLayerStatus } = props
  const { id, content, crop, zoom, highlight } = layer
  const view = useRef<ComponentRef<typeof View>>(null)
  const { width, height } = contentSize(content, aspect)
  const wanted = useMemo(
    () => placeSlide({ width, height }, { aspect, fitMode, crop, zoom }),
    [width, height, aspect, fitMode, crop, zoom],
  )
  const placement = useCoveredPlacement(
    wanted,
    visible && role.isLive && content.kind === 'page',
    view,
  )
  const window = boxStyle(placement.window, frame)
  const box = boxStyle(relativeTo(placement.content, placement.window), window)
  const size = { width: box.width, height: box.height }

  const onStatus = useCallback(
    (status: LayerStatus) => onLayerStatus(id, status),
    [id, onLayerStatus],
  )
  useLayoutEffect(() => () => onStatus('loading'), [onStatus, content.kind])

  return (
    <View
      ref={view}
      aria-hidden={!visible}
      style={[window, styles.window, visible ? styles.shown : styles.waiting]}
    >
      <View style={box}>
        <ErrorBoundary resetKey={content.kind} onError={() => onStatus('failed')}>
          {contentView(content, aspect, { id, placement, size, active, role, onStatus })}
        </ErrorBoundary>
      </View>
      {highlight && <HighlightShade highlight={highlight} placement={placement} size={window} />}
    </View>
  )
})

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  shown: standby.shown,
  waiting: { ...standby.waiting, pointerEvents: 'none' },
})
