// The iframe of a view: it makes the frame, sends it to addresses, and judges what comes back.
import { isWebAddress } from '@/lib/web/address'
import { statusFailure } from '@/lib/web/failure'
import { allowFraming, asWholeWindow, clearsStorage, isFile, type Header } from '@/lib/web/headers'
import type { Question } from '@/lib/web/signals'
import type { Greeting } from '@/lib/web/wire'
import { files } from '@/platform/files'
import { BaseView } from '@/platform/web-view/base-view'
import { excusePages } from '@/platform/web-view/page-link'
import type { WebSurfaceProps } from '@/platform/web-view/types'
import { answer, originOf, type AskedView } from './answers'
import { captureFrame } from './capture'
import { DialogSlot } from './dialogs'
import { addFrame, scriptDocument, type Frame } from './frame-element'
import { claimFrame, releaseFrames } from './owners'
import type { Commit, FrameId, FrameOwner, Request, Response } from './owners'
import { dropFileCookies, listenToFrames } from './router'
import { SiteCrossing } from './site-crossing'

const SUCCESSOR_MS = { idle: 50, loading: 1000 }
/** Pages whose response empties the site's storage. The browser obeys that before it can be edited. */
const clearing = new Set<string>()

export abstract class FrameHost extends BaseView implements FrameOwner {
  /** The top document, once one has arrived. */
  protected document: { id: string; origin: string | undefined } | null = null
  private frame: Frame | null = null
  private id: FrameId | null = null
  private readonly crossing = new SiteCrossing()
  private readonly dialogs = new DialogSlot((dialog) => this.props.onDialog?.(dialog))

  constructor(
    private readonly parent: HTMLElement,
    props: WebSurfaceProps,
  ) {
    super(props)
    listenToFrames()
  }

  abstract load(url: string): void
  abstract failed(url: string, error: string): void
  abstract loaded(): void

  focus = (): void => this.frame?.element.focus({ preventScroll: true })

  capture = async (target: string): Promise<void> => {
    if (!this.frame || !this.id) throw new Error('The page is not showing.')
    const picture = await captureFrame(this.frame.element, this.id.tabId, this.props.viewport)
    await files.write(target, picture)
  }

  override close(): void {
    super.close()
    this.dialogs.cancel()
    releaseFrames(this)
    this.frame?.ports.close()
    this.frame?.element.remove()
    this.frame = this.id = this.document = null
  }

  protected write(wire: string, frame?: string): void {
    this.frame?.ports.write(wire, frame)
  }

  protected override applyProps(): void {
    super.applyProps()
    const { interactive } = this.props
    if (this.frame) this.frame.element.tabIndex = interactive ? 0 : -1
    if (interactive) return
    this.dialogs.cancel()
    this.frame?.element.blur()
  }

  private get greeting(): Greeting {
    const { interactive, scale, viewport } = this.props
    return { boot: this.boot, interactive, scale, width: viewport.width }
  }

  /** Always a real load, by GET, that adds nothing to the window's history. */
  protected fetch(url: string): void {
    // To a frame that is on the page already, an address with a fragment means only a scroll.
    if (!this.id || url.includes('#')) this.close()
    this.dialogs.cancel()
    this.crossing.end()
    this.expect()
    this.report({ url, title: '', loading: true })
    if (!this.script && !isWebAddress(url)) return this.fail('load')
    if (this.frame) return this.frame.element.contentWindow?.location.replace(url)

    const src = this.script ? scriptDocument(this.script, this.greeting) : claimFrame(this)
    this.frame = addFrame(this.parent, src, {
      onWire: (wire, frame) => this.link.receive(wire, frame),
      onLoad: () => this.loaded(),
      // A follower never moves on, and must be gone before the browser paints its crash.
      onGone: () => this.props.follower && !this.script && this.fail('crashed'),
      onHello: () => {
        if (this.script) this.arrive()
        this.link.watch()
        this.applyProps()
      },
    })
    this.applyProps()
  }

  get interactive(): boolean {
    return this.props.interactive
  }

  get keepsCookies(): boolean {
    return !this.props.follower
  }

  identified({ tabId, frameId }: FrameId): void {
    this.id = { tabId, frameId }
    if (!this.keepsCookies) dropFileCookies(tabId)
    this.frame?.element.contentWindow?.location.replace(this.location.url)
  }

  starting(request: Request): boolean {
    if (this.props.follower && (!this.expecting || clearing.has(request.url))) return false
    this.report({ loading: true })
    if (!this.frame || !SiteCrossing.isNeeded(request)) return true
    void this.crossing.follow(this.frame.element, request.url)
    return false
  }

  sending(headers: Header[]): Header[] {
    return asWholeWindow(this.crossing.trim(headers))
  }

  responded({
    url,
    statusCode,
    responseHeaders = [],
  }: Response): chrome.webRequest.BlockingResponse {
    if (clearsStorage(responseHeaders)) clearing.add(url)
    const file = statusCode < 300 && isFile(responseHeaders)
    const failure = this.expecting && (file ? 'file' : statusFailure(statusCode))
    if (failure) {
      this.fail(failure)
      return { cancel: true }
    }
    if (!file) return { responseHeaders: allowFraming(responseHeaders) }
    this.notify({ type: 'file', url })
    // The sandbox drops a download and keeps the page, where cancelling would show an error page.
    return { responseHeaders: [{ name: 'Content-Disposition', value: 'attachment' }] }
  }

  committed({ url, documentId }: Commit): void {
    this.arrive()
    this.link.stop()
    this.dialogs.cancel()
    this.crossing.end()
    this.document = { id: documentId, origin: originOf(url) }
  }

  /** Watched from here, a page that hangs before it has handed its port over is noticed too. */
  greeted(): void {
    this.link.watch()
  }

  ended(documentId: string): void {
    // A document that navigated is soon followed by another. One that crashed is not, nor one that
    // went to an address that is no web page, such as `about:blank`.
    const wait = this.location.loading ? SUCCESSOR_MS.loading : SUCCESSOR_MS.idle
    setTimeout(async () => {
      if (!this.id) return
      // The browser answers only after it has sent the events that came before.
      const frame = await chrome.webNavigation.getFrame(this.id)
      if (documentId !== this.document?.id || this.expecting) return
      if (!frame || frame.documentId === documentId) this.fail('crashed')
      else if (!isWebAddress(frame.url)) this.fail('load')
    }, wait)
  }

  asked(question: Question, origin: string): Promise<unknown> {
    const view: AskedView = {
      greeting: this.greeting,
      origin: this.document?.origin,
      keepsCookies: this.keepsCookies,
      load: (url) => this.load(url),
      putDialog: (dialog) => {
        if (!this.props.interactive || !this.props.onDialog) return null
        excusePages()
        return this.dialogs.ask(dialog)
      },
    }
    return answer(view, question, origin)
  }
}
