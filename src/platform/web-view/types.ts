import type { Ref } from 'react'
import type { PageFailure } from '@/lib/web/failure'
import type { Point, Size } from '@/types/geometry'

export type { PageFailure }

export interface PageLocation {
  url: string
  title: string
  loading: boolean
  canGoBack: boolean
  canGoForward: boolean
  /** The page has just put this address in place of its own, as a map does. Phones cannot tell. */
  rewritten?: boolean
}

/** A page's `confirm` or `prompt`. The page waits for the answer; the app does not. */
export interface PageDialog {
  host: string
  text: string
  /** The suggested reply, or null for a yes-or-no question. */
  input: string | null
  /** Null is Cancel. */
  answer(reply: string | null): void
}

/** Something that a page wanted and the presenter should know of. */
export type PageNotice = { type: 'alert'; text: string } | { type: 'file'; url: string }

export interface WebSurfaceHandle {
  /** Hands a string to the page script of a frame, by default the top one. Phones reach no other. */
  post(message: string, frame?: string): void
  load(url: string): void
  back(): void
  forward(): void
  reload(): void
  /** Gives the page the keys. */
  focus(): void
  /** Where the top document is scrolled to. */
  scroll(): Point
  /** Scrolls the loaded page there, and waits a few seconds at most for it to be drawn. */
  settle(scroll: Point): Promise<void>
  /** Writes a JPEG of the page's viewport to `target` in app storage. */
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
  /** True for a second view of a page: it goes only where `load` sends it, and sets none of the first's cookies. */
  follower?: boolean
  /**
   * Untrusted: a page can post any string. `frame` is the sender's path of indexes in
   * `window.frames`, such as "0.1", and empty for the top document.
   */
  onMessage?: (message: string, frame: string) => void
  onLocation?: (location: PageLocation) => void
  /** The view covers itself on failure, so no browser error page shows. */
  onFailure?: (failure: PageFailure) => void
  /** Null withdraws the dialog. Without this the desktop answers Cancel; phones use their own. */
  onDialog?: (dialog: PageDialog | null) => void
  onNotice?: (notice: PageNotice) => void
}
