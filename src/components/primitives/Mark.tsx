// The app's mark.
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { MARK_GRID, MARK_SHAPES, MARK_TILE } from '@/tokens/mark'

export function Mark({ size }: { size: number }): ReactElement {
  const unit = size / MARK_GRID
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {[MARK_TILE, ...MARK_SHAPES].map(({ x, y, width, height, corner, color }, index) => (
        <View
          key={index}
          style={{
            position: 'absolute',
            left: x * unit,
            top: y * unit,
            width: width * unit,
            height: height * unit,
            borderRadius: corner * unit,
            backgroundColor: color,
          }}
        />
      ))}
    </View>
  )
}
