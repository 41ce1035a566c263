// Streams the state that a document's markup does not hold: fields, scrolling, popovers, hover, focus.
import type { Part } from '@/lib/mirror/wire'
import { FIELDS, readField, type Field } from '@/page-script/common/fields'
import { stringify } from '@/page-script/common/line'
import { scrollerOf } from '@/page-script/common/paths'
import { findAll, focusedElement, listen, targetOf } from '@/page-script/common/roots'
import { publicValue } from '@/page-script/leader/secrets'
import type { Recording } from './recording'

type Mark = Part<'mark'>['mark']

const POPOVERS = 'popover' in HTMLElement.prototype

export function streamStates(recording: Recording): () => void {
  const pointed: Partial<Record<Mark, Element | null>> = {}

  function sendField(element: Field): void {
    const state = readField(element)
    const field = { ...state, value: publicValue(element, state.value) }
    if (!recording.isNews(element, 'field', stringify(field))) return
    recording.send({ kind: 'field', id: recording.idOf(element)!, field })
  }

  function sendScroll(node: Node): void {
    const { scrollLeft: x, scrollTop: y } = scrollerOf(node)
    if (!recording.isNews(node, 'scroll', `${x} ${y}`)) return
    recording.send({ kind: 'scroll', id: recording.idOf(node)!, x, y })
  }

  function sendMark(mark: Mark, element: Element | null | undefined): void {
    const id = (element && recording.idOf(element)) ?? -1
    if (recording.isNews(document, mark, String(id))) recording.send({ kind: 'mark', id, mark })
  }

  function sweep(): void {
    findAll<Field>(FIELDS).forEach(sendField)
    for (const element of POPOVERS ? findAll('[popover]') : []) {
      const open = element.matches(':popover-open')
      if (!recording.isNews(element, 'popover', String(open))) continue
      recording.send({ kind: 'popover', id: recording.idOf(element)!, open })
    }
    for (const { ownerDocument } of findAll('html')) sendScroll(ownerDocument)
    const focused = focusedElement()
    sendMark('focus', focused?.localName === 'body' ? null : focused)
    sendMark('target', location.hash ? document.querySelector(':target') : null)
    sendMark('hover', pointed.hover)
    sendMark('active', pointed.active)
  }

  function point(mark: Mark, on: string, off: string[]): void {
    listen([on, ...off], (event) => {
      // Leaving one element for another is followed by the event that enters it.
      if (event.isTrusted && (event.type === on || !(event as MouseEvent).relatedTarget)) {
        sendMark(mark, (pointed[mark] = event.type === on ? targetOf(event) : null))
      }
    })
  }

  point('hover', 'mouseover', ['mouseout'])
  point('active', 'pointerdown', ['pointerup', 'pointercancel'])
  listen(['scroll'], (event) => recording.run && sendScroll(event.target as Node))
  recording.sweepOn(
    ['input', 'change', 'click', 'keydown', 'reset', 'beforetoggle', 'focusin', 'focusout'],
    sweep,
  )
  return sweep
}
