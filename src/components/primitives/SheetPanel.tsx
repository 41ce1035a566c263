// The surface of a sheet: a grabber to pull it down by, a title, and content that scrolls.
import { useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react'
import {
  ScrollView,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type HostInstance,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { radius, size, space, usePalette } from '@/tokens/theme'
import { Type } from './Type'

interface Props {
  ref: Ref<HostInstance>
  title: string
  message?: string
  onDismiss: () => void
  children: ReactNode
}

export function SheetPanel({ ref, title, message, onDismiss, children }: Props): ReactElement {
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  const grabbedAt = useRef(0)
  const [pull, setPull] = useState(0)

  const follow = (event: GestureResponderEvent): void =>
    setPull(Math.max(0, event.nativeEvent.pageY - grabbedAt.current))
  const surface = {
    backgroundColor: palette.canvas,
    paddingBottom: insets.bottom,
    transform: [{ translateY: pull }],
  }
  return (
    <View
      ref={ref}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      onAccessibilityEscape={onDismiss}
      style={[styles.panel, surface]}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderGrant={(event) => void (grabbedAt.current = event.nativeEvent.pageY)}
        onResponderMove={follow}
        onResponderRelease={() => (pull > space.page ? onDismiss() : setPull(0))}
        onResponderTerminate={() => setPull(0)}
        style={styles.handle}
      >
        <View style={[styles.grabber, { backgroundColor: palette.lineStrong }]} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Type role="heading" look="subtitle" numberOfLines={3}>
          {title}
        </Type>
        {message && <Type tone="textSoft">{message}</Type>}
        {children}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.box,
    borderTopRightRadius: radius.box,
    outlineWidth: 0,
  },
  handle: {
    alignItems: 'center',
    paddingTop: space.small,
    paddingBottom: space.gutter,
    userSelect: 'none',
  },
  grabber: { width: size.iconTile, height: space.tight, borderRadius: radius.round },
  content: { padding: space.gutter, paddingTop: 0, gap: space.medium },
})
