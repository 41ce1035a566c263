// Keeps a copy of the video that a page's script gives its players, for as long as they hold it.
import { beginningOf, growth, playsWithin, type Segment, type Span } from '@/lib/mirror/segments'
import { Source } from '@/page-script/common/media'
import { listen } from '@/page-script/common/roots'
import { setTimeout } from '@/page-script/common/time'
import { wrap } from '@/page-script/common/wrap'

export interface Feed {
  segments: Segment<Blob>[]
  /** Null for a whole file, which is one segment with no type. */
  source: MediaSource | null
  /** Too much of it had to be kept, so the rest cannot be sent. */
  lost?: boolean
}

/** Reached only by an endless video whose appends never begin where a segment does. */
const MAX_SEGMENT_BYTES = 300_000_000
/** A page may revoke an address before its player has begun to load it. */
const REVOKED_FOR_MS = 5000
/** On the element, so that the script of a same-origin parent frame sees it too. */
const FEED = Symbol.for('webPresentation.feed')

type Fed = HTMLVideoElement & { [FEED]?: Feed }

const feeds = new WeakMap<object, Feed>()
const addressed = new Map<string, Blob | MediaSource>()

export const feedOf = (video: Fed): Feed | undefined =>
  video.readyState > 0 ? (video[FEED] ?? attach(video)) : undefined

function feedFor(given: Blob | MediaSource): Feed {
  if (!feeds.has(given)) {
    feeds.set(given, given instanceof Blob ? wholeFile(given) : { segments: [], source: given })
  }
  return feeds.get(given)!
}

function wholeFile(bytes: Blob): Feed {
  const pieces = [{ bytes, span: [0, Infinity] as Span }]
  return { source: null, segments: [{ header: null, type: '', offset: 0, pieces, cut: false }] }
}

function attach(video: Fed): Feed | undefined {
  const given = video.srcObject ?? addressed.get(video.currentSrc)
  return (video[FEED] = given && !('getTracks' in given) ? feedFor(given) : undefined)
}

function spansOf({ buffered }: SourceBuffer): Span[] {
  return Array.from({ length: buffered.length }, (_, at) => [buffered.start(at), buffered.end(at)])
}

/** Follows one source buffer. */
class Keeper {
  private header: Segment<Blob> | null = null
  private open: Segment<Blob> | null = null
  private openBytes = 0
  private held: Span[] = []
  private appending: { start: Uint8Array; bytes: Blob } | null = null

  constructor(
    private readonly feed: Feed,
    private readonly buffer: SourceBuffer,
    public type: string,
  ) {
    buffer.addEventListener('update', () => buffer.updating || this.settle())
  }

  append(data: BufferSource): void {
    const view = ArrayBuffer.isView(data)
      ? new Uint8Array(data.buffer, data.byteOffset, data.byteLength)
      : new Uint8Array(data)
    this.appending = { start: view.slice(0, 8), bytes: new Blob([view]) }
  }

  abort(): void {
    if (this.open) this.open.cut = true
    this.open = this.appending = null
  }

  /** Takes in what the last operation did. The page may begin its next before any event says so. */
  settle(): void {
    if (this.buffer.updating || this.feed.source!.readyState === 'closed') return
    const before = this.held
    this.held = spansOf(this.buffer)
    if (this.appending) this.add(this.appending, growth(before, this.held))
    this.appending = null
    this.feed.segments = this.feed.segments.filter(
      (segment) => segment === this.open || this.held.some((span) => playsWithin(segment, span)),
    )
  }

  private add({ start, bytes }: { start: Uint8Array; bytes: Blob }, span: Span | null): void {
    const beginning = beginningOf(start)
    if (beginning || !this.open) {
      const header = beginning === 'header' ? null : this.header
      this.open = { header, type: this.type, offset: 0, pieces: [], cut: false }
      this.header = header ?? this.open
      this.openBytes = 0
      this.feed.segments.push(this.open)
    }
    // Read afterwards, since in sequence mode the browser chooses it.
    this.open.offset = this.buffer.timestampOffset
    this.openBytes += bytes.size
    this.feed.lost ||= this.openBytes > MAX_SEGMENT_BYTES
    if (this.feed.lost) this.open.pieces = []
    else this.open.pieces.push({ bytes, span })
  }
}

export function keepFeeds(onChange: () => void): void {
  wrap(Source?.prototype, 'addSourceBuffer', (add, source, [type]) => {
    const buffer = add()
    // The output is silent.
    if (/^audio/i.test(type)) return buffer
    const keeper = new Keeper(feedFor(source), buffer, type)
    wrap(buffer, 'appendBuffer', (append, _, [data]) => {
      keeper.settle()
      append()
      keeper.append(data)
    })
    wrap(buffer, 'abort', (abort) => {
      keeper.settle()
      abort()
      keeper.abort()
    })
    wrap(buffer, 'changeType', (change, _, [next]) => {
      keeper.settle()
      change()
      keeper.type = next
    })
    buffer.addEventListener('updateend', onChange)
    source.addEventListener('sourceended', onChange)
    source.addEventListener('sourceclose', () => feeds.delete(source))
    return buffer
  })
  wrap(URL, 'createObjectURL', (create, _, [given]) => {
    const url = create()
    addressed.set(url, given)
    return url
  })
  wrap(URL, 'revokeObjectURL', (revoke, _, [url]) => {
    revoke()
    setTimeout(() => addressed.delete(url), REVOKED_FOR_MS)
  })
  listen(['loadstart'], ({ target }) => target instanceof HTMLVideoElement && attach(target))
  listen(['loadedmetadata'], onChange)
}
