// Speaks the DevTools protocol over the browser's pipe: JSON messages, each ended by a zero byte.
import { EventEmitter, once } from 'node:events'
import type { RemoteDebuggingPipes } from 'chrome-launcher'

export interface DevTools {
  send<Result>(method: string, params?: object, sessionId?: string): Promise<Result>
  /** Gives the parameters of the next event of that name. */
  next(event: string): Promise<Record<string, unknown>>
}

export function connectDevTools({ incoming, outgoing }: RemoteDebuggingPipes): DevTools {
  const messages = new EventEmitter()
  let unfinished = ''
  let lastId = 0
  incoming.setEncoding('utf8')
  incoming.on('data', (chunk) => {
    const parts = (unfinished + chunk).split('\0')
    unfinished = parts.pop()!
    for (const message of parts.map((part) => JSON.parse(part))) {
      messages.emit(String(message.id ?? message.method), message)
    }
  })
  // A pipe breaks only when the browser has gone, and the launcher reports that.
  for (const pipe of [incoming, outgoing]) pipe.on('error', () => {})

  return {
    next: async (event) => (await once(messages, event))[0].params,
    async send(method, params, sessionId) {
      const id = ++lastId
      outgoing.write(`${JSON.stringify({ id, method, params, sessionId })}\0`)
      const [{ result, error }] = await once(messages, String(id))
      if (error) throw new Error(`The browser refused ${method}: ${error.message}`)
      return result
    },
  }
}
