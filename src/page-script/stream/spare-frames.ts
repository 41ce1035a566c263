// Starts rrweb without the frames that it makes to borrow unpatched DOM getters. It takes
// `Element` for patched on every page, and each frame costs more than a small page's whole snapshot.

const isNative = (owner: object, name: string): boolean =>
  String(Object.getOwnPropertyDescriptor(owner, name)?.get).includes('[native code]')

/** When a frame cannot be made, rrweb uses the page's own getters. */
export function sparingFrames<Result>(start: () => Result): Result {
  const unpatched =
    isNative(Node.prototype, 'childNodes') && isNative(Element.prototype, 'shadowRoot')
  if (!unpatched || Object.hasOwn(document, 'createElement')) return start()
  const create = document.createElement.bind(document)
  document.createElement = (tag: string) => {
    if (tag === 'iframe') throw new Error('No frame is needed.')
    return create(tag)
  }
  try {
    return start()
  } finally {
    Reflect.deleteProperty(document, 'createElement')
  }
}
