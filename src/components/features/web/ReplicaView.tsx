// A view that draws the leader's streamed document and runs none of the page's scripts.
import { useLayoutEffect, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { Boot } from '@/lib/mirror/wire'
import { standby } from '@/platform/standby'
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
  // An empty view is white. The stage keeps the output's out of sight, but not the preview's.
  const [hidden, setHidden] = useState(use === 'preview')
  const { surface, post, onMessage } = useBridge((text, _frame, reply) => {
    if (relay.hearReplica(text, reply, use)) setHidden(false)
  })
  useLayoutEffect(() => () => relay.removeReplica(post), [relay, post, failures])

  return (
    <View collapsable={false} style={hidden && standby.waiting}>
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
    </View>
  )
}
