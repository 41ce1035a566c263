// Parses what a page assigns to `document.cookie`, by RFC 6265bis.
export interface ScriptCookie {
  name: string
  value: string
  domain?: string
  path?: string
  secure: boolean
  sameSite: 'unspecified' | 'no_restriction' | 'lax' | 'strict'
  /** Seconds since 1970. A cookie without it lasts for the session. */
  expirationDate?: number
}

const SAME_SITE = new Map<string, ScriptCookie['sameSite']>([
  ['none', 'no_restriction'],
  ['lax', 'lax'],
  ['strict', 'strict'],
])

function splitPair(text: string): [string, string] {
  const [name = '', ...value] = text.split('=')
  return [name.trim(), value.join('=').trim()]
}

function expiry(attributes: Map<string, string>, nowMs: number): number | undefined {
  const maxAge = attributes.get('max-age') ?? ''
  const ms = /^-?\d+$/.test(maxAge)
    ? nowMs + Number(maxAge) * 1000
    : Date.parse(attributes.get('expires') ?? '')
  // Zero would mean "for the session" to the browser, so the past is never earlier than 1.
  return Number.isNaN(ms) ? undefined : Math.max(1, Math.floor(ms / 1000))
}

/** Null for a line that a script may not set. */
export function parseCookie(line: string, nowMs: number): ScriptCookie | null {
  const [pair = '', ...rest] = line.split(';')
  const [name, value] = pair.includes('=') ? splitPair(pair) : ['', pair.trim()]
  const attributes = new Map(rest.map(splitPair).map(([key, text]) => [key.toLowerCase(), text]))
  if (attributes.has('httponly') || name + value === '') return null
  const path = attributes.get('path')
  return {
    name,
    value,
    domain: attributes.get('domain') || undefined,
    path: path?.startsWith('/') ? path : undefined,
    secure: attributes.has('secure'),
    sameSite: SAME_SITE.get(attributes.get('samesite')?.toLowerCase() ?? '') ?? 'unspecified',
    expirationDate: expiry(attributes, nowMs),
  }
}

export function formatCookies(cookies: { name: string; value: string }[]): string {
  return cookies.map(({ name, value }) => (name ? `${name}=${value}` : value)).join('; ')
}
