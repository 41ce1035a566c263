// The small overlay of a single screen. The audience may see it, so notes wait to be asked for.
import { useState, type ReactElement } from 'react'
import { Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { ConsoleHeader } from '@/components/features/console/ConsoleHeader'
import { FailureCard } from '@/components/features/console/FailureCard'
import { Frosted } from '@/components/features/console/Frosted'
import { Notes } from '@/components/features/console/Notes'
import { OpenOutputButton } from '@/components/features/console/OpenOutputButton'
import { hasSlideBar, SlideBar } from '@/components/features/console/SlideBar'
import { ToolButton } from '@/components/features/console/ToolButton'
import { ToolRow } from '@/components/features/console/ToolRow'
import { GlyphAction } from '@/components/primitives/GlyphAction'
import { placed } from '@/lib/geometry/rect'
import { currentSlide } from '@/lib/show/selectors'
import type { Show } from '@/lib/show/types'
import { closePanel } from '@/stores/console'
import { dispatch } from '@/stores/show'
import { size, space } from '@/tokens/theme'
import type { Rect } from '@/types/geometry'

interface Props {
  show: Show
  safe: Rect
  onEnd: () => void
}

export function ToolsOverlay({ show, safe, onEnd }: Props): ReactElement {
  const [peeking, setPeeking] = useState(false)
  return (
    <>
      <Pressable aria-hidden tabIndex={-1} onPress={closePanel} style={StyleSheet.absoluteFill} />
      <View style={[placed(safe), styles.dock]}>
        <Frosted role="dialog" aria-label="Tools" style={styles.panel}>
          <ScrollView contentContainerStyle={styles.rows}>
            <ConsoleHeader show={show} onEnd={onEnd} />
            {show.failed && <FailureCard show={show} />}
            {peeking && (
              <View style={styles.notes}>
                <Notes slide={currentSlide(show)} />
              </View>
            )}
            {hasSlideBar(show) && <SlideBar show={show} />}
            <ToolRow show={show} onUse={closePanel} style={styles.tools}>
              <ToolButton
                tile
                label="Notes"
                icon="align-left"
                on={peeking}
                onPress={() => setPeeking(!peeking)}
              />
            </ToolRow>
            <View style={styles.last}>
              <GlyphAction
                label="Prev"
                icon="chevron-left"
                onPress={() => dispatch({ action: 'prev' })}
              />
              <GlyphAction
                label="Next"
                icon="chevron-right"
                onPress={() => dispatch({ action: 'next' })}
              />
              <View style={styles.middle}>
                <OpenOutputButton />
              </View>
              <GlyphAction label="Close" icon="x" onPress={closePanel} />
            </View>
          </ScrollView>
        </Frosted>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  dock: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.tight,
    pointerEvents: 'box-none',
  },
  panel: { width: '100%', flexShrink: 1 },
  rows: { gap: space.small },
  notes: { height: 3 * size.target },
  tools: { height: size.button, gap: space.hair },
  last: { flexDirection: 'row', alignItems: 'center' },
  middle: { flex: 1, paddingHorizontal: space.tight },
})
