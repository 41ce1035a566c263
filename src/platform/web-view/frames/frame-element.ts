// The sandboxed iframe behind a view.
import type { Greeting } from '@/lib/web/wire'
import { openPorts, type PortListeners, type Ports } from './ports'

/** No pop-ups, dialogs, downloads, other apps or navigation of the app's window. */
const SANDBOX = 'allow-scripts allow-same-origin allow-forms'
/** Camera, microphone and location are refused to a cross-origin frame unless listed here. */
const ALLOWED = ['autoplay', 'encrypted-media', 'clipboard-write']

const STYLE = 'display: block; width: 100%; height: 100%; border: 0; background: #fff'

export interface Frame {
  element: HTMLIFrameElement
  ports: Ports
}

/** A `data:` document has an origin of its own, with no way to the app's storage or APIs. */
export function scriptDocument(script: string, greeting: Greeting): string {
  const tag = document.createElement('script')
  tag.src = `${location.origin}/scripts/${script}.js`
  tag.dataset.greeting = JSON.stringify(greeting)
  const html = `<!doctype html><body style="margin: 0">${tag.outerHTML}`
  return `data:text/html;charset=utf-8,${encodeURIComponent(html)}`
}

export function addFrame(
  parent: HTMLElement,
  src: string,
  listeners: PortListeners & { onLoad(): void },
): Frame {
  const element = parent.ownerDocument.createElement('iframe')
  element.title = 'Web page'
  element.sandbox.value = SANDBOX
  element.allow = ALLOWED.map((feature) => `${feature} *`).join('; ')
  // The app's own documents fetch a page's files with no cookie, and keep none.
  element.toggleAttribute('credentialless', src.startsWith('data:'))
  element.style.cssText = STYLE
  element.onload = listeners.onLoad
  element.src = src
  parent.append(element)
  return { element, ports: openPorts(element, listeners) }
}
