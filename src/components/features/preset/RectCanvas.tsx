// Lies over a slide, and lets a rectangle be drawn, moved and resized on it.
import { useRef, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { nest, placed } from '@/lib/geometry/rect'
import { CORNERS, dragRect, type Lock } from '@/lib/input/rect-edit'
import { framePoint } from '@/lib/input/touch'
import { output, radius, size, space, usePalette } from '@/tokens/theme'
import type { Point, Rect } from '@/types/geometry'

interface Props {
  /** Where the whole slide is in this view, in points. */
  content: Rect
  rect: Rect | null
  lock: Lock
  onChange: (rect: Rect) => void
}

const HANDLE = space.gutter

export function RectCanvas({ content, rect, lock, onChange }: Props): ReactElement {
  const palette = usePalette()
  const start = useRef<{ rect: Rect | null; from: Point }>(null)
  const reach = { x: size.target / 2 / content.w, y: size.target / 2 / content.h }

  function follow(finger: Point): void {
    if (!start.current) return
    const drag = { from: start.current.from, to: framePoint(finger, content), reach }
    onChange(dragRect(start.current.rect, drag, lock))
  }

  const drag = usePanGesture({
    disableReanimated: true,
    minDistance: space.hair,
    maxPointers: 1,
    onBegin: (finger) => void (start.current = { rect, from: framePoint(finger, content) }),
    onActivate: follow,
    onUpdate: follow,
  })

  return (
    <GestureDetector gesture={drag}>
      <View testID="rect-canvas" collapsable={false} style={StyleSheet.absoluteFill}>
        {rect && (
          <View
            style={[styles.outline, placed(nest(rect, content)), { borderColor: palette.accent }]}
          >
            {CORNERS.map(({ x, y }) => (
              <View
                key={`${x}${y}`}
                style={[
                  styles.handle,
                  { left: `${x * 100}%`, top: `${y * 100}%`, backgroundColor: palette.accent },
                ]}
              />
            ))}
          </View>
        )}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  outline: { borderWidth: space.hair, pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    margin: -HANDLE / 2,
    borderWidth: space.hair,
    borderRadius: radius.round,
    borderColor: output.page,
  },
})
