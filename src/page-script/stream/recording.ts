// One run of the stream, from a whole document onward, with what has been sent in it so far.
import { record } from 'rrweb'
import type { StreamPart } from '@/lib/mirror/wire'
import { listen } from '@/page-script/common/roots'
import { paced, setInterval } from '@/page-script/common/time'

/** A script can change a field or a picture with no event to say so. */
const SWEEP_MS = 250

/** Sends all that is news of one kind, and gives the work that is left of that, if any. */
export type Sweep = () => Promise<unknown>[] | Promise<unknown> | void

export class Recording {
  /** Null between runs. Work that began in an earlier run sends nothing. */
  run: WeakMap<object, Map<string, string>> | null = null
  private readonly sweeps: (() => void)[] = []

  constructor(private readonly post: (part: StreamPart) => void) {
    setInterval(() => this.changed(), SWEEP_MS)
  }

  begin(): object {
    return (this.run = new WeakMap())
  }

  end(): void {
    this.run = null
  }

  send(part: StreamPart): void {
    if (this.run) this.post(part)
  }

  /** Null for a node that is not in the stream yet. */
  idOf(node: Node): number | null {
    const id = this.run ? record.mirror.getId(node) : -1
    return id > 0 ? id : null
  }

  /** True, once, when a node's state differs from the last one given under that topic. */
  isNews(node: Node, topic: string, state: string): boolean {
    if (!this.run || this.idOf(node) === null) return false
    const known = this.run.get(node) ?? new Map<string, string>()
    if (known.get(topic) === state) return false
    this.run.set(node, known.set(topic, state))
    return true
  }

  /** The replica builds an added or moved node afresh, so all its state is news again. */
  forget(node: Node): void {
    this.run?.delete(node)
  }

  /** Has `sweep` run soon after any change to the document, and after events of these types. */
  sweepOn(types: string[], sweep: () => unknown): void {
    const soon = paced(() => this.run && sweep())
    this.sweeps.push(soon)
    listen(types, () => this.run && soon())
  }

  changed(): void {
    if (this.run) for (const soon of this.sweeps) soon()
  }
}
