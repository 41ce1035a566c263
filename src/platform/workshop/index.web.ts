// On the desktop a tool is a worker.
import type { Workshop } from './types'

export const workshop: Workshop = {
  connect(name, { onMessage, onStopped }) {
    const worker = new Worker(`/scripts/${name}.js`)
    worker.onmessage = (event) => onMessage(event.data)
    worker.onerror = (event) => {
      event.preventDefault()
      onStopped()
    }
    return { send: (message) => worker.postMessage(message), close: () => worker.terminate() }
  },
  Host: () => null,
}
