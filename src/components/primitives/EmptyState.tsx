// What a screen shows in place of its content: why, and what to do next.
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { radius, size, space, usePalette } from '@/tokens/theme'
import { Glyph, type GlyphName } from './Glyph'
import { Type } from './Type'

interface Props {
  icon: GlyphName
  title: string
  message?: string
  /** Its button. */
  children?: ReactNode
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  const palette = usePalette()
  // A phone on its side has room for the words and the button only.
  const roomy = useWindowDimensions().height > size.shortScreen
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
      {roomy && (
        <View style={[styles.tile, { borderColor: palette.textFaint }]}>
          <Glyph name={icon} size={24} tone="textSoft" />
        </View>
      )}
      <Type role="heading" aria-level={2} look="subtitle" style={styles.words}>
        {title}
      </Type>
      {message && (
        <Type tone="textSoft" style={styles.words}>
          {message}
        </Type>
      )}
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.medium,
    padding: space.gutter,
  },
  tile: {
    width: size.emptyTile,
    height: size.emptyTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.box,
  },
  words: { maxWidth: size.measure, textAlign: 'center' },
})
