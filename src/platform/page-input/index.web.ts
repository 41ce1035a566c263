// A frame keeps its touches to itself. This plays their copies on the frame's element, from where
// they bubble to the app's gesture handlers as they do on a phone.
import type { FramePointer, ToFrame } from '@/page-script/input/messages'
import type { Point } from '@/types/geometry'
import { onFrameMessage, want } from './frames'
import type { PageTouches } from './types'

/** Where the app's viewport is on the screen. A nested frame knows only screen positions. */
let origin: Point = { x: 0, y: 0 }
let touched: { element: Element; reply: (message: ToFrame) => void } | null = null
let shares = 0

function learnOrigin(screen: Point, client: Point): void {
  origin = { x: screen.x - client.x, y: screen.y - client.y }
}

/** The page that can be touched: the others are covered or take no pointer. */
function pageOnTop(): Element | undefined {
  return Array.from(document.querySelectorAll('iframe')).find((frame) => {
    const box = frame.getBoundingClientRect()
    const x = (Math.max(box.left, 0) + Math.min(box.right, innerWidth)) / 2
    const y = (Math.max(box.top, 0) + Math.min(box.bottom, innerHeight)) / 2
    return document.elementsFromPoint(x, y).includes(frame)
  })
}

function replay({ type, screen, inPage, init }: FramePointer, reply: (to: ToFrame) => void): void {
  if (type === 'pointerdown' || !touched?.element.isConnected) {
    const element = pageOnTop()
    if (!element) return
    // The gesture library captures each pointer, which throws for one that is not the app's own.
    Object.assign(element, { setPointerCapture() {}, releasePointerCapture() {} })
    touched = { element, reply }
    // Later moves go by screen position, which holds still while a pinch scales the frame.
    const box = element.getBoundingClientRect()
    if (inPage) {
      learnOrigin(screen, { x: box.x + inPage.x * box.width, y: box.y + inPage.y * box.height })
    }
  }
  const Kind = type === 'wheel' ? WheelEvent : PointerEvent
  const position = { clientX: screen.x - origin.x, clientY: screen.y - origin.y }
  touched.element.dispatchEvent(new Kind(type, { ...init, ...position, bubbles: true }))
}

onFrameMessage((message, reply) => {
  if (message.kind === 'pointer') replay(message, reply)
})

addEventListener(
  'pointerover',
  (event) => {
    learnOrigin({ x: event.screenX, y: event.screenY }, { x: event.clientX, y: event.clientY })
  },
  true,
)

export const pageTouches: PageTouches = {
  share() {
    want({ touches: ++shares > 0 })
    return () => want({ touches: --shares > 0 })
  },
  takeOver() {
    touched?.reply({ kind: 'takeOver' })
  },
}
