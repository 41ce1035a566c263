import * as fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { createMemoryRepository } from '@/data/memory-repository'
import {
  imageSlide,
  pdfSlide,
  PRIVATE,
  videoSlide,
  webSlide,
  withPresets,
} from '@/lib/show/sample-slides'
import { currentId, currentSlide, showMode } from '@/lib/show/selectors'
import { createRecordingDisplay } from './recording-display'
import { openShowSession } from './show-session'

const FULL_HD = { width: 1920, height: 1080 }

async function present(slides, { rehearsal = false, plugged = true, stored = true } = {}) {
  const repository = createMemoryRepository()
  const id = await repository.presentations.create('Talk')
  await repository.slides.add({ presentationId: id }, slides)
  const output = createRecordingDisplay()
  if (plugged) output.plug(FULL_HD)
  const run = { repository, id, output }
  run.session = openShowSession(
    {
      presentation: await repository.presentations.get(id),
      slides: stored ? await repository.slides.list(id) : slides,
      index: 0,
      rehearsal,
      at: 0,
    },
    { output, repository, onChange: (show) => (run.show = show) },
  )
  return run
}

test('a show holds a display that was there before it, and gives it back black', async () => {
  const run = await present([imageSlide('a')])
  expect(showMode(run.show)).toBe('dual')
  await run.session.end()
  expect(run.output.rendered.at(-1)).toBeNull()
  expect(run.output.isHeld()).toBe(false)
})

test('the display stays held while another screen still holds it', async () => {
  const { output, session } = await present([imageSlide('a')])
  output.connect()
  await session.end()
  expect(output.isHeld()).toBe(true)
})

test('a rehearsal keeps the display black, so that its notes are not mirrored', async () => {
  const run = await present([imageSlide('a')], { rehearsal: true })
  expect(showMode(run.show)).toBe('rehearsal')
  expect([run.output.isHeld(), run.output.rendered]).toEqual([true, []])
  await run.session.end()
  expect(run.output.isHeld()).toBe(false)
})

test('a place that could not be saved is saved when the show ends', async () => {
  const { session, repository, id } = await present([imageSlide('a'), imageSlide('b')])
  const write = vi.spyOn(repository, 'transaction').mockRejectedValue(new Error('disk is full'))
  session.dispatch({ action: 'next' })
  await vi.waitFor(() => expect(write).toHaveBeenCalled(), 10_000)
  write.mockRestore()
  await session.end()
  expect(await repository.presentations.get(id)).toMatchObject({ lastSlideIndex: 1 })
})

test('each move, the talk length and a left video’s position are saved during the show', async () => {
  const { session, repository, id, show } = await present([
    videoSlide('a', { autoplay: true }),
    imageSlide('b'),
  ])
  session.dispatch({ action: 'videoTime', id: currentId(show), seconds: 12 })
  session.dispatch({ action: 'next' })
  session.dispatch({ action: 'talkLength', minutes: 20 })
  await vi.waitFor(async () => {
    expect(await repository.presentations.get(id)).toMatchObject({
      lastSlideIndex: 1,
      talkMinutes: 20,
    })
  }, 10_000)
  const [{ video }] = await repository.slides.list(id)
  expect(video).toMatchObject({ lastPositionSec: 12, autoplay: true })
})

test('a rehearsal keeps the talk length, but not its slide or how far a video got', async () => {
  const slides = [videoSlide('a', { autoplay: true }), imageSlide('b'), imageSlide('c')]
  const { session, repository, id, show } = await present(slides, { rehearsal: true })
  await repository.presentations.update(id, { lastSlideIndex: 2 })
  session.dispatch({ action: 'videoTime', id: currentId(show), seconds: 12 })
  session.dispatch({ action: 'next' })
  session.dispatch({ action: 'talkLength', minutes: 20 })
  await session.end()
  expect(await repository.presentations.get(id)).toMatchObject({
    lastSlideIndex: 2,
    talkMinutes: 20,
  })
  expect((await repository.slides.list(id))[0].video.lastPositionSec).toBe(0)
})

test('ending the show saves the position of the video that was playing', async () => {
  const { session, repository, id, show } = await present([videoSlide('a', { autoplay: true })])
  session.dispatch({ action: 'videoTime', id: currentId(show), seconds: 3 })
  await session.end()
  expect((await repository.slides.list(id))[0].video.lastPositionSec).toBe(3)
})

const links = [
  { rect: { x: 0, y: 0, w: 1, h: 0.4 }, url: `https://${PRIVATE}.example/` },
  { rect: { x: 0, y: 0.6, w: 1, h: 0.4 }, pageNumber: 2 },
]
const MIXED = [
  pdfSlide(1, { links }),
  withPresets(webSlide('w1'), 'left'),
  videoSlide('v1', { advanceAtEnd: true }),
  videoSlide('v2', { autoplay: true, advanceAtEnd: true }),
  withPresets(imageSlide('i1'), 'top'),
  withPresets(pdfSlide(2, { links, notesSide: 'right' }), 'right'),
  webSlide('w2'),
  videoSlide('v3', { loop: true, autoplay: true }),
  webSlide('w3'),
  videoSlide('v4', { advanceAtEnd: true }),
]
const share = fc.nat(100).map((n) => n / 100)
const named = (names, fields = {}) =>
  fc.record({ action: fc.constantFrom(...names.split(' ')), ...fields })
// A report with no id is about the slide on stage; the others come late.
const id = fc.option(fc.constantFrom(...MIXED.map((slide) => slide.id)), { freq: 2 })
const step = fc.oneof(
  named('next next prev first last blank laser play pause restart stop back reset retry'),
  named('next prev play'),
  named('jump', { index: fc.integer({ min: -2, max: 12 }) }),
  named('click point zoom', { x: share, y: share, scale: share.map((n) => n * 6) }),
  named('preset', { presetId: fc.constantFrom('left', 'right', 'top', 'gone') }),
  named('highlight', { rect: fc.option(fc.record({ x: share, y: share, w: share, h: share })) }),
  named('videoTime videoEnded loadFailed loaded pageMoved', {
    id,
    seconds: fc.nat(60),
    strayed: fc.boolean(),
  }),
  named('plug unplug'),
)

function expectedIndex(before, { action, index, id }) {
  const { video } = currentSlide(before)
  const advances = id === currentId(before) && before.videoState === 'playing' && video.advanceAtEnd
  const wanted = {
    next: before.index + 1,
    prev: before.index - (before.link ? 0 : 1),
    first: 0,
    last: Infinity,
    jump: index,
    videoEnded: before.index + (advances ? 1 : 0),
  }[action]
  return Math.max(0, Math.min(MIXED.length - 1, wanted ?? before.index))
}

test('10,000 inputs, unplugs and load failures keep the rules of a show', async () => {
  const run = await present(MIXED, { stored: false })
  const visited = new Set()
  for (const drawn of await fc.sample(step, { numRuns: 10_000 })) {
    const before = run.show
    const event = { ...drawn, id: drawn.id ?? currentId(before) }
    const isCable = event.action.endsWith('plug')
    if (isCable) run.output.plug(event.action === 'plug' ? { ...FULL_HD } : null)
    else run.session.dispatch(event)
    const { show } = run
    const slide = currentSlide(show)
    const { current, neighbours, blank } = run.output.rendered.at(-1)
    visited.add(current.id)

    if (event.action !== 'click') expect(show.index).toBe(expectedIndex(before, event))
    if (isCable) {
      expect(showMode(show)).toBe(event.action === 'plug' ? 'dual' : 'single')
      expect({ ...show, display: null }).toEqual({ ...before, display: null })
    }
    expect(current.id).toBe(currentId(show))
    expect(blank).toBe(before.blank !== (event.action === 'blank'))
    expect(JSON.stringify(run.output.rendered.at(-1))).not.toContain(PRIVATE)
    expect(
      neighbours.filter(({ id, content }) => id === current.id || content.status === 'playing'),
    ).toEqual([])
    expect(neighbours.length).toBeLessThanOrEqual(6)
    expect(current.zoom?.scale ?? 1).toSatisfy((scale) => scale >= 1 && scale <= 4)
    if (show.failed) expect(['placeholder', 'page']).toContain(current.content.kind)
    if (show.index !== before.index) {
      expect(show.videoState).toBe(slide.video?.autoplay ? 'playing' : 'cued')
      const entry = show.strayed.includes(slide.id) ? null : slide.activePresetId
      expect(show.cropId ?? show.highlight?.presetId ?? null).toBe(entry)
    } else if (show.videoState === 'playing' && before.videoState !== 'playing') {
      expect(['play', 'restart']).toContain(event.action)
    }
  }
  // Every slide, and the web link of both PDF pages.
  expect(visited.size).toBe(MIXED.length + 2)
  await run.session.end()
})
