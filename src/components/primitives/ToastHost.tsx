// Shows the current toast at the top edge, clear of the keyboard and the main buttons.
import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { dismissToast, useToast } from '@/stores/toasts'
import { PaletteContext, palettes, radius, size, space } from '@/tokens/theme'
import { Glyph } from './Glyph'
import { GlyphAction } from './GlyphAction'
import { Type } from './Type'

const SHOWN_MS = { info: 4000, error: 12_000 }

export function ToastHost(): ReactElement | null {
  const toast = useToast((state) =>
    state.errorsHeld && state.toast?.tone !== 'info' ? null : (state.toast ?? state.warning),
  )
  const insets = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.text)
    if (toast === useToast.getState().warning) return
    const timer = setTimeout(dismissToast, SHOWN_MS[toast.tone])
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  const failed = toast.tone !== 'info'
  return (
    <PaletteContext value={palettes.ink}>
      <View style={[styles.dock, { top: insets.top + size.target + space.gutter }]}>
        <View style={styles.toast}>
          <Glyph
            name={failed ? 'alert-circle' : 'info'}
            size={18}
            tone={failed ? 'accent' : 'text'}
          />
          <Type role={failed ? 'alert' : 'status'} style={styles.text}>
            {toast.text}
          </Type>
          <GlyphAction label="Dismiss" icon="x" onPress={dismissToast} />
        </View>
      </View>
    </PaletteContext>
  )
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: size.sheet,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingStart: space.medium,
    borderWidth: 1,
    borderRadius: radius.box,
    borderColor: palettes.ink.lineStrong,
    backgroundColor: palettes.ink.raised,
  },
  text: { flexShrink: 1, paddingVertical: space.medium },
})
