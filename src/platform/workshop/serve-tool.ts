// A tool's side: runs in a worker on the desktop, and in a hidden web view on a phone.
import { createBirpc } from 'birpc'
import { fromText, READY, toText } from './text-messages'
import type { ToolFile } from './types'

const scope = globalThis as typeof globalThis & {
  ReactNativeWebView?: { postMessage(text: string): void }
  /** The app calls it by injecting a script. */
  receiveFromApp?: (text: string) => void
}

export function serveTool(createCalls: (file: ToolFile) => object): void {
  const bridge = scope.ReactNativeWebView
  const calls = createCalls({ size: () => app.size(), read: (...range) => app.read(...range) })
  const app: ToolFile = createBirpc<ToolFile, object>(calls, {
    post: (message) => (bridge ? bridge.postMessage(toText(message)) : postMessage(message)),
    on(receive) {
      if (bridge) scope.receiveFromApp = (text) => receive(fromText(text))
      else addEventListener('message', (event) => receive(event.data))
    },
  })
  bridge?.postMessage(READY)
}
