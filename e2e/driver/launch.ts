// Starts the real build in a headless browser, for the browser tests and the benchmarks.
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { chromium, type BrowserContext, type Page } from '@playwright/test'
import { ensureBuilt } from '../../desktop/build'
import { ensureBrowser } from '../../desktop/install-browser'
import { APP_URL, BROWSER_FLAGS } from '../../desktop/manifest'

export const PHONE = { width: 390, height: 844 }
export const LOOPBACK_ONLY =
  '--host-resolver-rules=MAP localhost 127.0.0.1, MAP *.localhost 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'
/** Only the last list of features counts, so the app's has to repeat Playwright's. */
const PLAYWRIGHT_FEATURES =
  '--enable-features=CDPScreenshotNewSurface,SkipListAccountsWithoutGaiaCookies,'

export interface LaunchOptions {
  viewport?: { width: number; height: number }
  touch?: boolean
  /** A folder to keep. Without it the profile is fresh, and removed on close. */
  profile?: string
  /** Screens to put real-sized windows on, in place of `viewport`: `{0,0 800x600}{800,0 800x600}`. */
  screens?: string
}

export interface RunningApp {
  context: BrowserContext
  /** The app's own window. */
  phone: Page
  /** Uncaught errors in that window. */
  errors: Error[]
  close(): Promise<void>
}

export async function launchApp({
  viewport = PHONE,
  touch,
  profile,
  screens,
}: LaunchOptions = {}): Promise<RunningApp> {
  const extension = ensureBuilt()
  const folder = profile ?? fs.mkdtempSync(path.join(os.tmpdir(), 'web-presentation-'))
  const context = await chromium.launchPersistentContext(folder, {
    executablePath: ensureBrowser(),
    viewport: screens ? null : viewport,
    hasTouch: touch,
    ignoreDefaultArgs: ['--disable-extensions'],
    args: [
      ...BROWSER_FLAGS.map((flag) => flag.replace(/^--enable-features=/, PLAYWRIGHT_FEATURES)),
      '--disable-quic',
      '--disable-sync',
      LOOPBACK_ONLY,
      ...(screens ? [`--screen-info=${screens}`] : []),
    ],
  })
  const devtools = await context.browser()!.newBrowserCDPSession()
  await devtools.send('Extensions.loadUnpacked', { path: extension })
  const phone = context.pages()[0] ?? (await context.newPage())
  const errors: Error[] = []
  phone.on('pageerror', (error) => errors.push(error))
  await phone.goto(APP_URL)
  return {
    context,
    phone,
    errors,
    async close() {
      await context.close()
      if (!profile) fs.rmSync(folder, { recursive: true, force: true, maxRetries: 5 })
    },
  }
}
