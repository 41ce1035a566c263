// The line to the app in a desktop frame: a port for messages, and a relay for questions.
import type { Question } from '@/lib/web/signals'
import { RELAY_EVENT, type Greeting } from '@/lib/web/wire'
import { ownCookies } from './frame-cookies'
import { ownHistory } from './frame-history'
import { openLine } from './frame-line'
import type { Transport } from './types'

export type Ask = <T>(question: Question) => T | null

/** The relay listens on a node that is in no document, so the page never sees what passes. */
function openRelay(): Ask {
  const node = document.createTextNode('')
  const dispatch = node.dispatchEvent.bind(node)
  dispatchEvent(new FocusEvent(RELAY_EVENT, { relatedTarget: node }))
  return (question) => {
    node.data = JSON.stringify(question)
    const answered = !dispatch(new Event(RELAY_EVENT, { cancelable: true }))
    return answered ? JSON.parse(node.data) : null
  }
}

export function frameTransport(): Transport | null {
  const appOrigin = [...location.ancestorOrigins].pop()
  if (!appOrigin?.startsWith('chrome-extension:')) return null
  const nested = parent !== top
  // The replica is the app's own document. It has no relay, and carries its greeting.
  const carried = nested ? undefined : document.currentScript?.dataset.greeting
  const ask = openRelay()
  const greeting: Greeting | null = carried ? JSON.parse(carried) : ask({ type: 'greet' })
  if (!greeting) return null

  return {
    ...greeting,
    nested,
    ...openLine(appOrigin),
    dialog: (text, input) => ask({ type: 'dialog', text, input }),
    open: (url) => (nested ? void ask({ type: 'open', url }) : location.assign(url)),
    complete(view) {
      if (carried) return
      ownCookies(ask)
      if (!nested) ownHistory(view)
      // A service worker would answer with headers that the app never sees, and so cannot lift.
      Reflect.deleteProperty(Navigator.prototype, 'serviceWorker')
    },
  }
}
