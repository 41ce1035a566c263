import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { extensionOf, fileNameFromTitle, titleFromFileName } from './file-names'

test('any title gives one plain, visible file name', async () => {
  await fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary', maxLength: 120, size: 'max' }), fc.string()),
      (title) => {
        const name = fileNameFromTitle(title, 'pdf')
        expect(name).toMatch(/^[^./\\:\0][^/\\:\0]*\.pdf$/)
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255)
      },
    ),
  )
})

test('a title keeps its words and loses its path', () => {
  expect(fileNameFromTitle('../../Q3: 発表', 'pdf')).toBe('Q3 発表.pdf')
  expect(fileNameFromTitle('...', 'pdf')).toBe('Presentation.pdf')
})

test('reads a picked file’s name', () => {
  expect(titleFromFileName('Team photo v1.2.JPG')).toBe('Team photo v1.2')
  expect(extensionOf({ name: 'clip.MP4', mimeType: null })).toBe('MP4')
  expect(extensionOf({ name: 'clip', mimeType: 'video/quicktime' })).toBe('mov')
})
