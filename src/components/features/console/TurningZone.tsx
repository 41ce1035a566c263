// A part of the stage where a tap or a swipe belongs to the show and not to a page.
import { useRef, type ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler'
import { placed } from '@/lib/geometry/rect'
import { swipeTurn, type Turn } from '@/lib/input/touch'
import { space } from '@/tokens/theme'
import type { Point, Rect } from '@/types/geometry'
import type { TwoFingers } from './useStageGestures'

interface Props extends Pick<ViewProps, 'onPointerMove'> {
  zone: Rect
  twoFingers: TwoFingers
  /** The point is in the stage's area, as `zone` is. */
  onTap: (point: Point) => void
  onSwipe: (turn: Turn) => void
}

export function TurningZone({ zone, twoFingers, onTap, onSwipe, ...view }: Props): ReactElement {
  const from = useRef<Point>({ x: 0, y: 0 })
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: space.medium,
    simultaneousWith: twoFingers.gestures,
    onActivate({ x, y }) {
      if (!twoFingers.wereDown()) onTap({ x: zone.x + x, y: zone.y + y })
    },
  })
  const swipe = usePanGesture({
    disableReanimated: true,
    maxPointers: 1,
    activeOffsetX: [-space.medium, space.medium],
    simultaneousWith: twoFingers.gestures,
    // The library's own translation leaves out the way to activation, which may be most of a flick.
    onBegin: ({ x, y }) => void (from.current = { x, y }),
    onDeactivate({ x, y, velocityX, canceled }) {
      const turn = swipeTurn({ x: x - from.current.x, y: y - from.current.y }, velocityX)
      if (turn && !canceled && !twoFingers.wereDown()) onSwipe(turn)
    },
  })
  const gesture = useCompetingGestures(tap, swipe)

  return (
    <View {...view} style={placed(zone)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </View>
  )
}
