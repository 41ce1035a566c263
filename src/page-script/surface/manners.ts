// Keeps a page from showing scrollbars and from taking the keyboard.
import type { View } from './types'

/** An adopted sheet adds no node to the page, and no content security policy refuses it. */
export function hideScrollbars(): void {
  const sheet = new CSSStyleSheet()
  sheet.replaceSync('* { scrollbar-width: none !important }')
  const adopt = (root: Document | ShadowRoot) => root.adoptedStyleSheets.push(sheet)
  adopt(document)
  // A page that assigns its own list of sheets drops this one.
  addEventListener('load', () => document.adoptedStyleSheets.includes(sheet) || adopt(document))

  const { attachShadow } = Element.prototype
  Element.prototype.attachShadow = function (init) {
    const root = attachShadow.call(this, init)
    if (this.ownerDocument === document) adopt(root)
    return root
  }
}

/** A focused field takes the keys that change slides, and on a phone raises the keyboard. */
export function guardFocus(view: View): void {
  for (const prototype of [HTMLElement.prototype, SVGElement.prototype]) {
    const { focus } = prototype
    prototype.focus = function (options) {
      if (view.interactive || document.hasFocus()) focus.call(this, options)
    }
  }
  window.focus = () => {}
}
