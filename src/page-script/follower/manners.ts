// Keeps the follower silent and on its page, and lets it take replayed pointers for real ones.
import { isWebAddress, withoutFragment } from '@/lib/web/address'
import { findAll, listen } from '@/page-script/common/roots'
import { wrap } from '@/page-script/common/wrap'

/** The leader is the view that is heard. */
export function keepMute(): void {
  const muted = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'muted')!
  const mute = (player: unknown): void => muted.set!.call(player, true)
  Object.defineProperty(HTMLMediaElement.prototype, 'muted', {
    ...muted,
    set() {
      mute(this)
    },
  })
  listen(['loadstart', 'play'], (event) => {
    if (event.target instanceof HTMLMediaElement) mute(event.target)
  })
  wrap(HTMLMediaElement.prototype, 'play', (play, player) => {
    mute(player)
    return play()
  })
  wrap(AudioNode.prototype, 'connect', (connect, { context }, [next]) =>
    context instanceof AudioContext && (next as unknown) === context.destination ? next : connect(),
  )
  wrap(window.speechSynthesis, 'speak', () => undefined)
}

/** The leader opens each page, and that may work only once. */
export function stayPut(refused: () => void): void {
  function stop(event: Event): void {
    event.preventDefault()
    refused()
  }
  window.navigation?.addEventListener('navigate', (event) => {
    if (!event.destination.sameDocument) stop(event)
  })
  // WebKit has no such event before Safari 26.2. There only the view itself stops a script's move.
  function stopLink(event: Event): void {
    const link = event.composedPath().find((node) => node instanceof HTMLAnchorElement)
    if (!link || event.defaultPrevented) return
    const leaves =
      isWebAddress(link.href) && !link.href.startsWith(`${withoutFragment(location.href)}#`)
    if (leaves || link.ping || link.hasAttribute('download')) stop(event)
  }
  // Added during each click, so that it comes after the page's own router.
  addEventListener('click', () => addEventListener('click', stopLink, { once: true }), true)
  for (const name of ['back', 'forward', 'go'] as const) {
    for (const owner of [History.prototype, history]) wrap(owner, name, refused)
  }
  // Only the presenter can answer these, and this view would go on as if they had cancelled.
  for (const name of ['open', 'confirm', 'prompt'] as const)
    wrap(window, name, () => refused() ?? null)
}

/** A frame that the seal refuses gets an error page, sooner than the app can take the view away. */
export function hideEmptyFrames(): void {
  for (const { contentDocument, src, style } of findAll<HTMLIFrameElement>('iframe, frame')) {
    const empty = !contentDocument || (src && contentDocument.URL === 'about:blank')
    if (empty) style.setProperty('visibility', 'hidden', 'important')
  }
}

/** The browser refuses to capture a pointer that is not real. The leader has aimed its events already. */
export function pretendPointerCapture(): void {
  const captors = new Map<number, Element>()
  wrap(Element.prototype, 'setPointerCapture', (_, element, [id]) => void captors.set(id, element))
  wrap(Element.prototype, 'releasePointerCapture', (_, _element, [id]) => void captors.delete(id))
  wrap(Element.prototype, 'hasPointerCapture', (_, element, [id]) => captors.get(id) === element)
  for (const type of ['pointerup', 'pointercancel'] as const) {
    addEventListener(type, ({ pointerId }) => queueMicrotask(() => captors.delete(pointerId)), true)
  }
}
