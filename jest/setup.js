// Stands in for the native side of each library. expo-file-system brings its own, in memory.
require('react-native-gesture-handler/jestSetup')

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}))
jest.mock('react-native-webview', () => require('./stand-ins/web-view'))

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}))
jest.mock('expo-secure-store', () => require('./stand-ins/secure-store'))
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { exec, all } = require('@/data/memory-repository').nodeConnection()
    const prepareAsync = async (sql) => ({
      executeAsync: async (params) => ({ getAllAsync: () => all(sql, params) }),
      finalizeAsync: async () => undefined,
    })
    return { execAsync: exec, prepareAsync }
  },
}))

// The real TypeScript of the local module runs, on top of a recording of its Swift and Kotlin.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo')
  const podium = () => require('./stand-ins/podium')
  const isLocal = (name) => name.startsWith('Podium')
  return {
    ...expo,
    requireNativeModule: (name) =>
      isLocal(name) ? podium().modules[name] : expo.requireNativeModule(name),
    requireNativeView: (name, ...rest) =>
      isLocal(name) ? podium().views[name] : expo.requireNativeView(name, ...rest),
  }
})

// The app's long timers, such as those of cached queries, must not keep Jest running.
const startTimer = setTimeout
globalThis.setTimeout = (...args) => startTimer(...args).unref()
