// A progress bar.
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, space, usePalette } from '@/tokens/theme'

interface Props {
  /** Read by screen readers. */
  label: string
  /** From 0 to 1. */
  value: number
}

export function Meter({ label, value }: Props): ReactElement {
  const palette = usePalette()
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.panelStrong }]}
    >
      <View style={[styles.done, { width: `${percent}%`, backgroundColor: palette.accent }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: space.tight, borderRadius: radius.round, overflow: 'hidden' },
  done: { flex: 1 },
})
