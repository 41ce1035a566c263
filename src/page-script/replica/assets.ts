// Puts the fonts, icon sheets and backgrounds that the leader sent in place of their addresses.
import type { Part } from '@/lib/mirror/wire'
import { bytesOf } from '@/page-script/common/data-urls'
import { paced } from '@/page-script/common/time'

const URL_VALUE = /url\("([^"#]+)[^"]*"\)/g

/** The document, its shadow roots and the frames that it drew itself. */
function rootsOf(root: Document | ShadowRoot): (Document | ShadowRoot)[] {
  const inner = [...root.querySelectorAll('*')].flatMap(
    (element) => element.shadowRoot ?? (element as HTMLIFrameElement).contentDocument ?? [],
  )
  return [root, ...inner.flatMap(rootsOf)]
}

function stylesIn(rules: CSSRuleList | undefined): CSSStyleDeclaration[] {
  return [...(rules ?? [])].flatMap((rule) => {
    const { style, cssRules } = rule as CSSStyleRule
    return [...(style ? [style] : []), ...stylesIn(cssRules)]
  })
}

function stylesOf(root: Document | ShadowRoot): CSSStyleDeclaration[] {
  // A sheet with an address is from another origin, and cannot be read.
  const sheets = [...root.styleSheets, ...root.adoptedStyleSheets].filter((sheet) => !sheet.href)
  const inline = [...root.querySelectorAll<HTMLElement>('[style*="url("]')]
  return [...sheets.flatMap(({ cssRules }) => stylesIn(cssRules)), ...inline.map((it) => it.style)]
}

export class Assets {
  private readonly files = new Map<string, string>()
  /** The SVG files among them. Null until one is needed as a sheet of icons. */
  private readonly sheets = new Map<string, Document | null>()
  private document: Document | null = null
  private readonly replaceSoon = paced(() => this.replace())

  add({ url, dataUrl }: Part<'asset'>, document: Document): void {
    this.files.set(url, dataUrl)
    this.document = document
    this.replaceSoon()
    if (dataUrl.startsWith('data:image/svg')) this.sheets.set(url, null)
    this.placeIcons(document)
  }

  /** `use` may not name another origin, so each icon is copied into the document. */
  placeIcons(document: Document): void {
    if (this.sheets.size === 0) return
    for (const use of document.querySelectorAll<SVGUseElement>('use[*|href^="http"]')) {
      const [url = '', id = ''] = use.href.baseVal.split('#')
      const icon = this.sheetAt(url)?.getElementById(id)
      if (!icon) continue
      const copyId = `mirror-icon-${id}`
      if (!document.getElementById(copyId)) {
        document.head.append(Object.assign(document.importNode(icon, true), { id: copyId }))
      }
      use.setAttribute('href', `#${copyId}`)
      use.removeAttribute('xlink:href')
    }
  }

  private sheetAt(url: string): Document | null | undefined {
    if (this.sheets.get(url) === null) {
      const text = new TextDecoder().decode(bytesOf(this.files.get(url)!))
      this.sheets.set(url, new DOMParser().parseFromString(text, 'image/svg+xml'))
    }
    return this.sheets.get(url)
  }

  private replace(): void {
    for (const style of rootsOf(this.document!).flatMap(stylesOf)) {
      if (!style.cssText.includes('url("http')) continue
      for (const name of [...style]) {
        const value = style.getPropertyValue(name)
        const local = value.replace(URL_VALUE, (whole, url: string) =>
          this.files.has(url) ? `url("${this.files.get(url)}")` : whole,
        )
        if (local !== value) style.setProperty(name, local, style.getPropertyPriority(name))
      }
    }
  }
}
