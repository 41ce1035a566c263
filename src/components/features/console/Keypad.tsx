// Keys that type into the page. iOS hides its own keyboard while a clicker is paired, since it
// takes the clicker for a keyboard.
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Glyph, type GlyphName } from '@/components/primitives/Glyph'
import { Tappable } from '@/components/primitives/Tappable'
import { Type } from '@/components/primitives/Type'
import { closePanel } from '@/stores/console'
import { page } from '@/stores/pages'
import { radius, size, space, usePalette } from '@/tokens/theme'

export const KEYPAD_HEIGHT = 4 * size.target + 5 * space.tight

const LAYERS = {
  lower: ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'],
  upper: ['QWERTYUIOP', 'ASDFGHJKL', 'ZXCVBNM'],
  figures: ['1234567890', '-/:;()$&@"', ".,?!'_#"],
  signs: ['[]{}%^*+=€', '\\|~<>£¥`', '§°±×÷–•'],
}
const SHIFTED = { lower: 'upper', upper: 'lower', figures: 'signs', signs: 'figures' } as const

interface KeyProps {
  label: string
  icon?: GlyphName
  /** In widths of a letter. */
  span?: number
  onPress: () => void
}

function Key({ label, icon, span = 1, onPress }: KeyProps): ReactElement {
  const palette = usePalette()
  const backgroundColor = span === 1 ? palette.panelStrong : palette.panel
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.key, { flex: span, backgroundColor }]}
    >
      {icon ? (
        <Glyph name={icon} />
      ) : (
        <Type look={span === 1 ? 'notes' : 'strong'} maxFontSizeMultiplier={1}>
          {label}
        </Type>
      )}
    </Tappable>
  )
}

export function Keypad({ pageId }: { pageId: string }): ReactElement {
  const palette = usePalette()
  const { left, right, bottom } = useSafeAreaInsets()
  const [layer, setLayer] = useState<keyof typeof LAYERS>('lower')
  const letters = layer === 'lower' || layer === 'upper'
  const target = page(pageId)

  function type(text: string): void {
    target.typeText(text)
    if (layer === 'upper') setLayer('lower')
  }

  const [top, middle, last] = LAYERS[layer].map((row) =>
    [...row].map((text, index) => <Key key={index} label={text} onPress={() => type(text)} />),
  )
  const insets = { paddingLeft: left, paddingRight: right, paddingBottom: bottom }
  return (
    <View
      role="group"
      aria-label="Keys"
      style={[styles.dock, insets, { backgroundColor: palette.raised }]}
    >
      <View style={styles.rows}>
        <View style={styles.row}>{top}</View>
        <View style={styles.row}>{middle}</View>
        <View style={styles.row}>
          <Key label="Shift" icon="arrow-up" span={1.5} onPress={() => setLayer(SHIFTED[layer])} />
          {last}
          <Key
            label="Backspace"
            icon="delete"
            span={1.5}
            onPress={() => target.pressKey('Backspace')}
          />
        </View>
        <View style={styles.row}>
          <Key label="Hide keys" icon="chevron-down" span={1.5} onPress={closePanel} />
          <Key
            label={letters ? '123' : 'ABC'}
            span={1.5}
            onPress={() => setLayer(letters ? 'figures' : 'lower')}
          />
          <Key label="Space" span={5} onPress={() => type(' ')} />
          <Key
            label="Enter"
            icon="corner-down-left"
            span={2}
            onPress={() => target.pressKey('Enter')}
          />
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
  rows: { width: '100%', maxWidth: size.column, padding: space.tight, gap: space.tight },
  row: { flexDirection: 'row', gap: space.tight },
  key: {
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.box,
  },
})
