// Turns an input event into plain values, and those back into an event.
import type { Sent } from '@/lib/mirror/wire'

type Values = Sent<'input'>['init']
export type EventRecord = Pick<Sent<'input'>, 'event' | 'init' | 'touches'>

const POSITION = ['clientX', 'clientY', 'screenX', 'screenY']
const TOUCH_VALUES = [...POSITION, 'identifier', 'pageX', 'pageY']
const EVENT_VALUES = [
  ...POSITION,
  ...['bubbles', 'cancelable', 'composed', 'detail', 'altKey', 'ctrlKey', 'metaKey', 'shiftKey'],
  ...['button', 'buttons', 'movementX', 'movementY', 'deltaX', 'deltaY', 'deltaMode'],
  ...['pointerId', 'pointerType', 'isPrimary', 'pressure'],
  ...['key', 'code', 'keyCode', 'charCode', 'which', 'repeat', 'isComposing', 'inputType'],
]

const CONSTRUCTORS: [RegExp, new (type: string, init: object) => Event][] = [
  [/^pointer/, PointerEvent],
  [/^mouse|click$|^contextmenu/, MouseEvent],
  [/^wheel/, WheelEvent],
  [/^key/, KeyboardEvent],
  [/^focus|^blur/, FocusEvent],
  [/^input/, InputEvent],
]

function pick(source: object, names: string[]): Values {
  const pairs = names.map((name) => [name, Reflect.get(source, name)])
  return Object.fromEntries(pairs.filter(([, value]) => value !== undefined && value !== null))
}

export function recordEvent(event: Event): EventRecord {
  const { touches, changedTouches } = event as Partial<TouchEvent>
  const list = (points?: TouchList): Values[] =>
    Array.from(points ?? [], (point) => pick(point, TOUCH_VALUES))
  return {
    event: event.type,
    init: pick(event, EVENT_VALUES),
    touches: touches && { all: list(touches), changed: list(changedTouches) },
  }
}

/** False if the page prevented the event's default action. */
export function fireEvent(target: EventTarget, { event, init, touches }: EventRecord): boolean {
  const Constructor = CONSTRUCTORS.find(([types]) => types.test(event))?.[1] ?? UIEvent
  const made = new Constructor(event, { ...init, view: window })
  if (touches) {
    // A view with no touch screen has no `TouchEvent` to construct.
    const list = (points: Values[]): object => {
      const aimed = points.map((point) => ({ ...point, target }))
      return Object.assign(aimed, { item: (index: number) => aimed[index] })
    }
    const all = list(touches.all)
    Object.assign(made, { touches: all, targetTouches: all, changedTouches: list(touches.changed) })
  }
  return target.dispatchEvent(made)
}
