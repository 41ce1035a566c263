// Puts the fonts and backgrounds that the leader sent in place of their addresses.
import type { Part } from '@/lib/mirror/wire'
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
  private document: Document | null = null
  private readonly replaceSoon = paced(() => this.replace())

  add({ url, dataUrl }: Part<'asset'>, document: Document): void {
    this.files.set(url.split('#')[0]!, dataUrl)
    this.document = document
    this.replaceSoon()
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
