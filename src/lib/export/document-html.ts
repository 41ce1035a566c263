// The HTML that is printed as the exported PDF.
import { escapeUTF8 } from 'entities'
import { output } from '@/tokens/theme'
import type { Rect, Size } from '@/types/geometry'

/** Rectangles are in fractions of the page. */
export type ExportPage =
  | {
      kind: 'picture'
      src: string
      box: Rect
      highlight: { rect: Rect; dimOpacity: number } | null
    }
  | { kind: 'placeholder' }
  | { kind: 'notes'; heading: string; text: string }

const PAGE_WIDTH = 960

/** In points, and whole ones, which Android needs. */
export function exportPageSize(aspect: number): Size {
  return { width: PAGE_WIDTH, height: Math.round(PAGE_WIDTH / aspect) }
}

const percent = (share: number): string => `${(share * 100).toFixed(4)}%`

function boxStyle({ x, y, w, h }: Rect): string {
  return `left:${percent(x)};top:${percent(y)};width:${percent(w)};height:${percent(h)}`
}

/** One outline with a hole, since separate bands show their seams in some PDF readers. */
function dimHtml({ x, y, w, h }: Rect, opacity: number): string {
  const path = `M0 0H1V1H0Z M${x} ${y}h${w}v${h}h${-w}Z`
  return `<svg viewBox="0 0 1 1" preserveAspectRatio="none"><path d="${path}" fill-rule="evenodd" fill-opacity="${opacity}"/></svg>`
}

function pageHtml(page: ExportPage): string {
  if (page.kind === 'placeholder') return '<section class="slide placeholder"></section>'
  if (page.kind === 'notes') {
    const heading = `<h1 dir="auto">${escapeUTF8(page.heading)}</h1>`
    return `<section class="notes">${heading}<p>${escapeUTF8(page.text)}</p></section>`
  }
  const dim = page.highlight ? dimHtml(page.highlight.rect, page.highlight.dimOpacity) : ''
  return `<section class="slide"><img src="${escapeUTF8(page.src)}" style="${boxStyle(page.box)}">${dim}</section>`
}

/**
 * A slide's height follows from its width, because iOS ignores the page size given here. It is a
 * hair short, so that rounding never spills it onto a second page.
 */
export function documentHtml(title: string, size: Size, pages: readonly ExportPage[]): string {
  return `<!doctype html><meta charset="utf-8"><title>${escapeUTF8(title)}</title><style>
@page { size: ${size.width}pt ${size.height}pt; margin: 0 }
body { margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
section + section { break-before: page }
.slide { position: relative; overflow: hidden; background: ${output.black};
  padding-top: ${percent(size.height / size.width - 0.00005)} }
.placeholder { background: ${output.placeholder} }
img { position: absolute; background: ${output.page} }
svg { position: absolute; inset: 0; width: 100%; height: 100% }
.notes { padding: 40pt 60pt; font: 16pt/1.4 sans-serif; overflow-wrap: anywhere;
  -webkit-box-decoration-break: clone; box-decoration-break: clone }
h1 { margin: 0; font-size: 20pt }
p { white-space: pre-wrap; unicode-bidi: plaintext }
</style>${pages.map(pageHtml).join('')}`
}
