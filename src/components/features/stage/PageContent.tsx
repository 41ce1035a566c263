// A live web page on a stage. It is laid out at one size everywhere; only its scale differs.
import { useLayoutEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { LivePage } from '@/components/features/web/LivePage'
import { MAX_VIEW_SCALE, webViewport } from '@/lib/geometry/frame'
import { pageStatus, usePages } from '@/stores/pages'
import { Placeholder } from './Placeholder'
import type { ContentProps } from './types'

export function PageContent(props: ContentProps & { aspect: number }): ReactElement {
  const { id, aspect, size, active, role, onStatus } = props
  // Kept, since a link's page stays in sight after the show has left it, until the next is ready.
  const [address] = useState(() => role.addressOf?.(id))
  const status = usePages((pages) => {
    const { failure, leaderReady, followerReady } = pageStatus(id, pages)
    if (failure) return 'failed'
    return (role.pageView === 'follower' ? followerReady : leaderReady) ? 'ready' : 'loading'
  })
  useLayoutEffect(() => onStatus(status), [status, onStatus])

  const viewport = webViewport(aspect)
  const wanted = size.width / viewport.width
  const scale = Math.min(wanted, MAX_VIEW_SCALE)
  const shared = { pageId: id, viewport, scale, active }
  return (
    <View
      collapsable={false}
      style={{ transformOrigin: 'top left', transform: [{ scale: wanted / scale || 1 }] }}
    >
      {role.pageView === 'leader' ? (
        address && <LivePage {...shared} view="leader" {...address} />
      ) : (
        <LivePage {...shared} view={role.pageView} />
      )}
      {/* A page that starts afresh is still in sight, and its new view is white at first. */}
      {role.pageView === 'leader' && status === 'loading' && (
        <View style={StyleSheet.absoluteFill}>
          <Placeholder size={{ width: viewport.width * scale, height: viewport.height * scale }} />
        </View>
      )}
    </View>
  )
}
