// Walks rrweb's events: the nodes that they add, and the text that they carry.

export type Attributes = Record<string, unknown>

/** The parts of rrweb's serialized node that matter here. */
export interface StreamNode {
  id: number
  type: number
  tagName?: string
  isShadow?: boolean
  textContent?: string
  attributes?: Attributes
  childNodes?: StreamNode[]
}

export interface StreamEvent {
  data: unknown
}

/** A whole document has `node`. A change to one has the lists. */
interface Changes {
  node?: StreamNode
  adds?: { node?: StreamNode }[]
  texts?: { id: number; value: string | null }[]
  attributes?: { id: number; attributes: Attributes }[]
}

export const changesOf = (event: StreamEvent): Changes => event.data as Changes

export function eachNodeIn(event: StreamEvent, visit: (node: StreamNode) => void): void {
  const { node, adds = [] } = changesOf(event)
  const pending = [node, ...adds.map((add) => add.node)]
  while (pending.length > 0) {
    const next = pending.pop()
    if (!next) continue
    visit(next)
    for (const child of next.childNodes ?? []) pending.push(child)
  }
}

/** A password that happens to be a word in one of these would break the page's look. */
const STRUCTURAL = /^(_cssText|class|id|style|type|rel)$/

/** Passes all that the event could show, or hold in its markup, through `filter`. `id` is a text node's. */
export function redactEvent(
  event: StreamEvent,
  filter: (text: string, id?: number) => string,
): void {
  function redactAttributes(attributes: Attributes = {}): void {
    for (const [name, value] of Object.entries(attributes)) {
      if (typeof value === 'string' && !STRUCTURAL.test(name)) attributes[name] = filter(value)
    }
  }
  eachNodeIn(event, (node) => {
    node.textContent &&= filter(node.textContent, node.id)
    redactAttributes(node.attributes)
  })
  const { texts = [], attributes = [] } = changesOf(event)
  for (const text of texts) text.value &&= filter(text.value, text.id)
  for (const change of attributes) redactAttributes(change.attributes)
}
