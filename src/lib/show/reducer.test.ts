import { describe, expect, test } from 'vitest'
import {
  after,
  imageSlide,
  pdfSlide,
  showOf,
  videoSlide,
  webSlide,
  withPresets,
} from './sample-slides'
import { currentLayer, currentPageId, showAspect, showMode } from './selectors'
import { phoneState, previewState, slideState } from './slide-state'
import { elapsedMs, pace } from './timer'

const DISPLAY = { action: 'display', size: { width: 1024, height: 768 } }
const jump = (index) => ({ action: 'jump', index })
const click = (x, y) => ({ action: 'click', x, y })
const preset = (presetId) => ({ action: 'preset', presetId })
const kept = (state) => state.neighbours.map(({ id }) => id).sort()

describe('moves', () => {
  const three = showOf(...['a', 'b', 'c'].map(imageSlide))

  test('Prev on the first slide and Next on the last do nothing', () => {
    const last = after(three, 'last')
    expect(after(three, 'prev')).toBe(three)
    expect(after(last, 'next')).toBe(last)
    expect(last.index).toBe(2)
  })

  test('a jump stays within the deck', () => {
    expect([-1, 1, 1.5, 9, NaN].map((to) => after(three, jump(to)).index)).toEqual([0, 1, 1, 2, 0])
  })

  test('navigation goes on behind a blank', () => {
    expect(slideState(after(three, 'blank', 'last'))).toMatchObject({
      blank: true,
      current: { id: 'c' },
    })
  })

  test('a display sets the mode, and the aspect of “match display”', () => {
    const dual = after({ ...three, outputFormat: 'match' }, DISPLAY)
    const single = after(dual, { action: 'display', size: null })
    expect([dual, single].map(showMode)).toEqual(['dual', 'single'])
    expect([dual, single].map(showAspect)).toEqual([4 / 3, 16 / 9])
  })

  test('slides that change during the show leave the same one on stage', () => {
    const slides = (ids) => ({ action: 'slides', slides: ids.map(imageSlide) })
    expect(after(three, 'next', slides(['x', 'a', 'b'])).index).toBe(2)
    expect(currentLayer(after(three, 'last', slides(['a']))).id).toBe('a')
    expect(after(three, slides([]))).toBe(three)
  })

  test('a failed picture is the placeholder until Retry or the next entry', () => {
    const failed = after(three, { action: 'loadFailed', id: 'a' })
    expect(currentLayer(failed).content).toEqual({ kind: 'placeholder' })
    expect(currentLayer(after(failed, 'retry')).content.kind).toBe('picture')
    expect(after(failed, 'next', 'prev').failed).toBe(false)
    expect(after(three, { action: 'loadFailed', id: 'b' })).toBe(three)
  })
})

describe('tools', () => {
  const cropped = showOf(withPresets(webSlide('a'), 'left'), imageSlide('b'))
  const moved = (strayed) => ({ action: 'pageMoved', id: 'a', strayed })

  test('the entry preset applies on each entry, and toggles off', () => {
    expect(currentLayer(cropped).crop).toEqual({ x: 0, y: 0, w: 0.5, h: 0.5 })
    expect(currentLayer(after(cropped, preset('left'))).crop).toBeNull()
    expect(after(cropped, preset('right'), 'next', 'prev').cropId).toBe('left')
  })

  test('a page with no entry preset changes the show only to drop its tools', () => {
    const plain = showOf(webSlide('a'))
    expect(after(plain, moved(true))).toBe(plain)
    const highlight = { action: 'highlight', rect: { x: 0, y: 0, w: 0.5, h: 0.5 } }
    expect(after(plain, highlight, moved(true)).highlight).toBeNull()
    expect(after(plain, moved(true), highlight, moved(false)).highlight).toBeNull()
  })

  test('one crop and one highlight are on together', () => {
    const both = after(cropped, preset('right'), preset('top'))
    expect(both).toMatchObject({ cropId: 'right', highlight: { presetId: 'top' } })
    const live = after(both, { action: 'highlight', rect: { x: 0.5, y: -1, w: 2, h: 1.5 } })
    expect(live.highlight).toEqual({
      presetId: null,
      rect: { x: 0.5, y: 0, w: 0.5, h: 0.5 },
      dimOpacity: 0.6,
    })
  })

  test('zoom is from 1 to 4 and ends with the slide', () => {
    const zoom = (scale) => ({ action: 'zoom', scale, x: 0.5, y: 0.5 })
    expect(after(cropped, zoom(9))).toMatchObject({ cropId: 'left', zoom: { scale: 4 } })
    expect(after(cropped, zoom(2), zoom(0.5)).zoom).toBeNull()
    expect(after(cropped, zoom(2), 'next', 'prev').zoom).toBeNull()
  })

  test('a page that has left its address has no crop until Reset or its return', () => {
    const away = after(cropped, moved(true))
    expect(away.cropId).toBeNull()
    expect(slideState(after(away, 'next')).neighbours[0].crop).toBeNull()
    expect(after(away, 'next', 'prev').cropId).toBeNull()
    expect(after(away, 'reset').cropId).toBe('left')
    expect(after(away, moved(false)).cropId).toBe('left')
  })
})

describe('PDF links', () => {
  const url = 'https://example.org/'
  const links = [
    { rect: { x: 0.5, y: 0, w: 0.1, h: 0.2 }, pageNumber: 3 },
    { rect: { x: 0.9, y: 0, w: 0.1, h: 0.2 }, url },
    { rect: { x: 0.5, y: 0.8, w: 0.1, h: 0.2 }, pageNumber: 7 },
    { rect: { x: 0.9, y: 0.8, w: 0.1, h: 0.2 }, url: 'javascript:alert(1)' },
  ]
  const deck = (first) => showOf(first, imageSlide('between'), pdfSlide(2), pdfSlide(3))
  const whole = deck(pdfSlide(1, { links }))

  test('an internal link jumps to the slide that has its page', () => {
    expect(after(whole, click(0.55, 0.1)).index).toBe(3)
  })

  test('a link to a deleted page or to no web address does nothing', () => {
    expect(after(whole, click(0.55, 0.9), click(0.95, 0.9), click(0.2, 0.5))).toBe(whole)
  })

  test('links are found on a split page and under a crop', () => {
    expect(after(deck(pdfSlide(1, { links, notesSide: 'left' })), click(0.1, 0.1)).index).toBe(3)
    expect(after(deck(pdfSlide(1, { links, notesSide: 'right' })), click(0.55, 0.1)).index).toBe(0)
    expect(after(deck(withPresets(pdfSlide(1, { links }), 'right')), click(0.1, 0.3)).index).toBe(3)
  })

  test('a web link opens uncropped, and Back or Prev returns to the page', () => {
    const open = after(deck(withPresets(pdfSlide(1, { links }), 'right')), click(0.9, 0.1))
    expect(open.link).toEqual({ url, pageId: currentPageId(open) })
    expect(currentLayer(open)).toMatchObject({ content: { kind: 'page' }, crop: null })
    expect(kept(slideState(open))).toContain('page1')
    for (const action of ['back', 'prev', 'reset']) {
      expect(after(open, action)).toMatchObject({ index: 0, link: null, cropId: 'right' })
    }
    expect(after(open, 'next')).toMatchObject({ index: 1, link: null })
  })
})

describe('video', () => {
  const time = (seconds, id = 'a') => ({ action: 'videoTime', id, seconds })
  const ended = { action: 'videoEnded', id: 'a' }
  const video = (show) => currentLayer(show).content
  const pair = (a, b) => showOf(videoSlide('a', a), videoSlide('b', b))

  test('it is cued at its stored position unless autoplay is on', () => {
    expect(video(pair({ lastPositionSec: 7 }))).toMatchObject({ status: 'cued', positionSec: 7 })
    expect(video(pair({ autoplay: true })).status).toBe('playing')
  })

  test('leaving keeps the position, and a late report changes nothing', () => {
    const back = after(pair(), 'play', time(4), 'next', time(5), ended, 'prev')
    expect(video(back)).toMatchObject({ status: 'cued', positionSec: 4 })
  })

  test('Stop cues at 0 and Restart plays from 0', () => {
    const paused = after(pair(), 'play', time(4), 'pause')
    expect(video(paused)).toMatchObject({ status: 'paused', positionSec: 4, take: 0 })
    expect(video(after(paused, 'stop'))).toMatchObject({ status: 'cued', positionSec: 0, take: 1 })
    expect(video(after(paused, 'restart'))).toMatchObject({
      status: 'playing',
      positionSec: 0,
      take: 1,
    })
  })

  test('the end stores 0, and advances only when asked to', () => {
    expect(video(after(pair(), 'play', time(4), ended))).toMatchObject({
      status: 'ended',
      positionSec: 0,
    })
    expect(
      after(pair({ advanceAtEnd: true }, { autoplay: true }), 'play', time(4), ended),
    ).toMatchObject({
      index: 1,
      videoState: 'playing',
      videoPositions: { a: 0 },
    })
    expect(after(pair({ loop: true }), 'play', ended).videoState).toBe('playing')
    expect(after(showOf(videoSlide('a', { advanceAtEnd: true })), 'play', ended).videoState).toBe(
      'ended',
    )
  })
})

test('the next web slide loads ahead, the last one is kept, and only the audience cues video', () => {
  const slides = [
    webSlide('w1'),
    ...['a', 'b'].map(imageSlide),
    videoSlide('v'),
    imageSlide('c'),
    webSlide('w2'),
    webSlide('w3'),
  ]
  const show = after(showOf(...slides), DISPLAY, jump(2))
  expect(kept(slideState(show))).toEqual(['a', 'c', 'v', 'w1', 'w2'])
  expect(kept(phoneState(show))).toEqual(['a', 'c', 'w1', 'w2'])
  expect(kept(previewState(show))).toEqual(['a', 'c'])
})

test('the timer pauses, resumes and resets, and tells when the talk is behind', () => {
  const toggle = (at) => ({ action: 'timerToggle', at })
  const show = showOf(...['a', 'b'].map(imageSlide))
  expect(elapsedMs(after(show, toggle(5)).timer, 100)).toBe(5)
  expect(elapsedMs(after(show, toggle(5), toggle(90)).timer, 100)).toBe(15)
  expect(elapsedMs(after(show, toggle(5), { action: 'timerReset', at: 50 }).timer, 100)).toBe(0)
  const talk = after(show, { action: 'talkLength', minutes: 10 })
  expect([4, 6, 11].map((minutes) => pace(talk, minutes * 60_000))).toEqual([
    'onTime',
    'behind',
    'over',
  ])
  expect(pace(after(talk, 'next'), 6 * 60_000)).toBe('onTime')
  expect(pace(show, 1e9)).toBeNull()
})
