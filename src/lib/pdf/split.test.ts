import { expect, test } from 'vitest'
import { pagesToSplit } from './split'

const page = (width, height) => ({ width, height })

test.each([
  [32, 9, true],
  [32, 10, true],
  [8, 3, true],
  [10, 4, true],
  [16, 9, false],
  [21, 9, false],
  [2.39, 1, false],
  [48, 9, false],
])('a split is offered for pages of %d:%d: %s', (width, height, offered) => {
  expect(pagesToSplit([page(width, height)])).toEqual(offered ? [1] : [])
})

test('only the wide pages are split, and only where they are the rule', () => {
  const [wide, plain] = [page(32, 9), page(16, 9)]
  expect(pagesToSplit([plain, wide, wide])).toEqual([2, 3])
  expect(pagesToSplit([plain, wide, plain])).toEqual([])
})

test('a talk with notes is split even when a longer appendix was joined to it', () => {
  const pages = [...Array(3).fill(page(32, 9)), ...Array(20).fill(page(16, 9))]
  expect(pagesToSplit(pages)).toEqual([1, 2, 3])
})
