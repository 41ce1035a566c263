// The external display on the desktop: a second window. Closing it is an unplug.
import { createPortal } from 'react-dom'
import { openOutputWindow } from './output-window'
import type { DisplayInfo, DisplayWindow } from './types'

let output: Window | null = null
let display: DisplayInfo | null = null
let opening: Promise<void> | null = null
let held = false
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
  const opened = await openOutputWindow()
  if (!opened || !held) return opened?.close()
  opened.addEventListener('resize', () => output === opened && setOutput(opened))
  opened.addEventListener('pagehide', () => output === opened && close())
  setOutput(opened)
}

// With the app gone, the window would show its last slide for ever.
window.addEventListener('pagehide', close)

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
    close()
  },
  async open() {
    if (output) return output.focus()
    opening ??= open().finally(() => (opening = null))
    return opening
  },
  Portal: ({ children }) => output && createPortal(children, output.document.body),
}
