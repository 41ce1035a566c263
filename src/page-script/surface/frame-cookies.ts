// Gives a framed site its `document.cookie`, which the browser withholds as from a third party.
import type { Ask } from './frame-transport'

export function ownCookies(ask: Ask): void {
  const framers = [...location.ancestorOrigins].slice(0, -1)
  if (!/^https?:$/.test(location.protocol) || framers.some((other) => other !== origin)) return

  // Each question stops the page for a few milliseconds, so one run of script asks only once.
  let known: string | null = null
  function remember(cookies: string | null): string {
    known = cookies ?? ''
    queueMicrotask(() => (known = null))
    return known
  }
  const url = () => origin + location.pathname
  Object.defineProperty(Document.prototype, 'cookie', {
    configurable: true,
    enumerable: true,
    get: () => known ?? remember(ask({ type: 'readCookies', url: url() })),
    set: (line) => void remember(ask({ type: 'writeCookie', url: url(), line: String(line) })),
  })
  // Pages that find no Cookie Store fall back on `document.cookie`.
  Reflect.deleteProperty(window, 'cookieStore')
}
