// The external display on a phone: the native module lends a window, and a portal draws in it.
import { nativeOutputDisplay, OutputPortal } from '@modules/podium'
import { useSyncExternalStore, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { DisplayInfo, DisplayWindow } from './types'

/** The screen that held the display, with its notes, takes a moment to slide away. */
const LEAVING_MS = 700

let display: DisplayInfo | null = null
let held = false
let leaving: ReturnType<typeof setTimeout> | undefined
const listeners = new Set<() => void>()

function setDisplay(next: DisplayInfo | null): void {
  // The systems also announce changes of brightness and refresh rate.
  if (JSON.stringify(next) === JSON.stringify(display)) return
  display = next
  for (const listener of [...listeners]) listener()
}

nativeOutputDisplay.addListener('onOutputChange', ({ output }) => {
  if (!held || !output) return setDisplay(null)
  const { width, height, pixelRatio } = output
  setDisplay({ size: { width, height }, pixelRatio })
})

function hold(): void {
  held = true
  clearTimeout(leaving)
  void nativeOutputDisplay.setHeld(true)
}

function release(): void {
  clearTimeout(leaving)
  leaving = setTimeout(() => {
    held = false
    void nativeOutputDisplay.setHeld(false)
    setDisplay(null)
  }, LEAVING_MS)
}

const current = (): DisplayInfo | null => display

function subscribe(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

// Layout knows only the phone's screen, so the child is given the display's size.
function Portal({ children }: { children: ReactElement }): ReactElement {
  const size = useSyncExternalStore(subscribe, current)?.size
  return (
    <OutputPortal style={styles.portal} pointerEvents="none" aria-hidden>
      <View collapsable={false} style={[styles.child, size]}>
        {children}
      </View>
    </OutputPortal>
  )
}

const styles = StyleSheet.create({
  portal: { position: 'absolute', width: 0, height: 0, direction: 'ltr' },
  child: { position: 'absolute', left: 0, top: 0, overflow: 'hidden' },
})

export const displayWindow: DisplayWindow = {
  current,
  subscribe,
  hold,
  release,
  open: null,
  Portal,
}
