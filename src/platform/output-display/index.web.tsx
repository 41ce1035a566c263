// The external display on the desktop: a second window. Closing it is an unplug, and so is
// the loss of its screen.
import { createPortal } from 'react-dom'
import { openOutputWindow, otherScreen } from './output-window'
import type { DisplayInfo, DisplayWindow } from './types'

let output: Window | null = null
let display: DisplayInfo | null = null
let opening: Promise<void> | null = null
let held = false
/** `lost` while the output is closed for want of the screen that it had. */
let projector: 'none' | 'there' | 'lost' = 'none'
const listeners = new Set<() => void>()

function setOutput(next: Window | null): void {
  output = next
  display = next && {
    size: { width: next.innerWidth, height: next.innerHeight },
    pixelRatio: next.devicePixelRatio,
  }
  for (const listener of [...listeners]) listener()
}

function close(): void {
  const closing = output
  if (closing) setOutput(null)
  closing?.close()
}

async function open(): Promise<void> {
  const screen = await otherScreen()
  projector = screen ? 'there' : 'none'
  const opened = await openOutputWindow(screen)
  if (!opened || !held) return opened?.close()
  opened.addEventListener('resize', () => output === opened && setOutput(opened))
  opened.addEventListener('pagehide', () => output === opened && close())
  setOutput(opened)
}

// With the app gone, the window would show its last slide for ever.
window.addEventListener('pagehide', close)

// The system would move the output's window over the presenter's.
chrome.system.display.onDisplayChanged.addListener(async () => {
  const there = (await chrome.system.display.getInfo()).length > 1
  if (there && projector === 'lost') return displayWindow.open!()
  if (there) projector = 'there'
  else if (projector === 'there') {
    projector = output ? 'lost' : 'none'
    close()
  }
})

export const displayWindow: DisplayWindow = {
  current: () => display,
  subscribe(listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  },
  hold() {
    held = true
  },
  release() {
    held = false
    projector = 'none'
    close()
  },
  async open() {
    if (output) return output.focus()
    opening ??= open().finally(() => (opening = null))
    return opening
  },
  Portal: ({ children }) => output && createPortal(children, output.document.body),
}
