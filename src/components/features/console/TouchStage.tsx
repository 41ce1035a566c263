// The slide that the presenter touches. It is mounted once for the whole show, whatever the mode
// or the orientation, because a web view that moves in the tree loads its page again.
import { useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View, type PointerEvent } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { ShowStage } from '@/components/features/stage/ShowStage'
import { GlyphAction } from '@/components/primitives/GlyphAction'
import { frameSize } from '@/lib/geometry/frame'
import { placed } from '@/lib/geometry/rect'
import { frameInArea, framePoint, tapTurn, turningZones, UNZOOMED } from '@/lib/input/touch'
import { currentId, currentPageId, linkAt, showAspect, showMode } from '@/lib/show/selectors'
import type { Show } from '@/lib/show/types'
import { onMouseMove, toggleTools, useConsole } from '@/stores/console'
import { dispatch } from '@/stores/show'
import { output, space, usePalette } from '@/tokens/theme'
import type { Point, Rect } from '@/types/geometry'
import { HighlightSurface, LaserSurface } from './ToolSurface'
import { TurningZone } from './TurningZone'
import { useStageGestures } from './useStageGestures'

interface Props {
  show: Show
  box: Rect
}

export function TouchStage({ show, box }: Props): ReactElement {
  const palette = usePalette()
  const single = showMode(show) === 'single'
  const drawing = useConsole((state) => state.drawing)
  const area = useMemo(() => ({ width: box.w, height: box.h }), [box.w, box.h])

  // The presenter's zoom is of one slide in one layout.
  const subject = `${currentId(show)} ${box.w} ${box.h}`
  const [zoom, setZoom] = useState({ subject, view: UNZOOMED })
  if (zoom.subject !== subject) setZoom({ subject, view: UNZOOMED })
  const { view } = zoom
  const frame = frameInArea(area, frameSize(area, showAspect(show)), view)

  const toolInHand = show.laserOn || drawing
  const [gesture, twoFingers] = useStageGestures({
    ...{ area, frame, view, toolInHand },
    onView: (next) => setZoom({ subject, view: next }),
    onTwoFingerTap: toggleTools,
  })

  const inSight = !(single && show.blank)
  const frameIsTaken = toolInHand || (currentPageId(show) !== null && !show.failed && inSight)
  const whole = { ...box, x: 0, y: 0 }
  const zones = !frameIsTaken ? [whole] : single ? turningZones(area, frame) : []

  function onTap(finger: Point): void {
    const point = framePoint(finger, frame)
    const turn = single && tapTurn(finger.x, area)
    if (inSight && !toolInHand && linkAt(show, point)) dispatch({ action: 'click', ...point })
    else if (turn) dispatch({ action: turn })
  }

  // Only the zones call up the bar: over a page the mouse is busy with the page.
  function onPointerMove({ nativeEvent }: PointerEvent): void {
    if (single && nativeEvent.pointerType === 'mouse' && nativeEvent.buttons === 0) onMouseMove()
  }

  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }]
  return (
    <View testID="touch-stage" style={[placed(box), styles.box]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View collapsable={false} style={[styles.zoomed, area, { transform }]}>
            <ShowStage show={show} view="phone" size={area} pinch={Math.ceil(view.scale)} />
          </View>
          {show.laserOn && <LaserSurface frame={frame} twoFingers={twoFingers} />}
          {drawing && <HighlightSurface frame={frame} twoFingers={twoFingers} show={show} />}
          {zones.map((zone, index) => (
            <TurningZone
              key={index}
              {...{ zone, twoFingers, onTap, onPointerMove }}
              onSwipe={(turn) => dispatch({ action: turn })}
            />
          ))}
        </View>
      </GestureDetector>
      {view.scale > 1 && !single && (
        <GlyphAction
          label="Zoom out"
          icon="zoom-out"
          onPress={() => setZoom({ subject, view: UNZOOMED })}
          style={[styles.zoomOut, { backgroundColor: palette.scrim }]}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden', backgroundColor: output.black },
  zoomed: { transformOrigin: '0% 0%' },
  zoomOut: { position: 'absolute', top: space.tight, right: space.tight },
})
