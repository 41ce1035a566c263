// A stored bookmark in a list.
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GlyphAction } from '@/components/primitives/GlyphAction'
import { Tappable } from '@/components/primitives/Tappable'
import { Type } from '@/components/primitives/Type'
import { radius, size, space, usePalette } from '@/tokens/theme'
import type { Bookmark } from '@/types/deck'

interface Props {
  bookmark: Bookmark
  onOpen: () => void
  onDelete?: () => void
}

export function BookmarkCard({ bookmark, onOpen, onDelete }: Props): ReactElement {
  const palette = usePalette()
  return (
    <View
      style={[styles.card, { backgroundColor: palette.raised, borderColor: palette.lineStrong }]}
    >
      <Tappable row role="link" onPress={onOpen} style={styles.words}>
        <Type look="strong" numberOfLines={1} style={styles.line}>
          {bookmark.title}
        </Type>
        <Type look="figure" tone="textSoft" numberOfLines={1}>
          {bookmark.url}
        </Type>
        {bookmark.folder !== '' && (
          <Type look="small" tone="textSoft" numberOfLines={1} style={styles.line}>
            {bookmark.folder}
          </Type>
        )}
      </Tappable>
      {onDelete && (
        <GlyphAction label={`Delete ${bookmark.title}`} icon="trash-2" onPress={onDelete} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.gutter,
    marginBottom: space.small,
    borderWidth: 1,
    borderRadius: radius.box,
  },
  words: {
    flex: 1,
    minHeight: size.settingRow,
    justifyContent: 'center',
    gap: space.hair,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
  },
  line: { textAlign: 'left' },
})
