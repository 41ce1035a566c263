// Text in one of the theme's styles and colours.
import { createContext, useContext, type ReactElement, type ReactNode } from 'react'
import { Text, type TextProps } from 'react-native'
import { typeStyles, usePalette, type Palette } from '@/tokens/theme'

const MOST_SCALE_IN_BARS = 1.3
const MostScale = createContext<number | undefined>(undefined)

/** For bars that share a screen and cannot scroll: their words grow only a little with the system's. */
export function BarText({ children }: { children: ReactNode }): ReactElement {
  return <MostScale value={MOST_SCALE_IN_BARS}>{children}</MostScale>
}

interface Props extends TextProps {
  look?: keyof typeof typeStyles
  tone?: keyof Palette
}

export function Type({ look = 'plain', tone = 'text', style, ...rest }: Props): ReactElement {
  const palette = usePalette()
  const mostScale = useContext(MostScale)
  return (
    <Text
      maxFontSizeMultiplier={mostScale}
      {...rest}
      style={[typeStyles[look], { color: palette[tone] }, style]}
    />
  )
}
