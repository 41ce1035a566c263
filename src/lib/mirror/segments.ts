// A record of the video that a page has handed to a media source, by where each part of it plays.

/** From and to, in seconds. */
export type Span = [number, number]

/** What a player can take by itself, once it has the header. */
export interface Segment<Bytes> {
  /** Null if it begins with a header itself. */
  header: Segment<Bytes> | null
  /** The media type, with its codecs. */
  type: string
  /** Added to the times in its bytes. */
  offset: number
  /** As the page appended them. `span` is null for one that completed no picture. */
  pieces: { bytes: Bytes; span: Span | null }[]
  /** The page broke it off, so its last piece may end anywhere. */
  cut: boolean
}

/** Buffered ranges move by less than this without gaining a picture. */
const SLACK_SEC = 0.005
/** A segment need not begin with a whole picture, so those just before it are wanted too. */
const BEHIND_SEC = 2
const AHEAD_SEC = 6

/** Reads the first eight bytes of an append, which is in MP4 or WebM. */
export function beginningOf(start: Uint8Array): 'header' | 'media' | null {
  const text = String.fromCharCode(...start)
  if (/^(....(ftyp|moov)|\x1aE\xdf\xa3)/s.test(text)) return 'header'
  return /^(....(styp|sidx|emsg|prft|moof)|\x1fC\xb6u)/s.test(text) ? 'media' : null
}

/** The least span that covers what `after` has and `before` lacks. */
export function growth(before: Span[], after: Span[]): Span | null {
  const without = (spans: Span[], [from, to]: Span): Span[] =>
    spans.flatMap(([start, end]): Span[] => [
      [start, Math.min(end, from)],
      [Math.max(start, to), end],
    ])
  const lasts = ([start, end]: Span): boolean => end - start > SLACK_SEC
  const gained = before.reduce((rest, old) => without(rest, old).filter(lasts), after)
  return gained[0] ? [gained[0][0], gained.at(-1)![1]] : null
}

export function playsWithin({ pieces }: Segment<unknown>, [from, to]: Span): boolean {
  return pieces.some(({ span }) => span && span[0] < to - SLACK_SEC && span[1] > from + SLACK_SEC)
}

/** The segments that a player at `time` needs, each with how many of its pieces. */
export function neededAt<Bytes>(
  segments: Segment<Bytes>[],
  time: number,
): [Segment<Bytes>, number][] {
  const near: Span = [time - BEHIND_SEC, time + AHEAD_SEC]
  return segments
    .filter((segment) => playsWithin(segment, near))
    .map((segment) => {
      const beyond = segment.pieces.findIndex(({ span }) => span && span[0] > near[1])
      return [segment, beyond < 0 ? segment.pieces.length : beyond]
    })
}
