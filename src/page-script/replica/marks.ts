// Sets the attributes that stand in for `:hover`, `:active`, `:focus` and `:target`.
import { markAttribute } from '@/lib/mirror/sanitize'
import type { Part } from '@/lib/mirror/wire'

type Mark = Part<'mark'>['mark']

/** The state of the element itself, and the one that its ancestors share with it. */
const STATES: Record<Mark, { own?: string; shared?: string }> = {
  hover: { shared: 'hover' },
  active: { shared: 'active' },
  focus: { own: 'focus', shared: 'focus-within' },
  target: { own: 'target' },
}

function withAncestors(element: Element | null | undefined): Element[] {
  if (!element) return []
  const parent =
    element.assignedSlot ??
    element.parentElement ??
    (element.parentNode as ShadowRoot | null)?.host ??
    element.ownerDocument.defaultView?.frameElement
  return [element, ...withAncestors(parent)]
}

export class Marks {
  private readonly marked = new Map<string, Element[]>()

  move(mark: Mark, node: Node | null): void {
    const element = node?.nodeType === Node.ELEMENT_NODE ? (node as Element) : null
    const { own, shared } = STATES[mark]
    if (own) this.set(markAttribute(own), element ? [element] : [])
    if (shared) this.set(markAttribute(shared), withAncestors(element))
  }

  private set(attribute: string, elements: Element[]): void {
    for (const element of [...(this.marked.get(attribute) ?? []), ...elements]) {
      element.toggleAttribute(attribute, elements.includes(element))
    }
    this.marked.set(attribute, elements)
  }
}
