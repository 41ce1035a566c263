// A button with words.
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { radius, size, space, usePalette } from '@/tokens/theme'
import { Glyph, type GlyphName } from './Glyph'
import { Tappable, type TappableProps } from './Tappable'
import { Type } from './Type'

interface Props extends Omit<TappableProps, 'children'> {
  label: string
  icon?: GlyphName
  kind?: 'filled' | 'outline' | 'danger'
  tall?: boolean
}

export function Action({
  label,
  icon,
  kind = 'outline',
  tall,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette()
  const tone = ({ filled: 'onAccent', outline: 'text', danger: 'accentStrong' } as const)[kind]
  const surface = {
    filled: { backgroundColor: palette.accentStrong, borderColor: palette.accentStrong },
    outline: { backgroundColor: palette.raised, borderColor: palette.lineStrong },
    danger: { backgroundColor: palette.accentTint, borderColor: palette.accentLine },
  }[kind]
  return (
    <Tappable {...rest} style={[styles.box, surface, tall && styles.tall, style]}>
      {icon && <Glyph name={icon} size={18} tone={tone} />}
      <Type look="strong" tone={tone} style={styles.label}>
        {label}
      </Type>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.target,
    paddingHorizontal: space.gutter,
    paddingVertical: space.tight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    borderRadius: radius.box,
    borderWidth: 1,
  },
  tall: { minHeight: size.button },
  label: { flexShrink: 1, textAlign: 'center' },
})
