// Keys on the desktop, from the app's window and from the pages in it. The output window passes
// its keys to the app's window.
import { createStore } from 'zustand'
import { ALIVE_EVERY_MS } from '@/page-script/input/messages'
import { takeKey } from '@/page-script/input/take-key'
import { onFrameMessage, want } from '@/platform/page-input/frames'
import type { Keys } from './types'

/** Longer in a text field, where the letters typed after the focus has gone would work the show. */
const SILENCE_MS = { looking: 900, typing: 3000 }
/** A key that a busy page held for longer than this is no longer meant. */
const STALE_MS = 3000

// A browser learns of a keyboard only when one of its keys is pressed.
const keySeen = createStore(() => false)
addEventListener('keydown', () => keySeen.setState(true), { capture: true, once: true })

/** Keys go to the frame that has the focus, so a frame that stops answering has to lose it. */
function reclaimFocusFromHungPages(): () => void {
  let allowed = SILENCE_MS.looking
  // Counted in beats and not by the clock, so that a stall of the app is not blamed on the page.
  let missed = 0
  const stopListening = onFrameMessage((message) => {
    if (message.kind !== 'alive') return
    missed = 0
    allowed = SILENCE_MS[message.typing ? 'typing' : 'looking']
  })
  const timer = setInterval(() => {
    const focused = document.activeElement
    const inPage = focused instanceof HTMLIFrameElement && document.hasFocus()
    missed = inPage ? missed + 1 : 0
    if (!inPage || missed * ALIVE_EVERY_MS <= allowed) return
    focused.blur()
    window.focus()
  }, ALIVE_EVERY_MS)
  return () => {
    clearInterval(timer)
    stopListening()
  }
}

export const keys: Keys = {
  seesPageFields: true,

  capture(claim, listener) {
    let lastInApp = 0

    function onKey(event: KeyboardEvent): void {
      if (!takeKey(event, claim)) return
      lastInApp = Date.now()
      listener({ key: event.key, repeat: event.repeat })
    }

    addEventListener('keydown', onKey, true)
    want({ keys: claim })
    const stopPages = onFrameMessage((message) => {
      if (message.kind !== 'key') return
      // The presenter has pressed again since, so acting on both would skip a slide.
      const superseded = message.at + ALIVE_EVERY_MS < lastInApp
      if (superseded || Date.now() - message.at > STALE_MS) return
      listener({ key: message.key, repeat: message.repeat })
    })
    const stopReclaiming = reclaimFocusFromHungPages()
    return () => {
      removeEventListener('keydown', onKey, true)
      want({ keys: null })
      stopPages()
      stopReclaiming()
    }
  },

  watchConnection(listener) {
    listener(keySeen.getState())
    return keySeen.subscribe((seen) => listener(seen))
  },
}
