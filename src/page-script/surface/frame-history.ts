// All frames of a window share one history. This gives the page its view's history instead.
import { withoutFragment } from '@/lib/web/address'
import type { View } from './types'

export function ownHistory(view: View): void {
  const replaceState = history.replaceState.bind(history)
  const states = new Map<number, unknown>()
  let step = 0
  let lastStep = 0

  navigation.addEventListener('currententrychange', ({ navigationType }) => {
    const push = navigationType === 'push'
    if (push) step = ++lastStep
    states.set(step, history.state)
    view.signal({ type: 'entry', push, step, url: location.href })
  })
  // A push is announced before it happens, while the scroll position is still the old entry's.
  navigation.addEventListener('navigate', () => {
    view.signal({ type: 'state', title: document.title, scroll: { x: scrollX, y: scrollY } })
  })

  view.on('restore', ({ step: restored, url, scroll }) => {
    const oldURL = location.href
    step = restored
    replaceState(states.get(step) ?? null, '', url)
    dispatchEvent(new PopStateEvent('popstate', { state: history.state }))
    if (oldURL !== url && withoutFragment(oldURL) === withoutFragment(url)) {
      dispatchEvent(new HashChangeEvent('hashchange', { oldURL, newURL: url }))
    }
    scrollTo({ left: scroll.x, top: scroll.y, behavior: 'instant' })
  })

  const go = (delta = 0) => view.signal({ type: 'go', delta: Math.trunc(delta) || 0 })
  Object.assign(History.prototype, { go, back: () => go(-1), forward: () => go(1) })
}
