// Runs on the desktop in every frame of a page, in a world apart from the page's own scripts.
// It passes on only events that a person made, so a page cannot change slides.
import { ALIVE_EVERY_MS, INPUT_PORT, WANTS_NOTHING, type FromFrame, type ToFrame } from './messages'
import { shareTouches } from './share-touches'
import { isTyping, takeKey } from './take-key'

function start(): void {
  const port = chrome.runtime.connect({ name: INPUT_PORT })
  const send = (message: FromFrame): void => port.postMessage(message)
  let wants = WANTS_NOTHING
  let listening = new AbortController()
  const touches = shareTouches(() => wants, send)

  function onKey(event: KeyboardEvent): void {
    if (!event.isTrusted || !takeKey(event, wants.keys)) return
    const at = Date.now() - (performance.now() - event.timeStamp)
    send({ kind: 'key', key: event.key, repeat: event.repeat, at })
  }

  function beat(): void {
    const inChildFrame = document.activeElement?.matches('iframe, frame')
    if (wants.keys && document.hasFocus() && !inChildFrame)
      send({ kind: 'alive', typing: isTyping() })
  }

  function onFocus(event: Event): void {
    if (event.isTrusted && isTyping()) beat()
  }

  function listen(): void {
    // These are never removed, so they stay ahead of any that the page adds.
    addEventListener('keydown', onKey, true)
    addEventListener('focusin', onFocus, true)
    listening.abort()
    listening = new AbortController()
    // Touch listeners make scrolling wait for the page, so they are there only when wanted.
    if (wants.touches || wants.mouse) touches.listen(listening.signal)
  }

  port.onMessage.addListener((message: ToFrame) => {
    if (message.kind === 'takeOver') return touches.takeOver()
    wants = message.wants
    listen()
  })
  port.onDisconnect.addListener(() => {
    wants = WANTS_NOTHING
    listen()
  })
  listen()
  // `document.open` drops every listener, and rich-text editors call it on their frames.
  new MutationObserver(listen).observe(document, { childList: true })
  setInterval(beat, ALIVE_EVERY_MS)
}

const appOrigin = `chrome-extension://${chrome.runtime.id}`
if (Array.from(location.ancestorOrigins).at(-1) === appOrigin) start()
