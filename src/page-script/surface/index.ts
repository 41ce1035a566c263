// Connects a document to the view that shows it, and makes it behave as a slide must.
import { CARRIED, encodeOwn, type Command } from '@/lib/web/wire'
import { tameDialogs } from './dialogs'
import { frameTransport } from './frame-transport'
import { watchGestures } from './gestures'
import { mindManners } from './manners'
import { phoneTransport } from './phone-transport'
import { reportState } from './state'
import type { Connection, View } from './types'
import { openInPlace } from './windows'

export type { Connection } from './types'

/** Null outside the app's views. */
export function connect(): Connection | null {
  const transport = phoneTransport() ?? frameTransport()
  if (!transport) return null

  const receivers: ((message: string) => void)[] = []
  const obeyers: ((command: Command) => void)[] = []
  transport.listen((wire) => {
    const body = wire.slice(1)
    if (wire[0] === CARRIED) for (const receive of receivers) receive(body)
    else for (const obey of obeyers) obey(JSON.parse(body))
  })
  const view: View = {
    interactive: transport.interactive,
    signal: (signal) => transport.write(encodeOwn(signal)),
    on: (type, listener) => {
      obeyers.push((command) => command.type === type && listener(command as never))
    },
  }
  view.on('props', ({ interactive }) => (view.interactive = interactive))

  const gestures = watchGestures()
  mindManners(view)
  tameDialogs(view, transport, gestures)
  openInPlace(transport, gestures)
  transport.complete(view)
  if (!transport.nested) reportState(view)

  return {
    boot: transport.boot,
    nested: transport.nested,
    send: (message) => transport.write(CARRIED + message),
    onReceive: (listener) => void receivers.push(listener),
    noteGesture: gestures.renew,
  }
}
