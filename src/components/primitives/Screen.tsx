// The frame of a screen: safe areas, the header, a column of content, and a bar of actions beneath.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'
import { useContext, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { size, space, usePalette } from '@/tokens/theme'
import { GlyphAction } from './GlyphAction'
import { Mark } from './Mark'
import { Type } from './Type'

interface Props {
  /** The page's name, at the right of the header. */
  title: string
  /** For a form: the content is padded, scrolls, and keeps its focused field above the keyboard. */
  scroll?: boolean
  /** The content takes the whole width of a tablet. */
  wide?: boolean
  footer?: ReactNode
  children: ReactNode
}

export function Screen({ title, scroll, wide, footer, children }: Props): ReactElement {
  const palette = usePalette()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined
  const bottom = { paddingBottom: inTabs ? 0 : insets.bottom }
  const sides = { paddingLeft: insets.left, paddingRight: insets.right }
  const column = !wide && styles.column

  return (
    <View style={[styles.fill, { backgroundColor: palette.canvas, paddingTop: insets.top }]}>
      <View style={[styles.fill, sides, !footer && bottom]}>
        <View style={[styles.header, column]}>
          {!inTabs && (
            <GlyphAction
              label="Back"
              icon="arrow-left"
              onPress={() => navigation.goBack()}
              style={styles.back}
            />
          )}
          <Mark size={size.mark} />
          <Type look="lead" numberOfLines={1} style={styles.fill}>
            Web Presentation
          </Type>
          <Type role="heading" look="label" tone="textSoft" numberOfLines={1}>
            {title}
          </Type>
        </View>
        {scroll ? (
          <KeyboardAwareScrollView
            bottomOffset={space.large}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.form, column]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
      </View>
      {footer && (
        <View
          style={[
            styles.bar,
            sides,
            bottom,
            { backgroundColor: palette.raised, borderColor: palette.line },
          ]}
        >
          <View style={[styles.footer, column]}>{footer}</View>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  header: {
    minHeight: size.header + space.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.gutter,
  },
  back: { marginStart: -space.medium, marginEnd: -space.small },
  form: { padding: space.gutter, paddingTop: space.small, gap: space.large },
  bar: { borderTopWidth: 1 },
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.small, gap: space.small },
})
