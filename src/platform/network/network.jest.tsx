import NetInfo, { useNetInfo } from '@react-native-community/netinfo'
import { renderHook } from '@testing-library/react-native'
import { useIsOnline } from '.'

test('the connection is never probed', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall
  expect(reachabilityShouldRun()).toBe(false)
})

test.each([
  [null, true],
  [true, true],
  [false, false],
])('when the system says %s, online is %s', async (isConnected, online) => {
  useNetInfo.mockReturnValue({ isConnected })
  expect((await renderHook(useIsOnline)).result.current).toBe(online)
})
