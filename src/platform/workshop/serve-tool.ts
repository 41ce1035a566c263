// A tool's side: runs in a worker or sandboxed page on the desktop, and a hidden web view on a phone.
import { createBirpc, type ChannelOptions } from 'birpc'
import { fromText, READY, toText } from './text-messages'
import type { ToolFile } from './types'

const scope = globalThis as typeof globalThis & {
  ReactNativeWebView?: { postMessage(text: string): void }
  /** The app calls it by injecting a script. */
  receiveFromApp?: (text: string) => void
}

const portChannel = (port: MessagePort): ChannelOptions => ({
  post: (message) => port.postMessage(message),
  on: (receive) => void (port.onmessage = (event) => receive(event.data)),
})

export function serveTool(createCalls: (file: ToolFile) => object): void {
  function serve(channel: ChannelOptions): void {
    const calls = createCalls({ size: () => app.size(), read: (...range) => app.read(...range) })
    const app: ToolFile = createBirpc<ToolFile, object>(calls, channel)
  }

  const bridge = scope.ReactNativeWebView
  if (bridge) {
    serve({
      post: (message) => bridge.postMessage(toText(message)),
      on: (receive) => void (scope.receiveFromApp = (text) => receive(fromText(text))),
    })
    bridge.postMessage(READY)
  } else if ('parent' in scope) {
    addEventListener('message', ({ source, ports: [port] }) => {
      if (source === parent && port) serve(portChannel(port))
    })
  } else serve(portChannel(scope as MessagePort))
}
