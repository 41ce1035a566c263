// The app's end of the line to a view's documents, on any target. It notices a hang.
import { readSignal, type Signal } from '@/lib/web/signals'
import { CARRIED, encodeOwn, OWN, type Command } from '@/lib/web/wire'
import type { Point } from '@/types/geometry'

const PING_MS = 1000
/** Counted in pings and not by the clock, so that a suspended app blames no page. */
const HUNG_AFTER_PINGS = 10
const EXCUSED_PINGS = 300
const SETTLE_LIMIT_MS = 5000

const watched = new Set<PageLink>()

/** A page that waits in a dialog stops every page that shares its process, and none has hung. */
export function excusePages(): void {
  for (const link of watched) link.excuse()
}

export interface LinkEnds {
  /** With no `frame`, writes to every frame that can be reached. */
  write(wire: string, frame?: string): void
  onMessage(message: string, frame: string): void
  onSignal(signal: Signal): void
  onHung(): void
}

export class PageLink {
  private timer: ReturnType<typeof setInterval> | undefined
  private unanswered = 0
  private onSettled: (() => void) | undefined

  constructor(private readonly ends: LinkEnds) {}

  /** Starts watching a document that has reported in. */
  watch(): void {
    this.stop()
    watched.add(this)
    this.unanswered = 0
    this.timer = setInterval(() => {
      if (++this.unanswered <= HUNG_AFTER_PINGS) return this.command({ type: 'ping' })
      this.stop()
      this.ends.onHung()
    }, PING_MS)
  }

  stop(): void {
    clearInterval(this.timer)
    watched.delete(this)
  }

  /** Allows the document a long silence, until it next speaks. */
  excuse(): void {
    this.unanswered = -EXCUSED_PINGS
  }

  receive(wire: unknown, frame: string): void {
    if (typeof wire !== 'string') return
    if (wire[0] === CARRIED) return this.ends.onMessage(wire.slice(1), frame)
    const signal = wire[0] === OWN ? readSignal(wire.slice(1)) : null
    if (!signal || (frame && signal.type !== 'alert')) return
    this.unanswered = 0
    if (signal.type === 'waiting') excusePages()
    else if (signal.type === 'settled') this.onSettled?.()
    else this.ends.onSignal(signal)
  }

  post(message: string, frame = ''): void {
    this.ends.write(CARRIED + message, frame)
  }

  command(command: Command): void {
    this.ends.write(encodeOwn(command), command.type === 'props' ? undefined : '')
  }

  settle(scroll: Point): Promise<void> {
    return new Promise((resolve) => {
      this.onSettled = resolve
      setTimeout(resolve, SETTLE_LIMIT_MS)
      this.command({ type: 'settle', scroll })
    })
  }
}
