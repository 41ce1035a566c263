// A round button that shows only an icon.
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { radius, size, usePalette } from '@/tokens/theme'
import { Glyph, type GlyphName } from './Glyph'
import { Tappable, type TappableProps } from './Tappable'

interface Props extends Omit<TappableProps, 'children'> {
  /** Read by screen readers. */
  label: string
  icon: GlyphName
  active?: boolean
}

export function GlyphAction({ label, icon, active, style, ...rest }: Props): ReactElement {
  const palette = usePalette()
  const lit = {
    backgroundColor: palette.accentTint,
    borderColor: palette.accentLine,
    borderWidth: 1,
  }
  return (
    <Tappable aria-label={label} {...rest} style={[styles.disc, active && lit, style]}>
      <Glyph name={icon} tone={active ? 'accentStrong' : 'text'} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  disc: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
})
