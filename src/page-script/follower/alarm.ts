// Tells every frame of the view that the presenter has acted in one, since it may ask the others
// to make its requests.

const NOTE = 'webPresentation.acted'

/** Gives the function that raises the alarm. `onAlarm` is called once, wherever it was raised. */
export function shareAlarm(nested: boolean, onAlarm: () => void): () => void {
  let raised = false
  function raise(): void {
    if (raised) return
    raised = true
    onAlarm()
    // Posted before the input is replayed, so it arrives before what the page posts in answer.
    if (nested) parent.postMessage(NOTE, '*')
    for (let index = 0; window[index]; index++) window[index]!.postMessage(NOTE, '*')
  }
  function hear(event: MessageEvent): void {
    if (event.data !== NOTE) return
    event.stopImmediatePropagation()
    raise()
  }
  addEventListener('message', hear, true)
  return raise
}
