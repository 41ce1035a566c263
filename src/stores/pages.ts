// The web pages on stage, by id: what each one is doing, and the presenter's commands for it.
import { create } from 'zustand'
import { shallow } from 'zustand/shallow'
import { shownView, type LiveView } from '@/lib/mirror/decision'
import { Relay, type Post, type RelayState } from '@/lib/mirror/relay'
import type { RemoteKey } from '@/lib/mirror/wire'
import { LOAD_LIMIT_MS } from '@/lib/web/failure'
import type { PageFailure, PageLocation, WebSurfaceHandle } from '@/platform/web-view/types'
import type { Point } from '@/types/geometry'

export interface PageStatus {
  /** The phone's view has a page to paint. */
  leaderReady: boolean
  /** The output's view has one. */
  followerReady: boolean
  failure: PageFailure | null
  canGoBack: boolean
  /** The presenter has gone on to another page. */
  leftAddress: boolean
  /** Counts the moves from one page to another. */
  moves: number
  /** A text field in the page has focus. */
  typing: boolean
  shown: 'live' | 'stream' | null
  live: LiveView | null
  seed: number
  /** Counts the leader's fresh starts. `retryAt` replaces the slide's address for this one. */
  attempt: number
  retryAt: string | null
}

const UNLOADED: PageStatus = {
  leaderReady: false,
  followerReady: false,
  failure: null,
  canGoBack: false,
  leftAddress: false,
  moves: 0,
  typing: false,
  shown: null,
  live: null,
  seed: 0,
  attempt: 0,
  retryAt: null,
}

export const usePages = create<Record<string, PageStatus>>(() => ({}))

export function pageStatus(pageId: string, pages = usePages.getState()): PageStatus {
  return pages[pageId] ?? UNLOADED
}

/** One field at a time, since a render holds up the mirror's messages on the app's thread. */
export function usePage<Name extends keyof PageStatus>(
  pageId: string,
  name: Name,
): PageStatus[Name] {
  return usePages((pages) => pageStatus(pageId, pages)[name])
}

export class Page {
  readonly relay = new Relay((state) => this.publish(state))
  private surface: WebSurfaceHandle | null = null
  /** Where the slide's address led, after any redirects. */
  private home = ''
  private overdue: ReturnType<typeof setTimeout> | undefined

  constructor(private readonly id: string) {}

  back(): void {
    this.relay.happen({ type: 'touched' })
    this.surface?.back()
  }

  reload(): void {
    if (pageStatus(this.id).failure) this.retry()
    else this.surface?.reload()
  }

  /** Returns to the slide's address and scroll position. */
  reset(): void {
    this.restart(null)
  }

  retry(): void {
    this.restart(pageStatus(this.id).leftAddress ? this.relay.state.decision.address : null)
  }

  focus(): void {
    this.surface?.focus()
  }

  /** `point` is in fractions of the page's viewport. */
  tapAt(point: Point): void {
    this.relay.command({ type: 'tap', point })
  }

  typeText(text: string): void {
    this.relay.command({ type: 'text', text })
  }

  pressKey(key: RemoteKey): void {
    this.relay.command({ type: 'key', key })
  }

  start(surface: WebSurfaceHandle | null, post: Post, scroll: Point | null): void {
    this.surface = surface
    this.relay.start(
      post,
      surface && (scroll?.x || scroll?.y) ? () => surface.settle(scroll) : null,
    )
    if (pageStatus(this.id).retryAt) this.relay.happen({ type: 'touched' })
  }

  noteLocation({ url, loading, canGoBack, rewritten }: PageLocation): void {
    const { address, browsed } = this.relay.state.decision
    const { retryAt, leftAddress, moves, failure } = pageStatus(this.id)
    const arriving = !browsed && !retryAt
    if (arriving || (rewritten && !leftAddress)) this.home = url
    const moved = url !== address && !arriving && !rewritten
    this.set({
      canGoBack,
      leftAddress: url !== this.home,
      moves: moves + Number(moved),
      failure: moved && loading ? null : failure,
    })
    this.relay.happen({ type: 'address', address: url, moving: loading })
  }

  noteFailure(failure: PageFailure): void {
    this.set({ failure })
    this.relay.stop()
  }

  /** Drops what is known of a page whose leader has gone. */
  forget(): void {
    this.surface = null
    this.relay.stop()
    usePages.setState(({ [this.id]: _gone, ...others }) => others, true)
  }

  private restart(retryAt: string | null): void {
    const attempt = pageStatus(this.id).attempt + 1
    this.surface = null
    this.relay.stop()
    this.set({ attempt, retryAt, failure: null, canGoBack: false, leftAddress: retryAt !== null })
  }

  /** A document that is long in coming, as behind a script that never does, may still arrive. */
  private watchLoad(loaded: boolean): void {
    const { failure } = pageStatus(this.id)
    if (this.surface && !loaded && !failure) {
      this.overdue ??= setTimeout(() => this.set({ failure: 'slow' }), LOAD_LIMIT_MS)
      return
    }
    clearTimeout(this.overdue)
    this.overdue = undefined
    if (loaded && failure === 'slow') this.set({ failure: null })
  }

  private publish({ decision, leaderReady, typing, seed }: RelayState): void {
    this.watchLoad(decision.loaded)
    const shown = shownView(decision)
    const known = pageStatus(this.id).live
    // Views are drawn from what a load began with, so its later verdicts need no render.
    const live = known?.load === decision.live?.load ? known : decision.live
    this.set({
      leaderReady,
      typing,
      seed: live ? seed : 0,
      shown,
      live,
      followerReady: shown !== null,
    })
  }

  private set(change: Partial<PageStatus>): void {
    const before = pageStatus(this.id)
    const after = { ...before, ...change }
    if (!shallow(before, after)) usePages.setState({ [this.id]: after })
  }
}

const pages = new Map<string, Page>()

/** The commands for a page: `page(id).back()`. They do nothing while it has no leader. */
export function page(pageId: string): Page {
  if (!pages.has(pageId)) pages.set(pageId, new Page(pageId))
  return pages.get(pageId)!
}
