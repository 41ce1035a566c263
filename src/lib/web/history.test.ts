import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { amendEntry, currentEntry, newEntry, pushEntry, startHistory, traverse } from './history'

test('it moves like a pair of back and forward stacks', async () => {
  const moves = fc.array(fc.constantFrom('push', 'replace', 'back', 'forward'), { maxLength: 60 })
  await fc.assert(
    fc.property(moves, (steps) => {
      let history = startHistory('start')
      let [behind, ahead] = [['start'], []]
      for (const [number, step] of steps.entries()) {
        const url = `page ${number}`
        if (step === 'push') {
          history = pushEntry(history, newEntry(url))
          ;[behind, ahead] = [[...behind, url], []]
        } else if (step === 'replace') {
          history = amendEntry(history, { url })
          behind[behind.length - 1] = url
        } else {
          history = traverse(history, step === 'back' ? -1 : 1) ?? history
          if (step === 'back' && behind.length > 1) ahead.push(behind.pop())
          if (step === 'forward' && ahead.length) behind.push(ahead.pop())
        }
        expect(currentEntry(history).url).toBe(behind.at(-1))
        expect(history.entries).toHaveLength(behind.length + ahead.length)
      }
    }),
  )
})

test('a page that pushes for ever keeps only the newest entries', () => {
  let history = startHistory('start')
  for (let count = 1; count <= 1000; count++) history = pushEntry(history, newEntry(`${count}`))
  expect([history.entries.length, currentEntry(history).url]).toEqual([100, '1000'])
})
