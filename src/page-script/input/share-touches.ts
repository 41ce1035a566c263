// Copies a page's touches and mouse to the app, and keeps from the page those that the app wins.
import { isFromMouse } from './from-mouse'
import type { FramePointer, Wants } from './messages'

const TOUCH_TYPES = {
  touchstart: 'pointerdown',
  touchmove: 'pointermove',
  touchend: 'pointerup',
  touchcancel: 'pointercancel',
} as const
const MOUSE_COPIED = [
  'pointerdown',
  'pointermove',
  'pointerup',
  'pointercancel',
  'wheel',
  'contextmenu',
]
const MOUSE_EFFECTS = ['mousedown', 'mousemove', 'mouseup', 'click', 'auxclick', 'dblclick']
const BROWSER_GESTURES = ['contextmenu', 'selectstart', 'dragstart']
const WON_BY_GESTURE = ['click', 'selectstart', 'dragstart']

/** Keeps a finger's id apart from the ids of the app's own pointers. */
const FIRST_TOUCH_ID = 1_000_000

export interface TouchShare {
  listen(signal: AbortSignal): void
  takeOver(): void
}

export function shareTouches(wants: () => Wants, send: (copy: FramePointer) => void): TouchShare {
  let taken = false
  let pressed = false
  let fingers = 0

  function copy(type: FramePointer['type'], at: Touch | MouseEvent, init: FramePointer['init']) {
    const inPage = { x: at.clientX / innerWidth, y: at.clientY / innerHeight }
    const screen = { x: at.screenX, y: at.screenY }
    send({ kind: 'pointer', type, screen, inPage: parent === top ? inPage : null, init })
  }

  function withhold(event: Event): void {
    if (event.cancelable) event.preventDefault()
    event.stopImmediatePropagation()
  }

  // Touch events, unlike pointer events, go on while the page scrolls.
  function onTouch(event: TouchEvent): void {
    if (!event.isTrusted) return
    fingers = event.touches.length
    if (event.type === 'touchstart') taken = fingers > 1
    const type = TOUCH_TYPES[event.type as keyof typeof TOUCH_TYPES]
    const buttons = type === 'pointerdown' || type === 'pointermove' ? 1 : 0
    for (const touch of Array.from(event.changedTouches)) {
      const pointerId = FIRST_TOUCH_ID + touch.identifier
      copy(type, touch, { pointerId, pointerType: 'touch', button: 0, buttons, deltaY: 0 })
    }
    if (taken && event.cancelable) event.preventDefault()
  }

  /** Gestures need only a press and its drag; a controller needs all that the mouse does. */
  function copyMouse(event: PointerEvent & Partial<WheelEvent>): void {
    const { pointerId = 1, pointerType = 'mouse', button, buttons, deltaY = 0 } = event
    const init = { pointerId, pointerType, button, buttons, deltaY }
    const type = event.type as FramePointer['type']
    if (wants().mouse) return copy(type, event, init)
    // A list's pop-up keeps the release to itself, which would make a hold of every click on it.
    if (type === 'pointerdown')
      pressed = button === 0 && !(event.target instanceof HTMLSelectElement)
    if (!pressed) return
    pressed = buttons === 1 && type !== 'pointercancel'
    copy(pressed || type === 'pointerup' ? type : 'pointercancel', event, init)
  }

  function onMouse(event: Event): void {
    if (!event.isTrusted) return
    const byMouse = isFromMouse(event)
    if (event.type === 'pointerdown' && fingers === 0) taken = false
    if (byMouse && MOUSE_COPIED.includes(event.type)) copyMouse(event as PointerEvent)
    // A held finger is the laser, not a menu or a selection.
    const heldFinger = fingers > 0 && BROWSER_GESTURES.includes(event.type)
    const won = taken && WON_BY_GESTURE.includes(event.type)
    if ((byMouse && wants().mouse) || heldFinger || won) withhold(event)
    if (event.type === 'click') taken = false
  }

  return {
    listen(signal) {
      // For a listener that may stop a scroll, Chromium maps out every box of the page at each paint.
      const options = (passive: boolean) => ({ capture: true, passive, signal })
      for (const type of Object.keys(TOUCH_TYPES) as (keyof typeof TOUCH_TYPES)[]) {
        addEventListener(type, onTouch, options(navigator.maxTouchPoints === 0))
      }
      for (const type of [...MOUSE_COPIED, ...MOUSE_EFFECTS, ...BROWSER_GESTURES]) {
        addEventListener(type, onMouse, options(type === 'wheel' && !wants().mouse))
      }
    },
    takeOver() {
      taken = true
    },
  }
}
