// Names an element by its place in the tree, so that the other view can find its twin.

const INTO_SHADOW = -1

/** One move of the pointer is a dozen events, and a list can have thousands of rows to copy. */
function indexOf(element: Element): number {
  let index = 0
  for (let at = element.previousElementSibling; at; at = at.previousElementSibling) index++
  return index
}

export function pathOf(target: Node): number[] {
  const path: number[] = []
  for (let node: Node | null = target; node;) {
    const parent: ParentNode | null = node.parentNode
    if (parent) path.unshift(indexOf(node as Element))
    else if (node instanceof ShadowRoot) path.unshift(INTO_SHADOW)
    node = node instanceof ShadowRoot ? node.host : parent
  }
  return path
}

export function nodeAt(path: number[]): ParentNode | null | undefined {
  return path.reduce<ParentNode | null | undefined>(
    (node, step) => (step === INTO_SHADOW ? (node as Element)?.shadowRoot : node?.children[step]),
    document,
  )
}

/** Scroll events name the document where the page as a whole has moved. */
export function scrollerOf(node: Node): Element {
  const doc = node as Document
  return doc.documentElement ? (doc.scrollingElement ?? doc.documentElement) : (node as Element)
}

export function scrollNode(node: Node, { x, y }: { x: number; y: number }): void {
  scrollerOf(node).scrollTo({ left: x, top: y, behavior: 'instant' })
}
