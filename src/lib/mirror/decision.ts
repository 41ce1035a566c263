// Decides whether the output runs the page itself (live) or shows the leader's document (stream).
import { isRepeatable } from './repeatable'
import type { Media } from './wire'

/** A page that keeps asking to be loaded again stays in the stream after this many loads. */
export const MAX_LOADS = 50
/** A live view that keeps falling out of step is given up, rather than swapped for ever. */
const MAX_SLIPS = 3

export interface LiveView {
  /** Counts from 1, so each load has a number of its own. */
  load: number
  address: string
  /** Loaded for its video or WebGL, under the guard that lets it play. */
  hasMedia: boolean
  /** Loaded, with its guard in place. Nothing is replayed before. */
  ready: boolean
  same: boolean
  slips: number
}

export interface Decision {
  plugged: boolean
  streamPainted: boolean
  address: string
  /** The leader is on its way to `address`, and what is known of its page may be of the last one. */
  moving: boolean
  loaded: boolean
  media: Media
  /** The presenter has acted since the slide's address was loaded, so replay cannot catch up. */
  browsed: boolean
  /** The presenter has acted in this document. */
  touched: boolean
  /** This document has sent a form, so the next one is its result. */
  submitted: boolean
  /** This document answers a form, and to load it again would send that again. */
  isResult: boolean
  /** The address at which this document's live view was given up. */
  givenUp: string | null
  live: LiveView | null
  loads: number
}

export type Happening =
  | { type: 'plugged'; plugged: boolean }
  | { type: 'stream'; painted: boolean }
  | { type: 'address'; address: string; moving: boolean }
  | { type: 'media'; media: Media }
  | { type: 'verdict'; same: boolean }
  /** Any new document begins. */
  | { type: 'opened'; redirected?: boolean }
  /** `started`: the leader loads the slide's address. */
  | { type: 'started' | 'loaded' | 'touched' | 'submitted' | 'unsafe' | 'liveReady' }

const NEW_DOCUMENT = {
  loaded: false,
  media: 'none',
  touched: false,
  submitted: false,
  isResult: false,
  givenUp: null,
  live: null,
} as const

export const UNDECIDED: Decision = {
  ...NEW_DOCUMENT,
  plugged: false,
  streamPainted: false,
  address: '',
  moving: false,
  browsed: false,
  loads: 0,
}

const pageOf = (address: string): string => address.replace(/#.*/s, '')

const giveUp = (state: Decision): Decision => ({
  ...state,
  live: null,
  givenUp: pageOf(state.address),
})

function judge(state: Decision, live: LiveView, same: boolean): Decision {
  const slips = live.slips + Number(live.same && !same)
  // A player's page may differ for a while, and is worth having back when it plays.
  const lost = !same && !live.hasMedia && (state.touched || slips >= MAX_SLIPS)
  return lost ? giveUp(state) : { ...state, live: { ...live, same, slips } }
}

function apply(state: Decision, happening: Happening): Decision {
  const { live } = state
  switch (happening.type) {
    case 'plugged':
      return { ...state, plugged: happening.plugged, live: null, streamPainted: false }
    case 'stream':
      return { ...state, streamPainted: happening.painted }
    case 'started':
      return { ...state, ...NEW_DOCUMENT, browsed: false, loads: 0 }
    case 'opened':
      return { ...state, ...NEW_DOCUMENT, isResult: state.submitted && !happening.redirected }
    case 'submitted':
      return { ...state, submitted: true }
    case 'loaded':
      return { ...state, loaded: true }
    case 'address':
      return { ...state, address: happening.address, moving: happening.moving }
    case 'media':
      return { ...state, media: happening.media }
    case 'touched': {
      const touched = { ...state, touched: true, browsed: true }
      // A video's position can be set at any time. Anything else needs every input.
      const missed = live && !(live.hasMedia ? live.ready || state.media !== 'webgl' : live.same)
      return missed ? giveUp(touched) : touched
    }
    case 'unsafe':
      return giveUp(state)
    case 'liveReady':
      return live ? { ...state, live: { ...live, ready: true } } : state
    case 'verdict':
      return live?.ready ? judge(state, live, happening.same) : state
  }
}

function stillFits({ media, touched, address, moving }: Decision, live: LiveView): boolean {
  if (live.hasMedia !== (media !== 'none')) return false
  // A site that routes to another video is loaded anew there, as replay may have chosen otherwise.
  const routed = touched && !moving && pageOf(address) !== pageOf(live.address)
  return !(media === 'video' && routed)
}

function mayLoad(state: Decision): boolean {
  if (!state.plugged || !state.loaded || state.moving || state.loads >= MAX_LOADS) return false
  if (state.isResult || state.givenUp === pageOf(state.address)) return false
  if (!isRepeatable(state.address)) return false
  if (state.media === 'video') return true
  return state.media === 'webgl' ? !state.touched : !state.browsed
}

export function decide(before: Decision, happening: Happening): Decision {
  const state = apply(before, happening)
  if (state.live && stillFits(state, state.live)) return state
  if (!mayLoad(state)) return { ...state, live: null }
  const { address, media } = state
  const load = state.loads + 1
  const live = { load, address, hasMedia: media !== 'none', ready: false, same: false, slips: 0 }
  return { ...state, loads: load, live }
}

/** The live view is shown only while it is known to match. Null until there is anything to show. */
export function shownView({ live, streamPainted }: Decision): 'live' | 'stream' | null {
  if (live?.same) return 'live'
  return streamPainted ? 'stream' : null
}
