// Draws the show in the external display's window. It is black when there is nothing, or an error.
import { useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { displayWindow } from '@/platform/output-display'
import { useOutput } from '@/stores/output'
import { dispatch, useShow } from '@/stores/show'
import { reportFailure } from '@/stores/toasts'
import { ErrorBoundary } from './ErrorBoundary'
import { LaserDot } from './LaserDot'
import { Stage } from './Stage'
import type { StageRole } from './types'

export function OutputHost(): ReactElement | null {
  const { display, slideState } = useOutput()
  const interrupted = useShow((store) => store.interrupted)
  const pixelRatio = display?.pixelRatio ?? 1
  const role = useMemo<StageRole>(
    () => ({ pageView: 'follower', isLive: true, pixelRatio, onReport: dispatch }),
    [pixelRatio],
  )
  if (!display) return null
  return (
    <displayWindow.Portal>
      <View style={styles.untouchable}>
        <ErrorBoundary
          resetKey={slideState?.current.id}
          onError={reportFailure('This slide could not be drawn on the display')}
        >
          {slideState && !interrupted && (
            <Stage
              state={slideState}
              size={display.size}
              role={role}
              overlay={(frame) => <LaserDot frame={frame} />}
            />
          )}
        </ErrorBoundary>
      </View>
    </displayWindow.Portal>
  )
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } })
