// Shows what a keyboard, a clicker or the gesture controller would do in a show.
import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Type } from '@/components/primitives/Type'
import { useGestureController } from '@/hooks/useGestureController'
import { bindingFor, keyName, SHOW_KEYS } from '@/lib/input/keys'
import type { ShowAction } from '@/lib/show/types'
import { keys } from '@/platform/keys'
import { stopController } from '@/stores/controller'
import { radius, space, usePalette } from '@/tokens/theme'
import type { Point } from '@/types/geometry'

const percent = (fraction: number): `${number}%` => `${Math.round(fraction * 100)}%`

/** It takes the keys for as long as it is mounted. */
export function TestPad(): ReactElement {
  const palette = usePalette()
  const [last, setLast] = useState('Press a key or a button of your clicker')
  const [dot, setDot] = useState<Point | null>(null)
  const [zoom, setZoom] = useState(1)

  useEffect(
    () =>
      keys.capture(SHOW_KEYS, ({ key }) => {
        const binding = bindingFor(key)
        setLast(`${keyName(key)}: ${binding?.title}`)
        if (binding?.action === 'close') stopController()
      }),
    [],
  )

  function onAction(event: ShowAction): void {
    if (event.action === 'point') setDot(event)
    if (event.action === 'pointEnd') setDot(null)
    if (event.action === 'click') setLast(`Click at ${percent(event.x)}, ${percent(event.y)}`)
    if (event.action === 'zoom') {
      setZoom(event.scale)
      setLast(`Zoom ${event.scale.toFixed(1)}×`)
    }
  }
  useGestureController(onAction, () => zoom)

  return (
    <View testID="test-pad" style={styles.pad}>
      <Type role="status" tone="textSoft" style={styles.words}>
        {last}
      </Type>
      {dot && (
        <View
          testID="test-dot"
          style={[
            styles.dot,
            { left: percent(dot.x), top: percent(dot.y), backgroundColor: palette.accent },
            { transform: [{ scale: zoom }] },
          ]}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  pad: {
    padding: space.medium,
    minHeight: 3 * space.page,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  words: { textAlign: 'center' },
  dot: {
    position: 'absolute',
    width: space.gutter,
    height: space.gutter,
    margin: -space.small,
    borderRadius: radius.round,
  },
})
