import { File, Paths } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import { createVideoPlayer } from 'expo-video'
import { fileAt } from '@/platform/files'
import { media } from '.'

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png', JPEG: 'jpeg' },
}))

/** Native objects hold bitmaps and decoders until they are released. */
const unreleased = new Set()

function nativeObject(fields) {
  const object = { ...fields, release: () => unreleased.delete(object) }
  unreleased.add(object)
  return object
}

ImageManipulator.manipulate.mockImplementation(() => {
  let box = { width: 400, height: 200 }
  async function saveAsync({ format }) {
    const saved = new File(Paths.cache, 'saved')
    await saved.write(JSON.stringify({ format, ...box }))
    return { uri: saved.uri, ...box }
  }
  const context = nativeObject({
    crop(next) {
      box = next
      return context
    },
    renderAsync: async () => nativeObject({ ...box, saveAsync }),
  })
  return context
})

function playerThatBecomes(status) {
  const player = nativeObject({
    status: 'loading',
    addListener: (_, listener) => queueMicrotask(() => listener(Object.assign(player, { status }))),
    generateThumbnailsAsync: async () => [nativeObject({})],
  })
  createVideoPlayer.mockReturnValue(player)
}

const saved = async (path) => JSON.parse(await fileAt(path).text())

afterEach(() => expect(unreleased.size).toBe(0))

test('a copy is decoded no larger than asked, cut to its region, and typed by its name', async () => {
  const copy = { target: 'files/b.png', maxSide: 400, region: { x: 0.5, y: 0, w: 0.5, h: 0.5 } }
  expect(await media.copyImage('files/a.heic', copy)).toEqual({ width: 200, height: 100 })
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(fileAt('files/a.heic').uri, {
    maxWidth: 400,
    maxHeight: 400,
  })
  expect(await saved('files/b.png')).toMatchObject({ format: 'png', originX: 200, originY: 0 })
})

test('a video’s first frame is saved once it has loaded', async () => {
  playerThatBecomes('readyToPlay')
  await media.copyFirstFrame('files/a.mp4', { target: 'files/c.jpg', maxSide: 400 })
  expect(await saved('files/c.jpg')).toMatchObject({ format: 'jpeg', width: 400 })
})

test('a video that does not load is refused', async () => {
  playerThatBecomes('error')
  const copying = media.copyFirstFrame('files/a.mp4', { target: 'files/d.jpg', maxSide: 400 })
  await expect(copying).rejects.toThrow('did not load')
})
