// Generates both native projects from a copy of the app, and reads what they would ship.
import { cpSync, globSync, readFileSync, symlinkSync } from 'node:fs'
import { join } from 'node:path'
import plist from '@expo/plist'
import { AndroidConfig } from 'expo/config-plugins'
import { beforeAll, describe, expect, test } from 'vitest'
import { find, read, ROOT, scratchFolder, tool } from './project'

const app = scratchFolder()

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'modules']) {
    cpSync(join(ROOT, name), join(app, name), { recursive: true })
  }
  symlinkSync(join(ROOT, 'node_modules'), join(app, 'node_modules'))
  await tool('expo', ['prebuild', '--no-install'], app)
})

test.each(['apple', 'android'])('%s links the local module', async (system) => {
  const args = ['resolve', '--platform', system, '--json']
  const { modules } = JSON.parse((await tool('expo-modules-autolinking', args, app)).stdout)
  expect(modules).toContainEqual(expect.objectContaining({ packageName: 'podium' }))
})

describe('Info.plist', () => {
  const info = () =>
    plist.parse(readFileSync(join(app, globSync('ios/*/Info.plist', { cwd: app })[0]!), 'utf8'))

  test('gives the external display its own delegate and keeps the app’s', () => {
    const scenes = info().UIApplicationSceneManifest.UISceneConfigurations
    const [phone] = scenes.UIWindowSceneSessionRoleApplication
    const [output] = scenes.UIWindowSceneSessionRoleExternalDisplayNonInteractive
    expect(phone.UISceneDelegateClassName).toBe('$(PRODUCT_MODULE_NAME).SceneDelegate')
    const swift = find('modules/*/ios/**/*.swift').map(read).join()
    expect(swift).toContain(`@objc(${output.UISceneDelegateClassName})`)
  })

  test('allows http in web views only, landscape, and a mouse', () => {
    expect(info().NSAppTransportSecurity.NSAllowsArbitraryLoadsInWebContent).toBe(true)
    expect(info().NSAppTransportSecurity.NSAllowsArbitraryLoads).toBeFalsy()
    expect(info().UISupportedInterfaceOrientations).toHaveLength(4)
    expect(info().UIApplicationSupportsIndirectInputEvents).toBe(true)
  })

  test('takes a copy of a PDF from another app', () => {
    expect(info().CFBundleDocumentTypes[0].LSItemContentTypes).toEqual(['com.adobe.pdf'])
    expect(info().LSSupportsOpeningDocumentsInPlace).toBe(false)
  })

  test('names no permission but those that a choice of the user’s can lead to', () => {
    const named = Object.keys(info()).filter((key) => /UsageDescription|BackgroundModes/.test(key))
    expect(named.sort()).toEqual([
      // iOS offers the camera for a page's file field, and ends an app that lacks this text.
      'NSCameraUsageDescription',
      // The development client's.
      'NSLocalNetworkUsageDescription',
      // As the camera, for a video.
      'NSMicrophoneUsageDescription',
      // As the camera, for the menu of an image in a page.
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ])
  })
})

describe('AndroidManifest.xml', () => {
  const { readAndroidManifestAsync, getMainActivityOrThrow, getMainApplicationOrThrow } =
    AndroidConfig.Manifest
  const MANIFEST = 'src/main/AndroidManifest.xml'
  const manifest = () => readAndroidManifestAsync(join(app, 'android/app', MANIFEST))

  test('keeps the activity through a keyboard, a mouse, a display and a turn', async () => {
    const activity = getMainActivityOrThrow(await manifest()).$
    expect(activity['android:configChanges']?.split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'navigation', 'touchscreen', 'density', 'orientation']),
    )
    expect(activity['android:screenOrientation']).toBe('unspecified')
  })

  test('allows http pages and opens PDFs', async () => {
    expect(getMainApplicationOrThrow(await manifest()).$['android:usesCleartextTraffic']).toBe(
      'true',
    )
    const filters = getMainActivityOrThrow(await manifest())['intent-filter'] ?? []
    expect(filters.flatMap((filter) => filter.data ?? [])).toContainEqual({
      $: { 'android:scheme': 'content', 'android:mimeType': 'application/pdf' },
    })
  })

  test('starts at Android 9, whose PDF renderer survives a locked file', () => {
    const properties = readFileSync(join(app, 'android/gradle.properties'), 'utf8')
    expect(properties).toContain('android.minSdkVersion=28')
  })

  test('leaves only the network permissions once the libraries’ are merged in', async () => {
    const libraries = find(`node_modules/{*,@*/*}/android/${MANIFEST}`)
    const manifests = await Promise.all([
      manifest(),
      ...libraries.map((file) => readAndroidManifestAsync(join(ROOT, file))),
    ])
    const entries = manifests.flatMap((each) => each.manifest['uses-permission'] ?? [])
    const names = new Set(entries.map(({ $ }) => $['android:name']))
    for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name'])
    expect([...names].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
    ])
  })
})
