// A panel over a slide. It is dark enough to read on white.
import { BlurView } from 'expo-blur'
import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { radius, size, space, usePalette } from '@/tokens/theme'

export function Frosted({ style, children, ...view }: ViewProps): ReactElement {
  const palette = usePalette()
  return (
    <View {...view} style={[styles.panel, { borderColor: palette.lineStrong }, style]}>
      <BlurView tint="dark" style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: palette.canvas }]} />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: {
    maxWidth: size.sheet,
    padding: space.small,
    gap: space.small,
    borderWidth: 1,
    borderRadius: radius.box,
    overflow: 'hidden',
  },
  tint: { opacity: 0.9 },
})
