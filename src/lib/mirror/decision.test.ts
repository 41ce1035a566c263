import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { decide, shownView, UNDECIDED } from './decision'
import { isRepeatable } from './repeatable'

const HOME = 'https://example.org/'
const WATCH = 'https://example.org/watch?v=1'
const ONCE = 'https://example.org/ticket?token=1'

const happening = fc.oneof(
  fc.record({
    type: fc.constantFrom('started', 'opened', 'loaded', 'touched', 'unsafe', 'liveReady'),
  }),
  fc.record({ type: fc.constantFrom('loaded', 'liveReady', 'media') }),
  fc.record({ type: fc.constant('plugged'), plugged: fc.constantFrom(true, true, false) }),
  fc.record({ type: fc.constant('stream'), painted: fc.boolean() }),
  fc.record({
    type: fc.constant('address'),
    address: fc.constantFrom(HOME, WATCH, ONCE),
    moving: fc.boolean(),
  }),
  fc.record({ type: fc.constant('verdict'), same: fc.boolean() }),
)

const after = (state, ...happenings) =>
  happenings.map((it) => (typeof it === 'string' ? { type: it } : it)).reduce(decide, state)
const at = (address) => ({ type: 'address', address, moving: false })
const [SAME, DIFFERENT] = [true, false].map((same) => ({ type: 'verdict', same }))
const PLUG = [
  { type: 'plugged', plugged: true },
  { type: 'stream', painted: true },
]
const LOADING = after(UNDECIDED, ...PLUG, at(HOME), 'loaded')
const LIVE = after(LOADING, 'liveReady', SAME)

/** Checks `rule` at each step of many runs. */
async function always(rule) {
  await fc.assert(
    fc.property(
      fc.constantFrom(UNDECIDED, LIVE),
      fc.array(happening, { maxLength: 60, size: 'max' }),
      (start, run) => {
        run.reduce((before, next) => {
          const state = decide(before, next)
          rule(state, before, next)
          return state
        }, start)
      },
    ),
    { numRuns: 400 },
  )
}

describe('whatever happens', () => {
  it('loads no one-time address, and nothing after the presenter has acted', () =>
    always((state, before) => {
      if (state.loads <= before.loads) return
      expect(state.moving).toBe(false)
      expect(state.live.address).not.toBe(ONCE)
      expect(state.browsed).toBe(false)
    }))

  it('goes live only on a verdict from a guarded view', () =>
    always((state, before, next) => {
      if (shownView(state) !== 'live') return
      expect(state.live.ready).toBe(true)
      if (shownView(before) !== 'live') expect(next).toEqual(SAME)
    }))

  it('leaves the live view at once when it differs, is unsafe or is of an old document', () =>
    always((state, _, next) => {
      if (['unsafe', 'opened', 'started'].includes(next.type) || next.same === false) {
        expect(shownView(state)).not.toBe('live')
      }
    }))

  it('never leaves the output empty while it has a stream', () =>
    always((state) => void expect(shownView(state) === null && state.streamPainted).toBe(false)))

  it('keeps no live view without a display', () =>
    always((state) => void expect(!state.plugged && state.live !== null).toBe(false)))
})

it('streams until the live view matches, and for good once it has missed an input', () => {
  expect(shownView(LOADING)).toBe('stream')
  expect(shownView(after(LIVE, 'touched', SAME))).toBe('live')
  expect(after(LOADING, 'touched', 'liveReady', SAME).live).toBeNull()
  expect(after(LIVE, 'touched', DIFFERENT, SAME).live).toBeNull()
})

it('lets an untouched page catch up, but not for ever', () => {
  expect(shownView(after(LIVE, DIFFERENT, SAME))).toBe('live')
  expect(after(LIVE, DIFFERENT, SAME, DIFFERENT, SAME, DIFFERENT).live).toBeNull()
})

it('loads a page again once for its media, unless the presenter has acted', () => {
  expect(after(LIVE, 'media', 'media').live).toMatchObject({ hasMedia: true, load: 2 })
  expect(after(LIVE, 'touched', 'media').live).toMatchObject({ hasMedia: false, load: 1 })
})

it('loads no page after the first, whether or not a tap was heard, until the slide starts again', () => {
  const linked = after(LIVE, 'opened', at(WATCH), 'media', 'loaded')
  expect(after(linked, 'opened', 'opened', 'loaded', ...PLUG).loads).toBe(1)
  expect(after(linked, 'started', 'opened', at(HOME), 'loaded').live).toMatchObject({ load: 2 })
})

it('streams a page whose input a late display has missed', () => {
  const dragged = after(UNDECIDED, at(HOME), 'media', 'loaded', 'touched')
  expect(after(dragged, ...PLUG).live).toBeNull()
})

it.each([
  ['https://www.youtube.com/watch?v=aqz-KE-bpKQ&list=PL1', true],
  ['https://token.example/docs/keyboard?monkeys=2#top', true],
  ['https://example.org/cb?state=1&code=2', false],
  ['https://example.org/#access_token=1', false],
  ['https://example.org/invite/abc', false],
  ['https://example.org/v?t=3f2504e0-4f89-11d3-9a0c-0305e82c3301', false],
  ['javascript:alert(1)', false],
])('%s may be loaded twice: %s', (address, repeatable) => {
  expect(isRepeatable(address)).toBe(repeatable)
})
