// A dialog that rises from the bottom edge. Mount it to open it, and unmount it in `onClose`.
import {
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { Animated, Easing, Platform, Pressable, StyleSheet, type HostInstance } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { dialogs } from '@/platform/dialog'
import { motion, size, space, usePalette } from '@/tokens/theme'
import { Layer, useIsOnTop } from './Layer'
import { SheetPanel } from './SheetPanel'

/** Slides the sheet away, calls its `onClose`, and then `act`. */
export type CloseSheet = (act?: () => void) => void

export interface SheetProps {
  title: string
  message?: string
  /** The sheet has gone, whether by a choice or not. */
  onClose: () => void
  /** It went by Esc, Android's back, a pull or a tap outside. Called after `onClose`. */
  onDismiss?: () => void
  /** A tap outside does nothing, so that a slip loses no typed text. */
  guarded?: boolean
  children: ReactNode | ((close: CloseSheet) => ReactNode)
}

export function Sheet(props: SheetProps): ReactElement {
  const { title, message, onClose, onDismiss, guarded, children } = props
  const id = useId()
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  const onTop = useIsOnTop(id)
  const duration = useReducedMotion() ? 0 : motion.sheetMs
  const [shown] = useState(() => new Animated.Value(0))
  const [panel, setPanel] = useState<HostInstance | null>(null)
  const [leaving, setLeaving] = useState<{ act?: () => void }>()

  const close: CloseSheet = (act) => setLeaving((first) => first ?? { act })
  const dismiss = useEffectEvent(() => close(onDismiss))
  const finish = useEffectEvent(() => {
    onClose()
    leaving?.act?.()
  })

  useEffect(() => {
    const slide = Animated.timing(shown, {
      toValue: leaving ? 0 : 1,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    })
    slide.start(({ finished }) => finished && leaving && finish())
    return () => slide.stop()
  }, [shown, leaving, duration])

  useEffect(() => (panel && onTop ? dialogs.hold(panel, dismiss) : undefined), [panel, onTop])

  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [space.page, 0] })
  return (
    <Layer id={id}>
      <Animated.View style={[styles.fill, { opacity: shown, backgroundColor: palette.scrim }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={guarded}
          onPress={() => close(onDismiss)}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.dock, { marginTop: insets.top + space.large }]}
        >
          <Animated.View style={[styles.slider, { transform: [{ translateY }] }]}>
            <SheetPanel
              ref={setPanel}
              title={title}
              message={message}
              onDismiss={() => close(onDismiss)}
            >
              {typeof children === 'function' ? children(close) : children}
            </SheetPanel>
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Layer>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  dock: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  slider: { width: '100%', maxWidth: size.sheet, flexShrink: 1 },
})
