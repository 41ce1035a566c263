// The line to the app in a phone's web view.
import { PHONE_GLOBAL, type Greeting } from '@/lib/web/wire'
import { listen } from '@/page-script/common/roots'
import { holdViewport } from './phone-viewport'
import type { Transport } from './types'

interface PhoneWindow {
  [PHONE_GLOBAL]?: Greeting & { receive?: (wire: string) => void }
  ReactNativeWebView?: { postMessage(message: string): void }
}

/** An iPhone plays any other video in its own player, over the whole app. */
function keepVideoInline({ target }: Event): void {
  if (target instanceof HTMLVideoElement) target.playsInline = true
}

export function phoneTransport(): Transport | null {
  const phone = window as PhoneWindow
  const inbox = phone[PHONE_GLOBAL]
  if (!inbox) return null
  if (location.protocol === 'chrome-error:') {
    // Android runs the script in its own error page too, which must not count or be seen.
    document.documentElement?.remove()
    return null
  }
  const nested = window !== window.top
  const confirm = window.confirm.bind(window)
  const prompt = window.prompt.bind(window)
  return {
    ...inbox,
    nested,
    write(wire) {
      if (!nested) phone.ReactNativeWebView?.postMessage(wire)
    },
    listen: (listener) => void (inbox.receive = listener),
    dialog(text, input) {
      if (input !== null) return prompt(text, input)
      return confirm(text) ? '' : null
    },
    open: (url) => void (window.top!.location.href = url),
    complete(view) {
      listen(['loadstart'], keepVideoInline)
      if (nested) return
      holdViewport(view, inbox)
      view.signal({ type: 'hello', loaded: document.readyState === 'complete' })
    },
  }
}
