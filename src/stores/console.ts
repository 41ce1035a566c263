// What the presenter has open on their own screen during a show. None of it reaches the output.
import { create } from 'zustand'
import { currentId, showMode } from '@/lib/show/selectors'
import { dispatch, useShow } from './show'

export type Panel = 'tools' | 'slides' | 'timer' | 'end' | 'keypad'

interface ConsoleState {
  panel: Panel | null
  /** A key opened the panel, so the keys that follow are meant for its field. */
  byKey: boolean
  /** The next drag on the slide draws a highlight. */
  drawing: boolean
  /** The page gets every key but those that work in a text field, as a map or a player needs. */
  keysToPage: boolean
  /** A single screen shows its bar of buttons and hints. */
  bar: boolean
  /** An index into the sizes of the notes. It lasts from show to show. */
  notesStep: number
}

export const useConsole = create<ConsoleState>(() => ({
  panel: null,
  byKey: false,
  drawing: false,
  keysToPage: false,
  bar: false,
  notesStep: 0,
}))

export function closePanel(): void {
  useConsole.setState({ panel: null })
}

export function togglePanel(wanted: Panel, { byKey = false } = {}): void {
  useConsole.setState(({ panel }) => ({ panel: panel === wanted ? null : wanted, byKey }))
}

export function stopDrawing(): void {
  useConsole.setState({ drawing: false })
}

const BAR_MS = { briefly: 2500, toRead: 6000 }
let barTimer: ReturnType<typeof setTimeout> | undefined

export function hideBar(): void {
  clearTimeout(barTimer)
  useConsole.setState({ bar: false })
}

export function wakeBar(stay: keyof typeof BAR_MS | 'untilUsed'): void {
  clearTimeout(barTimer)
  barTimer = stay === 'untilUsed' ? undefined : setTimeout(hideBar, BAR_MS[stay])
  if (!useConsole.getState().bar) useConsole.setState({ bar: true })
}

/** A mouse calls the bar up, as in a video player, but never cuts its stay short. */
export function onMouseMove(): void {
  if (!useConsole.getState().bar || barTimer) wakeBar('briefly')
}

/** The presenter view has its tools out already. */
export function toggleTools(): void {
  const { show } = useShow.getState()
  if (show && showMode(show) === 'single') togglePanel('tools')
}

/** Puts away what was for the slide that has just gone. */
function leaveSlide(): void {
  hideBar()
  useConsole.setState({ drawing: false, keysToPage: false })
  if (useConsole.getState().panel === 'keypad') closePanel()
}

/**
 * Does so at each move until the result is called. The console is drawn a moment after a move, and
 * the very next key must already be the show's again.
 */
export function tidyAfterSlides(): () => void {
  const stop = useShow.subscribe(({ show }, { show: before }) => {
    if (show && before && currentId(show) !== currentId(before)) leaveSlide()
  })
  return () => {
    stop()
    leaveSlide()
  }
}

/** The laser and the highlight both take the finger, so one puts the other away. */
export function toggleLaser(): void {
  stopDrawing()
  dispatch({ action: 'laser' })
}

/** Clears the highlight that is on, or else waits for one to be dragged out. */
export function toggleHighlight(): void {
  const { show } = useShow.getState()
  const isOn = useConsole.getState().drawing || Boolean(show?.highlight)
  if (isOn) dispatch({ action: 'highlight', rect: null })
  else if (show?.laserOn) dispatch({ action: 'laser' })
  useConsole.setState({ drawing: !isOn })
}
