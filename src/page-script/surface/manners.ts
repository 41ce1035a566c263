// Keeps a page from showing scrollbars and from taking the keyboard.
import { SAME_LAYOUT } from '@/page-script/common/layout'
import type { View } from './types'

/** An adopted sheet adds no node to the page, and no content security policy refuses it. */
function adoptEverywhere(sheet: CSSStyleSheet): void {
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

export function mindManners(view: View): void {
  const sheet = new CSSStyleSheet()
  let styled: boolean | undefined
  // A focused field takes the keys that change slides, and on a phone raises the keyboard. Nothing
  // inert can be focused, whether by script, by a label or by a dialog that opens.
  function restyle(): void {
    if (styled === view.interactive) return
    styled = view.interactive
    const inert = view.interactive ? '' : 'interactivity: inert !important'
    sheet.replaceSync(`* { ${SAME_LAYOUT}; ${inert} }`)
  }
  restyle()
  view.on('props', restyle)
  adoptEverywhere(sheet)

  // WebKit has no `interactivity`.
  const { focus } = HTMLElement.prototype
  HTMLElement.prototype.focus = function (options) {
    if (view.interactive || document.hasFocus()) focus.call(this, options)
  }
  window.focus = () => {}
}
