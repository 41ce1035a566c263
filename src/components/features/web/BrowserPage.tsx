// The Browser's live page, laid out as the audience will see it, or why it is not there.
import { useState, type ReactElement } from 'react'
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native'
import { Action } from '@/components/primitives/Action'
import { EmptyState } from '@/components/primitives/EmptyState'
import { Type } from '@/components/primitives/Type'
import type { Browser } from '@/hooks/useBrowser'
import { describePageFailure, OFFLINE_MESSAGE } from '@/lib/web/failure'
import { WebSurface } from '@/platform/web-view'
import { pageVoice } from '@/stores/page-voice'
import { radius, space, usePalette } from '@/tokens/theme'
import type { Size } from '@/types/geometry'

/** Enlarging always makes the page at least this much bigger. */
const LEAST_ENLARGEMENT = 1.5

interface Props {
  browser: Browser
  viewport: Size
  /** The page overflows its area and pans. Its layout stays the same. */
  enlarged: boolean
}

function Obstacle({ browser: { firstUrl, online, page } }: { browser: Browser }): ReactElement {
  if (!online) {
    return (
      <EmptyState
        icon="wifi-off"
        title={OFFLINE_MESSAGE}
        message="You can still save an address as a slide."
      />
    )
  }
  if (!firstUrl || !page.failure) {
    const message = 'Type its address, find the part that you want to show, then use it as a slide.'
    return <EmptyState icon="globe" title="Open a page" message={message} />
  }
  return (
    <EmptyState
      icon="alert-circle"
      title="This page is not showing"
      message={describePageFailure(page.failure)}
    >
      <Action label="Retry" icon="refresh-cw" onPress={() => page.view.current?.reload()} />
    </EmptyState>
  )
}

export function BrowserPage({ browser, viewport, enlarged }: Props): ReactElement {
  const { firstUrl, online, page } = browser
  const palette = usePalette()
  const [area, setArea] = useState<Size>({ width: 1, height: 1 })
  const scales = [area.width / viewport.width, area.height / viewport.height]
  const whole = Math.min(...scales)
  const scale = enlarged ? Math.max(...scales, whole * LEAST_ENLARGEMENT) : whole
  const covered = !firstUrl || !!page.failure

  return (
    <View
      style={[styles.area, { backgroundColor: palette.panel }]}
      // A screen that is hidden measures zero, and its page must keep a size.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width * layout.height > 0 && setArea(layout)
      }
    >
      <ScrollView scrollEnabled={enlarged} contentContainerStyle={styles.grow}>
        <ScrollView horizontal scrollEnabled={enlarged} contentContainerStyle={styles.centre}>
          {firstUrl && (
            <WebSurface
              {...page.surface}
              {...pageVoice}
              source={{ url: firstUrl }}
              viewport={viewport}
              scale={scale}
              interactive
            />
          )}
        </ScrollView>
      </ScrollView>
      {covered ? (
        <View role="status" style={[StyleSheet.absoluteFill, { backgroundColor: palette.canvas }]}>
          <Obstacle browser={browser} />
        </View>
      ) : (
        (!online || page.location?.loading !== false) && (
          <View style={[styles.badge, { backgroundColor: palette.canvas }]}>
            {online ? (
              <ActivityIndicator aria-label="Loading the page" color={palette.accent} />
            ) : (
              <Type role="status">{OFFLINE_MESSAGE}</Type>
            )}
          </View>
        )
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  grow: { flexGrow: 1 },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: space.small,
    alignSelf: 'center',
    padding: space.small,
    borderRadius: radius.box,
    pointerEvents: 'none',
  },
})
