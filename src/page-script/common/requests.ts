// What both views need to know of a page's `fetch` and XHR calls.
import { wrap } from './wrap'

export interface Call {
  method: string
  url: string
}

const opened = new WeakMap<XMLHttpRequest, Call & { waits: boolean }>()

function callOf(method: string, address: unknown): Call {
  return { method: method.toUpperCase(), url: new URL(String(address), document.baseURI).href }
}

export function fetchCall([input, init]: Parameters<typeof fetch>): Call {
  const request = input instanceof Request ? input : null
  return callOf(init?.method ?? request?.method ?? 'GET', request?.url ?? input)
}

export const reachesServer = ({ url }: Call): boolean => /^https?:/.test(url)

export const onlyReads = ({ method }: Call): boolean => /^(GET|HEAD)$/.test(method)

/** `waits` is true for a synchronous request. */
export function wrapXhrSend(
  replacement: (send: () => void, xhr: XMLHttpRequest, call: Call & { waits: boolean }) => void,
): void {
  wrap(XMLHttpRequest.prototype, 'open', (open, xhr, [method, url, async]) => {
    open()
    opened.set(xhr, { ...callOf(method, url), waits: async === false })
  })
  wrap(XMLHttpRequest.prototype, 'send', (send, xhr) => {
    const call = opened.get(xhr)
    return call && reachesServer(call) ? replacement(send, xhr, call) : send()
  })
}
