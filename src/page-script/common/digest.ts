// A number that sums up what is on screen: text, classes, fields, scroll offsets and pictures.
import { isField, readField } from './fields'
import { stringify } from './line'

const THUMBNAIL_SIDE = 24
const RUN_LENGTH = 40
const imagePrints = new WeakMap<Element, { source: string; print: string }>()

export function hash(text: string): number {
  let sum = 0x811c9dc5
  for (let at = 0; at < text.length; at++) sum = Math.imul(sum ^ text.charCodeAt(at), 0x01000193)
  return sum
}

/** Empty for a picture that this origin may not read. */
function thumbnail(source: HTMLImageElement | HTMLCanvasElement): string {
  const pen = new OffscreenCanvas(THUMBNAIL_SIDE, THUMBNAIL_SIDE).getContext('2d')!
  pen.imageSmoothingQuality = 'high'
  try {
    pen.drawImage(source, 0, 0, THUMBNAIL_SIDE, THUMBNAIL_SIDE)
    return String(hash(pen.getImageData(0, 0, THUMBNAIL_SIDE, THUMBNAIL_SIDE).data.join()))
  } catch {
    return ''
  }
}

function imagePrint(image: HTMLImageElement): string {
  if (!image.complete) return 'loading'
  const source = image.currentSrc
  if (imagePrints.get(image)?.source !== source) {
    imagePrints.set(image, { source, print: thumbnail(image) })
  }
  return imagePrints.get(image)!.print
}

/** Which edge of the screen the element lies wholly beyond. Null if none. */
function edgePassed(element: Element, view: Window): string | null {
  // The body may have scrolled away while what overflows it is in view.
  if (!element.parentElement?.parentElement) return null
  const { top, bottom, left, right, width, height } = element.getBoundingClientRect()
  if (width === 0 || height === 0) return null
  if (bottom < 0) return 'top'
  if (right < 0) return 'left'
  if (top > view.innerHeight) return 'bottom'
  return left > view.innerWidth ? 'right' : null
}

/** The last of a run of siblings beyond the same edge. Only its ends are measured. */
function endOfRun(first: Element, edge: string, view: Window): Element {
  let last: Element | null = first
  for (let step = 0; last && step < RUN_LENGTH; step++) last = last.nextElementSibling
  return last && edgePassed(last, view) === edge ? last : first
}

function describeChildren(parent: ParentNode | null, view: Window, seen: unknown[]): boolean {
  for (let node: Node | null | undefined = parent?.firstChild; node; node = node.nextSibling) {
    if (node.nodeType === Node.TEXT_NODE) seen.push(node.nodeValue)
    if (node.nodeType !== Node.ELEMENT_NODE) continue
    const edge = edgePassed(node as Element, view)
    if (edge) node = endOfRun(node as Element, edge, view)
    else if (!describe(node as Element, view, seen)) return false
  }
  return true
}

/** Adds what the element shows to `seen`. False if it shows a frame that cannot be read. */
function describe(element: Element, view: Window, seen: unknown[]): boolean {
  const { display, visibility } = view.getComputedStyle(element)
  if (display === 'none') return true

  const { localName, scrollLeft, scrollTop } = element
  seen.push(localName, element.getAttribute('class'), element.getAttribute('style'))
  seen.push(element.hasAttribute('open'), Math.round(scrollLeft), Math.round(scrollTop))
  // A menu that `:hover` opens may differ in nothing else.
  seen.push(visibility)
  if (isField(element)) seen.push(stringify(readField(element)))
  if (localName === 'img') seen.push(imagePrint(element as HTMLImageElement))
  if (localName === 'canvas') seen.push(thumbnail(element as HTMLCanvasElement))
  if (/^i?frame$/.test(localName) && element.clientWidth > 1 && element.clientHeight > 1) {
    const inner = (element as HTMLIFrameElement).contentDocument
    return !!inner?.documentElement && describe(inner.documentElement, inner.defaultView!, seen)
  }
  return describeChildren(element.shadowRoot, view, seen) && describeChildren(element, view, seen)
}

/** Null where part of the screen belongs to another origin, so that no match can be proved. */
export function digest(): number | null {
  const selection = getSelection()
  const seen: unknown[] = [selection?.isCollapsed ? '' : String(selection)]
  return describe(document.documentElement, window, seen) ? hash(seen.join('\n')) : null
}
