// Opens in place what a page would open in a new window or over the whole app.
import { isWebAddress } from '@/lib/web/address'
import type { Gestures } from './gestures'
import type { Transport } from './types'

function namesOwnFrame(name: string): boolean {
  return !!document.querySelector(`:is(iframe, frame)[name="${CSS.escape(name)}"]`)
}

export function openInPlace(transport: Transport, gestures: Gestures): void {
  /** In a nested frame, `_parent` and other names may mean a frame of the same page. */
  function leaves(target: string | null | undefined): boolean {
    const name = target || document.querySelector('base[target]')?.getAttribute('target')
    if (!name || name === '_self') return false
    return transport.nested ? /^_(blank|top)$/i.test(name) : !namesOwnFrame(name)
  }

  function keep(element: Element, attribute = 'target'): void {
    if (leaves(element.getAttribute(attribute))) element.setAttribute(attribute, '_self')
  }

  addEventListener(
    'click',
    (event) => {
      const link = event
        .composedPath()
        .find((node) => node instanceof HTMLAnchorElement || node instanceof HTMLAreaElement)
      if (!link) return
      if (!transport.nested) return keep(link)
      if (leaves(link.target) && isWebAddress(link.href) && gestures.spend()) {
        event.preventDefault()
        transport.open(link.href)
      }
    },
    true,
  )
  addEventListener(
    'submit',
    ({ target, submitter }) => {
      keep(target as Element)
      if (submitter?.hasAttribute('formtarget')) keep(submitter, 'formtarget')
    },
    true,
  )

  // These two start a navigation with no event that reaches the window.
  const { submit } = HTMLFormElement.prototype
  HTMLFormElement.prototype.submit = function () {
    keep(this)
    submit.call(this)
  }
  const { click } = HTMLElement.prototype
  HTMLAnchorElement.prototype.click = function () {
    if (!transport.nested) keep(this)
    click.call(this)
  }

  const open = window.open.bind(window)
  window.open = (address = '', target = '_blank', features) => {
    if (!leaves(target || '_blank')) return open(address, target, features)
    const url = new URL(address || 'about:blank', document.baseURI).href
    // With no gesture behind it this is a pop-up, which would take the slide away.
    if (isWebAddress(url) && gestures.spend()) transport.open(url)
    return null
  }
}
