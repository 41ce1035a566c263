// Streams a fed video as its own coded bytes, a few seconds ahead of where it plays. The output
// then shows every frame of it, and asks no server for anything.
import { neededAt, type Segment } from '@/lib/mirror/segments'
import type { FeedStep } from '@/lib/mirror/wire'
import { toDataUrl } from '@/page-script/common/data-urls'
import { PLAYBACK_EVENTS } from '@/page-script/common/media'
import { findAll, isOnScreen, listen } from '@/page-script/common/roots'
import { setTimeout } from '@/page-script/common/time'
import type { Leader } from '@/page-script/leader/types'
import type { Recording } from '@/page-script/stream/recording'
import { feedOf, keepFeeds, type Feed } from './keep'

const SLICE_BYTES = 256_000
/** As text this is half of what a view may send. */
const BYTES_PER_MS = 4500

const senders = new WeakMap<HTMLVideoElement, Sender>()

/** True once the output has what it needs to play this video itself. */
export const isSent = (video: HTMLVideoElement): boolean =>
  senders.get(video)?.feed === feedOf(video) && !!senders.get(video)?.caughtUp

class Sender {
  caughtUp = false
  /** How many pieces of each segment the output has. */
  private counts = new WeakMap<Segment<Blob>, number>()
  private last: Segment<Blob> | null = null
  private ended = false
  private busy = false

  constructor(
    readonly feed: Feed,
    private readonly video: HTMLVideoElement,
    /** False once this sender's stream is over. */
    readonly send: (step: FeedStep) => boolean,
  ) {}

  /** The output's player may have dropped what it played long ago. */
  seeked(): void {
    const { last, counts } = this
    this.counts = new WeakMap(last ? [[last, counts.get(last) ?? 0]] : [])
  }

  async catchUp(): Promise<void> {
    if (this.busy) return
    this.busy = true
    if (this.feed.lost) {
      // It stays busy for good, and pictures of the video take over.
      this.caughtUp = false
      return void this.send({ is: 'gone' })
    }
    for (let next = this.next(); next; next = this.next()) {
      if (!(await this.sendPiece(next))) return
    }
    this.busy = false
    const needed = neededAt(this.feed.segments, this.video.currentTime)
    this.caughtUp = needed.length > 0
    // A decoder holds the last frames back until it is told that no more will come.
    if (!this.ended && this.isAllSent()) this.ended = this.send({ is: 'end' })
  }

  private isAllSent(): boolean {
    const { source } = this.feed
    const span = this.last?.pieces[(this.counts.get(this.last) ?? 0) - 1]?.span
    return !source || (source.readyState === 'ended' && !!span && span[1] > source.duration - 1)
  }

  private next(): Segment<Blob> | undefined {
    const [segment] =
      neededAt(this.feed.segments, this.video.currentTime).find(
        ([segment, count]) => (this.counts.get(segment) ?? 0) < count,
      ) ?? []
    const header = segment?.header
    if (!header || header === this.last?.header) return segment
    return header === this.last && this.isWhole(header) ? segment : header
  }

  private isWhole(segment: Segment<Blob>): boolean {
    return (this.counts.get(segment) ?? 0) >= segment.pieces.length
  }

  private async sendPiece(segment: Segment<Blob>): Promise<boolean> {
    const { last } = this
    if (segment !== last) {
      const { type, offset } = segment
      const { duration } = this.video
      const length = Number.isFinite(duration) ? duration : 0
      const after = !last ? 'nothing' : last.cut || !this.isWhole(last) ? 'part' : 'whole'
      this.send({ is: 'segment', type, offset, length, after })
      this.counts.set((this.last = segment), 0)
    }
    this.ended = false
    const count = this.counts.get(segment)!
    const bytes = segment.pieces[count]?.bytes ?? new Blob()
    this.counts.set(segment, count + 1)
    for (let at = 0; at < bytes.size; at += SLICE_BYTES) {
      const slice = bytes.slice(at, at + SLICE_BYTES)
      const rested = new Promise((resolve) => setTimeout(resolve, slice.size / BYTES_PER_MS))
      if (!this.send({ is: 'bytes', dataUrl: await toDataUrl(slice) })) return false
      await rested
    }
    return true
  }
}

export function streamFeeds(recording: Recording, leader: Leader): () => void {
  let found = false

  function senderFor(video: HTMLVideoElement, feed: Feed, id: number): Sender {
    const known = senders.get(video)
    const rebuilt = recording.isNews(video, 'feed', '')
    if (known?.feed === feed && !rebuilt) return known
    const { run } = recording
    const sender: Sender = new Sender(feed, video, (step) => {
      const current = recording.run === run && senders.get(video) === sender
      if (current) recording.send({ kind: 'feed', id, step })
      return current
    })
    senders.set(video, sender)
    return sender
  }

  function sweep(): void {
    for (const video of findAll<HTMLVideoElement>('video')) {
      const [feed, id] = [feedOf(video), recording.idOf(video)]
      if (!feed || video.mediaKeys) continue
      // A follower could fetch no more of it after the first tap, so the stream has it from the start.
      if (!found) leader.send({ type: 'unsafe' })
      found = true
      if (id === null) continue
      const sender = senderFor(video, feed, id)
      if (leader.settings.audience === 'output' && isOnScreen(video, 1)) void sender.catchUp()
    }
  }

  keepFeeds(sweep)
  listen(['seeking'], ({ target }) => senders.get(target as HTMLVideoElement)?.seeked())
  listen(['emptied'], ({ target }) => {
    senders.get(target as HTMLVideoElement)?.send({ is: 'gone' })
    senders.delete(target as HTMLVideoElement)
  })
  recording.sweepOn(PLAYBACK_EVENTS, sweep)
  leader.on('audience', sweep)
  return sweep
}
