// A small pill that names a kind or a state.
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, space, usePalette } from '@/tokens/theme'
import { Type } from './Type'

export function Tag({ label, accent }: { label: string; accent?: boolean }): ReactElement {
  const palette = usePalette()
  const surface = accent
    ? { borderColor: palette.accentLine, backgroundColor: palette.accentTint }
    : { borderColor: palette.lineStrong }
  return (
    <View style={[styles.pill, surface]}>
      <Type look="label" tone={accent ? 'accentStrong' : 'textSoft'} numberOfLines={1}>
        {label}
      </Type>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: space.small,
    paddingVertical: space.hair,
    borderWidth: 1,
    borderRadius: radius.round,
  },
})
