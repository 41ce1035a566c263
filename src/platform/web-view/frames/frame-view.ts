// A browser view made of an iframe: its loads, its own history and its failures.
import { isWebAddress } from '@/lib/web/address'
import { statusFailure, type PageFailure } from '@/lib/web/failure'
import { allowFraming, isFile } from '@/lib/web/headers'
import * as trail from '@/lib/web/history'
import type { Question, Signal } from '@/lib/web/signals'
import { files } from '@/platform/files'
import { LOAD_LIMIT_MS, PageLink } from '@/platform/web-view/page-link'
import type { WebSurfaceHandle, WebSurfaceProps } from '@/platform/web-view/types'
import type { Point } from '@/types/geometry'
import { captureFrame } from './capture'
import { readCookies, writeCookie } from './cookies'
import { DialogSlot } from './dialogs'
import { addFrame, scriptDocument, type Frame } from './frame-element'
import { claimFrame, releaseFrames } from './router'
import type { Commit, FrameId, FrameOwner, Response } from './router'

const CRASH_CHECK_MS = 100
const originOf = (url: string) => URL.parse(url)?.origin

export class FrameView implements WebSurfaceHandle, FrameOwner {
  private frame: Frame | null = null
  private id: FrameId | null = null
  private history: trail.ViewHistory
  /** The top document, once one has arrived. */
  private document: { id: string; url: string } | null = null
  private title = ''
  private loading = true
  /** Set while a load that the app asked for is on its way. */
  private deadline: ReturnType<typeof setTimeout> | null = null
  private scrollOnLoad: Point | null = null
  private reported = ''
  private readonly boot: string
  private readonly script: string | null

  private readonly dialogs = new DialogSlot((dialog) => this.props().onDialog?.(dialog))
  private readonly link = new PageLink({
    write: (wire, frame) => this.frame?.ports.write(wire, frame),
    onMessage: (message, frame) => this.props().onMessage?.(message, frame),
    onSignal: (signal) => this.signalled(signal),
    onHung: () => this.fail('hung'),
  })

  constructor(
    private readonly parent: HTMLElement,
    private readonly props: () => WebSurfaceProps,
  ) {
    const { source, boot } = props()
    this.boot = boot
    this.script = 'script' in source ? source.script : null
    this.history = trail.startHistory('url' in source ? source.url : '')
    this.reload()
  }

  post = (message: string, frame?: string): void => this.link.post(message, frame)
  settle = (scroll: Point): Promise<void> => this.link.settle(scroll)
  scroll = (): Point => this.entry.scroll
  back = (): void => this.go(-1)
  forward = (): void => this.go(1)

  load = (url: string): void => {
    if (url !== this.entry.url) this.history = trail.pushEntry(this.history, trail.newEntry(url))
    this.fetchEntry(null)
  }

  reload = (): void => this.fetchEntry(this.entry.scroll)

  capture = async (target: string): Promise<void> => {
    if (!this.frame || !this.id) throw new Error('The page is not showing.')
    const picture = await captureFrame(this.frame.element, this.id.tabId, this.props().viewport)
    await files.write(target, picture)
  }

  applyInteractive(): void {
    const { interactive } = this.props()
    this.link.command({ type: 'interactive', interactive })
    if (this.frame) this.frame.element.tabIndex = interactive ? 0 : -1
    if (interactive) return
    this.dialogs.cancel()
    this.frame?.element.blur()
  }

  close(): void {
    this.endWait()
    this.dialogs.cancel()
    this.link.stop()
    releaseFrames(this)
    this.frame?.ports.close()
    this.frame?.element.remove()
    this.frame = this.id = this.document = null
  }

  private get entry(): trail.HistoryEntry {
    return trail.currentEntry(this.history)
  }

  private go(delta: number): void {
    const history = trail.traverse(this.history, delta)
    if (!history) return
    this.history = history
    const { url, scroll, origin } = this.entry
    if (delta === 0 || this.deadline || !origin || origin.document !== this.document?.id) {
      return this.reload()
    }
    this.link.command({ type: 'restore', step: origin.step, url, scroll })
    this.report()
  }

  private fetchEntry(scroll: Point | null): void {
    const { url } = this.entry
    // To a frame, an address with a fragment may mean a scroll and no load.
    if (!this.id || url.includes('#')) this.close()
    this.endWait()
    this.dialogs.cancel()
    this.deadline = setTimeout(() => this.fail('slow'), LOAD_LIMIT_MS)
    this.scrollOnLoad = scroll
    this.starting()
    if (!this.script && !isWebAddress(url)) return this.fail('load')
    if (this.frame) return this.frame.element.contentWindow?.location.replace(url)

    const greeting = { boot: this.boot, interactive: this.props().interactive }
    const src = this.script ? scriptDocument(this.script, greeting) : claimFrame(this)
    this.frame = addFrame(this.parent, src, {
      onHello: () => this.greeted(),
      onWire: (wire, frame) => this.link.receive(wire, frame),
      onLoad: () => this.loaded(),
    })
    this.applyInteractive()
  }

  private endWait(): void {
    if (this.deadline) clearTimeout(this.deadline)
    this.deadline = null
  }

  /** Removing the frame leaves no error page to see, and frees the process of a hung one. */
  private fail(failure: PageFailure): void {
    this.close()
    this.loading = false
    this.props().onFailure?.(failure)
    this.report()
  }

  private report(): void {
    const location = {
      url: this.entry.url,
      title: this.title,
      loading: this.loading,
      canGoBack: !!trail.traverse(this.history, -1),
      canGoForward: !!trail.traverse(this.history, 1),
    }
    const json = JSON.stringify(location)
    if (json === this.reported) return
    this.reported = json
    this.props().onLocation?.(location)
  }

  private greeted(): void {
    if (this.script) this.endWait()
    this.link.watch()
    this.applyInteractive()
  }

  private loaded(): void {
    if (this.deadline) return
    const scroll = this.scrollOnLoad
    this.scrollOnLoad = null
    if (scroll?.x || scroll?.y) void this.link.settle(scroll)
    this.loading = false
    this.report()
  }

  private signalled(signal: Signal): void {
    // What the old document still says must not change the entry that is being loaded.
    if (this.deadline) return
    if (signal.type === 'go') return this.go(signal.delta)
    if (signal.type === 'alert' && this.props().interactive) this.props().onNotice?.(signal)
    if (signal.type === 'state') {
      this.title = signal.title
      this.history = trail.amendEntry(this.history, { scroll: signal.scroll })
    }
    if (signal.type === 'entry' && this.document && this.isShowing(originOf(signal.url))) {
      this.record(signal.push, signal.url, { document: this.document.id, step: signal.step })
    }
    this.report()
  }

  private record(push: boolean, url: string, origin: trail.HistoryEntry['origin']): void {
    this.history = push
      ? trail.pushEntry(this.history, trail.newEntry(url, origin))
      : trail.amendEntry(this.history, { url, origin })
  }

  private isShowing(origin: string | undefined): boolean {
    return !!this.document && origin === originOf(this.document.url)
  }

  identified(id: FrameId): void {
    this.id = { tabId: id.tabId, frameId: id.frameId }
    this.frame?.element.contentWindow?.location.replace(this.entry.url)
  }

  keepsCookies(): boolean {
    return !this.props().follower
  }

  starting(): boolean {
    if (this.props().follower && !this.deadline) return false
    this.loading = true
    this.report()
    return true
  }

  responded({
    url,
    statusCode,
    responseHeaders = [],
  }: Response): chrome.webRequest.BlockingResponse {
    const file = statusCode < 300 && isFile(responseHeaders)
    const failure = this.deadline && (file ? 'file' : statusFailure(statusCode))
    if (failure) {
      this.fail(failure)
      return { cancel: true }
    }
    if (!file) return { responseHeaders: allowFraming(responseHeaders) }
    if (this.props().interactive) this.props().onNotice?.({ type: 'file', url })
    // The sandbox drops a download and keeps the page, where cancelling would show an error page.
    return { responseHeaders: [{ name: 'Content-Disposition', value: 'attachment' }] }
  }

  committed({ url, documentId, transitionType }: Commit): void {
    if (!isWebAddress(url)) return
    this.endWait()
    this.link.stop()
    this.dialogs.cancel()
    this.document = { id: documentId, url }
    this.title = ''
    this.record(transitionType === 'manual_subframe', url, { document: documentId, step: 0 })
    this.report()
  }

  failed(url: string, error: string): void {
    if (error === 'net::ERR_ABORTED') return this.loaded()
    if (!this.deadline && isWebAddress(url)) this.record(url !== this.entry.url, url, null)
    this.fail('load')
  }

  ended(documentId: string): void {
    // A document that navigated has a successor by then; a crashed one leaves a dead frame.
    setTimeout(async () => {
      if (!this.id || documentId !== this.document?.id) return
      const alive = await chrome.webNavigation.getFrame(this.id)
      if (!alive && documentId === this.document?.id) this.fail('crashed')
    }, CRASH_CHECK_MS)
  }

  async answer(question: Question, origin: string): Promise<unknown> {
    const { interactive, onDialog } = this.props()
    switch (question.type) {
      case 'greet':
        return { boot: this.boot, interactive }
      case 'open':
        return interactive && navigator.userActivation.isActive && this.load(question.url)
      case 'dialog':
        if (!interactive || !onDialog) return null
        this.link.excuse()
        return this.dialogs.ask({ ...question, host: URL.parse(origin)?.host ?? '' })
      default:
        if (!this.isShowing(origin) || originOf(question.url) !== origin) return null
        return 'line' in question
          ? writeCookie(question.url, question.line)
          : readCookies(question.url)
    }
  }
}
