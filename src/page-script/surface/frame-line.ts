// A port to the app. Chromium now and then loses what a frame posts as it starts, so the hello is
// repeated, each time with a new port that carries all that was written, until the app takes one.
import { HELLO } from '@/lib/web/wire'
import type { Transport } from './types'

const REPEAT_MS = 250
/** The app never answers a frame that it cannot name, such as one in a shadow tree. */
const MOST_HELLOS = 20

export function openLine(appOrigin: string): Pick<Transport, 'write' | 'listen'> {
  // The same in each repeat, so that the app can tell a repeat from a new document.
  const hello = `${HELLO} ${Math.random()}`
  let writers: ((wire: string) => void)[] = []
  let written: string[] | null = []
  let receive: (wire: string) => void

  function sayHello(): void {
    if (writers.length === MOST_HELLOS) written = null
    if (!written) return
    const { port1: port, port2 } = new MessageChannel()
    const write = port.postMessage.bind(port)
    writers.push(write)
    for (const wire of written) write(wire)
    port.onmessage = ({ data }) => {
      if (data !== HELLO) return receive(data)
      writers = [write]
      written = null
    }
    top!.postMessage(hello, appOrigin, [port2])
    setTimeout(sayHello, REPEAT_MS)
  }

  sayHello()
  return {
    write(wire) {
      written?.push(wire)
      for (const write of writers) write(wire)
    },
    listen: (listener) => void (receive = listener),
  }
}
