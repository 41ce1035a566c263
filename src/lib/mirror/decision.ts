// Decides whether the output runs the page itself (live) or shows the leader's document (stream).
import { isRepeatable } from './repeatable'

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
  /** The document has shown video or WebGL. */
  hasMedia: boolean
  /** The presenter has acted since the slide's address was loaded, so replay cannot catch up. */
  browsed: boolean
  /** There is no live view until the slide starts again. */
  givenUp: boolean
  live: LiveView | null
  loads: number
}

export type Happening =
  | { type: 'plugged'; plugged: boolean }
  | { type: 'stream'; painted: boolean }
  | { type: 'address'; address: string; moving: boolean }
  | { type: 'verdict'; same: boolean }
  /** `started`: the leader loads the slide's address. `opened`: any new document begins. */
  | { type: 'started' | 'opened' | 'loaded' | 'media' | 'touched' | 'unsafe' | 'liveReady' }

const NEW_DOCUMENT = { loaded: false, hasMedia: false, live: null } as const

export const UNDECIDED: Decision = {
  ...NEW_DOCUMENT,
  plugged: false,
  streamPainted: false,
  address: '',
  moving: false,
  browsed: false,
  givenUp: false,
  loads: 0,
}

const giveUp = (state: Decision): Decision => ({ ...state, live: null, givenUp: true })

function judge(state: Decision, live: LiveView, same: boolean): Decision {
  const slips = live.slips + Number(live.same && !same)
  const lost = !same && (state.browsed || slips >= MAX_SLIPS)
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
      return { ...state, ...NEW_DOCUMENT, browsed: false, givenUp: false }
    case 'opened':
      // Any page after the slide's own may answer a tap, even one in a frame that is not heard.
      return { ...state, ...NEW_DOCUMENT, givenUp: state.givenUp || state.loaded }
    case 'loaded':
      return { ...state, loaded: true }
    case 'address':
      return { ...state, address: happening.address, moving: happening.moving }
    case 'media':
      return { ...state, hasMedia: true }
    case 'touched': {
      const touched = { ...state, browsed: true }
      return live?.same ? touched : giveUp(touched)
    }
    case 'unsafe':
      return giveUp(state)
    case 'liveReady':
      return live ? { ...state, live: { ...live, ready: true } } : state
    case 'verdict':
      return live?.ready ? judge(state, live, happening.same) : state
  }
}

function mayLoad({ plugged, loaded, moving, browsed, givenUp, address }: Decision): boolean {
  return plugged && loaded && !moving && !browsed && !givenUp && isRepeatable(address)
}

export function decide(before: Decision, happening: Happening): Decision {
  const state = apply(before, happening)
  const { address, hasMedia } = state
  if (state.live?.hasMedia === hasMedia || !mayLoad(state)) return state
  const load = state.loads + 1
  const live = { load, address, hasMedia, ready: false, same: false, slips: 0 }
  return { ...state, loads: load, live }
}

/** The live view is shown only while it is known to match. Null until there is anything to show. */
export function shownView({ live, streamPainted }: Decision): 'live' | 'stream' | null {
  if (live?.same) return 'live'
  return streamPainted ? 'stream' : null
}
