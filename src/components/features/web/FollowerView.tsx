// The output's view of a page: the stream, kept ready, and a live view while one matches.
import { useLayoutEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { MAX_VIEW_SCALE } from '@/lib/geometry/frame'
import type { LiveView } from '@/lib/mirror/decision'
import type { Boot } from '@/lib/mirror/wire'
import { standby } from '@/platform/standby'
import { WebSurface } from '@/platform/web-view'
import { page, usePage } from '@/stores/pages'
import { ReplicaView, type PageViewProps } from './ReplicaView'
import { useBridge } from './useBridge'

export function FollowerView(props: PageViewProps): ReactElement {
  const { relay } = page(props.pageId)
  const live = usePage(props.pageId, 'live')
  const shown = usePage(props.pageId, 'shown')
  const seed = usePage(props.pageId, 'seed')

  useLayoutEffect(() => {
    relay.happen({ type: 'plugged', plugged: true })
    return () => relay.happen({ type: 'plugged', plugged: false })
  }, [relay])

  // Under a close crop a live view would be stretched, and the stream's text is still sharp.
  const wouldBlur = props.scale >= MAX_VIEW_SCALE && live?.hasMedia === false
  useLayoutEffect(() => {
    if (wouldBlur) relay.happen({ type: 'unsafe' })
  }, [relay, wouldBlur])

  // The stream stays painted under the live view, so taking that away shows no gap.
  return (
    <>
      <ReplicaView {...props} use="output" />
      {live && (
        <View
          aria-hidden={shown !== 'live'}
          collapsable={false}
          testID="page-live"
          style={[StyleSheet.absoluteFill, shown === 'live' ? standby.shown : standby.waiting]}
        >
          <LiveSurface key={live.load} {...props} live={live} seed={seed} />
        </View>
      )}
    </>
  )
}

function LiveSurface(props: PageViewProps & { live: LiveView; seed: number }): ReactElement {
  const { pageId, viewport, scale, live, seed } = props
  const { relay } = page(pageId)
  const { surface, post, onMessage } = useBridge((text, frame) => relay.hearFollower(text, frame))
  useLayoutEffect(() => relay.addFollower(post), [relay, post])

  return (
    <WebSurface
      ref={surface}
      source={{ url: live.address }}
      viewport={viewport}
      scale={scale}
      boot={JSON.stringify({ role: 'follower', seed, hasMedia: live.hasMedia } satisfies Boot)}
      interactive={false}
      follower
      onMessage={onMessage}
      onFailure={() => relay.happen({ type: 'unsafe' })}
    />
  )
}
