// The desktop's browser view: a frame with a history of its own.
import * as trail from '@/lib/web/history'
import type { Signal } from '@/lib/web/signals'
import type { WebSurfaceHandle } from '@/platform/web-view/types'
import type { Point } from '@/types/geometry'
import { originOf } from './answers'
import { FrameHost } from './frame-host'
import type { Commit } from './owners'

export class FrameView extends FrameHost implements WebSurfaceHandle {
  private history = trail.startHistory(this.location.url)
  private scrollOnLoad: Point | null = null

  scroll = (): Point => this.entry.scroll
  back = (): void => this.go(-1)
  forward = (): void => this.go(1)

  load = (url: string): void => {
    if (url !== this.entry.url) this.history = trail.pushEntry(this.history, trail.newEntry(url))
    this.reload()
  }

  reload = (): void => {
    this.scrollOnLoad = this.entry.scroll
    this.fetch(this.entry.url)
    this.reportEntry()
  }

  private get entry(): trail.HistoryEntry {
    return trail.currentEntry(this.history)
  }

  private go(delta: number): void {
    const history = trail.traverse(this.history, delta)
    if (!history) return
    this.history = history
    const { url, scroll, madeBy } = this.entry
    if (delta === 0 || this.expecting || !madeBy || madeBy.document !== this.document?.id) {
      return this.reload()
    }
    this.link.command({ type: 'restore', step: madeBy.step, url, scroll })
    this.reportEntry()
  }

  private record(push: boolean, url: string, madeBy: trail.HistoryEntry['madeBy']): void {
    const rewritten = !push && !!madeBy && madeBy.document === this.entry.madeBy?.document
    this.history = push
      ? trail.pushEntry(this.history, trail.newEntry(url, madeBy))
      : trail.amendEntry(this.history, { url, madeBy })
    this.reportEntry(rewritten)
  }

  private reportEntry(rewritten = false): void {
    this.report({
      rewritten,
      url: this.entry.url,
      canGoBack: !!trail.traverse(this.history, -1),
      canGoForward: !!trail.traverse(this.history, 1),
    })
  }

  protected signalled(signal: Signal): void {
    // What the old document still says must not change the entry that is being loaded.
    if (this.expecting || !this.document) return
    if (signal.type === 'go') this.go(signal.delta)
    if (signal.type === 'state') {
      this.history = trail.amendEntry(this.history, { scroll: signal.scroll })
      this.report({ title: signal.title })
    }
    if (signal.type === 'entry' && originOf(signal.url) === this.document.origin) {
      this.record(signal.push, signal.url, { document: this.document.id, step: signal.step })
    }
  }

  loaded(): void {
    if (this.expecting) return
    const scroll = this.scrollOnLoad
    this.scrollOnLoad = null
    if (scroll?.x || scroll?.y) void this.settle(scroll)
    this.report({ loading: false })
  }

  override committed(commit: Commit): void {
    super.committed(commit)
    this.location = { ...this.location, title: '' }
    const isNew = commit.transitionType === 'manual_subframe'
    this.record(isNew, commit.url, { document: commit.documentId, step: 0 })
  }

  failed(url: string, error: string): void {
    // A load that was replaced or dropped leaves the page as it was.
    if (error === 'net::ERR_ABORTED') return this.loaded()
    if (!this.expecting) this.record(url !== this.entry.url, url, null)
    this.fail('load')
  }
}
