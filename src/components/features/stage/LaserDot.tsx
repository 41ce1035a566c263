// The laser: red in a white ring in a dark ring, so that it shows on any ground, red included.
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { laserPoint } from '@/stores/laser'
import { output, radius } from '@/tokens/theme'
import type { Size } from '@/types/geometry'

const SHARE_OF_HEIGHT = 0.032
const SMALLEST = 8

export const LaserDot = memo(function LaserDot({ frame }: { frame: Size }): ReactElement {
  const { width, height } = frame
  const side = Math.max(SMALLEST, height * SHARE_OF_HEIGHT)
  const position = useAnimatedStyle(() => {
    const point = laserPoint.get()
    return {
      opacity: point ? 1 : 0,
      transform: [
        { translateX: (point?.x ?? 0) * width - side / 2 },
        { translateY: (point?.y ?? 0) * height - side / 2 },
      ],
    }
  })
  return (
    <Animated.View
      testID="laser"
      style={[styles.rim, { width: side, height: side, padding: side / 16 }, position]}
    >
      <View style={[styles.dot, { borderWidth: side / 9 }]} />
    </Animated.View>
  )
})

const styles = StyleSheet.create({
  rim: {
    position: 'absolute',
    left: 0,
    top: 0,
    zIndex: 2,
    borderRadius: radius.round,
    backgroundColor: output.black,
    pointerEvents: 'none',
  },
  dot: {
    flex: 1,
    borderRadius: radius.round,
    borderColor: output.page,
    backgroundColor: output.laser,
  },
})
