import fs from 'node:fs'
import path from 'node:path'
import { unzipSync } from 'fflate'
import { APP_URL } from '../desktop/manifest'
import { listedBookmarks } from './driver/bookmarks'
import { goBack, openDeck, openSlide } from './driver/deck'
import { readPageNumber } from './driver/make-pdf'
import { colourOn, plugDisplay } from './driver/output'
import { readDeck } from './driver/read-deck'
import { endShow, present } from './driver/show'
import { BLANK_PAGE } from './driver/storage'
import { expect, test } from './fixtures'

const FOLDER = path.join(__dirname, 'released-stores')

async function replaceStorage(stored) {
  const root = await navigator.storage.getDirectory()
  for (const name of await Array.fromAsync(root.keys()))
    await root.removeEntry(name, { recursive: true })
  for (const [file, base64] of stored) {
    const names = file.split('/')
    let folder = root
    for (const name of names.slice(0, -1))
      folder = await folder.getDirectoryHandle(name, { create: true })
    const output = await (
      await folder.getFileHandle(names.at(-1), { create: true })
    ).createWritable()
    await output.write(Uint8Array.fromBase64(base64))
    await output.close()
  }
}

for (const name of fs.readdirSync(FOLDER).filter((file) => file.endsWith('.zip'))) {
  test(`the store ${name} opens whole`, async ({ app: { phone } }) => {
    const stored = Object.entries(unzipSync(fs.readFileSync(path.join(FOLDER, name))))
    const asText = stored.map(([file, bytes]) => [file, Buffer.from(bytes).toString('base64')])
    await expect(phone.getByText('No presentations yet')).toBeVisible()
    await phone.goto(BLANK_PAGE)
    await expect(() => phone.evaluate(replaceStorage, asText)).toPass()
    await phone.goto(APP_URL)

    await openDeck(phone, 'Kept talk')
    await expect(phone.getByText('5 slides').filter({ visible: true })).toBeVisible()
    expect(await readDeck(phone)).toEqual([
      { type: 'docPage', title: 'Page 1', notes: '' },
      { type: 'docPage', title: 'Page 2', notes: 'Pause here.\nCafé 発表' },
      { type: 'image', title: 'Photo', notes: '' },
      { type: 'video', title: 'Clip', notes: '' },
      { type: 'web', title: 'Live page', notes: '' },
    ])
    await openSlide(phone, 4)
    await expect(phone.getByRole('switch', { name: 'Loop' })).toBeChecked()
    await goBack(phone)

    await present(phone)
    const output = await plugDisplay(phone, { width: 640, height: 480 })
    await phone.keyboard.press('ArrowRight')
    const letterbox = { x: 0, y: 0.125, w: 1, h: 0.75 }
    await expect.poll(async () => readPageNumber(await output.screenshot(), letterbox)).toBe(2)
    await phone.keyboard.press('ArrowRight')
    await expect.poll(() => colourOn(output, 0.05, 0.05)).toBe('blue')
    await phone.keyboard.press('ArrowRight')
    await expect.poll(() => colourOn(output)).toBe('magenta')
    await endShow(phone)

    await goBack(phone)
    await phone.getByRole('tab', { name: 'Bookmarks' }).click()
    expect(await listedBookmarks(phone)).toEqual([
      { title: 'Example', url: 'https://example.org/', folder: 'Talks' },
    ])
  })
}
