// Takes a claimed key from a document: the app's own, or a page's.
import { plainKey } from '@/lib/input/keys'
import { takesText } from '@/page-script/common/fields'
import { focusedElement } from '@/page-script/common/roots'
import type { Wants } from './messages'

export function isTyping(): boolean {
  const element = focusedElement()
  // A list takes letters and arrows, and a canvas editor takes its text through an EditContext.
  const editor = element && 'editContext' in element && element.editContext
  return takesText(element) || element?.localName === 'select' || Boolean(editor)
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
