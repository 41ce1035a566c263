// The presenter's screen during a show: the one stage, and around it whatever the mode needs.
import { useEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { JumpGrid } from '@/components/features/console/JumpGrid'
import { KEYPAD_HEIGHT, Keypad } from '@/components/features/console/Keypad'
import { hasSlideBar } from '@/components/features/console/SlideBar'
import { TimerSheet } from '@/components/features/console/TimerSheet'
import { TouchStage } from '@/components/features/console/TouchStage'
import { ConfirmSheet } from '@/components/primitives/ConfirmSheet'
import { BarText } from '@/components/primitives/Type'
import { useGestureController } from '@/hooks/useGestureController'
import { useGuardedExit } from '@/hooks/useGuardedExit'
import { useShowKeys } from '@/hooks/useShowKeys'
import { above, consoleLayout } from '@/lib/console/layout'
import { placed } from '@/lib/geometry/rect'
import { currentPageId, showAspect, showMode } from '@/lib/show/selectors'
import type { Show } from '@/lib/show/types'
import { dialogs } from '@/platform/dialog'
import { closePanel, tidyAfterSlides, togglePanel, useConsole } from '@/stores/console'
import { useOutput } from '@/stores/output'
import { dispatch, useShow } from '@/stores/show'
import { output, space, usePalette } from '@/tokens/theme'
import type { Size } from '@/types/geometry'
import { PresenterView } from './PresenterView'
import { SingleScreen } from './SingleScreen'

export function ShowConsole({ show, screen }: { show: Show; screen: Size }): ReactElement {
  const palette = usePalette()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const panel = useConsole((state) => state.panel)
  const systemKeyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0))
  const hasDisplay = useOutput(({ display }) => display !== null)
  const mode = showMode(show)
  const single = mode === 'single'
  const pageId = currentPageId(show)

  useShowKeys(pageId)
  useGestureController(dispatch, () => useShow.getState().show?.zoom?.scale ?? 1)
  useEffect(() => tidyAfterSlides(), [])
  useEffect(() => closePanel, [mode])
  // Android's back is also a swipe from the edge, which is too easy to make by accident.
  const leave = useGuardedExit(true, () => (panel ? closePanel() : togglePanel('end')))
  const onEnd = (): void => (hasDisplay ? togglePanel('end') : leave())

  const whole = { x: 0, y: 0, w: screen.width, h: screen.height }
  const safe = { x: left, y: top, w: whole.w - left - right, h: whole.h - top - bottom }
  const keypad = panel === 'keypad' && pageId
  const keyboardTop = whole.h - Math.max(systemKeyboard, keypad ? KEYPAD_HEIGHT + bottom : 0)
  const layout = consoleLayout(safe, showAspect(show), hasSlideBar(show))
  const stage = above(single ? whole : layout.stage, keyboardTop)

  return (
    <View
      testID={`show-${mode}`}
      style={[styles.fill, { backgroundColor: single ? output.black : palette.canvas }]}
    >
      <View
        collapsable={false}
        style={styles.fill}
        {...(panel === 'slides' && dialogs.unreachable)}
      >
        <TouchStage show={show} box={stage} />
        <BarText>
          {single ? (
            <SingleScreen show={show} safe={safe} onEnd={onEnd} />
          ) : (
            <PresenterView show={show} layout={{ ...layout, stage }} safe={safe} onEnd={onEnd} />
          )}
        </BarText>
      </View>
      {keypad && <Keypad pageId={pageId} />}
      {panel === 'slides' && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.canvas }]}>
          <View style={[placed(above(safe, keyboardTop)), styles.grid]}>
            <JumpGrid
              slides={show.slides}
              current={show.index}
              width={safe.w - 2 * space.tight}
              aspect={showAspect(show)}
            />
          </View>
        </View>
      )}
      {panel === 'timer' && <TimerSheet talkMinutes={show.talkMinutes} />}
      {panel === 'end' && (
        <ConfirmSheet
          title="End the show?"
          message={hasDisplay ? 'The audience’s display may then show this screen.' : undefined}
          confirmLabel="End show"
          onConfirm={leave}
          onClose={closePanel}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grid: { paddingHorizontal: space.tight, paddingTop: space.small },
})
