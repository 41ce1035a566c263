import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { pdfSlide } from '@/lib/show/sample-slides'
import { planReplace } from './replace-plan'
import { UNREAD } from './slide-fields'

const slide = (pageNumber, notes = '') => ({
  ...pdfSlide(pageNumber),
  title: `S${pageNumber}`,
  notes,
})
const plan = (slides, before, after) =>
  planReplace(
    slides,
    [...before],
    [...after].map((text, index) => ({
      fileName: 'new.pdf',
      pageNumber: index + 1,
      notesSide: 'none',
      details: { ...UNREAD, text },
    })),
  )

test('it says what changed, and moves a removed page’s notes to the slide before', () => {
  const slides = [slide(1, 'first'), slide(2, 'second'), slide(3), slide(4)]
  const { updated, added, removedIds, summary } = plan(
    slides,
    ['a', 'b', 'c', 'd e f'],
    ['new', 'a', 'c', 'd e g', 'last'],
  )
  expect(updated.map(({ id, pageNumber, notes }) => [id, pageNumber, notes])).toEqual([
    ['page1', 2, 'first\n\nFrom the removed slide “S2”:\nsecond'],
    ['page3', 3, ''],
    ['page4', 4, ''],
  ])
  expect(added).toMatchObject([
    { slideId: 'page1', side: 'before', pages: [{ pageNumber: 1 }] },
    { slideId: 'page4', side: 'after', pages: [{ pageNumber: 5 }] },
  ])
  expect(removedIds).toEqual(['page2'])
  expect(summary.join(' ')).toBe(
    'Replaced the PDF and kept 3 slides. Changed: page 4. Added: pages 1, 5. Removed: old page 2. The notes of old page 2 moved to the nearest slide.',
  )
})

test('a page whose slide the user deleted does not come back', () => {
  expect(plan([slide(1), slide(3)], 'abc', 'abc').added).toEqual([])
})

test('a page that only has a new number is not called changed', () => {
  const { summary } = plan([slide(1)], ['Intro\n1 / 1'], ['Cover\n1 / 2', 'Intro\n2 / 2'])
  expect(summary.join(' ')).not.toContain('Changed')
})

test('a slide stays when its notes fit nowhere else', () => {
  const full = 'x'.repeat(9000)
  const { removedIds, summary } = plan([slide(1, full), slide(2, full)], 'ab', 'a')
  expect(removedIds).toEqual([])
  expect(summary.join(' ')).toContain('Kept old page 2')
})

test('no note is lost or too long, and no page is shown twice, whatever the revision', async () => {
  const texts = fc.shuffledSubarray([...'abcdefg'], { minLength: 1 })
  const lengths = fc.array(fc.constantFrom(0, 5, 4000, 9990), { minLength: 7, maxLength: 7 })
  const order = fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7])
  await fc.assert(
    fc.property(texts, texts, order, lengths, (before, after, numbers, sizes) => {
      const slides = numbers
        .filter((page) => page <= before.length)
        .map((page) => slide(page, `${page}`.repeat(sizes[page - 1])))
      if (slides.length === 0) return
      const { updated, added, removedIds } = plan(slides, before, after)
      const shown = [...updated, ...added.flatMap((run) => run.pages)]
      expect(new Set(shown.map((page) => page.pageNumber)).size).toBe(shown.length)
      for (const { notes } of shown) expect(notes.length).toBeLessThanOrEqual(10_000)
      for (const { id, notes } of slides) {
        const own = updated.find((other) => other.id === id)
        if (own) expect(own.notes.startsWith(notes)).toBe(true)
        else if (notes && removedIds.includes(id)) {
          expect(shown.some((page) => page.notes.includes(notes))).toBe(true)
        }
      }
    }),
  )
})
