// One streamed document, rebuilt by rrweb in a frame of its own.
import { EventType, Replayer, type eventWithTime } from 'rrweb'
import { eachNodeIn } from '@/lib/mirror/dom-events'
import { sanitize } from '@/lib/mirror/sanitize'
import type { Part, StreamPart } from '@/lib/mirror/wire'
import { isField, writeField } from '@/page-script/common/fields'
import { SAME_LAYOUT } from '@/page-script/common/layout'
import { scrollNode } from '@/page-script/common/paths'
import { atMost, loadingStyles } from '@/page-script/common/time'
import { wrap } from '@/page-script/common/wrap'
import type { Point } from '@/types/geometry'
import { Animations } from './animations'
import { Assets } from './assets'
import { Marks, SELECTION_RULE, type TextRange } from './marks'
import { Pictures, type Viewing } from './pictures'

const WHOLE_WITHIN_MS = 700
const FILL = 'position: fixed; inset: 0; width: 100%; height: 100%; border: 0'
/** rrweb knows only HTML and SVG, and would set a formula as a line of text. */
const MATH_TAG =
  /^(math|semantics|annotation|m([inos]|text|space|row|frac|sqrt|root|style|padded|phantom|sub|sup|subsup|under|over|underover|multiscripts|prescripts|table|t[rd]))$/
const MATH_NAMESPACE = 'http://www.w3.org/1998/Math/MathML'
const RULES = [
  `* { ${SAME_LAYOUT} }`,
  // Offsets come from the leader, and nothing here may move them.
  '* { scroll-behavior: auto !important; overflow-anchor: none !important; scroll-snap-type: none !important }',
  'img:not([srcset]) { color: transparent }',
  SELECTION_RULE,
]

export class Copy {
  readonly pictures: Pictures
  private readonly player: Replayer
  private readonly marks = new Marks()
  private readonly assets = new Assets()
  private readonly animations = new Animations((id) => this.node(id))
  private readonly scrolls = new Map<number, Point>()
  private previous: Copy | undefined
  private complete = false
  private retired = false

  constructor(holder: HTMLElement, viewing: Viewing) {
    this.pictures = new Pictures(viewing, () => this.scrollAgain())
    this.player = new Replayer([], {
      root: holder,
      liveMode: true,
      // Without it the frame is barred from scripts, and such a frame draws no canvas.
      UNSAFE_replayCanvas: true,
      useVirtualDom: false,
      pauseAnimation: false,
      mouseTail: false,
      showWarning: false,
      blockClass: 'web-presentation-none',
      insertStyleRules: RULES,
    })
    // Every event is dated before the start, so rrweb applies it at once.
    this.player.startLive(2)
    this.player.addEvent({ type: EventType.Load, data: {}, timestamp: 1 })
    const { iframe } = this.player
    iframe.style.cssText = `${FILL}; opacity: 0`
    iframe.inert = true
    wrap(this.document, 'createElement', (create, doc, [tag]) =>
      MATH_TAG.test(tag) ? doc.createElementNS(MATH_NAMESPACE, tag) : create(),
    )
  }

  /** `previous` stays on screen until this copy is revealed. */
  succeed(previous: Copy | undefined): this {
    this.previous = previous?.previous ? previous.giveWay() : previous
    return this
  }

  node(id: number): Node | null {
    return this.player.getMirror().getNode(id)
  }

  isInPlace(): boolean {
    return !!this.player.iframe.contentWindow
  }

  apply(part: StreamPart): void {
    if (part.kind === 'dom') return this.change(part)
    if (part.kind === 'asset') return this.assets.add(part, this.document)
    if (part.kind === 'animation') return this.animations.apply(part)
    if (part.kind === 'complete') return
    const node = this.node(part.id)
    if (part.kind === 'mark') return this.marks.move(part.mark, node)
    if (!node) return
    switch (part.kind) {
      case 'field':
        return isField(node) ? writeField(node, part.field) : undefined
      case 'popover':
        return void (node as HTMLElement).togglePopover(part.open)
      case 'scroll':
        this.scrolls.set(part.id, part)
        return scrollNode(node, part)
      case 'picture':
        return this.pictures.show(node as Element, part)
      case 'feed':
        return this.pictures.feed(node as HTMLVideoElement, part)
      case 'file':
        return this.pictures.play(node as HTMLVideoElement, part)
    }
  }

  /** False if a newer copy came first, or this one was complete already. */
  async reveal(): Promise<boolean> {
    if (this.complete) return false
    this.complete = true
    const { fonts } = this.document
    const loading = [...loadingStyles(this.document), ...this.pictures.loading]
    await atMost(WHOLE_WITHIN_MS, fonts.status === 'loading' ? [...loading, fonts.ready] : loading)
    if (this.retired) return false
    this.scrollAgain()
    // Entrances that the leader has played already are not played again.
    for (const animation of this.document.getAnimations()) {
      const ends = animation.effect?.getComputedTiming().endTime !== Infinity
      if (ends && 'animationName' in animation && animation.playState === 'running')
        animation.finish()
    }
    this.player.iframe.style.opacity = '1'
    this.previous?.retire()
    this.previous = undefined
    return true
  }

  private get document(): Document {
    return this.player.iframe.contentDocument!
  }

  private change({ event }: Part<'dom'>): void {
    const { ranges } = event.data as { ranges?: TextRange[] }
    if (ranges) return this.marks.select(ranges, (id) => this.node(id))
    sanitize(event, (id) => this.node(id)?.nodeName)
    eachNodeIn(event, ({ id, attributes: { rr_scrollLeft: x = 0, rr_scrollTop: y = 0 } = {} }) => {
      if (x || y) this.scrolls.set(id, { x: Number(x), y: Number(y) })
    })
    // The public `addEvent` would keep every event, for seeking.
    this.player['getCastFn']({ ...event, timestamp: 1 } as eventWithTime, true)()
    this.assets.placeIcons(this.document)
    if (event.type === EventType.FullSnapshot) {
      this.document.addEventListener('load', () => this.scrollAgain(), true)
    }
  }

  /** An offset is cut short while the pictures and styles that make the page tall are missing. */
  private scrollAgain(): void {
    for (const [id, offset] of this.scrolls) {
      const node = this.node(id)
      if (node) scrollNode(node, offset)
      else this.scrolls.delete(id)
    }
  }

  /** Drops this copy before it was ever seen, and gives the one that is still on screen. */
  private giveWay(): Copy | undefined {
    this.retire()
    return this.previous
  }

  private retire(): void {
    this.retired = true
    this.player.timer.clear()
    this.player.wrapper.remove()
  }
}
