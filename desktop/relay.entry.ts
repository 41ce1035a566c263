// A content script that puts a document's questions to the app and waits for the answers.
// It runs apart from the page, whose content security policy would refuse these requests.
import { LIFELINE, PENDING, RELAY_EVENT, VIEW_ORIGIN } from '../src/lib/web/wire'

/** A synchronous request is the only way for a document to wait, and the app answers it. */
function ask(question: string): string {
  const id = Math.random().toString(36).slice(2)
  for (;;) {
    const request = new XMLHttpRequest()
    request.open('POST', `${VIEW_ORIGIN}/ask?id=${id}`, false)
    try {
      request.send(question)
    } catch {
      // The view is closing, or the page's permissions policy forbids waiting.
      return 'null'
    }
    if (request.responseText !== PENDING) return request.responseText
  }
}

function serve(opening: Event): void {
  const node = (opening as FocusEvent).relatedTarget as Text
  node.addEventListener(RELAY_EVENT, (event) => {
    node.data = ask(node.data)
    event.preventDefault()
  })
}

if ([...location.ancestorOrigins].pop() === `chrome-extension://${chrome.runtime.id}`) {
  addEventListener(RELAY_EVENT, serve, { once: true })
  if (parent === top) chrome.runtime.connect({ name: LIFELINE })
}
