import type { Ref } from 'react'
import type { Size } from '@/types/geometry'

export type PageFailure = 'load' | 'crashed' | 'hung'

export interface PageLocation {
  url: string
  title: string
  loading: boolean
  canGoBack: boolean
  canGoForward: boolean
}

export interface WebSurfaceHandle {
  /** Hands a string to the page script of the top document. */
  post(message: string): void
  load(url: string): void
  back(): void
  forward(): void
  reload(): void
  /** Writes a JPEG of the page, as it is on screen, to `target` in app storage. */
  capture(target: string): Promise<void>
}

/** One web view with no chrome. Every document in it runs the page script before its own. */
export interface WebSurfaceProps {
  ref?: Ref<WebSurfaceHandle>
  /** Read at mount. `script` is an empty document that runs `NAME.entry.ts` and no site's code. */
  source: { url: string } | { script: 'replica' }
  /** The page's layout size in CSS pixels. */
  viewport: Size
  /** The view is `viewport` times this, and its text is sharp at that size. */
  scale: number
  /** Read at mount. The page script gets this string synchronously as each document starts. */
  boot: string
  /** False for a view that nobody touches: it takes no focus and opens no dialog or download. */
  interactive: boolean
  /** Untrusted: a page can post any string. */
  onMessage?: (message: string) => void
  onLocation?: (location: PageLocation) => void
  /** The view covers itself on failure, so no browser error page shows. */
  onFailure?: (failure: PageFailure) => void
}
