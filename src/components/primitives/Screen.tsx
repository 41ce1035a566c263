// The frame of a screen: safe areas, the header, a column of content, and a bar of actions beneath.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'
import { useContext, useState, type ReactElement, type ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { size, space, usePalette } from '@/tokens/theme'
import { ScreenTop } from './ScreenTop'
import { BarText } from './Type'

interface Props {
  /** The page's name, at the right of the header. */
  title: string
  /** For a form: the content is padded and scrolls, and its field and footer stay above the keyboard. */
  scroll?: boolean
  /** What a form is about. It goes above the form, or in landscape stays beside it. */
  figure?: ReactNode
  /** The content takes the whole width of a tablet. */
  wide?: boolean
  footer?: ReactNode
  children: ReactNode
}

export function Screen({ title, scroll, figure, wide, footer, children }: Props): ReactElement {
  const palette = usePalette()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined
  const [footerHeight, setFooterHeight] = useState(0)

  const beside = Boolean(figure) && width > height
  const bottom = { paddingBottom: inTabs ? 0 : insets.bottom }
  const sides = { paddingLeft: insets.left, paddingRight: insets.right }
  const column = !wide && !beside && styles.column
  const bar = { backgroundColor: palette.raised, borderColor: palette.line }

  return (
    <View style={[styles.fill, { backgroundColor: palette.canvas, paddingTop: insets.top }]}>
      <View style={[styles.fill, sides, !footer && bottom]}>
        <View style={column}>
          <BarText>
            <ScreenTop title={title} onBack={inTabs ? undefined : () => navigation.goBack()} />
          </BarText>
        </View>
        {scroll ? (
          <View style={styles.panes}>
            {beside && (
              <ScrollView style={styles.fill} contentContainerStyle={[styles.form, styles.figure]}>
                {figure}
              </ScrollView>
            )}
            <View style={styles.fill}>
              <KeyboardAwareScrollView
                bottomOffset={footerHeight + space.large}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.form, column]}
              >
                {!beside && figure}
                {children}
              </KeyboardAwareScrollView>
            </View>
          </View>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
      </View>
      {footer && (
        <KeyboardStickyView
          enabled={Boolean(scroll)}
          offset={{ opened: insets.bottom }}
          style={[styles.bar, bar, sides, bottom]}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, column]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  panes: { flex: 1, flexDirection: 'row' },
  form: { padding: space.gutter, paddingTop: space.small, gap: space.large },
  figure: { paddingEnd: 0 },
  bar: { borderTopWidth: 1 },
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.small, gap: space.small },
})
