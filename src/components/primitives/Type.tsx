// Text in one of the theme's styles and colours.
import type { ReactElement } from 'react'
import { Text, type TextProps } from 'react-native'
import { typeStyles, usePalette, type Palette } from '@/tokens/theme'

interface Props extends TextProps {
  look?: keyof typeof typeStyles
  tone?: keyof Palette
}

export function Type({ look = 'plain', tone = 'text', style, ...rest }: Props): ReactElement {
  const palette = usePalette()
  return <Text {...rest} style={[typeStyles[look], { color: palette[tone] }, style]} />
}
