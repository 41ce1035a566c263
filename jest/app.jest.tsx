// The real app, from its first screen, on the recording of the native module.
import { act, fireEvent, render, screen, within } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { repository } from '@/data/repository'
import { encodeOwn } from '@/lib/web/wire'
import { App } from '@/navigation/App'
import { output, outputText, pageOn, press, sees, type, until } from './drive'
import { hardware, pdfText } from './stand-ins/podium'
import { webViews } from './stand-ins/web-view'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

jest.mock('@/platform/workshop', () => jest.requireActual('./stand-ins/workshop'))

const plug = () => act(async () => hardware.plugDisplay())
const unplug = () => act(async () => hardware.unplugDisplay())
const key = (name) => act(async () => expect(hardware.pressKey(name)).toBe(true))
const mode = (name) => until(() => screen.getByTestId(`show-${name}`))

async function createDeck() {
  await render(<App />)
  await sees('No presentations yet')
  await press('Create')
  await fireEvent(await type('Title', 'Talk'), 'submitEditing')
  await sees('Add your first slide')
}

async function importPdf(pages) {
  const file = new File(Paths.cache, 'talk.pdf')
  await file.write(pdfText(pages))
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'talk.pdf', size: file.size, uri: file.uri }],
  })
  await press('Add slide')
  await press('PDF')
  await until(() => screen.getByRole('button', { name: /^Slide 1: Title 1/ }))
}

/** React Native's warnings, such as for a style that only the web has, fail the test. */
let complaints

beforeEach(() => {
  complaints = []
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')))
  }
})

afterEach(async () => {
  hardware.unplugDisplay()
  for (const { id } of await repository.presentations.list()) {
    await repository.presentations.remove(id)
  }
  // Timers also fire between the steps of a test, as they do on a phone.
  expect(complaints.filter((text) => !text.includes('act(...)'))).toEqual([])
})

test('a PDF is imported, presented on a display, and goes on alone when that is unplugged', async () => {
  await createDeck()
  await importPdf(12)
  await sees('12 slides')

  await plug()
  expect(hardware.isDisplayHeld()).toBe(false)
  await press('Present')
  await mode('dual')
  await until(() => expect(pageOn(output())).toBe(1))

  await key('ArrowRight')
  await key('PageDown')
  await until(() => expect(pageOn(output())).toBe(3))
  await sees('Secret 3')
  expect(outputText()).toEqual([])

  await unplug()
  const phone = await mode('single')
  await until(() => expect(pageOn(phone)).toBe(3))
  expect(screen.queryByText('Secret 3')).toBeNull()

  await key('End')
  await key('ArrowRight')
  await plug()
  await mode('dual')
  await until(() => expect(pageOn(output())).toBe(12))

  await press('End show')
  await press('End show')
  await until(() => expect(hardware.isDisplayHeld()).toBe(false))
  expect(hardware.pressKey('ArrowRight')).toBe(false)
})

test('a web slide has a view in the output, and keeps the phone’s when that is unplugged', async () => {
  const url = 'https://example.org/'
  const leaders = () => webViews.filter(({ props }) => props.source.uri === url)
  await createDeck()
  const [{ id }] = await repository.presentations.list()
  await act(() =>
    repository.slides.add({ presentationId: id }, [{ type: 'web', title: 'Site', sourceRef: url }]),
  )

  await plug()
  await press('Present')
  await mode('dual')
  await until(() => expect(leaders()).toHaveLength(1))
  const [leader] = leaders()
  const data = encodeOwn({ type: 'hello', loaded: true })
  await act(async () => leader.props.onMessage({ nativeEvent: { data } }))
  expect(within(output()).getAllByTestId('web-view', { includeHiddenElements: true })).not.toEqual(
    [],
  )

  await unplug()
  await mode('single')
  expect(leaders()).toEqual([leader])
})

test('the other screens draw', async () => {
  await createDeck()
  await importPdf(2)
  await press('Output format')
  await press('4:3', 'radio')
  await press('Back')
  await press('Export PDF')
  await press('Back')
  await press('Slide 1')
  await type('Notes', 'Breathe')
  await press('Add crop')
  await until(() => screen.getByTestId('rect-canvas'))
  await press('Back')
  await press('Back')
  await press('Add slide')
  await press('Web page')
  await type('Address', '')
  await press('Back')
  await press('Preview')
  await mode('rehearsal')
  await sees('Breathe')
  await press('End show')
  await press('Back')
  await press('Bookmarks', 'tab')
  await press('Devices', 'tab')
  await act(async () => hardware.connect('keys'))
  await key('PageDown')
  await sees(/Page Down: Next slide/)
})
