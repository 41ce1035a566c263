// The running show on the phone: the slide that the presenter works, or the projector's preview.
import { useMemo, type ReactElement } from 'react'
import { PixelRatio } from 'react-native'
import { showMode } from '@/lib/show/selectors'
import { phoneState, previewState } from '@/lib/show/slide-state'
import { dispatch, useShow } from '@/stores/show'
import type { Size } from '@/types/geometry'
import { LaserDot } from './LaserDot'
import { Stage } from './Stage'
import type { PageAddress, StageRole } from './types'

interface Props {
  /** `phone` holds the real web pages: mount one for the whole show and change only its size. */
  view: 'phone' | 'preview'
  /** The box to fill. The frame is centred in it. */
  size: Size
}

function addressOf(pageId: string): PageAddress | undefined {
  const { show } = useShow.getState()
  if (show?.link?.pageId === pageId) return { url: show.link.url, scroll: null }
  const slide = show?.slides.find(({ id }) => id === pageId)
  return slide && { url: slide.sourceRef, scroll: slide.scroll }
}

export function ShowStage({ view, size }: Props): ReactElement | null {
  const show = useShow((store) => store.show)
  const state = useMemo(
    () => show && (view === 'phone' ? phoneState(show) : previewState(show)),
    [show, view],
  )
  const mode = show && showMode(show)
  const role = useMemo<StageRole>(() => {
    const pixelRatio = PixelRatio.get()
    return view === 'phone'
      ? { pageView: 'leader', isLive: mode !== 'dual', pixelRatio, addressOf, onReport: dispatch }
      : { pageView: 'preview', isLive: false, pixelRatio }
  }, [view, mode])
  if (!state) return null

  return (
    <Stage
      state={state}
      size={size}
      role={role}
      seeThroughBlank={view === 'phone' && mode !== 'single'}
      overlay={(frame) => <LaserDot frame={frame} />}
    />
  )
}
