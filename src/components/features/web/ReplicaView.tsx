// A view that draws the leader's streamed document and runs none of the page's scripts.
import { useLayoutEffect, useState, type ReactElement } from 'react'
import type { Boot } from '@/lib/mirror/wire'
import { WebSurface } from '@/platform/web-view'
import { page } from '@/stores/pages'
import type { Size } from '@/types/geometry'
import { useBridge } from './useBridge'

export interface PageViewProps {
  pageId: string
  /** The page's layout size in CSS pixels. The view is `scale` times that. */
  viewport: Size
  scale: number
}

export function ReplicaView(props: PageViewProps & { use: 'output' | 'preview' }): ReactElement {
  const { pageId, viewport, scale, use } = props
  const { relay } = page(pageId)
  const [failures, setFailures] = useState(0)
  const { surface, post, onMessage } = useBridge((text, _frame, reply) =>
    relay.hearReplica(text, reply, use),
  )
  useLayoutEffect(() => () => relay.removeReplica(post), [relay, post, failures])

  return (
    <WebSurface
      key={failures}
      ref={surface}
      source={{ script: 'replica' }}
      viewport={viewport}
      scale={scale}
      boot={JSON.stringify({ role: 'replica', offline: use === 'preview' } satisfies Boot)}
      interactive={false}
      follower
      onMessage={onMessage}
      onFailure={() => setFailures(failures + 1)}
    />
  )
}
