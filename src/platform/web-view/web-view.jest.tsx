import { webViews } from '@phone/stand-ins/web-view'
import { act, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { Platform } from 'react-native'
import { captureRef } from 'react-native-view-shot'
import { CARRIED, encodeOwn, PHONE_GLOBAL } from '@/lib/web/wire'
import { fileAt, files } from '@/platform/files'
import { WebSurface } from '.'

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }))
jest.mock('@script/page', () => 'window.runs = (window.runs ?? 0) + 1 // ends in a comment')

const URL = 'https://example.org/'
const VIEWPORT = { width: 1280, height: 720 }

async function mount(extra = {}) {
  const ref = createRef()
  const props = {
    source: { url: URL },
    viewport: VIEWPORT,
    scale: 0.25,
    boot: '"</script>\u2028',
    interactive: true,
    onMessage: jest.fn(),
    onLocation: jest.fn(),
    onFailure: jest.fn(),
    onNotice: jest.fn(),
    ...extra,
  }
  await render(<WebSurface ref={ref} {...props} />)
  return { ...props, view: ref.current, location: () => props.onLocation.mock.lastCall[0] }
}

const fire = (name, nativeEvent) => act(async () => webViews[0].props[name]({ nativeEvent }))
const signal = (message) => fire('onMessage', { data: encodeOwn(message) })
const hello = (loaded = false) => signal({ type: 'hello', loaded })
const navigated = (state) =>
  act(async () =>
    webViews[0].props.onNavigationStateChange({
      url: URL,
      loading: false,
      canGoBack: false,
      canGoForward: false,
      ...state,
    }),
  )
const mayLoad = (request) => webViews[0].props.onShouldStartLoadWithRequest(request)
const isShown = () => screen.toJSON().props.style.opacity === 1
const evaluate = (script, window) => new Function('window', script)(window)
const wait = (ms) => act(async () => jest.advanceTimersByTime(ms))

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('the script gets its boot and runs once, whichever injection comes first', async () => {
  const { boot } = await mount()
  const { injectedJavaScriptBeforeContentLoaded: early, injectedJavaScript: late } =
    webViews[0].props
  for (const injections of [[early, late], [late], [late, early]]) {
    const window = {}
    for (const script of injections) evaluate(script, window)
    expect(window).toEqual({
      runs: 1,
      [PHONE_GLOBAL]: { boot, interactive: true, scale: 0.25, width: 1280 },
    })
  }
})

test('the replica’s script waits until its document is parsed', async () => {
  await mount({ source: { script: 'replica' } })
  const { injectedJavaScriptBeforeContentLoaded: early, injectedJavaScript: late } =
    webViews[0].props
  expect(early).toBeUndefined()
  expect(late).toContain(PHONE_GLOBAL)
})

test('the data detectors are a list, the only form that Android takes', async () => {
  await mount()
  expect(webViews[0].props.dataDetectorTypes).toEqual(['none'])
})

test('a load counts only when the script reports in, even after the load event', async () => {
  const { location } = await mount()
  await navigated({ loading: false })
  expect([isShown(), location().loading]).toEqual([false, true])
  await hello(true)
  await signal({ type: 'state', title: 'Example', scroll: { x: 0, y: 40 } })
  expect([isShown(), location()]).toMatchObject([true, { loading: false, title: 'Example' }])
})

test('a failure that is first announced as a load never shows, and can be retried', async () => {
  const { view, onFailure } = await mount()
  await navigated({ loading: false })
  await fire('onError', { url: URL })
  expect([isShown(), webViews.length, onFailure.mock.calls]).toEqual([false, 0, [['load']]])
  await act(async () => view.reload())
  expect(webViews[0].props.source.uri).toBe(URL)
})

test('after a dead link, back returns to the last page that showed', async () => {
  const { view, location } = await mount()
  await hello()
  await fire('onError', { url: `${URL}dead` })
  expect(location()).toMatchObject({ url: `${URL}dead`, canGoBack: true })
  await act(async () => view.back())
  expect(webViews[0].props.source.uri).toBe(URL)
})

test.each([
  ['onHttpError', { url: URL, statusCode: 502 }, 'server'],
  ['onFileDownload', { downloadUrl: URL }, 'file'],
  ['onContentProcessDidTerminate', {}, 'crashed'],
  ['onRenderProcessGone', { didCrash: true }, 'crashed'],
])('%s takes the view away', async (name, event, failure) => {
  const { onFailure } = await mount()
  await fire(name, event)
  expect([webViews.length, onFailure.mock.calls]).toEqual([0, [[failure]]])
})

test('a silent site and a hung page are given up, but not a page in a dialog', async () => {
  const { view, onFailure } = await mount()
  await wait(31_000)
  await act(async () => view.reload())
  await hello()
  await signal({ type: 'waiting' })
  await wait(120_000)
  expect(onFailure.mock.calls).toEqual([['slow']])
  await signal({ type: 'state', title: '', scroll: { x: 0, y: 0 } })
  await wait(12_000)
  expect(onFailure.mock.calls).toEqual([['slow'], ['hung']])
})

test('a page is not blamed for the dialog of another', async () => {
  const onFailure = jest.fn()
  const props = { source: { url: URL }, viewport: VIEWPORT, scale: 1, boot: '', onFailure }
  await render(
    <>
      <WebSurface {...props} interactive />
      <WebSurface {...props} interactive={false} />
    </>,
  )
  const data = encodeOwn({ type: 'hello', loaded: true })
  for (const view of webViews)
    await act(async () => view.props.onMessage({ nativeEvent: { data } }))
  await signal({ type: 'waiting' })
  await wait(60_000)
  expect(onFailure).not.toHaveBeenCalled()
})

test('messages pass both ways as text, and forged signals are dropped', async () => {
  const { view, onMessage, onNotice } = await mount()
  const text = '"); alert(1) //\n'
  const receive = jest.fn()
  view.post(text)
  evaluate(webViews[0].injectJavaScript.mock.lastCall[0], { [PHONE_GLOBAL]: { receive } })
  expect(receive.mock.calls).toEqual([[CARRIED + text]])

  for (const data of [
    CARRIED + text,
    's{',
    'junk',
    encodeOwn({ type: 'alert', text: 'a'.repeat(3000) }),
  ]) {
    await fire('onMessage', { data })
  }
  expect([onMessage.mock.calls, onNotice.mock.calls]).toEqual([[[text, '']], []])
})

test('only web pages load, and no other app is opened', async () => {
  await mount()
  expect(webViews[0].props.originWhitelist).toEqual(['*'])
  for (const url of ['tel:1', 'intent://scan', 'file:///notes', 'data:text/html,x']) {
    expect(mayLoad({ url, isTopFrame: true })).toBe(false)
  }
  expect(mayLoad({ url: 'tel:1', isTopFrame: false })).toBe(false)
  expect(mayLoad({ url: URL, navigationType: 'formresubmit' })).toBe(false)
  expect(mayLoad({ url: 'about:srcdoc', isTopFrame: false })).toBe(true)
  expect(mayLoad({ url: 'http://localhost:3000/' })).toBe(true)
})

test('a follower goes only where it is sent', async () => {
  const { view } = await mount({ follower: true, interactive: false })
  await hello()
  expect(mayLoad({ url: `${URL}next`, isTopFrame: true })).toBe(false)
  await act(async () => view.load(`${URL}next`))
  expect(mayLoad({ url: `${URL}redirected`, isTopFrame: true })).toBe(true)
})

test('a follower loads nothing until its cookies are its own', async () => {
  await mount({ follower: true, interactive: false })
  expect(webViews[0].props.incognito).toBe(Platform.OS === 'ios')
  if (Platform.OS === 'android') {
    const guard = screen.getByTestId('web-view-guard', { includeHiddenElements: true }).props
    expect([guard.apart, webViews[0].props.source]).toEqual([true, undefined])
    await act(async () => guard.onApart())
  }
  expect(webViews[0].props.source.uri).toBe(URL)
})

test('loading the first address again changes the source', async () => {
  const { view } = await mount()
  const { source } = webViews[0].props
  await hello()
  await navigated({ url: `${URL}elsewhere` })
  await act(async () => view.load(URL))
  expect(webViews[0].props.source).not.toEqual(source)
  expect(webViews[0].props.source.uri).toBe(URL)
})

test('a capture ends up in app storage', async () => {
  const { view } = await mount()
  await files.write('cache/shot.jpg', Uint8Array.of(1, 2, 3))
  captureRef.mockResolvedValue(fileAt('cache/shot.jpg').uri)
  await view.capture('files/page.jpg')
  expect([await files.size('files/page.jpg'), await files.size('cache/shot.jpg')]).toEqual([
    3,
    null,
  ])
})
