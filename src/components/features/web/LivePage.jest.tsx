// The mirror over react-native-webview: what is injected, in which order, and what reaches the output.
import { webViews } from '@phone/stand-ins/web-view'
import { act, render } from '@testing-library/react-native'
import { CARRIED, encodeOwn } from '@/lib/web/wire'
import { pageStatus } from '@/stores/pages'
import { LivePage } from './LivePage'

const ADDRESS = 'https://example.org/'
const VIEW = { pageId: 'slide', viewport: { width: 1280, height: 720 }, scale: 0.5, active: true }
const CLICK = { type: 'input', path: [0], tag: 'html', event: 'click', init: {} }

const Show = ({ plugged }) => (
  <>
    <LivePage {...VIEW} view="leader" url={ADDRESS} scroll={null} />
    {plugged && <LivePage {...VIEW} view="follower" />}
  </>
)

const viewFor = (role) =>
  webViews.find(({ props }) => props.injectedJavaScript.includes(`\\"role\\":\\"${role}\\"`))
const write = (view, data) => act(async () => view.props.onMessage({ nativeEvent: { data } }))
const navigate = (view, url, loading) =>
  act(async () => view.props.onNavigationStateChange({ url, loading, canGoBack: false }))

async function say(role, ...messages) {
  for (const message of messages) await write(viewFor(role), CARRIED + JSON.stringify(message))
}

async function reportIn(role, ...messages) {
  await write(viewFor(role), encodeOwn({ type: 'hello', loaded: true }))
  await say(role, ...messages)
}

/** Runs what was injected into a view, and gives the mirror's messages among it. */
function received(role) {
  const wires = []
  const window = new Proxy({}, { get: () => ({ receive: (wire) => wires.push(wire) }) })
  for (const [call] of viewFor(role).injectJavaScript.mock.calls)
    new Function('window', call)(window)
  return wires.filter((wire) => wire[0] === CARRIED).map((wire) => JSON.parse(wire.slice(1)))
}

async function loadedShow() {
  const screen = await render(<Show plugged />)
  await reportIn('replica', { type: 'hello' })
  await reportIn('leader', { type: 'hello', seed: 7 }, { type: 'ready' })
  await navigate(viewFor('leader'), ADDRESS, false)
  await say('replica', { type: 'painted' })
  for (const guard of screen.queryAllByTestId('web-view-guard', { includeHiddenElements: true })) {
    if (guard.props.apart) await act(async () => guard.props.onApart())
  }
  return screen
}

test('input and the stream cross the bridge as text, whatever they hold', async () => {
  await loadedShow()
  expect(viewFor('follower').props.source.uri).toBe(ADDRESS)
  await reportIn('follower', { type: 'ready' }, { type: 'verdict', same: true })
  expect(pageStatus('slide')).toMatchObject({ followerReady: true, shown: 'live' })

  const part = { type: 'stream', slot: '', part: '"); throw 1; ("</script>\u2028' }
  await say('leader', { type: 'touched' }, CLICK, part)
  expect(received('follower')).toEqual([CLICK])
  expect(received('replica').at(-1)).toEqual(part)
})

test('nothing is replayed in a follower whose script comes late, as on Android', async () => {
  await loadedShow()
  await navigate(viewFor('follower'), ADDRESS, false)
  await say('leader', CLICK)
  expect(received('follower')).toEqual([])

  await say('leader', { type: 'touched' })
  expect(viewFor('follower')).toBeUndefined()
  expect(pageStatus('slide').shown).toBe('stream')
})

test('a load that Android announces before it fails is never ready to show', async () => {
  await render(<Show plugged />)
  await reportIn('replica', { type: 'hello' })
  await navigate(viewFor('leader'), ADDRESS, false)
  expect(pageStatus('slide')).toMatchObject({ leaderReady: false, followerReady: false })

  await act(async () => viewFor('leader').props.onError({ nativeEvent: { url: ADDRESS } }))
  expect(pageStatus('slide')).toMatchObject({ failure: 'load', followerReady: false })
  expect(viewFor('follower')).toBeUndefined()
})

test('a link out of a video page is not loaded by the follower while the leader is on its way', async () => {
  await loadedShow()
  await say('leader', { type: 'check', media: 'video', digest: null }, { type: 'touched' })
  await navigate(viewFor('leader'), `${ADDRESS}vote/3`, true)
  expect(webViews.map(({ props }) => props.source.uri)).not.toContain(`${ADDRESS}vote/3`)
})

test('a crashed follower leaves the stream, and unplugging leaves the leader as it is', async () => {
  const screen = await loadedShow()
  const leader = viewFor('leader')
  await reportIn('follower', { type: 'ready' }, { type: 'verdict', same: true })
  await act(async () => viewFor('follower').props.onRenderProcessGone())
  expect(pageStatus('slide')).toMatchObject({ failure: null, shown: 'stream' })

  await screen.rerender(<Show plugged={false} />)
  expect(webViews).toEqual([leader])
  expect(received('leader').at(-1).settings).toMatchObject({ recording: 0, replay: 'off' })
})
