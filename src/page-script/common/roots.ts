// The document with its shadow roots and same-origin frames, which keep some events to themselves.
import { wrap } from './wrap'

export type Root = Document | ShadowRoot

const known = new WeakSet<Root>([document])
const roots = new Set<WeakRef<Root>>([new WeakRef(document)])
const visitors: ((root: Root) => void)[] = []

function* liveRoots(): Generator<Root> {
  for (const reference of roots) {
    const root = reference.deref()
    if (root) yield root
    else roots.delete(reference)
  }
}

export function addRoot(root: Root): void {
  if (known.has(root)) return
  known.add(root)
  roots.add(new WeakRef(root))
  for (const visit of visitors) visit(root)
}

/** Visits each root, now and as more appear. */
export function eachRoot(visit: (root: Root) => void): void {
  visitors.push(visit)
  for (const root of liveRoots()) visit(root)
}

/** Hears each event once, before the page's own handlers on its target. */
export function listen(types: string[], listener: (event: Event) => void): void {
  let last: Event | null = null
  function hear(event: Event): void {
    if (event !== last) listener((last = event))
  }
  eachRoot((root) => {
    for (const type of types) root.addEventListener(type, hear, { capture: true, passive: true })
  })
}

/** Searching a large page at every keystroke would be most of the mirror's cost, so results are kept. */
const found = new Map<string, Element[]>()
const structure = new MutationObserver(noteChanges)

function noteChanges(changes: MutationRecord[]): void {
  const onlyText = ({ type, addedNodes, removedNodes }: MutationRecord): boolean =>
    type === 'childList' &&
    [...addedNodes, ...removedNodes].every((node) => node.nodeType === Node.TEXT_NODE)
  if (found.size > 0 && !changes.every(onlyText)) found.clear()
}

/** `selector` may name tags and the `popover` attribute, whose changes are watched. */
export function findAll<Found extends Element>(selector: string): Found[] {
  noteChanges(structure.takeRecords())
  if (!found.has(selector)) {
    found.set(
      selector,
      [...liveRoots()].flatMap((root) => [...root.querySelectorAll(selector)]),
    )
  }
  const elements = found.get(selector) as Found[]
  return elements.filter((element) => element.isConnected && element.ownerDocument.defaultView)
}

export const targetOf = (event: Event): Element => event.composedPath()[0] as Element

export function focusedElement(root: Root = document): Element | null {
  const element = root.activeElement
  const inner = element?.shadowRoot ?? (element as HTMLIFrameElement | null)?.contentDocument
  return (inner && focusedElement(inner)) ?? element
}

/** `margin` is in screens. */
export function isOnScreen(element: Element, margin = 0): boolean {
  const { top, bottom, left, right, width } = element.getBoundingClientRect()
  const [x, y] = [innerWidth * margin, innerHeight * margin]
  return width > 0 && bottom > -y && right > -x && top < innerHeight + y && left < innerWidth + x
}

export function watchRoots(): void {
  eachRoot((root) => {
    found.clear()
    structure.observe(root, { subtree: true, childList: true, attributeFilter: ['popover'] })
  })
  // A closed shadow root could be neither streamed nor checked, so each is made open.
  wrap(Element.prototype, 'attachShadow', (attach, _host, args) => {
    args[0] = { ...args[0], mode: 'open' }
    const root = attach()
    addRoot(root)
    return root
  })
}
