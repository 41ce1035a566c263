// The Browser's address field, and its back, forward and reload.
import type { ReactElement, ReactNode } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Field } from '@/components/primitives/Field'
import { GlyphAction } from '@/components/primitives/GlyphAction'
import type { Browser } from '@/hooks/useBrowser'
import { size, space } from '@/tokens/theme'

interface Props {
  browser: Browser
  /** More controls, at the end of the row. */
  children: ReactNode
}

export function AddressBar({ browser, children }: Props): ReactElement {
  const { view, location } = browser.page
  const go = () => browser.go() && Keyboard.dismiss()
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Field
            bare
            label="Address"
            placeholder="example.org"
            value={browser.address}
            error={browser.addressError}
            autoFocus={!browser.firstUrl}
            selectTextOnFocus
            inputMode="url"
            enterKeyHint="go"
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={browser.type}
            onSubmitEditing={go}
            style={styles.address}
          />
        </View>
        <GlyphAction label="Go" icon="corner-down-left" onPress={go} style={styles.go} />
      </View>
      <View style={styles.row}>
        <GlyphAction
          label="Previous page"
          icon="chevron-left"
          disabled={!location?.canGoBack}
          onPress={() => view.current?.back()}
        />
        <GlyphAction
          label="Next page"
          icon="chevron-right"
          disabled={!location?.canGoForward}
          onPress={() => view.current?.forward()}
        />
        <GlyphAction
          label="Reload"
          icon="rotate-cw"
          disabled={!location}
          onPress={() => view.current?.reload()}
        />
        <View style={styles.fill} />
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { gap: space.tight, paddingHorizontal: space.gutter, paddingBottom: space.tight },
  row: { flexDirection: 'row', gap: space.tight },
  fill: { flex: 1 },
  address: { writingDirection: 'ltr' },
  go: { marginTop: (size.input - size.target) / 2 },
})
