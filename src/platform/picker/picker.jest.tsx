import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { addEventListener, getLinkingURL } from 'expo-linking'
import { picker } from '.'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}))
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}))

async function copyAt(...path) {
  const file = new File(...path)
  file.create({ intermediates: true })
  await file.write('bytes')
  return file
}

test('a picked document’s copy outlasts a sweep and goes when it is released', async () => {
  const stale = await copyAt(Paths.cache, 'DocumentPicker', 'stale.pdf')
  const copy = await copyAt(Paths.cache, 'DocumentPicker', 'fresh.pdf')
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'Talk.pdf', size: 5, uri: copy.uri }] })
  const [picked] = await picker.pick('pdf')
  expect(picked).toMatchObject({ name: 'Talk.pdf', size: 5, uri: copy.uri })
  await picker.sweep()
  expect([stale.exists, copy.exists]).toEqual([false, true])
  await picker.release(picked)
  expect(copy.exists).toBe(false)
})

test('a video with no name or size gets them from its copy, and Cancel gives nothing', async () => {
  const { uri } = await copyAt(Paths.cache, 'ImagePicker', 'clip.mov')
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri }] })
  expect(await picker.pick('video')).toEqual([{ name: 'clip.mov', size: 5, mimeType: null, uri }])
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null })
  expect(await picker.pick('image')).toEqual([])
})

test('a PDF from another app is offered once, at launch or later, and a link is not', () => {
  getLinkingURL.mockReturnValue('file:///private/Documents/Inbox/My%20talk.pdf')
  const offered = jest.fn()
  picker.onHandedOver(offered)()
  picker.onHandedOver(offered)
  const [, open] = addEventListener.mock.lastCall
  open({ url: 'content://mail/attachment/17' })
  open({ url: 'webpresentation://expo-development-client' })
  expect(offered.mock.calls.map(([file]) => file.name)).toEqual(['My talk.pdf', 'Document.pdf'])
})
