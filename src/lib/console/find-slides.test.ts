import { expect, test } from 'vitest'
import { findSlides } from './find-slides'

const slides = ['Plan for 2030', 'Costs', 'Why', '3 risks'].map((title) => ({ title }))

test('a number finds its slide first, and words find titles in any case', () => {
  expect(findSlides(slides, '')).toEqual([0, 1, 2, 3])
  expect(findSlides(slides, ' 3 ')).toEqual([2, 0, 3])
  expect(findSlides(slides, '2030')).toEqual([0])
  expect(findSlides(slides, 'COST')).toEqual([1])
  expect(findSlides(slides, '.*')).toEqual([])
})
