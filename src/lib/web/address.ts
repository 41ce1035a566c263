// Turns typed text into a web address. It uses no `URL`, which differs between the targets.
export const NOT_AN_ADDRESS = 'That is not a web address. Try one like example.org.'

const MAX_LENGTH = 8192
const MAX_PORT = 65_535
const SECURE_PORTS = [443, 8443]

const PARTS = /^(?:(https?):\/*)?(\[[\da-f:.]+\]|[^:/?#]+)(?::(\d+))?([/?#].*)?$/i
const NAME = /^([\w\u00a1-\uffff-]+\.)*[\w\u00a1-\uffff-]+\.?$/
const IPV4 = /^((25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(\.(?=\d)|$)){4}$/
const NUMERIC_END = /(^|\.)(\d+|0x[\da-f]*)\.?$/
const LOCAL_NAME = /(^|\.)localhost$|\.local$/

export function isWebAddress(url: string): boolean {
  return /^https?:\/\//i.test(url)
}

export function withoutFragment(url: string): string {
  return url.replace(/#.*/s, '')
}

const isNumeric = (host: string) => IPV4.test(host) || /^\[.*:.*:.*\]$/.test(host)
const isName = (host: string) => NAME.test(host) && !/\s/.test(host) && !NUMERIC_END.test(host)

/** As in browsers: https, except for this machine, the local network and a port of its own. */
function usualScheme(host: string, port: string | undefined): string {
  if (port) return SECURE_PORTS.includes(Number(port)) ? 'https' : 'http'
  return isNumeric(host) || LOCAL_NAME.test(host) ? 'http' : 'https'
}

/** Null for words, other schemes, and an address that holds a user name or password. */
export function parseAddress(typed: string): string | null {
  const parts = typed.length <= MAX_LENGTH && PARTS.exec(typed.trim())
  if (!parts) return null
  const [, scheme, typedHost = '', port, rest = ''] = parts
  const host = typedHost.toLowerCase()
  if (!(isNumeric(host) || isName(host)) || Number(port) > MAX_PORT) return null
  const isWord = !/\..|^\[|^localhost$/.test(host)
  if (isWord && !scheme && !port) return null

  const origin = `${scheme?.toLowerCase() ?? usualScheme(host, port)}://${host}`
  const path = rest.replace(/\s/g, encodeURIComponent)
  return `${origin}${port ? `:${port}` : ''}${path.startsWith('/') ? '' : '/'}${path}`
}

/** The host and port, as a name for a page that has no title. */
export function siteName(url: string): string {
  return /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]*)/i.exec(url)?.[1] ?? url
}
