// A frame keeps its touches to itself. This plays their copies on the frame's element, from where
// they bubble to the app's gesture handlers as they do on a phone.
import type { FramePointer, ToFrame } from '@/page-script/input/messages'
import type { Point } from '@/types/geometry'
import { onFrameMessage, want } from './frames'
import type { PageTouches } from './types'

type Reply = (message: ToFrame) => void

/** Where the app's viewport is on the screen. A nested frame knows only screen positions. */
let origin: Point = { x: 0, y: 0 }
/** `views` is the frame's element and those around it, in case it goes while it is touched. */
let touched: { views: Element[]; reply: Reply } | null = null
const down = new Map<number, PointerEventInit>()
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

function withAncestors(element: Element | null): Element[] {
  return element ? [element, ...withAncestors(element.parentElement)] : []
}

function play(event: Event): void {
  touched?.views.find((view) => view.isConnected)?.dispatchEvent(event)
}

function touch(reply: Reply): void {
  const frame = pageOnTop()
  touched = frame ? { views: withAncestors(frame), reply } : null
  // The gesture library captures each pointer, which throws for one that is not the app's own.
  if (frame) Object.assign(frame, { setPointerCapture() {}, releasePointerCapture() {} })
}

function locate({ type, screen, inPage, init }: FramePointer): Point {
  const box = touched?.views[0]?.getBoundingClientRect()
  // A finger's moves go by screen position, which holds still while a pinch scales the frame.
  if (box && inPage && (type === 'pointerdown' || init.pointerType !== 'touch')) {
    learnOrigin(screen, { x: box.x + inPage.x * box.width, y: box.y + inPage.y * box.height })
  }
  return { x: screen.x - origin.x, y: screen.y - origin.y }
}

function cancelTouches(): void {
  for (const init of down.values()) play(new PointerEvent('pointercancel', init))
  down.clear()
  touched = null
}

function replay(copy: FramePointer, reply: Reply): void {
  const { type } = copy
  if (touched && !touched.views[0]?.isConnected) cancelTouches()
  if (type === 'pointerdown' || !touched) touch(reply)
  const { x, y } = locate(copy)
  const init = { ...copy.init, clientX: x, clientY: y, bubbles: true }
  if (type === 'pointerdown') down.set(init.pointerId, init)
  if (type === 'pointerup' || type === 'pointercancel') down.delete(init.pointerId)
  play(type === 'wheel' ? new WheelEvent(type, init) : new PointerEvent(type, init))
}

onFrameMessage((message, reply) => {
  if (message.kind === 'pointer') replay(message, reply)
  // The finger's lift will never be reported, and the laser would stay on.
  if (message.kind === 'gone' && reply === touched?.reply) cancelTouches()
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
