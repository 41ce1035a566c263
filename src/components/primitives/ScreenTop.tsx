// The row at the top of every screen: Back, the mark and the app's name, and the page's name.
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { size, space } from '@/tokens/theme'
import { GlyphAction } from './GlyphAction'
import { Mark } from './Mark'
import { Type } from './Type'

export function ScreenTop({ title, onBack }: { title: string; onBack?: () => void }): ReactElement {
  return (
    <View style={styles.row}>
      {onBack && (
        <GlyphAction label="Back" icon="arrow-left" onPress={onBack} style={styles.back} />
      )}
      <View aria-hidden style={styles.brand}>
        <Mark size={size.mark} />
        <Type look="lead" allowFontScaling={false}>
          Web Presentation
        </Type>
      </View>
      <Type role="heading" look="label" tone="textSoft" numberOfLines={1} style={styles.title}>
        {title}
      </Type>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.header + space.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.gutter,
  },
  back: { marginStart: -space.medium, marginEnd: -space.small },
  // Where the name has no room it wraps out of sight, which reads better than half of it.
  brand: {
    flex: 1,
    minWidth: size.mark,
    height: size.mark,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.small,
    overflow: 'hidden',
  },
  title: { flexShrink: 1 },
})
