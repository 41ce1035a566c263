// A control of the show, with an icon and a word. One that is a switch lights up while it is on.
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Glyph, type GlyphName } from '@/components/primitives/Glyph'
import { Tappable, type TappableProps } from '@/components/primitives/Tappable'
import { Type } from '@/components/primitives/Type'
import { radius, size, space, usePalette } from '@/tokens/theme'

interface Props extends Omit<TappableProps, 'children'> {
  label: string
  icon: GlyphName
  on?: boolean
  /** The word is under the icon, and the button shares its row with the others. */
  tile?: boolean
}

export function ToolButton({ label, icon, on, tile, style, ...rest }: Props): ReactElement {
  const palette = usePalette()
  const tone = on ? 'accentStrong' : 'text'
  const surface = on
    ? { backgroundColor: palette.accentTint, borderColor: palette.accent }
    : { backgroundColor: palette.raised, borderColor: palette.line }
  return (
    <Tappable
      aria-label={label}
      {...(on !== undefined && { 'aria-pressed': on, accessibilityState: { selected: on } })}
      {...rest}
      style={[styles.button, tile ? styles.tile : styles.chip, surface, style]}
    >
      <Glyph name={icon} size={tile ? 20 : 16} tone={tone} />
      <Type look={tile ? 'small' : 'strong'} tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Type>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.box,
  },
  tile: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.hair },
  chip: {
    flexDirection: 'row',
    gap: space.small,
    maxWidth: size.chip,
    paddingHorizontal: space.medium,
  },
  label: { flexShrink: 1 },
})
