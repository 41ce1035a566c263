import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { matchPages } from './match-pages'

const topic = (name) => `${name} ${name}one ${name}two ${name}three`
const withFooters = (names) =>
  names.map(
    (name, index) =>
      `${topic(name)}\nAnnual meeting of the society\n${index + 1} / ${names.length}`,
  )
const anyPages = fc.array(fc.constantFrom('', 'a', 'a b', 'a b c', 'd e', 'f'), { maxLength: 10 })

test('no page is given twice, whatever the texts', async () => {
  await fc.assert(
    fc.property(anyPages, anyPages, (before, after) => {
      const given = matchPages(before, after).filter((page) => page !== null)
      expect(new Set(given).size).toBe(given.length)
      for (const page of given) expect(after[page]).toBeDefined()
    }),
  )
})

test('an unchanged file matches itself, repeats and blank pages included', async () => {
  await fc.assert(
    fc.property(anyPages, (pages) => {
      expect(matchPages(pages, pages)).toEqual([...pages.keys()])
    }),
  )
})

test('pages are found after any shuffle, insertion and deletion, though their numbers change', async () => {
  const names = fc.shuffledSubarray([...'abcdefghijkl'])
  await fc.assert(
    fc.property(names, names, (before, after) => {
      const matches = matchPages(withFooters(before), withFooters(after))
      for (const [old, name] of before.entries()) {
        if (after.includes(name)) expect(matches[old]).toBe(after.indexOf(name))
      }
    }),
  )
})

test.each([
  ['a reworded page follows its words', ['a b c d e', 'x'], ['new', 'x', 'a b c d f'], [2, 1]],
  ['a rewritten page keeps its place', ['a', 'b', 'c'], ['new', 'a', 'other', 'c'], [1, 2, 3]],
  ['a deleted page takes no other’s place', ['a', 'b', 'c'], ['a', 'c', 'new'], [0, null, 1]],
  ['pages without text go by position', ['', '', ''], ['', ''], [0, 1, null]],
  [
    'steps of a build keep apart',
    ['t a', 't a b', 't a b c'],
    ['t', 't a', 't a b', 't a b c'],
    [1, 2, 3],
  ],
  ['repeats go by their neighbours', ['menu', 'a', 'menu', 'b'], ['menu', 'b'], [null, null, 0, 1]],
  [
    'Chinese needs no spaces',
    ['研究工作及成果', '参考文献'],
    ['目录', '参考文献', '研究工作与成果'],
    [2, 1],
  ],
])('%s', (_, before, after, matches) => expect(matchPages(before, after)).toEqual(matches))
