// A page's dialogs: `alert` never waits, and a question is put only in answer to the presenter.
import { MAX_TEXT_LENGTH } from '@/lib/web/wire'
import type { Gestures } from './gestures'
import type { Transport, View } from './types'

const cut = (text: unknown) => String(text).slice(0, MAX_TEXT_LENGTH)

export function tameDialogs(view: View, transport: Transport, gestures: Gestures): void {
  function put(text: string, input: string | null): string | null {
    if (!gestures.spend()) return null
    view.signal({ type: 'waiting' })
    const answer = transport.dialog(text, input)
    // "Are you really sure?" may follow a yes, but Cancel ends any loop.
    if (answer !== null) gestures.renew()
    return answer
  }

  window.alert = (text = '') => gestures.spend() && view.signal({ type: 'alert', text: cut(text) })
  window.confirm = (text = '') => put(cut(text), null) !== null
  window.prompt = (text = '', input = '') => put(cut(text), cut(input))
  window.print = () => {}
}
