// Loads a page, waits until it is drawn at a scroll position, and stores a picture of it.
import { useEffect, useEffectEvent, type ReactElement } from 'react'
import { usePageLoad } from '@/hooks/usePageLoad'
import { WebSurface } from '@/platform/web-view'
import { takeSnapshot, type Snapshot } from '@/stores/snapshots'
import type { Point, Size } from '@/types/geometry'

const LOAD_PATIENCE_MS = 15_000

interface Props {
  /** Read at mount, so give each page its own `key`. */
  url: string
  scroll: Point | null
  viewport: Size
  /** On screen. A phone can photograph only a view that shows, and at the size that it shows. */
  width: number
  /** Called once, with null for a page that did not load. The caller owns the snapshot's files. */
  onDone: (snapshot: Snapshot | null) => void
  /** The page loaded, but its picture could not be stored. */
  onError: (error: unknown) => void
}

export function PageSnapshot(props: Props): ReactElement {
  const { url, scroll, viewport, width, onDone, onError } = props
  const { view, surface, loaded } = usePageLoad()

  const photograph = useEffectEvent(async () => {
    const { location, failure } = await loaded(LOAD_PATIENCE_MS)
    const showing = !failure && location && (!location.loading || location.title)
    if (showing) await view.current?.settle(scroll ?? { x: 0, y: 0 })
    if (!view.current) return
    if (!showing || (await loaded(0)).failure) return onDone(null)
    await takeSnapshot(view.current, viewport).then(onDone, onError)
  })
  useEffect(() => void photograph(), [])

  return (
    <WebSurface
      {...surface}
      source={{ url }}
      viewport={viewport}
      scale={width / viewport.width}
      interactive={false}
    />
  )
}
