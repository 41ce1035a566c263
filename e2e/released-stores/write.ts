// Saves a small store as this version writes it: `npx tsx e2e/released-stores/write.ts VERSION`.
// Run it once for each new format version. A saved store is never written again.
import fs from 'node:fs'
import path from 'node:path'
import { zipSync } from 'fflate'
import { importBookmarks } from '../driver/bookmarks'
import { button, createDeck, goBack, openSlide, setNotes } from '../driver/deck'
import { importFile } from '../driver/import'
import { launchApp } from '../driver/launch'
import { makeImage, makeVideo } from '../driver/make-media'
import { makePdf, temporaryFile } from '../driver/make-pdf'
import { COLOURS } from '../driver/output'
import { addPreset } from '../driver/presets'
import { serveSite } from '../driver/site'
import { BLANK_PAGE } from '../driver/storage'
import { addWebSlide } from '../driver/web'

async function readFolder(folder = '') {
  let handle = await navigator.storage.getDirectory()
  for (const name of folder.split('/').filter(Boolean))
    handle = await handle.getDirectoryHandle(name)
  const entries = []
  for await (const [name, entry] of handle.entries()) {
    const bytes = entry.kind === 'file' ? [...(await (await entry.getFile()).bytes())] : null
    entries.push({ file: folder + name, bytes })
  }
  return entries
}

async function main(version) {
  const { phone, close } = await launchApp()
  const site = await serveSite({ '/': '<title>Live page</title><body bgcolor="yellow">' })
  await createDeck(phone, 'Kept talk')
  await importFile(phone, await makePdf(2))
  const image = (x) => (x < 0.5 ? COLOURS.red : COLOURS.blue)
  await importFile(
    phone,
    makeImage(temporaryFile('Photo.png', ''), image, { width: 320, height: 240 }),
  )
  await importFile(phone, makeVideo(temporaryFile('Clip.webm', ''), [COLOURS.magenta]))
  await addWebSlide(phone, site.url)
  await setNotes(phone, 2, 'Pause here.\nCafé 発表')
  await openSlide(phone, 3)
  await addPreset(phone, {
    kind: 'crop',
    name: 'Right',
    rect: { x: 0.6, y: 0, w: 0.4, h: 0.4 },
    onEntry: true,
  })
  await goBack(phone)
  await openSlide(phone, 4)
  await phone.getByRole('switch', { name: 'Loop' }).click()
  await goBack(phone)
  await button(phone, 'Output format').click()
  await phone.getByRole('radio', { name: '4:3' }).click()
  await goBack(phone)
  await goBack(phone)
  const links = '<DT><H3>Talks</H3><DL><DT><A HREF="https://example.org/">Example</A></DL>'
  await importBookmarks(phone, temporaryFile('bookmarks.html', links))

  await phone.goto(BLANK_PAGE)
  const stored = {}
  for (const folders = ['']; folders.length > 0;) {
    for (const { file, bytes } of await phone.evaluate(readFolder, folders.pop())) {
      if (bytes) stored[file] = new Uint8Array(bytes)
      else if (file !== 'cache') folders.push(`${file}/`)
    }
  }
  fs.writeFileSync(path.join(__dirname, `${version}.zip`), zipSync(stored), { flag: 'wx' })
  site.close()
  await close()
}

void main(Number(process.argv[2]))
