// A web site on loopback, for slides to show.
import { createServer } from 'node:http'
import type { IncomingMessage, OutgoingHttpHeaders, ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'

export type Handler = (request: IncomingMessage, response: ServerResponse) => void

/** A page's HTML, or a handler for anything else. */
export type Route = string | Handler

export interface Site {
  /** The origin, with no slash after it. */
  url: string
  /** Each request so far, as `METHOD /path?query`. */
  requests: string[]
  close(): void
}

export const times = (site: Site, request: string): number =>
  site.requests.filter((other) => other === request).length

/** Answers with something that no browser keeps, so that each use of it is a request. */
export const reply =
  (type: string, body: string | Buffer, headers?: OutgoingHttpHeaders): Handler =>
  (_, response) =>
    response
      .writeHead(200, { 'content-type': type, 'cache-control': 'no-store', ...headers })
      .end(body)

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
