import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { LIMITS } from './limits'
import { copyTitle, countOf, shortDate, slideDetail } from './words'

test('copies are numbered, also copies of copies', () => {
  expect(copyTitle('Talk', ['Talk'])).toBe('Talk copy')
  expect(copyTitle('Talk copy', ['Talk', 'Talk copy', 'Talk copy 2'])).toBe('Talk copy 3')
})

test('a copy’s title is new, within the limit, and never cuts a character in two', async () => {
  const titles = fc.string({ unit: fc.constantFrom('a', '🎤', ' '), minLength: 50, maxLength: 120 })
  await fc.assert(
    fc.property(titles, (title) => {
      const first = copyTitle(title, [title])
      const second = copyTitle(title, [title, first])
      expect(second).not.toBe(first)
      for (const copy of [first, second]) {
        expect(copy.length).toBeLessThanOrEqual(LIMITS.titleLength)
        expect(copy.isWellFormed()).toBe(true)
      }
    }),
  )
})

test('a row that the audience may see gives no word of the notes', () => {
  const slide = { type: 'image', notes: ' Do not\nsay this ' }
  expect(slideDetail(slide, { hideNotes: false })).toBe('Do not say this')
  expect(slideDetail(slide, { hideNotes: true })).toBe('Has notes')
})

test('counts agree with their noun', () => {
  expect([0, 1, 3000].map((count) => countOf(count, 'slide'))).toEqual([
    '0 slides',
    '1 slide',
    '3,000 slides',
  ])
})

test('a date is as short as it can be without doubt', () => {
  const now = new Date(2027, 5, 9, 18, 0)
  const short = (...parts: [number, number, number, number]) =>
    shortDate(new Date(...parts).toISOString(), now, 'en-GB')
  expect(short(2027, 5, 9, 14)).toBe('14:00')
  expect(short(2027, 5, 8, 14)).toBe('8 Jun')
  expect(short(2026, 5, 9, 14)).toBe('9 Jun 2026')
})
