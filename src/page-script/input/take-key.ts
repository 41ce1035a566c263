// Takes a claimed key from a document: the app's own, or a page's.
import { plainKey } from '@/lib/input/keys'
import type { Wants } from './messages'

const NOT_TEXT = /^(button|checkbox|color|file|image|radio|range|reset|submit)$/

function focusedElement(): Element | null {
  let element = document.activeElement
  while (element?.shadowRoot?.activeElement) element = element.shadowRoot.activeElement
  return element
}

function isTyping(): boolean {
  const element = focusedElement()
  if (element instanceof HTMLInputElement) return !NOT_TEXT.test(element.type) && !element.readOnly
  if (element instanceof HTMLTextAreaElement) return !element.readOnly
  if (element instanceof HTMLSelectElement) return true
  // A canvas editor takes its text through an EditContext.
  if (element && 'editContext' in element && element.editContext) return true
  return element instanceof HTMLElement && element.isContentEditable
}

/** Keeps the key from the document and the browser if it is claimed, and says whether it was. */
export function takeKey(event: KeyboardEvent, claim: Wants['keys']): boolean {
  if (!claim || event.ctrlKey || event.altKey || event.metaKey || event.isComposing) return false
  // Autofill sends key events that have no key.
  const key = plainKey(event.key ?? '')
  if (!(isTyping() ? claim.whileTyping : claim.keys).includes(key)) return false
  // A page's own menus and dialogs close by Esc, and it changes no slide, so both may have it.
  if (key === 'Escape') return true
  event.preventDefault()
  event.stopImmediatePropagation()
  return true
}
