// The base of every control: it shrinks while pressed and fades when disabled.
import { useState, type ReactElement } from 'react'
import {
  Animated,
  Easing,
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { motion } from '@/tokens/theme'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
  /** A row shrinks less than a button. */
  row?: boolean
}

export function Tappable({
  style,
  row,
  onPressIn,
  onPressOut,
  ...rest
}: TappableProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1))
  const [pressed, setPressed] = useState(false)
  const still = useReducedMotion()

  function press(down: boolean): void {
    if (still) return setPressed(down)
    Animated.timing(scale, {
      toValue: down ? (row ? motion.rowPressScale : motion.pressScale) : 1,
      duration: motion.pressMs,
      easing: Easing.out(Easing.quad),
      useNativeDriver: Platform.OS !== 'web',
    }).start()
  }

  // The desktop presses only buttons on Space, though it is the usual key for a switch or a choice.
  const pressOnSpace: PressableProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ' || rest.disabled) return
    event.preventDefault()
    rest.onPress?.(event as unknown as GestureResponderEvent)
  }

  return (
    <AnimatedPressable
      role="button"
      onKeyDown={rest.role && rest.role !== 'button' ? pressOnSpace : undefined}
      {...rest}
      onPressIn={(event) => {
        press(true)
        onPressIn?.(event)
      }}
      onPressOut={(event) => {
        press(false)
        onPressOut?.(event)
      }}
      style={[style, { transform: [{ scale }], opacity: rest.disabled ? 0.38 : pressed ? 0.7 : 1 }]}
    />
  )
}
