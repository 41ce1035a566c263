// A view's connection to the app, with typed messages in place of strings.
import type { Connection } from '@/page-script/surface'

export interface Line<Out, In> {
  nested: boolean
  send(message: Out): void
  onReceive(listener: (message: In) => void): void
}

/** Taken before the page can replace them. */
export const { parse, stringify } = JSON

export function lineTo<Out, In>(connection: Connection): Line<Out, In> {
  return {
    nested: connection.nested,
    send: (message) => connection.send(stringify(message)),
    onReceive: (listener) => connection.onReceive((text) => listener(parse(text))),
  }
}
