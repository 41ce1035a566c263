// The Projector Preview: what the audience sees, in a window that can be dragged and folded away.
import { useEffect, useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { ShowStage } from '@/components/features/stage/ShowStage'
import { Glyph } from '@/components/primitives/Glyph'
import { Tappable } from '@/components/primitives/Tappable'
import { Type } from '@/components/primitives/Type'
import { CAPTION } from '@/lib/console/layout'
import type { Show } from '@/lib/show/types'
import { dialogs } from '@/platform/dialog'
import { radius, size, space, usePalette } from '@/tokens/theme'
import type { Point, Rect } from '@/types/geometry'

interface Props {
  show: Show
  /** Its size when open, and where it starts. */
  home: Rect
  /** It cannot be dragged out of here. */
  bounds: Rect
  startsCollapsed: boolean
}

export function FloatingPreview({ show, home, bounds, startsCollapsed }: Props): ReactElement {
  const palette = usePalette()
  const [chosen, setChosen] = useState<boolean>()
  const collapsed = chosen ?? startsCollapsed
  const stage = useMemo(() => ({ width: home.w, height: home.h - CAPTION }), [home.w, home.h])
  const [width, height] = collapsed ? [size.target, size.target] : [home.w, home.h]
  // It folds into its top right corner, so the button stays under the finger.
  const start = { x: home.x + home.w - width, y: home.y }
  const least = { x: bounds.x - start.x, y: bounds.y - start.y }
  const most = { x: least.x + bounds.w - width, y: least.y + bounds.h - height }

  const moved = useSharedValue({ x: 0, y: 0 })
  // A browser ends a drag that began on the button with a click, which is no press.
  const dragged = useSharedValue(false)
  useEffect(() => moved.set({ x: 0, y: 0 }), [moved, home.x, home.y])

  function inBounds({ x, y }: Point): Point {
    'worklet'
    return { x: clamp(x, least.x, most.x), y: clamp(y, least.y, most.y) }
  }

  const drag = usePanGesture({
    minDistance: space.small,
    onUpdate({ changeX, changeY }) {
      'worklet'
      const { x, y } = inBounds(moved.get())
      moved.set(inBounds({ x: x + changeX, y: y + changeY }))
    },
    onBegin() {
      'worklet'
      dragged.set(false)
    },
    onActivate() {
      'worklet'
      dragged.set(true)
    },
  })
  const position = useAnimatedStyle(() => {
    const { x, y } = inBounds(moved.get())
    return { transform: [{ translateX: x }, { translateY: y }] }
  })

  return (
    <Animated.View
      testID="projector-preview"
      role="group"
      aria-label="Projector Preview"
      style={[styles.window, { left: start.x, top: start.y, width, height }, position]}
    >
      <GestureDetector gesture={drag}>
        <View
          collapsable={false}
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.panel }]}
        >
          {!collapsed && (
            <>
              <View style={styles.caption}>
                <Type look="label" tone="textSoft">
                  Projector
                </Type>
              </View>
              <View {...dialogs.unreachable}>
                <ShowStage show={show} view="preview" size={stage} />
              </View>
            </>
          )}
          <View style={[styles.edge, { borderColor: palette.lineStrong }]} />
          <Tappable
            aria-label={collapsed ? 'Show Projector Preview' : 'Collapse Projector Preview'}
            aria-expanded={!collapsed}
            onPress={() => (dragged.get() ? dragged.set(false) : setChosen(!collapsed))}
            style={[styles.button, !collapsed && styles.inCaption]}
          >
            <Glyph name={collapsed ? 'monitor' : 'minimize-2'} size={collapsed ? 20 : 14} />
          </Tappable>
        </View>
      </GestureDetector>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  window: { position: 'absolute', borderRadius: radius.box, overflow: 'hidden' },
  edge: { ...StyleSheet.absoluteFill, borderWidth: 1, borderRadius: radius.box },
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inCaption: { paddingBottom: size.target - CAPTION, paddingLeft: space.gutter },
  caption: { height: CAPTION, justifyContent: 'center', paddingLeft: space.small },
})
