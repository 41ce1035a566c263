import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import type { Page } from '@playwright/test'
import { APP_URL } from '../desktop/manifest'
import {
  button,
  choose,
  createDeck,
  deckMenu,
  deckRow,
  goBack,
  openDeck,
  openSlide,
  setNotes,
  slideMenu,
  slideRow,
  pageOrder,
} from './driver/deck'
import { importFile } from './driver/import'
import { launchApp } from './driver/launch'
import { makePdf } from './driver/make-pdf'
import { endShow, rehearse } from './driver/show'
import {
  BLANK_PAGE,
  fillDisk,
  freeDisk,
  hasReserve,
  killAndRestart,
  killMidCommit,
  storedNames,
  whileClosed,
} from './driver/storage'
import { expect, test } from './fixtures'

const notes = (phone: Page) => phone.getByRole('textbox', { name: 'Notes' })
const IN_ORDER = [1, 2, 3]

async function deckOfThree(phone: Page) {
  await createDeck(phone, 'Talk')
  await importFile(phone, await makePdf(3))
}

async function deleteDeck(phone: Page, title: string) {
  await deckMenu(phone, title, 'Delete')
  await choose(phone, 'Delete presentation')
}

test('a deck made offline survives a restart of the browser', async () => {
  const profile = fs.mkdtempSync(path.join(os.tmpdir(), 'web-presentation-'))
  let app = await launchApp({ profile })
  try {
    await app.context.setOffline(true)
    await deckOfThree(app.phone)
    await setNotes(app.phone, 2, 'Pause here')
    await expect(slideRow(app.phone, 2)).toContainText('Pause here')
    await app.close()

    app = await launchApp({ profile })
    await app.context.setOffline(true)
    await openDeck(app.phone, 'Talk')
    await expect(slideRow(app.phone, 2)).toContainText('Pause here')
    await expect(slideRow(app.phone, 2).locator('img')).toHaveJSProperty('complete', true)
  } finally {
    await app.close()
    fs.rmSync(profile, { recursive: true, force: true, maxRetries: 5 })
  }
})

test('a kill inside any write leaves the deck as it was before that write', async ({ app }) => {
  await deckOfThree(app.phone)
  await openSlide(app.phone, 1)
  await notes(app.phone).pressSequentially('Typed before the kill')
  await goBack(app.phone)
  await expect(slideRow(app.phone, 1)).toContainText('Typed before the kill')
  await killAndRestart(app)

  const inEditor: ((phone: Page) => Promise<void>)[] = [
    (phone) => setNotes(phone, 1, 'Never committed'),
    (phone) => slideMenu(phone, 1, 'Move down'),
    (phone) => slideMenu(phone, 2, 'Delete').then(() => choose(phone, 'Delete slide')),
  ]
  for (const write of inEditor) {
    await openDeck(app.phone, 'Talk')
    await expect.poll(() => pageOrder(app.phone)).toEqual(IN_ORDER)
    await killMidCommit(app, () => write(app.phone))
  }
  await killMidCommit(app, () => deckMenu(app.phone, 'Talk', 'Duplicate'))
  await killMidCommit(app, () => deleteDeck(app.phone, 'Talk'))

  await expect(app.phone.getByText('1 presentation', { exact: true })).toBeVisible()
  await openDeck(app.phone, 'Talk')
  await expect.poll(() => pageOrder(app.phone)).toEqual(IN_ORDER)
  await expect(slideRow(app.phone, 1)).toContainText('Typed before the kill')
  expect(await storedNames(app.phone, 'files')).toHaveLength(1)
})

test('on a full disk each write says so, and typed text is saved once there is room', async ({
  app,
}) => {
  const { phone } = app
  const alert = (text: RegExp) => phone.getByRole('alert').filter({ hasText: text })
  await deckOfThree(phone)
  await expect.poll(() => hasReserve(phone)).toBe(true)
  await fillDisk(phone)
  await slideMenu(phone, 1, 'Move down')
  await expect(alert(/not moved.*storage is full/)).toBeVisible()
  await expect.poll(() => pageOrder(phone)).toEqual(IN_ORDER)

  await openSlide(phone, 1)
  await notes(phone).fill('Worth keeping')
  await expect(alert(/^Not saved yet.*storage is full/)).toBeVisible()
  await goBack(phone)

  await test.step('the reserve did not help, so the text is kept in use and closing asks', async () => {
    expect(await hasReserve(phone)).toBe(false)
    await expect(alert(/lost if you close the app/)).toBeVisible()
    const question = phone.waitForEvent('dialog')
    await phone.close({ runBeforeUnload: true })
    await (await question).dismiss()
    await rehearse(phone)
    await expect(phone.getByRole('region', { name: 'Notes' })).toHaveText('Worth keeping')
    await endShow(phone)
    await button(phone, 'Dismiss').click()
  })

  await openSlide(phone, 1)
  await expect(notes(phone)).toHaveValue('Worth keeping')
  await freeDisk(phone)
  await expect(alert(/^Not saved yet/)).toBeHidden()
  await expect(phone.getByText('Your text is saved.')).toBeVisible()
  await goBack(phone)
  await goBack(phone)

  // The disk fills at one point after another of a longer write, until that write fits.
  for (let writes = 1; ; writes += 9) {
    await fillDisk(phone, writes)
    await deckMenu(phone, 'Talk', 'Duplicate')
    const copy = deckRow(phone, 'Talk copy')
    await expect(alert(/not duplicated.*storage is full/).or(copy)).toBeVisible()
    if (await copy.isVisible()) break
    await button(phone, 'Dismiss').click()
  }

  const restarted = await killAndRestart(app)
  await expect(restarted.getByText('2 presentations', { exact: true })).toBeVisible()
  await openDeck(restarted, 'Talk copy')
  await expect.poll(() => pageOrder(restarted)).toEqual(IN_ORDER)
  await expect(slideRow(restarted, 1)).toContainText('Worth keeping')
})

test('deleting frees exactly the files that no other deck uses', async ({ app: { phone } }) => {
  const stored = async () => [await storedNames(phone, 'files'), await storedNames(phone, 'cache')]
  await deckOfThree(phone)
  const shared = await stored()
  await goBack(phone)
  await deckMenu(phone, 'Talk', 'Duplicate')
  await expect(deckRow(phone, 'Talk copy')).toBeVisible()
  await openDeck(phone, 'Talk')
  await importFile(phone, await makePdf(2, { name: 'own.pdf' }))
  expect(await storedNames(phone, 'files')).toHaveLength(2)
  await goBack(phone)

  await deleteDeck(phone, 'Talk')
  await expect.poll(stored).toEqual(shared)
  await deleteDeck(phone, 'Talk copy')
  await expect.poll(stored).toEqual([[], []])
})

test('a slide whose file has gone says so and keeps its notes', async ({ app: { phone } }) => {
  await deckOfThree(phone)
  await setNotes(phone, 1, 'Still here')
  await expect(slideRow(phone, 1)).toContainText('Still here')
  await whileClosed(phone, (root) => root.removeEntry('files', { recursive: true }))
  await openDeck(phone, 'Talk')
  await openSlide(phone, 1)
  await expect(phone.getByRole('alert')).toContainText('file is missing')
  await expect(notes(phone)).toHaveValue('Still here')
})

test('a file that no slide uses is cleared at the next start', async ({ app: { phone } }) => {
  await deckOfThree(phone)
  const used = await storedNames(phone, 'files')
  await whileClosed(phone, async (root) =>
    (await root.getDirectoryHandle('files')).getFileHandle('stray.pdf', { create: true }),
  )
  await expect.poll(() => storedNames(phone, 'files')).toEqual(used)
})

test('a second window says so, and takes over when the first closes', async ({ app }) => {
  await createDeck(app.phone, 'Talk')
  const second = await app.context.newPage()
  await second.goto(APP_URL)
  await expect(second.getByText('Already open in another window')).toBeVisible()
  await app.phone.close()
  await expect(deckRow(second, 'Talk')).toBeVisible()
})

test('a database that cannot be opened says so, and opens on a retry', async ({ app }) => {
  await createDeck(app.phone, 'Talk')
  // Something else has the database's files open for writing.
  const other = await app.context.newPage()
  await other.goto(BLANK_PAGE)
  await app.phone.goto('about:blank')
  await expect(() =>
    other.evaluate(async () => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('expo-sqlite')
      const [file] = await Array.fromAsync(folder.values())
      Object.assign(window, {
        held: await (file as FileSystemFileHandle).createWritable({ keepExistingData: true }),
      })
    }),
  ).toPass()

  await app.phone.goto(APP_URL)
  await expect(app.phone.getByText('Your presentations could not be opened')).toBeVisible()
  await other.evaluate('held.abort()')
  await button(app.phone, 'Try again').click()
  await expect(deckRow(app.phone, 'Talk')).toBeVisible()
})
