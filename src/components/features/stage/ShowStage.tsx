// The running show on the phone: the slide that the presenter works, or the projector's preview.
import { memo, useMemo, type ReactElement } from 'react'
import { PixelRatio } from 'react-native'
import { showMode } from '@/lib/show/selectors'
import { phoneState, previewState } from '@/lib/show/slide-state'
import type { Show } from '@/lib/show/types'
import { dispatch, useShow } from '@/stores/show'
import type { Size } from '@/types/geometry'
import { LaserDot } from './LaserDot'
import { Stage } from './Stage'
import type { PageAddress, StageRole } from './types'

interface Props extends Pick<StageRole, 'pinch'> {
  show: Show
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

export const ShowStage = memo(function ShowStage(props: Props): ReactElement {
  const { view, size, pinch } = props
  // On one screen this is the audience's stage, so it does not wait for the console.
  const show = useShow(({ show: latest }) =>
    latest && showMode(latest) === 'single' ? latest : props.show,
  )
  const state = useMemo(() => (view === 'phone' ? phoneState : previewState)(show), [show, view])
  const mode = showMode(show)
  const role = useMemo<StageRole>(() => {
    const pixelRatio = PixelRatio.get()
    return view === 'phone'
      ? {
          pageView: 'leader',
          isLive: mode !== 'dual',
          pixelRatio,
          pinch,
          addressOf,
          onReport: dispatch,
        }
      : { pageView: 'preview', isLive: false, pixelRatio }
  }, [view, mode, pinch])

  return (
    <Stage
      state={state}
      size={size}
      role={role}
      seeThroughBlank={view === 'phone' && mode !== 'single'}
      overlay={(frame) => <LaserDot frame={frame} />}
    />
  )
})
