// Draws each streamed document in its slot, and swaps in a new one only once it is whole.
import { decode } from '@/lib/decode'
import { EventType } from 'rrweb'
import { MAX_BATCH_PARTS } from '@/lib/mirror/limits'
import {
  streamPart,
  type Boot,
  type FromReplica,
  type StreamPart,
  type ToReplica,
} from '@/lib/mirror/wire'
import type { Line } from '@/page-script/common/line'
import { addPolicy } from '@/page-script/common/policy'
import { Copy } from './copy'
import { givingWay } from './give-way'
import type { Viewing } from './pictures'

/** A frame takes longer to make than a small page does to draw, so the next is made in a lull. */
const SPARE_AFTER_MS = 150

/** The frames that hold the copies inherit this, so nothing in a stream can run or navigate. */
function policy(offline: boolean): string {
  const sources = offline ? 'data:' : 'data: blob: http: https:'
  return [
    "default-src 'none'; base-uri 'none'; form-action 'none'",
    `style-src 'unsafe-inline' ${sources}`,
    ...['img-src', 'font-src', 'media-src'].map((kind) => `${kind} ${sources}`),
  ].join('; ')
}

const opensDocument = (part: StreamPart): boolean =>
  part.kind === 'dom' && part.event.type === EventType.FullSnapshot

export function showStream(
  line: Line<FromReplica, ToReplica>,
  { offline }: Extract<Boot, { role: 'replica' }>,
): void {
  const viewing: Viewing = { offline, onStuck: () => line.send({ type: 'stuck' }) }
  /** The newest copy for each slot. A frame's slot is its parent's, a slash and its own id. */
  const copies = new Map<string, Copy>()
  const spares = new WeakMap<HTMLElement, Copy>()

  function holderOf(slot: string): HTMLElement | null | undefined {
    if (slot === '') return document.body
    const cut = slot.lastIndexOf('/')
    const frame = copies.get(slot.slice(0, cut))?.node(Number(slot.slice(cut + 1)))
    return (frame as HTMLIFrameElement | null)?.contentDocument?.body
  }

  function makeSpare(slot: string): void {
    const holder = holderOf(slot)
    if (holder && !offline && !spares.has(holder)) spares.set(holder, new Copy(holder, viewing))
  }

  async function draw(slot: string, part: StreamPart): Promise<void> {
    if (opensDocument(part)) {
      const holder = holderOf(slot)
      if (!holder) return
      const spare = spares.get(holder)
      spares.delete(holder)
      copies.set(slot, (spare ?? new Copy(holder, viewing)).succeed(copies.get(slot)))
      for (const [other, copy] of copies) if (!copy.isInPlace()) copies.delete(other)
    }
    // Of a page's frames, only one that the presenter uses is likely to go on to another document.
    if (part.kind === 'mark' && part.mark === 'active' && part.id > 0) {
      setTimeout(makeSpare, SPARE_AFTER_MS, slot)
    }
    const copy = copies.get(slot)
    if (part.kind !== 'complete') return copy?.apply(part)
    if (!(await copy?.reveal()) || slot !== '') return
    line.send({ type: 'painted' })
    setTimeout(makeSpare, SPARE_AFTER_MS, slot)
  }

  addPolicy(policy(offline))
  function hear(message: ToReplica): void {
    let documents = 0
    for (const text of message.part.split('\n', MAX_BATCH_PARTS)) {
      const part = decode(streamPart, text)
      if (!part) continue
      // Only a forged message has two, and each would cost a frame.
      if (opensDocument(part) && ++documents > 1) return
      // A part that cannot be drawn is the page's doing, and spoils only its own picture.
      draw(message.slot, part).catch((error) => console.warn(error))
    }
  }
  line.onReceive(offline ? givingWay(hear) : hear)
  line.send({ type: 'hello' })
}
