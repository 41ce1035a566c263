// The ports to the documents inside one iframe. The browser names each sender's window, so no page
// can speak for another view or for another frame.
import { createAllowance, MAX_EXCESS_MESSAGES } from '@/lib/mirror/limits'
import { HELLO } from '@/lib/web/wire'

export interface PortListeners {
  /** The top document has reported in. */
  onHello(): void
  /** The top document's port has closed, which is the first sign of a crash. */
  onGone(): void
  onWire(wire: unknown, frame: string): void
}

export interface Ports {
  /** With no `frame`, writes to all. */
  write(wire: string, frame?: string): void
  close(): void
}

/** Null for a window outside `root`, and for one in a shadow tree, which has no index. */
function pathOf(frame: Window | null, root: Window | null): number[] | null {
  if (frame === root) return []
  if (!frame?.parent || frame.parent === frame) return null
  const { parent } = frame
  const above = pathOf(parent, root)
  for (let index = 0; above && index < parent.length; index++) {
    if (parent[index] === frame) return [...above, index]
  }
  return null
}

export function openPorts(element: HTMLIFrameElement, listeners: PortListeners): Ports {
  const host = element.ownerDocument.defaultView!
  const ports = new Map<Window, MessagePort>()
  /** A document repeats its hello until it is answered. */
  const hellos = new WeakMap<MessagePort, string>()
  const nameOf = (frame: Window) => pathOf(frame, element.contentWindow)?.join('.')

  function onMessage({ source, data, ports: [port] }: MessageEvent): void {
    const sender = source as Window | null
    const isHello = typeof data === 'string' && data.startsWith(HELLO)
    if (!isHello || !port || !sender || nameOf(sender) === undefined) return
    const known = ports.get(sender)
    if (known && hellos.get(known) === data) return port.close()
    for (const [frame, old] of ports) {
      if (frame !== sender && !frame.closed) continue
      old.close()
      ports.delete(frame)
    }
    ports.set(sender, port)
    hellos.set(port, data)
    port.postMessage(HELLO)
    const allow = createAllowance()
    let excess = 0
    port.onmessage = (event) => {
      // Even a dropped message costs the app's thread some time, so a flood loses its port.
      if (!allow(0, event.timeStamp) && ++excess > MAX_EXCESS_MESSAGES) return port.close()
      const name = nameOf(sender)
      if (name !== undefined) listeners.onWire(event.data, name)
    }
    if (sender !== element.contentWindow) return
    port.addEventListener('close', listeners.onGone)
    listeners.onHello()
  }

  host.addEventListener('message', onMessage)
  return {
    write(wire, name) {
      for (const [frame, port] of ports) {
        if (name === undefined || name === nameOf(frame)) port.postMessage(wire)
      }
    },
    close() {
      host.removeEventListener('message', onMessage)
      for (const port of ports.values()) port.close()
    },
  }
}
