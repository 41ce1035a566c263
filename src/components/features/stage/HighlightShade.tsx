// Dims all of a slide that is outside its highlight.
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { SlidePlacement } from '@/lib/geometry/placement'
import { clamp, relativeTo } from '@/lib/geometry/rect'
import { output } from '@/tokens/theme'
import type { Size } from '@/types/geometry'
import type { Highlight } from '@/types/stage'

interface Props {
  highlight: Highlight
  placement: SlidePlacement
  /** Of the placement's window, which this fills. */
  size: Size
}

// One view whose borders are the shade, since four views would show seams where they meet.
export function HighlightShade({ highlight, placement, size }: Props): ReactElement {
  const { x, y, w, h } = relativeTo(highlight.rect, placement.visible)
  const borders = {
    borderLeftWidth: clamp(x, 0, 1) * size.width,
    borderRightWidth: clamp(1 - x - w, 0, 1) * size.width,
    borderTopWidth: clamp(y, 0, 1) * size.height,
    borderBottomWidth: clamp(1 - y - h, 0, 1) * size.height,
  }
  return <View style={[styles.shade, borders, { opacity: highlight.dimOpacity }]} />
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', inset: 0, borderColor: output.black, pointerEvents: 'none' },
})
