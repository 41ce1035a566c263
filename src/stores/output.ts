// The app's external display, and the state that the output host draws in it.
import { create } from 'zustand'
import { displayWindow } from '@/platform/output-display'
import type { DisplayInfo } from '@/platform/output-display/types'
import type { SlideState } from '@/types/stage'
import { createOutputDisplay } from './output-display'

interface Output {
  /** Null unless a display is plugged in and held. */
  display: DisplayInfo | null
  slideState: SlideState | null
}

/** Where a display is plugged in and not opened, it shows this screen whenever it is not held. */
export const SYSTEM_MIRRORS = displayWindow.open === null

export const useOutput = create<Output>(() => ({ display: null, slideState: null }))

displayWindow.subscribe(() => useOutput.setState({ display: displayWindow.current() }))

export const outputDisplay = createOutputDisplay(displayWindow, (slideState) =>
  useOutput.setState({ slideState }),
)
