// The bar that switches between Library, Bookmarks and Devices.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Glyph, type GlyphName } from '@/components/primitives/Glyph'
import { Tappable } from '@/components/primitives/Tappable'
import { Type } from '@/components/primitives/Type'
import { size, space, usePalette } from '@/tokens/theme'
import type { TabRoutes } from '@/types/routes'

const ICONS: Record<keyof TabRoutes, GlyphName> = {
  Library: 'layers',
  Bookmarks: 'bookmark',
  Devices: 'radio',
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const palette = usePalette()
  const surface = { backgroundColor: palette.raised, borderColor: palette.line }
  return (
    <View role="tablist" style={[styles.bar, surface, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const active = index === state.index
        const tone = active ? 'accentStrong' : 'textSoft'
        return (
          <Tappable
            key={key}
            role="tab"
            aria-selected={active}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Glyph name={ICONS[name as keyof TabRoutes]} tone={tone} />
            <Type look="label" tone={tone} numberOfLines={1}>
              {name}
            </Type>
          </Tappable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  tab: {
    flex: 1,
    maxWidth: size.column / 3,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingVertical: space.small,
  },
})
