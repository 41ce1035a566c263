import { File, Paths } from 'expo-file-system'
import { fileAt, files } from '.'

const bytes = (...values) => Uint8Array.from(values)
const read = async (...args) => [...(await files.read(...args))]

test('writing makes the folders, and reading gives the whole file or a range', async () => {
  await files.write('files/deep/a.bin', bytes(1, 2, 3, 4))
  expect(await read('files/deep/a.bin')).toEqual([1, 2, 3, 4])
  expect(await read('files/deep/a.bin', { offset: 1, length: 2 })).toEqual([2, 3])
  expect(await files.size('files/deep/a.bin')).toBe(4)
  expect(await files.list('files/deep')).toEqual(['a.bin'])
})

test('only the cache is where the system may clear it', () => {
  expect(fileAt('cache/a/1.jpg').uri).toBe(`${Paths.cache.uri}cache/a/1.jpg`)
  expect(fileAt('cached.pdf').uri).toBe(`${Paths.document.uri}cached.pdf`)
})

test('a picked file is copied in and left where it was', async () => {
  const source = new File(Paths.cache, 'picked.html')
  await source.write('<a>é</a>')
  await files.copyIn({ uri: source.uri }, 'files/b.html')
  expect(await fileAt('files/b.html').text()).toBe('<a>é</a>')
  expect(await files.readPickedText({ uri: source.uri })).toBe('<a>é</a>')
  expect(await files.uri('files/b.html')).toBe(fileAt('files/b.html').uri)
})

test('a folder goes whole, and what is missing or empty has no size', async () => {
  await files.write('cache/c/1.jpg', bytes(1))
  await files.write('files/empty', bytes())
  await files.remove('cache/c')
  await files.remove('cache/c')
  expect([await files.size('cache/c/1.jpg'), await files.size('files/empty')]).toEqual([null, null])
  expect(await files.list('cache/c')).toEqual([])
  await expect(files.uri('cache/c/1.jpg')).rejects.toThrow('missing')
})

test('a name with brackets gets an address that Android can parse', () => {
  expect(fileAt('cache/Q3 [draft]^2.pdf').uri).toMatch(/\/Q3%20%5Bdraft%5D%5E2\.pdf$/)
})
