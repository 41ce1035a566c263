import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { mendEncoding } from './reader/encoding'
import { asNote, asTitle, shorten } from './text'
import { pageList } from './words'

test.each(['café', 'Größe: 12 °C', '“quoted” – and • more…', 'Ã alone', '日本語', 'naïve ﬁ'])(
  'text that was decoded rightly stays as it is: %s',
  (text) => expect(mendEncoding(text)).toBe(text),
)

test('shortened text is a whole-character start of the text, within the length', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.integer({ min: 2, max: 12 }), (text, length) => {
      const short = shorten(text, length)
      expect(short.length).toBeLessThanOrEqual(length)
      expect(short.isWellFormed()).toBe(true)
      expect(text.startsWith(short === text ? short : short.slice(0, -1))).toBe(true)
    }),
  )
})

test('a title is one line, and a note keeps its lines', () => {
  expect(asTitle(' \uf0a7 One\r\n\ttwo\0 ')).toBe('One two')
  expect(asNote('One\rtwo\r\n\tthree\0')).toBe('One\ntwo\n\tthree')
})

test('pages are listed in spans', () => {
  expect(pageList([4, 4])).toBe('page 4')
  expect(pageList([10, 2, 1, 3, 7])).toBe('pages 1–3, 7, 10')
})
