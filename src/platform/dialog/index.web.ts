// Dialogs on the desktop.
import type { ViewProps } from 'react-native'
import type { DialogSupport } from './types'

const TAB_STOPS = ':is(button, input, textarea, [tabindex="0"]):not(:disabled, [tabindex="-1"])'

/** Tab goes round the dialog, not on to the browser's own controls. */
function wrapTab(dialog: HTMLElement, event: KeyboardEvent): void {
  const stops = [...dialog.querySelectorAll<HTMLElement>(TAB_STOPS)]
  if (event.shiftKey) stops.reverse()
  if (document.activeElement !== stops.at(-1) && document.activeElement !== dialog) return
  event.preventDefault()
  stops[0]?.focus()
}

export const dialogs: DialogSupport = {
  unreachable: { 'aria-hidden': true, inert: true } as ViewProps,

  rememberFocus() {
    const opener = document.activeElement as HTMLElement | null
    return () => opener?.focus({ preventScroll: true })
  },

  hold(view, onDismiss) {
    const dialog = view as unknown as HTMLElement
    if (!dialog.contains(document.activeElement)) dialog.focus({ preventScroll: true })
    function onKey(event: KeyboardEvent): void {
      if (event.key === 'Escape' && !event.isComposing) onDismiss()
      if (event.key === 'Tab') wrapTab(dialog, event)
    }
    window.addEventListener('keydown', onKey, true)
    return () => window.removeEventListener('keydown', onKey, true)
  },
}
