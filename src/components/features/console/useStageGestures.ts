// The gestures that work over any slide, a live page included: hold, pinch and two-finger tap.
import { useEffect, useRef } from 'react'
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
  type ComposedGesture,
  type GestureTouchEvent,
  type PinchGesture,
  type TapGesture,
} from 'react-native-gesture-handler'
import { framePoint, pinchView, type ViewZoom } from '@/lib/input/touch'
import { pageTouches } from '@/platform/page-input'
import { dispatch } from '@/stores/show'
import { space } from '@/tokens/theme'
import type { Point, Rect, Size } from '@/types/geometry'

const HOLD_MS = 400

interface Options {
  area: Size
  /** Where the frame is drawn in the area. */
  frame: Rect
  view: ViewZoom
  /** A tool takes every drag, however slowly it starts. */
  toolInHand: boolean
  onView: (view: ViewZoom) => void
  onTwoFingerTap: () => void
}

/** What a one-finger gesture inside the stage needs, to give way to a second finger. */
export interface TwoFingers {
  gestures: (PinchGesture | TapGesture)[]
  wereDown(): boolean
}

export function pointLaser(finger: Point, frame: Rect): void {
  dispatch({ action: 'point', ...framePoint(finger, frame) })
}

export const liftLaser = (): void => dispatch({ action: 'pointEnd' })

export function useStageGestures(options: Options): [ComposedGesture, TwoFingers] {
  const { area, frame, view, toolInHand, onView, onTwoFingerTap } = options
  const pinchStart = useRef<{ view: ViewZoom; from: Point }>(null)
  const fingers = useRef(0)
  useEffect(() => pageTouches.share(), [])

  const hold = usePanGesture({
    disableReanimated: true,
    enabled: !toolInHand,
    activateAfterLongPress: HOLD_MS,
    maxPointers: 1,
    onActivate(finger) {
      pageTouches.takeOver()
      pointLaser(finger, frame)
    },
    onUpdate: (finger) => pointLaser(finger, frame),
    onDeactivate: liftLaser,
  })

  const pinch = usePinchGesture({
    disableReanimated: true,
    onTouchesDown: (event: GestureTouchEvent) => void (fingers.current = event.numberOfTouches),
    onActivate({ focalX, focalY }) {
      pinchStart.current = { view, from: { x: focalX, y: focalY } }
    },
    onUpdate({ focalX, focalY, scale, numberOfPointers }) {
      // The focus jumps to the last finger as the other lifts.
      if (!pinchStart.current || numberOfPointers < 2) return
      const { view: start, from } = pinchStart.current
      onView(pinchView(start, { from, to: { x: focalX, y: focalY }, scale }, area))
    },
  })

  const twoFingerTap = useTapGesture({
    disableReanimated: true,
    minPointers: 2,
    maxDistance: space.large,
    maxDelay: 0,
    onActivate: onTwoFingerTap,
  })

  return [
    useCompetingGestures(hold, pinch, twoFingerTap),
    { gestures: [pinch, twoFingerTap], wereDown: () => fingers.current > 1 },
  ]
}
