// A Feather icon. It is decoration: the control around it carries the label.
import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather'
import type { ReactElement } from 'react'
import { usePalette, type Palette } from '@/tokens/theme'

export type GlyphName = FeatherIconName

interface Props {
  name: GlyphName
  size?: number
  tone?: keyof Palette
}

export function Glyph({ name, size = 20, tone = 'text' }: Props): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={usePalette()[tone]} />
}
