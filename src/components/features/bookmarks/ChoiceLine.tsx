// A folder or link of a bookmarks file, with its checkbox.
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Glyph } from '@/components/primitives/Glyph'
import { Tappable } from '@/components/primitives/Tappable'
import { Type } from '@/components/primitives/Type'
import type { ChoiceRow } from '@/lib/bookmarks/folder-rows'
import { radius, size, space, usePalette } from '@/tokens/theme'

interface Props {
  row: ChoiceRow
  checked: boolean | 'mixed'
  onPress: () => void
}

export function ChoiceLine({ row, checked, onPress }: Props): ReactElement {
  const palette = usePalette()
  const folder = row.kind === 'folder'
  return (
    <Tappable
      row
      role="checkbox"
      aria-checked={checked}
      aria-label={row.title}
      onPress={onPress}
      style={[styles.line, folder ? { backgroundColor: palette.panel } : styles.link]}
    >
      <Glyph
        name={checked === 'mixed' ? 'minus-square' : checked ? 'check-square' : 'square'}
        tone={checked ? 'accentStrong' : 'textSoft'}
      />
      <View style={styles.words}>
        <Type look={folder ? 'strong' : 'plain'} numberOfLines={1} style={styles.text}>
          {row.title}
        </Type>
        <Type look="figure" tone="textSoft" numberOfLines={1}>
          {row.detail}
        </Type>
      </View>
      {folder && <Glyph name="folder" tone="textSoft" />}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    marginHorizontal: space.gutter,
    paddingHorizontal: space.medium,
    borderRadius: radius.box,
  },
  link: { paddingStart: space.large },
  words: { flex: 1 },
  text: { textAlign: 'left' },
})
