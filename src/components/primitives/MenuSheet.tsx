// A sheet of choices. The chosen one acts after the sheet has closed.
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { size, space } from '@/tokens/theme'
import { Action } from './Action'
import { Glyph, type GlyphName } from './Glyph'
import { Group } from './Group'
import { Sheet, type SheetProps } from './Sheet'
import { Tappable } from './Tappable'
import { Type } from './Type'

interface MenuItem {
  label: string
  icon: GlyphName
  detail?: string
  danger?: boolean
  onPress: () => void
}

interface Props extends Omit<SheetProps, 'children'> {
  /** `false` leaves a row out. */
  items: readonly (MenuItem | false)[]
}

export function MenuSheet({ items, ...sheet }: Props): ReactElement {
  return (
    <Sheet {...sheet}>
      {(close) => (
        <>
          <Group>
            {items.map(
              (item, index) =>
                item && <Row key={index} {...item} onPress={() => close(item.onPress)} />,
            )}
          </Group>
          <Action label="Cancel" onPress={() => close(sheet.onDismiss)} />
        </>
      )}
    </Sheet>
  )
}

function Row({ label, icon, detail, danger, onPress }: MenuItem): ReactElement {
  const tone = danger ? 'accentStrong' : 'text'
  return (
    <Tappable row onPress={onPress} style={styles.row}>
      <Glyph name={icon} size={18} tone={tone} />
      <View style={styles.words}>
        <Type look="strong" tone={tone} numberOfLines={2}>
          {label}
        </Type>
        {detail && (
          <Type look="small" tone="textSoft" numberOfLines={2}>
            {detail}
          </Type>
        )}
      </View>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: space.gutter,
    paddingVertical: space.small,
  },
  words: { flex: 1 },
})
