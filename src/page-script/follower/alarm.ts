// Tells every frame of the view that the presenter has acted in one, since it may ask the others
// to make its requests.
import { findAll } from '@/page-script/common/roots'

const NOTE = 'webPresentation.acted'
const RAISE = Symbol.for(NOTE)

type Guarded = Window & { [RAISE]?: () => void }

/** A page can call straight into a frame of its own origin, so that one is told at once. */
function tell(other: Guarded | null, sameOrigin: boolean): void {
  if (sameOrigin) other?.[RAISE]?.()
  // Posted before the input is replayed, so it arrives before what the page posts in answer.
  else other?.postMessage(NOTE, '*')
}

/** Gives the function that raises the alarm. `onAlarm` is called once, wherever it was raised. */
export function shareAlarm(nested: boolean, onAlarm: () => void): () => void {
  let raised = false
  function raise(): void {
    if (raised) return
    raised = true
    onAlarm()
    if (nested) tell(parent, frameElement !== null)
    for (const frame of findAll<HTMLIFrameElement>('iframe, frame, object')) {
      tell(frame.contentWindow, frame.contentDocument !== null)
    }
  }
  function hear(event: MessageEvent): void {
    if (event.data !== NOTE) return
    event.stopImmediatePropagation()
    raise()
  }
  addEventListener('message', hear, true)
  return ((window as Guarded)[RAISE] = raise)
}
