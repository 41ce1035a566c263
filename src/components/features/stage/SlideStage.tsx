// One slide outside a show, as the output would draw it. A page is live; a video is its first frame.
import { useId, useMemo, type ReactElement } from 'react'
import { PixelRatio } from 'react-native'
import { stillContent } from '@/lib/show/layers'
import type { FitMode, Slide } from '@/types/deck'
import type { Rect, Size } from '@/types/geometry'
import type { Highlight, SlideState } from '@/types/stage'
import { Stage } from './Stage'

interface Props {
  slide: Slide
  aspect: number
  fitMode: FitMode
  /** The box to fill. The frame is centred in it. */
  size: Size
  crop?: Rect | null
  highlight?: Highlight | null
  /** The key of a web slide's page, for a caller that watches it. A new key loads it again. */
  pageId?: string
}

export function SlideStage(props: Props): ReactElement {
  const { slide, aspect, fitMode, size, crop = null, highlight = null } = props
  // Each mount is a page of its own, and loads again when the slide's address changes.
  const ownId = `${useId()}${slide.id}${slide.sourceRef}${slide.scroll?.x},${slide.scroll?.y}`
  const id = props.pageId ?? ownId
  const state = useMemo<SlideState>(() => {
    const content = slide.type === 'web' ? { kind: 'page' as const } : stillContent(slide)
    return {
      current: { id, content, crop, highlight, zoom: null },
      neighbours: [],
      aspect,
      fitMode,
      // Which keeps a page silent.
      blank: true,
    }
  }, [id, slide, crop, highlight, aspect, fitMode])

  return (
    <Stage
      state={state}
      size={size}
      seeThroughBlank
      role={{
        pageView: 'leader',
        isLive: false,
        pixelRatio: PixelRatio.get(),
        addressOf: () => ({ url: slide.sourceRef, scroll: slide.scroll }),
      }}
    />
  )
}
