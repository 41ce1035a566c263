// Sends the presenter's taps, typing and scrolling to be replayed, or says that they cannot be.
import { recordEvent } from '@/page-script/common/events'
import { isField, readField } from '@/page-script/common/fields'
import { pathOf } from '@/page-script/common/paths'
import { listen, targetOf } from '@/page-script/common/roots'
import { clearTimeout, now, setTimeout } from '@/page-script/common/time'
import { holdsSecret, isSecret } from './secrets'
import type { Leader } from './types'

const ACTS = ['pointerdown', 'click', 'wheel', 'keydown', 'beforeinput', 'input', 'change']
const HOVERS = ['pointer', 'mouse'].flatMap((device) =>
  ['move', 'over', 'out', 'enter', 'leave'].map((step) => device + step),
)
const SEQUELS = [
  ...['pointerup', 'pointercancel', 'mousedown', 'mouseup', 'dblclick', 'contextmenu'],
  ...['touchstart', 'touchmove', 'touchend', 'touchcancel', 'keypress', 'keyup'],
  ...['focus', 'blur', 'focusin', 'focusout', 'submit'],
]
const SCROLLS = ['wheel', 'touchmove']
const SCROLL_REST_MS = 150
/** The app needs to hear only once that the presenter has acted, but a message can be dropped. */
const RETELL_MS = 1000

/** `onInput` is called after anything that may have changed the screen. */
export function captureInput(leader: Leader, onInput: () => void): void {
  let clickedLabel: HTMLLabelElement | null = null
  let scrolling: number | undefined
  let toldAt = -Infinity

  /** Offsets are sent as state, so comparing the views can wait until the page is at rest. */
  function onScroll(): void {
    clearTimeout(scrolling)
    scrolling = setTimeout(onInput, SCROLL_REST_MS)
  }

  /** A replayed click does these by itself, and would otherwise do them twice. */
  function followsFromClick(event: Event, target: Element): boolean {
    if (event.type === 'submit') return (event as SubmitEvent).submitter !== null
    if (event.type === 'click') {
      const passedOn = clickedLabel?.control === target
      const label = target.closest('label')
      clickedLabel = label?.control === target ? null : label
      return passedOn
    }
    if (event.type === 'pointerdown') clickedLabel = null
    return /^(input|change)$/.test(event.type) && target.matches('[type=checkbox], [type=radio]')
  }

  function replay(event: Event, target: Element): void {
    const edits = /input$|^change$/.test(event.type)
    const unsafe = ACTS.includes(event.type) && (holdsSecret() || (edits && !isField(target)))
    if (unsafe || (isSecret(target) && /^key|input$|^change$/.test(event.type))) {
      return leader.send({ type: 'unsafe' })
    }
    if (event.type === 'beforeinput' || followsFromClick(event, target)) return
    leader.send({
      type: 'input',
      path: pathOf(target),
      tag: target.localName,
      ...recordEvent(event),
      field: edits && isField(target) ? readField(target) : undefined,
    })
    if (SCROLLS.includes(event.type)) onScroll()
    else onInput()
  }

  function hear(event: Event): void {
    const target = targetOf(event)
    if (!(event.isTrusted || leader.acting) || !(target instanceof Element)) return
    if (ACTS.includes(event.type) && !isPageClick(event) && now() - toldAt > RETELL_MS) {
      toldAt = now()
      leader.touched = true
      leader.send({ type: 'touched' })
    }
    if (leader.settings.replay === 'off') return
    if (leader.touched || HOVERS.includes(event.type)) replay(event, target)
  }

  /** A script's click on a checkbox is followed by trusted `input` and `change` events. */
  const isPageClick = (event: Event): boolean =>
    /^(input|change)$/.test(event.type) && followsFromClick(event, targetOf(event))

  for (const type of [...ACTS, ...HOVERS, ...SEQUELS]) {
    addEventListener(type, hear, { capture: true, passive: true })
  }
  // These stop at a shadow root.
  listen(['change', 'submit'], (event) => event.currentTarget instanceof ShadowRoot && hear(event))
  listen(['scroll'], () => leader.settings.replay !== 'off' && onScroll())
}
