// What lies over the slide when the audience sees this very screen: as a rule, nothing.
import { useEffect, type ReactElement } from 'react'
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native'
import { Frosted } from '@/components/features/console/Frosted'
import { OpenOutputButton } from '@/components/features/console/OpenOutputButton'
import { Action } from '@/components/primitives/Action'
import { GlyphAction } from '@/components/primitives/GlyphAction'
import { Type } from '@/components/primitives/Type'
import { placed } from '@/lib/geometry/rect'
import type { Show } from '@/lib/show/types'
import { displayWindow } from '@/platform/output-display'
import { hideBar, onMouseMove, toggleTools, useConsole, wakeBar } from '@/stores/console'
import { dispatch } from '@/stores/show'
import { holdErrors } from '@/stores/toasts'
import { size, space } from '@/tokens/theme'
import type { Rect } from '@/types/geometry'
import { ToolsOverlay } from './ToolsOverlay'

const READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }]

function onReaderAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
  if (actionName === 'activate') toggleTools()
  else dispatch({ action: actionName === 'increment' ? 'next' : 'prev' })
}

interface Props {
  show: Show
  safe: Rect
  onEnd: () => void
}

export function SingleScreen({ show, safe, onEnd }: Props): ReactElement {
  const { panel, bar } = useConsole()
  const position = show.index + 1

  // Where there is an output window to open, the bar that offers it waits for the talk to begin.
  useEffect(() => {
    wakeBar(displayWindow.open ? 'untilUsed' : 'toRead')
    return hideBar
  }, [])

  useEffect(() => hideBar, [show.blank])
  useEffect(() => (panel ? undefined : holdErrors()), [panel])

  if (panel === 'tools') return <ToolsOverlay show={show} safe={safe} onEnd={onEnd} />
  return (
    <View style={[placed(safe), styles.dock]}>
      <View
        accessible
        role="slider"
        aria-label="Slide"
        accessibilityHint="Activate for the tools"
        aria-valuemin={1}
        aria-valuemax={show.slides.length}
        aria-valuenow={position}
        aria-valuetext={`${position} of ${show.slides.length}`}
        accessibilityActions={READER_ACTIONS}
        onAccessibilityAction={onReaderAction}
        style={styles.forReaders}
      />
      {show.failed && !show.blank && (
        <Action label="Retry" icon="refresh-cw" onPress={() => dispatch({ action: 'retry' })} />
      )}
      {bar && !panel && (
        <Frosted onPointerMove={onMouseMove}>
          <View style={styles.row}>
            <OpenOutputButton style={[styles.grow, styles.shrink]} />
            <Action label="Tools" onPress={toggleTools} style={styles.grow} />
            <GlyphAction label="Hide" icon="x" onPress={hideBar} />
          </View>
          <Type look="small" tone="textSoft" style={styles.hint}>
            Tap a side or swipe to turn. Hold for the laser. Tap with two fingers or press T for
            tools.
          </Type>
        </Frosted>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  dock: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.small,
    padding: space.small,
    pointerEvents: 'box-none',
  },
  forReaders: { position: 'absolute', top: 0, width: size.target, height: size.target },
  row: { flexDirection: 'row', gap: space.tight },
  grow: { flexGrow: 1, paddingHorizontal: space.small },
  shrink: { flexShrink: 1 },
  hint: { textAlign: 'center' },
})
