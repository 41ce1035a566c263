// A web site on loopback, for slides to show.
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'

/** A page's HTML, or a handler for anything else. */
export type Route = string | ((request: IncomingMessage, response: ServerResponse) => void)

export interface Site {
  /** The origin, with no slash after it. */
  url: string
  /** Each request so far, as `METHOD /path?query`. */
  requests: string[]
  close(): void
}

export async function serveSite(routes: Record<string, Route>): Promise<Site> {
  const requests: string[] = []
  const server = createServer((request, response) => {
    requests.push(`${request.method} ${request.url}`)
    const route = routes[new URL(request.url ?? '/', 'http://localhost').pathname]
    if (typeof route === 'function') return route(request, response)
    response.writeHead(route === undefined ? 404 : 200, {
      'content-type': 'text/html; charset=utf-8',
    })
    response.end(`<!doctype html>${route ?? 'Not found'}`)
  })
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve))
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    close() {
      server.closeAllConnections()
      server.close()
    },
  }
}
