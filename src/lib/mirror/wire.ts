// The messages between the app and its views. A page can forge any that a view sends.
import * as z from 'zod/mini'
import type { Point } from '@/types/geometry'

const short = z.string().check(z.maxLength(4096))

/**
 * What a page is for. An `idle` player is one that the stream can stand in for: off screen, empty,
 * or a paused file.
 */
const media = z.enum(['none', 'idle', 'video', 'webgl'])

/** Child indexes from the document down. -1 enters a shadow root. */
const path = z.array(z.int()).check(z.maxLength(512))

const fieldState = z.object({
  value: z.string(),
  checked: z.boolean(),
  indeterminate: z.boolean(),
  selected: z.array(z.int()),
})

const playback = z.object({ paused: z.boolean(), time: z.number(), rate: z.number() })

/** The presenter has acted in the document, so this change may be theirs. */
const prompted = z.boolean()

const plainValues = z.record(short, z.union([short, z.number(), z.boolean()]))
const touches = z.array(plainValues).check(z.maxLength(20))

const input = z.object({
  type: z.literal('input'),
  path,
  /** The target's tag, which tells whether the path leads to the same thing in the follower. */
  tag: short,
  event: short,
  init: plainValues,
  touches: z.optional(z.object({ all: touches, changed: touches })),
  field: z.optional(fieldState),
})

const response = z.object({
  type: z.literal('response'),
  method: short,
  url: z.string(),
  status: z.int(),
  contentType: short,
  dataUrl: z.string(),
})

export const fromLeader = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), seed: z.int() }),
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('typing'), typing: z.boolean() }),
  z.object({ type: z.literal('touched') }),
  z.object({ type: z.literal('unsafe') }),
  /** `digest` is null where the page cannot be compared, or need not be. */
  z.object({ type: z.literal('check'), media, digest: z.nullable(z.int()) }),
  z.object({ type: z.literal('scroll'), path, x: z.number(), y: z.number(), prompted }),
  z.object({ type: z.literal('playback'), index: z.int(), playback, prompted }),
  /** Each line of `part` is a `StreamPart` as JSON. The app passes it on, and never parses a page. */
  z.object({ type: z.literal('stream'), slot: short, part: z.string() }),
  input,
  response,
])

export const fromFollower = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('verdict'), same: z.boolean() }),
  z.object({ type: z.literal('unsafe') }),
])

export const fromReplica = z.object({ type: z.enum(['hello', 'painted', 'stuck']) })

const id = z.int()
const size = z.number().check(z.gte(0), z.lte(16_384))

/** `recipe` is the arguments of `Element.animate`, as JSON. */
const animation = z.extend(playback, { id, recipe: z.string() })

/** `type` is empty for a whole file. `after` is what the video was given before this segment. */
const feedStep = z.discriminatedUnion('is', [
  z.object({
    is: z.literal('segment'),
    type: short,
    offset: z.number(),
    length: z.number(),
    after: z.enum(['nothing', 'part', 'whole']),
  }),
  z.object({ is: z.literal('bytes'), dataUrl: z.string() }),
  z.object({ is: z.literal('end') }),
  z.object({ is: z.literal('gone') }),
])

/** One step of a streamed document. Ids are those that rrweb gave the nodes. */
export const streamPart = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('dom'), event: z.looseObject({ type: z.int(), data: z.unknown() }) }),
  z.object({ kind: z.literal('field'), id, field: fieldState }),
  z.object({ kind: z.literal('popover'), id, open: z.boolean() }),
  z.object({ kind: z.literal('scroll'), id, x: z.number(), y: z.number() }),
  z.object({ kind: z.literal('mark'), id, mark: z.enum(['hover', 'active', 'focus', 'target']) }),
  z.object({ kind: z.literal('file'), id, url: z.string(), playback, caption: z.string() }),
  z.object({ kind: z.literal('feed'), id, step: feedStep }),
  /** `url` holds the picture's bytes, or is its address where the leader may not read them. */
  z.object({ kind: z.literal('picture'), id, url: z.string(), width: size, height: size }),
  z.object({ kind: z.literal('asset'), url: z.string(), dataUrl: z.string() }),
  z.object({ kind: z.literal('animation'), key: z.int(), shape: z.nullable(animation) }),
  /** Ends the parts that describe a document as it stood when the recording began. */
  z.object({ kind: z.literal('complete') }),
])

export type Media = z.infer<typeof media>
export type FieldState = z.infer<typeof fieldState>
export type Playback = z.infer<typeof playback>
export type FeedStep = z.infer<typeof feedStep>
export type FromLeader = z.infer<typeof fromLeader>
export type FromFollower = z.infer<typeof fromFollower>
export type FromReplica = z.infer<typeof fromReplica>
export type StreamPart = z.infer<typeof streamPart>

export type Sent<Type extends FromLeader['type']> = Extract<FromLeader, { type: Type }>
export type Part<Kind extends StreamPart['kind']> = Extract<StreamPart, { kind: Kind }>

export interface LeaderSettings {
  /** False keeps the page silent. */
  active: boolean
  /** 0 is off, and a document starts at 1. Each new number asks for the whole document again. */
  recording: number
  /** Who looks at streamed canvases and video, which sets their size and rate. */
  audience: 'nobody' | 'preview' | 'output'
  /** The output has a video that it cannot play itself. */
  stuck: boolean
  /** What a live follower needs: nothing, the input, or the answers to requests as well. */
  replay: 'off' | 'input' | 'answers'
}

export type RemoteKey = 'Enter' | 'Backspace'

export type ToLeader =
  | { type: 'settings'; settings: LeaderSettings }
  | { type: 'tap'; point: Point }
  | { type: 'text'; text: string }
  | { type: 'key'; key: RemoteKey }

export type ToFollower = Sent<'input' | 'scroll' | 'playback' | 'response' | 'check'>

export type ToReplica = Sent<'stream'>

export type Boot =
  | { role: 'leader' }
  | { role: 'follower'; seed: number; hasMedia: boolean }
  | { role: 'replica'; offline: boolean }
