// Sends the page's scroll offsets to a live follower, as state.
import { pathOf, scrollerOf } from '@/page-script/common/paths'
import { focusedElement, listen } from '@/page-script/common/roots'
import type { Leader } from './types'

const offsetOf = ({ scrollLeft, scrollTop }: Element): string => `${scrollLeft} ${scrollTop}`

/**
 * Gives the function that sends any new offsets around the focus. The browser changes those as soon
 * as the focus or the caret moves, and says so only at the next frame.
 */
export function shareScrolls(leader: Leader): () => void {
  const sent = new WeakMap<Element, string>()

  function send(node: Node): void {
    if (leader.settings.replay === 'off' || (node.ownerDocument ?? node) !== document) return
    const scroller = scrollerOf(node)
    const { scrollLeft: x, scrollTop: y } = scroller
    sent.set(scroller, offsetOf(scroller))
    leader.send({ type: 'scroll', path: pathOf(node), x, y, prompted: leader.touched })
  }

  listen(['scroll'], (event) => send(event.target as Node))
  leader.on('replay', () => send(document))
  return () => {
    for (let element = focusedElement(); element; element = element.parentElement) {
      if (offsetOf(element) !== (sent.get(element) ?? '0 0')) send(element)
    }
  }
}
