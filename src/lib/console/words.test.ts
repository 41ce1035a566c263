import { expect, test } from 'vitest'
import { clockText, parseTalkMinutes } from './words'

test('the clock gains hours only when it needs them', () => {
  expect([0, 59.9, 60, 3599, 3600, 36_061].map(clockText)).toEqual([
    '00:00',
    '00:59',
    '01:00',
    '59:59',
    '1:00:00',
    '10:01:01',
  ])
})

test('a talk’s length is whole minutes, or none', () => {
  expect(['', '0', '20', '600'].map(parseTalkMinutes)).toEqual([null, null, 20, 600])
  for (const text of ['1.5', '-3', '601', '1e2', 'ten']) {
    expect(() => parseTalkMinutes(text)).toThrow('whole number')
  }
})
