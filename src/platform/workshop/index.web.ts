// On the desktop a tool is a worker or, where it needs a document, a sandboxed page with no network.
import type { ToolName, Workshop } from './types'

const inWorker: Workshop['connect'] = (name, { onMessage, onStopped }) => {
  const worker = new Worker(`/scripts/${name}.js`)
  worker.onmessage = (event) => onMessage(event.data)
  worker.onerror = (event) => {
    event.preventDefault()
    onStopped()
  }
  return { send: (message) => worker.postMessage(message), close: () => worker.terminate() }
}

const inSandbox: Workshop['connect'] = (name, { onMessage }) => {
  // A port holds messages until the page listens, and no other frame can post to it.
  const { port1, port2 } = new MessageChannel()
  port1.onmessage = (event) => onMessage(event.data)
  const frame = document.createElement('iframe')
  frame.hidden = true
  frame.src = `/${name}.html`
  frame.onload = () => frame.contentWindow?.postMessage(null, '*', [port2])
  document.body.append(frame)
  return {
    send: (message) => port1.postMessage(message),
    close() {
      port1.close()
      frame.remove()
    },
  }
}

const HOMES: Record<ToolName, Workshop['connect']> = {
  'pdf-reader': inWorker,
  'deck-reader': inSandbox,
}

export const workshop: Workshop = {
  connect: (name, listener) => HOMES[name](name, listener),
  Host: () => null,
}
