// Reads and edits the headers of a page that a view shows.
export interface Header {
  name: string
  value?: string
}

const SHOWN_TYPES =
  /^(text\/(html|plain|xml|css|javascript|markdown)|(image|video|audio)\/|application\/(json|xml|javascript|[\w.-]+\+(json|xml))|multipart\/x-mixed-replace)/i

function valueOf(headers: Header[], name: string): string | undefined {
  return headers.find((header) => header.name.toLowerCase() === name)?.value?.trim()
}

/** One header may hold several policies, split by commas, of directives split by semicolons. */
function withoutFrameAncestors(policies: string): string {
  return policies.replace(/(^|[;,])\s*frame-ancestors(?=[\s;,]|$)[^;,]*/gi, '$1')
}

/** The page script greets the app by a synchronous request. */
function withSyncRequests(policy: string, separator: string): string {
  return policy
    .split(separator)
    .filter((rule) => !/^\s*sync-xhr\b/i.test(rule))
    .join(separator)
}

function lift(name: string, value: string): string {
  switch (name.toLowerCase()) {
    case 'content-security-policy':
    case 'content-security-policy-report-only':
      return withoutFrameAncestors(value)
    case 'permissions-policy':
      return withSyncRequests(value, ',')
    case 'feature-policy':
      return withSyncRequests(value, ';')
    default:
      return value
  }
}

/** Lifts what keeps a page out of a view, and leaves the rest of its policies in force. */
export function allowFraming(headers: Header[]): Header[] {
  return headers
    .filter(({ name }) => name.toLowerCase() !== 'x-frame-options')
    .map((header) =>
      header.value ? { ...header, value: lift(header.name, header.value) } : header,
    )
}

/** Some servers refuse a request that is for a frame. A view is a page's whole window. */
export function asWholeWindow(headers: Header[]): Header[] {
  return headers.map((header) =>
    header.name.toLowerCase() === 'sec-fetch-dest' ? { ...header, value: 'document' } : header,
  )
}

/** True for what a browser would save or hand to another viewer. */
export function isFile(headers: Header[]): boolean {
  if (/^attachment/i.test(valueOf(headers, 'content-disposition') ?? '')) return true
  const type = valueOf(headers, 'content-type')
  return !!type && !SHOWN_TYPES.test(type)
}

export const clearsStorage = (headers: Header[]): boolean => !!valueOf(headers, 'clear-site-data')

export function withoutCookies(headers: Header[]): Header[] {
  return headers.filter(({ name }) => name.toLowerCase() !== 'set-cookie')
}

/** Takes these `name=value` pairs out of a request's cookies. */
export function withoutSentCookies(headers: Header[], pairs: string[]): Header[] {
  return headers.flatMap((header) => {
    if (header.name.toLowerCase() !== 'cookie' || !header.value) return header
    const kept = header.value.split('; ').filter((pair) => !pairs.includes(pair))
    return kept.length ? { name: header.name, value: kept.join('; ') } : []
  })
}
