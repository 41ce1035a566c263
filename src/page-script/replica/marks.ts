// Stands in for what only a real pointer and focus could set: `:hover` and its like, and a selection.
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

export const SELECTION_RULE = '::highlight(selection) { background-color: #3390ff55 }'

/** As rrweb records it, with the ids of the nodes. */
export type TextRange = Record<'start' | 'startOffset' | 'end' | 'endOffset', number>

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
  private selection: Highlight | null = null

  move(mark: Mark, node: Node | null): void {
    const element = node?.nodeType === Node.ELEMENT_NODE ? (node as Element) : null
    const { own, shared } = STATES[mark]
    if (own) this.set(markAttribute(own), element ? [element] : [])
    if (shared) this.set(markAttribute(shared), withAncestors(element))
  }

  /** A real selection would move the focus here. Safari draws highlights from 17.2. */
  select(ranges: TextRange[], nodeOf: (id: number) => Node | null): void {
    this.selection?.clear()
    for (const { start, startOffset, end, endOffset } of ranges) {
      const [startContainer, endContainer] = [nodeOf(start), nodeOf(end)]
      const view = startContainer?.ownerDocument?.defaultView
      if (!view?.Highlight || !startContainer || !endContainer) continue
      const range = new view.StaticRange({ startContainer, startOffset, endContainer, endOffset })
      this.selection = new view.Highlight(range)
      view.CSS.highlights.set('selection', this.selection)
    }
  }

  private set(attribute: string, elements: Element[]): void {
    for (const element of [...(this.marked.get(attribute) ?? []), ...elements]) {
      element.toggleAttribute(attribute, elements.includes(element))
    }
    this.marked.set(attribute, elements)
  }
}
