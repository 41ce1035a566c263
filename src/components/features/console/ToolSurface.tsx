// Covers the stage while the laser or the highlight is in hand, and takes every drag for it.
import { useRef, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  useHoverGesture,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler'
import { nest } from '@/lib/geometry/rect'
import { spanRect } from '@/lib/input/rect-edit'
import { framePoint } from '@/lib/input/touch'
import { currentPlacement } from '@/lib/show/selectors'
import type { Show } from '@/lib/show/types'
import { stopDrawing } from '@/stores/console'
import { dispatch } from '@/stores/show'
import { space } from '@/tokens/theme'
import type { Point, Rect } from '@/types/geometry'
import { liftLaser, pointLaser, type TwoFingers } from './useStageGestures'

interface Props {
  /** Where the frame is drawn in the stage's area. */
  frame: Rect
  twoFingers: TwoFingers
}

export function LaserSurface({ frame, twoFingers }: Props): ReactElement {
  const point = (at: Point): void => pointLaser(at, frame)
  const drag = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    simultaneousWith: twoFingers.gestures,
    onBegin: point,
    onUpdate: point,
    onFinalize: liftLaser,
  })
  const hover = useHoverGesture({
    disableReanimated: true,
    simultaneousWith: twoFingers.gestures,
    onUpdate: point,
    onFinalize: liftLaser,
  })
  const gesture = useSimultaneousGestures(drag, hover)
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  )
}

export function HighlightSurface({
  frame,
  twoFingers,
  show,
}: Props & { show: Show }): ReactElement {
  const from = useRef<Point>(null)
  const { window, visible } = currentPlacement(show)
  // The least size is of what shows, since under a crop 5% of the slide can fill the screen.
  const inWindow = (finger: Point): Point => framePoint(framePoint(finger, frame), window)

  function draw(finger: Point): void {
    if (!from.current) return
    dispatch({
      action: 'highlight',
      rect: nest(spanRect(from.current, inWindow(finger), null), visible),
    })
  }

  const drag = usePanGesture({
    disableReanimated: true,
    minDistance: space.small,
    maxPointers: 1,
    simultaneousWith: twoFingers.gestures,
    onBegin: (finger) => void (from.current = inWindow(finger)),
    onActivate: draw,
    onUpdate: draw,
    onDeactivate: stopDrawing,
  })
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  )
}
