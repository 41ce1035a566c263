// Looks into the app's storage, and makes it fail as a disk does.
import { expect, type Page, type Worker } from '@playwright/test'
import { APP_URL } from '../../desktop/manifest'
import type { RunningApp } from './launch'

/** A page that shares the app's storage and runs none of its code. */
export const BLANK_PAGE = new URL('output.html', APP_URL).href

/** The names in a folder of app storage. */
export function storedNames(phone: Page, folder: 'files' | 'cache'): Promise<string[]> {
  return phone.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory()
    const handle = await root.getDirectoryHandle(name, { create: true })
    return (await Array.fromAsync(handle.keys())).sort()
  }, folder)
}

/** Quits the app, runs `change` in the browser on the root of its storage, and starts it again. */
export async function whileClosed(
  phone: Page,
  change: (root: FileSystemDirectoryHandle) => Promise<unknown>,
): Promise<void> {
  await phone.goto(BLANK_PAGE)
  const root = await phone.evaluateHandle(() => navigator.storage.getDirectory())
  // The app's workers let go of their files a moment after its page has gone.
  await expect(() => root.evaluate(change)).toPass()
  await phone.goto(APP_URL)
}

function databaseWorker(phone: Page): Worker {
  const worker = phone.workers().find((candidate) => candidate.url().includes('/expo/static/'))
  if (!worker) throw new Error('The database is not running.')
  return worker
}

/** Lets the database write `count` more times, and then runs `fault`, JavaScript, before each write. */
async function spoilWrites(phone: Page, count: number, fault: string): Promise<void> {
  await databaseWorker(phone).evaluate(`{
    const handles = FileSystemSyncAccessHandle.prototype
    self.realWrite ??= handles.write
    let left = ${count}
    handles.write = function (...args) {
      if (left-- <= 0) { ${fault} }
      return self.realWrite.apply(this, args)
    }
  }`)
}

const GROWS = '(args[1]?.at ?? 0) + args[0].byteLength > this.getSize()'

/** After `count` more writes by the database, none of its files can grow. */
export const fillDisk = (phone: Page, count = 0): Promise<void> =>
  spoilWrites(
    phone,
    count,
    `if (${GROWS}) throw new DOMException('No space available for this operation', 'QuotaExceededError')`,
  )

/** The next write that would grow a database file takes no bytes, as on a disk with no block left. */
export const cutWriteShort = (phone: Page): Promise<void> =>
  spoilWrites(phone, 0, `if (${GROWS}) { left = Infinity; return 0 }`)

export function hasReserve(phone: Page): Promise<boolean> {
  return phone.evaluate(async () => {
    const root = await navigator.storage.getDirectory()
    const file = await root.getFileHandle('reserve').catch(() => null)
    return file !== null && (await file.getFile()).size > 0
  })
}

export const freeDisk = (phone: Page): Promise<void> => spoilWrites(phone, Infinity, '')

/** Ends the app's process with no warning, and starts the app again in `app.phone`. */
export async function killAndRestart(app: RunningApp): Promise<Page> {
  const killed = app.phone
  const session = await app.context.newCDPSession(killed)
  const next = await app.context.newPage()
  // The command is never answered: it rejects when the page has gone.
  await Promise.race([
    killed.waitForEvent('crash'),
    Promise.allSettled([session.send('Page.crash')]),
  ])
  await killed.close()
  next.on('pageerror', (error) => app.errors.push(error))
  await next.goto(APP_URL)
  await expect(next.getByRole('tab', { name: 'Library' })).toBeVisible()
  return (app.phone = next)
}

/**
 * Kills the app inside the commit that `act` causes: its journal is complete, and the database has
 * only the first of its new pages.
 */
export async function killMidCommit(app: RunningApp, act: () => Promise<void>): Promise<Page> {
  await spoilWrites(
    app.phone,
    0,
    `if (args[0].byteLength >= 4096 && isDatabase(this) && (self.pages = (self.pages ?? 0) + 1) > 1) {
      console.log('stalled')
      for (;;);
    }
    function isDatabase(handle) {
      const name = new Uint8Array(512)
      handle.read(name, { at: 0 })
      return new TextDecoder().decode(name).includes('.db\\0')
    }`,
  )
  const stalled = app.phone.waitForEvent('console', (message) => message.text() === 'stalled')
  await act()
  await stalled
  return killAndRestart(app)
}
