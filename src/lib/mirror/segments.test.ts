import { expect, it } from 'vitest'
import { beginningOf, growth, neededAt } from './segments'

const spans = (text) => text.split(' ').map((span) => span.split('-').map(Number))
const segment = (text) => ({ pieces: [{ span: null }, ...spans(text).map((span) => ({ span }))] })

it.each([
  ['0000001866747970', 'header'],
  ['1a45dfa39f428681', 'header'],
  ['00000a0a6d6f6f66', 'media'],
  ['1f43b67501ffffff', 'media'],
  ['000010006d646174', null],
])('an append that starts with %s begins: %s', (hex, beginning) => {
  expect(beginningOf(Buffer.from(hex, 'hex'))).toBe(beginning)
})

it.each([
  ['0-4', '0-8', [4, 8]],
  ['0-4 8-12', '0-12', [4, 8]],
  ['0-60', '20-60 90-94', [90, 94]],
  ['0-4', '0-4.001', null],
])('a buffer that goes from %s to %s has gained %j', (before, after, gained) => {
  expect(growth(spans(before), spans(after))).toEqual(gained)
})

it('needs only what plays near the position, and a long segment only so far', () => {
  const [past, current, later] = ['0-10', '10-20 20-30 30-40', '40-50'].map(segment)
  expect(neededAt([past, current, later], 21)).toEqual([[current, 3]])
})
