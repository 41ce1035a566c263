// Has the browser itself refuse things to this document, from now on.

export function addPolicy(content: string): void {
  const meta = Object.assign(document.createElement('meta'), { content })
  meta.httpEquiv = 'Content-Security-Policy'
  // A policy outlives its element, which would shift the paths of the others.
  document.head.appendChild(meta).remove()
}
