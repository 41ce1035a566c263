// A part of the stage where a tap or a swipe belongs to the show and not to a page.
import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler'
import { placed } from '@/lib/console/layout'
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
    onDeactivate({ translationX, translationY, velocityX, canceled }) {
      const turn = swipeTurn({ x: translationX, y: translationY }, velocityX)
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
