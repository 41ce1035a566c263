// The desktop's line to the input script in each frame of each page.
import {
  INPUT_PORT,
  WANTS_NOTHING,
  type FromFrame,
  type ToFrame,
  type Wants,
} from '@/page-script/input/messages'

type Listener = (message: FromFrame, reply: (message: ToFrame) => void) => void

const ports = new Set<chrome.runtime.Port>()
const listeners = new Set<Listener>()
let wants = WANTS_NOTHING

chrome.runtime.onConnect.addListener((port) => {
  if (port.name !== INPUT_PORT) return
  const reply = (message: ToFrame): void => {
    if (ports.has(port)) port.postMessage(message)
  }
  ports.add(port)
  const hear = (message: FromFrame): void =>
    listeners.forEach((listener) => listener(message, reply))
  port.onMessage.addListener(hear)
  port.onDisconnect.addListener(() => {
    ports.delete(port)
    hear({ kind: 'gone' })
  })
  reply({ kind: 'wants', wants })
})

/** Tells every frame, and those that load later. */
export function want(change: Partial<Wants>): void {
  wants = { ...wants, ...change }
  for (const port of ports) port.postMessage({ kind: 'wants', wants } satisfies ToFrame)
}

export function onFrameMessage(listener: Listener): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}
