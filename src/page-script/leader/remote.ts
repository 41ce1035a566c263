// Taps and types in the page for a gesture controller or the app's own keys, and reports when a
// text field has the focus.
import type { RemoteKey, ToLeader } from '@/lib/mirror/wire'
import { fireEvent } from '@/page-script/common/events'
import { takesText, type Field } from '@/page-script/common/fields'
import { focusedElement, listen, type Root } from '@/page-script/common/roots'
import { paced, setInterval } from '@/page-script/common/time'
import type { Frames } from './frames'
import type { Leader } from './types'

const KEY_CODES: Record<RemoteKey, number> = { Enter: 13, Backspace: 8 }
const FOCUSABLE = 'input, textarea, select, button, a[href], [contenteditable], [tabindex]'
const BUBBLING = { bubbles: true, cancelable: true, composed: true }
/** A focused field that is removed sends no event. */
const FOCUS_POLL_MS = 1000

function elementAt(root: Root, x: number, y: number): [Element, number, number] | null {
  const element = root.elementFromPoint(x, y)
  if (!element) return null
  const inner = (element as HTMLIFrameElement).contentDocument
  if (inner) {
    const { left, top } = element.getBoundingClientRect()
    return elementAt(inner, x - left - element.clientLeft, y - top - element.clientTop)
  }
  const shadow = element.shadowRoot !== root ? element.shadowRoot : null
  return (shadow && elementAt(shadow, x, y)) ?? [element, x, y]
}

function tap(x: number, y: number): void {
  const hit = elementAt(document, x, y)
  if (!hit) return
  const [target, clientX, clientY] = hit
  const pointer = { ...BUBBLING, clientX, clientY, pointerId: 1, pointerType: 'mouse', detail: 1 }
  const fire = (event: string, buttons = 0): boolean =>
    fireEvent(target, { event, init: { ...pointer, isPrimary: true, buttons } })
  for (const event of ['pointerover', 'mouseover']) fire(event)
  fire('pointerdown', 1)
  if (fire('mousedown', 1)) {
    const focusable = target.closest<HTMLElement>(FOCUSABLE)
    if (focusable) focusable.focus()
    else (focusedElement() as HTMLElement | null)?.blur()
  }
  for (const event of ['pointerup', 'mouseup', 'click']) fire(event)
}

function submit({ form }: Field): void {
  const button = form?.querySelector<HTMLElement>('[type=submit], button:not([type])')
  if (button) button.click()
  else form?.requestSubmit()
}

function press(target: Element, key: RemoteKey): void {
  const init = { ...BUBBLING, key, code: key, keyCode: KEY_CODES[key], which: KEY_CODES[key] }
  if (fireEvent(target, { event: 'keydown', init })) {
    if (key === 'Backspace') target.ownerDocument.execCommand('delete')
    else if (target.localName === 'input') submit(target as Field)
    else target.ownerDocument.execCommand('insertParagraph')
  }
  fireEvent(target, { event: 'keyup', init })
}

/** Gives the function that carries out the app's commands. */
export function actRemotely(leader: Leader, frames: Frames): (command: ToLeader) => void {
  let tapped = false
  let typing = false
  // A field that only has the page's focus takes no keys while the app has the window's.
  const reportFocus = paced(() => {
    const focused = focusedElement()
    const now =
      (takesText(focused) || frames.isTypingIn(focused)) && (document.hasFocus() || tapped)
    if (now === typing) return
    typing = now
    if (leader.nested) frames.tellTyping(typing)
    else leader.send({ type: 'typing', typing })
  })
  frames.onTyping(reportFocus)
  listen(['focusin', 'focusout'], reportFocus)
  setInterval(reportFocus, FOCUS_POLL_MS)
  leader.on('active', () => {
    tapped = false
    reportFocus()
  })

  return (command) => {
    const focused = focusedElement() ?? document.body
    leader.acting = true
    try {
      if (command.type === 'tap') tap(command.point.x * innerWidth, command.point.y * innerHeight)
      if (command.type === 'text')
        focused.ownerDocument.execCommand('insertText', false, command.text)
      if (command.type === 'key') press(focused, command.key)
    } finally {
      leader.acting = false
    }
    tapped = true
    reportFocus()
  }
}
