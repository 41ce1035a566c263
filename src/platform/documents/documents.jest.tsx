import { modules, pdfText } from '@phone/stand-ins/podium'
import { Platform } from 'react-native'
import { fileAt, fileToWrite } from '@/platform/files'
import { documents } from '.'
import { DocumentError } from './types'

const drawn = async (path) => JSON.parse(await fileAt(path).text())

async function opened(path, text) {
  await fileToWrite(path).write(text)
  return documents.open(path)
}

test('a region and its thumbnail keep the region’s shape, in a folder made for them', async () => {
  expect(await opened('files/a.pdf', pdfText(2))).toHaveLength(2)
  const region = { x: 0.5, y: 0, w: 0.5, h: 1 }
  await documents.renderPage('files/a.pdf', 2, 960, {
    target: 'cache/a.pdf/2.jpg',
    region,
    thumbnail: { target: 'cache/a.pdf/2-small.jpg', width: 80 },
  })
  expect(await drawn('cache/a.pdf/2.jpg')).toEqual({ page: 2, region, width: 960, height: 1080 })
  expect(await drawn('cache/a.pdf/2-small.jpg')).toMatchObject({ width: 80, height: 90 })
})

test.each([
  [{ width: 10, height: 14_400 }, 1920],
  [{ width: 14_400, height: 3 }, 100],
  [{ width: 960, height: 540 }, 100_000],
])('a page of %j asked for at %i pixels stays within memory', async (size, width) => {
  await opened('files/b.pdf', pdfText(1, { size }))
  await documents.renderPage('files/b.pdf', 1, width, { target: 'cache/b.pdf/1.jpg' })
  const jpeg = await drawn('cache/b.pdf/1.jpg')
  expect(jpeg.width * jpeg.height).toBeLessThan(17_000_000)
  expect(Math.max(jpeg.width, jpeg.height)).toBeLessThanOrEqual(8192)
  expect(Math.min(jpeg.width, jpeg.height)).toBeGreaterThanOrEqual(1)
})

test('native refusals become faults that the importer knows', async () => {
  await expect(opened('files/c.pdf', 'text')).rejects.toMatchObject({ fault: 'unreadable' })
  const locked = opened('files/c.pdf', pdfText(1, { password: 'sesame' }))
  await expect(locked).rejects.toBeInstanceOf(DocumentError)
  await expect(locked).rejects.toMatchObject({ fault: 'password' })
  expect(await documents.open('files/c.pdf', 'sesame')).toHaveLength(1)

  modules.PodiumDocuments.renderPage.mockRejectedValueOnce({ code: 'storageFull' })
  await expect(
    documents.renderPage('files/c.pdf', 1, 100, { target: 'cache/c.pdf/1.jpg' }),
  ).rejects.toMatchObject({ fault: 'storageFull' })
})

test('a missing page and a closed file are refused', async () => {
  await opened('files/d.pdf', pdfText(1))
  const draw = (page) => documents.renderPage('files/d.pdf', page, 100, { target: 'cache/d.jpg' })
  await expect(draw(2)).rejects.toMatchObject({ fault: 'unreadable' })
  await documents.close('files/d.pdf')
  await expect(draw(1)).rejects.toMatchObject({ fault: 'unreadable' })
})

test('only iOS prints PowerPoint and Keynote files', async () => {
  await documents.printDeck?.('files/e.key', 'files/e.pdf')
  expect(fileAt('files/e.pdf').exists).toBe(Platform.OS === 'ios')
})
