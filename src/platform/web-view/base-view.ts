// What a view does on every target: it reports where it is, and gives up on a load or a page.
import { LOAD_LIMIT_MS, type PageFailure } from '@/lib/web/failure'
import type { Signal } from '@/lib/web/signals'
import type { Point } from '@/types/geometry'
import { PageLink } from './page-link'
import type { PageLocation, PageNotice, WebSurfaceProps } from './types'

export abstract class BaseView {
  protected readonly boot: string
  protected readonly script: 'replica' | null
  protected location: PageLocation
  private deadline: ReturnType<typeof setTimeout> | null = null
  private reported = ''

  protected readonly link = new PageLink({
    write: (wire, frame) => this.write(wire, frame),
    onMessage: (message, frame) => this.props.onMessage?.(message, frame),
    onSignal: (signal) => (signal.type === 'alert' ? this.notify(signal) : this.signalled(signal)),
    onHung: () => this.fail('hung'),
  })

  constructor(protected props: WebSurfaceProps) {
    const { source, boot } = props
    const url = 'url' in source ? source.url : ''
    this.boot = boot
    this.script = 'script' in source ? source.script : null
    this.location = { url, title: '', loading: true, canGoBack: false, canGoForward: false }
  }

  protected abstract write(wire: string, frame?: string): void
  protected abstract signalled(signal: Signal): void

  post = (message: string, frame?: string): void => this.link.post(message, frame)
  settle = (scroll: Point): Promise<void> => this.link.settle(scroll)

  /** Takes the props of each render. */
  update(props: WebSurfaceProps): void {
    const changed = props.interactive !== this.props.interactive || props.scale !== this.props.scale
    this.props = props
    if (changed) this.applyProps()
  }

  protected applyProps(): void {
    const { interactive, scale } = this.props
    this.link.command({ type: 'props', interactive, scale })
  }

  close(): void {
    this.arrive()
    this.link.stop()
  }

  /** True while a load that the app asked for is on its way. */
  protected get expecting(): boolean {
    return this.deadline !== null
  }

  protected expect(): void {
    this.arrive()
    this.deadline = setTimeout(() => this.fail('slow'), LOAD_LIMIT_MS)
  }

  protected arrive(): void {
    if (this.deadline !== null) clearTimeout(this.deadline)
    this.deadline = null
  }

  /** Closing leaves no error page to see, and frees the process of a page that hangs. */
  protected fail(failure: PageFailure): void {
    this.close()
    this.props.onFailure?.(failure)
    this.report({ loading: false })
  }

  protected notify(notice: PageNotice): void {
    if (this.props.interactive) this.props.onNotice?.(notice)
  }

  protected report(change: Partial<PageLocation> = {}): void {
    const moved = change.url !== undefined && change.url !== this.location.url
    this.location = { ...this.location, ...change, rewritten: moved && change.rewritten }
    const json = JSON.stringify(this.location)
    if (json === this.reported) return
    this.reported = json
    this.props.onLocation?.(this.location)
  }
}
