// A row of a group: an icon tile, words, and something at its end. With `onPress` it is a button.
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, size, space, usePalette } from '@/tokens/theme'
import { Glyph, type GlyphName } from './Glyph'
import { Tappable, type TappableProps } from './Tappable'
import { Type } from './Type'

export interface GroupRowProps extends Omit<TappableProps, 'children'> {
  label: string
  icon?: GlyphName
  detail?: string
  /** Beside the label, or under it where both do not fit. */
  tag?: ReactNode
  /** A button shows a chevron unless this is given. It must not be a control of its own. */
  end?: ReactNode
}

export function GroupRow({
  label,
  icon,
  detail,
  tag,
  end,
  style,
  ...press
}: GroupRowProps): ReactElement {
  const palette = usePalette()
  const content = (
    <>
      {icon && (
        <View style={[styles.tile, { backgroundColor: palette.panel }]}>
          <Glyph name={icon} size={18} />
        </View>
      )}
      <View style={styles.words}>
        <View style={styles.heading}>
          <Type look="strong" style={styles.label}>
            {label}
          </Type>
          {tag}
        </View>
        {detail && (
          <Type look="small" tone="textSoft" numberOfLines={3}>
            {detail}
          </Type>
        )}
      </View>
      {end ?? (press.onPress && <Glyph name="chevron-right" tone="textSoft" />)}
    </>
  )
  if (!press.onPress) return <View style={[styles.row, style]}>{content}</View>
  return (
    <Tappable row {...press} style={[styles.row, style]}>
      {content}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.settingRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
  },
  tile: {
    width: size.iconTile,
    height: size.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.box,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.small,
  },
  label: { flexShrink: 1 },
  words: { flex: 1, gap: space.hair },
})
