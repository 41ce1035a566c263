// Opens the app in a window and a profile of its own, and stays until that window closes.
import { once } from 'node:events'
import fs from 'node:fs'
import path from 'node:path'
import { launch } from 'chrome-launcher'
import envPaths from 'env-paths'
import { connectDevTools, type DevTools } from './devtools'
import { APP_URL, BROWSER_FLAGS } from './manifest'
import { answerKnocks, knock } from './single-instance'

export interface Parts {
  /** Each gives a path, and is called only when the app is really going to open. */
  browser(): string
  extension(): string
}

const PROFILE = path.resolve(
  process.env.WEB_PRESENTATION_DATA ?? envPaths('web-presentation', { suffix: '' }).data,
)
const LOG = path.join(PROFILE, 'chrome-err.log')
const LOG_LINES = 5
const PHONE_SIZE = { width: 390, height: 844 }

const WINDOW_FLAGS = [
  '--remote-debugging-pipe',
  // The pipe marks the browser as automated, though a person drives it, and sign-in pages refuse.
  '--disable-blink-features=AutomationControlled',
  '--no-first-run',
  '--no-default-browser-check',
  '--disable-popup-blocking',
  // The only traffic is that of the pages.
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--disable-sync',
  '--disable-features=Translate,OptimizationHints,MediaRouter,AutofillServerCommunication',
  // The app deals with a page that hangs, and the browser's own dialog would show on the output.
  '--disable-hang-monitor',
  '--hide-crash-restore-bubble',
  // Keeps the warning about these flags out of the app's window.
  '--test-type',
  // The output is drawn by the app's window, which must keep running when it is covered.
  '--disable-backgrounding-occluded-windows',
  '--disable-background-timer-throttling',
  '--disable-renderer-backgrounding',
  // Chromium refuses to start as root with its sandbox on.
  ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
]

function requireDisplay(): void {
  if (process.platform !== 'linux' || process.env.DISPLAY || process.env.WAYLAND_DISPLAY) return
  throw new Error('There is no display to open the app on. Run this in a desktop session.')
}

/** Loading through the pipe works in branded Chrome too, and reads the files afresh each time. */
async function showApp(devtools: DevTools, extension: string): Promise<string> {
  await devtools.send('Extensions.loadUnpacked', { path: extension })
  const created = devtools.next('Target.targetCreated')
  await devtools.send('Target.setDiscoverTargets', { discover: true, filter: [{ type: 'page' }] })
  const { targetId } = (await created).targetInfo as { targetId: string }
  // `--window-size` would fix the size of the output window too.
  const { windowId } = await devtools.send<{ windowId: number }>('Browser.getWindowForTarget', {
    targetId,
  })
  await devtools.send('Browser.setWindowBounds', { windowId, bounds: { windowState: 'normal' } })
  await devtools.send('Browser.setWindowBounds', { windowId, bounds: PHONE_SIZE })
  const attach = { targetId, flatten: true }
  const { sessionId } = await devtools.send<{ sessionId: string }>('Target.attachToTarget', attach)
  await devtools.send('Page.navigate', { url: APP_URL }, sessionId)
  // The browser holds this back until the new document is in place.
  await devtools.send('Runtime.evaluate', { expression: '0' }, sessionId)
  // Otherwise a back gesture would leave the app for the empty first page.
  await devtools.send('Page.resetNavigationHistory', {}, sessionId)
  return targetId
}

async function run(parts: Parts): Promise<void> {
  if (await knock(PROFILE)) return console.log('Web Presentation is already open.')
  requireDisplay()
  let bringForward = () => {}
  const door = answerKnocks(PROFILE, () => bringForward())
  const [chromePath, extension] = [parts.browser(), parts.extension()]

  fs.mkdirSync(PROFILE, { recursive: true, mode: 0o700 })
  fs.rmSync(LOG, { force: true })
  const browser = await launch({
    chromePath,
    userDataDir: PROFILE,
    ignoreDefaultFlags: true,
    handleSIGINT: false,
    chromeFlags: [...BROWSER_FLAGS, ...WINDOW_FLAGS],
    // The app's own address does not exist until its extension is loaded.
    startingUrl: '--app=data:text/html,<title>Web Presentation</title>',
    prefs: { credentials_enable_service: false },
  })
  const devtools = connectDevTools(browser.remoteDebuggingPipes!)
  const exited = once(browser.process, 'exit')
  // Asked and not killed, so that it writes out its cookies and storage.
  const close = () => void devtools.send('Browser.close')
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, close)

  try {
    const targetId = await Promise.race([showApp(devtools, extension), exited.then(() => null)])
    if (!targetId) {
      const words = fs.readFileSync(LOG, 'utf8').trim().split('\n').slice(-LOG_LINES).join('\n')
      throw new Error(`${chromePath} closed before the app opened.\n${words}`)
    }
    bringForward = () =>
      void Promise.allSettled([devtools.send('Target.activateTarget', { targetId })])
    console.log(`Web Presentation is open. Its data is in ${PROFILE}`)
    await Promise.race([devtools.next('Target.detachedFromTarget'), exited])
  } finally {
    close()
    await exited
    door.close()
  }
}

export function openApp(parts: Parts): void {
  run(parts).catch((error: Error) => {
    console.error(error.message)
    process.exit(1)
  })
}
