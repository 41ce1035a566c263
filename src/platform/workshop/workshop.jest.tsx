import { webViews } from '@phone/stand-ins/web-view'
import { act, render, waitFor } from '@testing-library/react-native'
import { Asset } from 'expo-asset'
import { files, fileToWrite } from '@/platform/files'
import { workshop } from '.'
import { serveTool } from './serve-tool'
import { startTool } from './start-tool'

async function start() {
  const script = fileToWrite('cache/tool.txt')
  await script.write('theScript()')
  const downloadAsync = async () => ({ localUri: script.uri })
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync })
  await files.write('files/a.pdf', Uint8Array.from([0, 255, 128, 7, 9]))
  await render(<workshop.Host />)
  const tool = startTool('pdf-reader', 'files/a.pdf')
  await waitFor(() => expect(webViews).toHaveLength(1))
  return { ...tool, view: webViews[0], close: () => act(async () => tool.close()) }
}

/** Runs the tool's real side here, joined to the view only by the strings that a bridge carries. */
function load(view, createCalls) {
  globalThis.ReactNativeWebView = {
    postMessage: (data) => view.props.onMessage({ nativeEvent: { data } }),
  }
  view.injectJavaScript.mockImplementation((script) => new Function(script)())
  serveTool(createCalls)
}

test('a call made before the script loads is answered, with bytes read from the file', async () => {
  const { calls, view, close } = await start()
  const answer = calls.part('"); </script>\u2028', undefined, 1)
  load(view, (file) => ({
    part: async (text, absent = 'default', offset) => ({
      text,
      absent,
      size: await file.size(),
      bytes: await file.read(offset, 3),
    }),
    fail: () => Promise.reject(new Error('No such page.')),
  }))
  expect(await answer).toEqual({
    text: '"); </script>\u2028',
    absent: 'default',
    size: 5,
    bytes: Uint8Array.from([255, 128, 7]),
  })
  await expect(calls.fail()).rejects.toThrow('No such page.')
  await close()
  expect(webViews).toHaveLength(0)
})

test('the view runs the asset at an origin of its own, and can go nowhere else', async () => {
  const { view, close } = await start()
  const { source, injectedJavaScript, onShouldStartLoadWithRequest: allows } = view.props
  expect(injectedJavaScript).toContain('theScript()')
  expect(source.html).toMatch(/default-src blob: data: ('[\w-]+' ?)+"/)
  expect(allows({ url: source.baseUrl })).toBe(true)
  expect(allows({ url: 'https://example.org/' })).toBe(false)
  await close()
})

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'after %s a waiting call rejects and the view goes',
  async (event) => {
    const { calls, view } = await start()
    const refused = expect(calls.open()).rejects.toThrow()
    await act(async () => view.props[event]())
    await refused
    expect(webViews).toHaveLength(0)
  },
)
