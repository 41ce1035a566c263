// The page cache is only a cache: what is lost is drawn again, and what cannot be is explained.
import { addSlide, choose, createDeck, deckMenu, goBack, openDeck, slideRow } from './driver/deck'
import { finishImports, importFile, pickFiles } from './driver/import'
import { makeLockedPdf } from './driver/lock-pdf'
import { makePdf, readPageNumber } from './driver/make-pdf'
import { colourOn, plugDisplay } from './driver/output'
import { cachedFiles, cachedPages } from './driver/page-cache'
import { present } from './driver/show'
import { cutWriteShort, storedNames, whileClosed } from './driver/storage'
import { expect, test } from './fixtures'

const SMALL = { width: 480, height: 270 }

async function importDeck(phone, file, options) {
  await createDeck(phone)
  expect(await importFile(phone, file, options)).toBeNull()
}

async function startShow(phone) {
  await openDeck(phone, 'Talk')
  await present(phone)
  return plugDisplay(phone, SMALL)
}

async function expectPages(phone, output, count) {
  for (let page = 1; page <= count; page++) {
    await expect.poll(async () => readPageNumber(await output.screenshot())).toBe(page)
    await phone.keyboard.press('ArrowRight')
  }
}

const dropCache = (root) => root.removeEntry('cache', { recursive: true })

test('pictures that are missing, empty or cut short are drawn again', async ({
  app: { phone },
}) => {
  await importDeck(phone, await makePdf(4))
  const before = await cachedFiles(phone)
  await whileClosed(phone, async (root) => {
    const [folder] = await Array.fromAsync((await root.getDirectoryHandle('cache')).values())
    for (const [name, size] of Object.entries({ '1.jpg': 9000, '2.jpg': 0, '3-small.jpg': 700 })) {
      const file = await (
        await folder.getFileHandle(name)
      ).createWritable({ keepExistingData: true })
      await file.truncate(size)
      await file.close()
    }
    await folder.removeEntry('4.jpg')
  })
  await expectPages(phone, await startShow(phone), 4)
  // A thumbnail drawn alone differs a little from one made with its page.
  const shrunk = async () => {
    const sizes = new Map((await cachedFiles(phone)).map(({ path, size }) => [path, size]))
    return before.filter(({ path, size }) => !(sizes.get(path) > size * 0.8))
  }
  await expect.poll(shrunk).toEqual([])
})

test('a cache that goes in the middle of a show is drawn again', async ({ app: { phone } }) => {
  await importDeck(phone, await makePdf(5))
  // The latest pictures are in memory too.
  await phone.reload()
  const output = await startShow(phone)
  await expectPages(phone, output, 1)
  const root = await phone.evaluateHandle(() => navigator.storage.getDirectory())
  await expect(() => root.evaluate(dropCache)).toPass()
  await phone.keyboard.press('End')
  await expect.poll(async () => readPageNumber(await output.screenshot())).toBe(5)
})

test('a locked PDF is drawn after a restart, and its password goes with it', async ({
  app: { phone },
}) => {
  const password = 'open sesame'
  const kept = () =>
    phone.evaluate(async () => {
      const done = (request) =>
        new Promise((end) => (request.onsuccess = () => end(request.result)))
      const database = await done(indexedDB.open('keyval-store'))
      const all = await done(database.transaction('keyval').objectStore('keyval').getAll())
      return all.map(({ key, data }) => [key.extractable, new TextDecoder().decode(data)])
    })
  await importDeck(phone, await makeLockedPdf(2, password), { password })
  expect(await kept()).toEqual([[false, expect.not.stringContaining(password)]])

  await whileClosed(phone, dropCache)
  await expectPages(phone, await startShow(phone), 2)

  await phone.reload()
  await deckMenu(phone, 'Talk', 'Delete')
  await choose(phone, 'Delete presentation')
  await expect.poll(kept).toEqual([])
  await expect.poll(() => storedNames(phone, 'files')).toEqual([])
  await expect.poll(() => storedNames(phone, 'cache')).toEqual([])
})

test('a missing PDF is named on the phone, and the output stays neutral', async ({
  app: { phone },
}) => {
  await importDeck(phone, await makePdf(1))
  await whileClosed(phone, async (root) => {
    for (const name of ['cache', 'files']) await root.removeEntry(name, { recursive: true })
  })
  const output = await startShow(phone)
  await expect(phone.getByText('The PDF is missing')).toBeVisible()
  await expect.poll(() => colourOn(output, 0.1, 0.1)).toBe('placeholder')
})

const painters = (phone) => phone.workers().filter((worker) => worker.url().endsWith('/pdf.js'))

async function inPageStore(phone, script) {
  const store = () => phone.workers().find((worker) => worker.url().endsWith('/page-store.js'))
  await expect.poll(store).toBeTruthy()
  await store().evaluate(script)
}

const leaveNoRoomForPages = (phone) =>
  inPageStore(phone, () => {
    FileSystemSyncAccessHandle.prototype.write = () => {
      throw new DOMException('', 'QuotaExceededError')
    }
  })

test('a show draws the pages that it lacks even on a full disk', async ({ app: { phone } }) => {
  await importDeck(phone, await makePdf(4))
  await whileClosed(phone, dropCache)
  await leaveNoRoomForPages(phone)
  await expectPages(phone, await startShow(phone), 4)
  // The Library may have stored the first in time.
  expect((await cachedPages(phone)).length).toBeLessThanOrEqual(1)
})

test('a disk that fills while pages are stored is named, and leaves nothing', async ({
  app: { phone },
}) => {
  await createDeck(phone)
  await pickFiles(phone, await makePdf(6), async () => {
    await addSlide(phone, 'PDF')
    await leaveNoRoomForPages(phone)
  })
  expect(await finishImports(phone)).toContain('storage is full')
  await expect.poll(() => storedNames(phone, 'cache')).toEqual([])
  await expect.poll(() => storedNames(phone, 'files')).toEqual([])
  // With no file open, the workers end and their memory is given back.
  await expect.poll(() => painters(phone)).toEqual([])
})

test('on a full disk the cache makes room for the database', async ({ app: { phone } }) => {
  await importDeck(phone, await makePdf(3))
  await goBack(phone)
  await cutWriteShort(phone)
  await deckMenu(phone, 'Talk', 'Duplicate')
  await expect(phone.getByText('3 slides').filter({ visible: true })).toHaveCount(2)
  expect((await cachedPages(phone)).length).toBeLessThan(3)
})

const CRASHES = {
  drawing: 'OffscreenCanvasRenderingContext2D.prototype.drawImage',
  opening: 'FileSystemSyncAccessHandle.prototype.getSize',
}

for (const [work, method] of Object.entries(CRASHES)) {
  test(`workers that crash while ${work} are replaced, and no page is lost`, async ({
    app: { phone },
  }) => {
    await createDeck(phone)
    await pickFiles(phone, await makePdf(30), async () => {
      await addSlide(phone, 'PDF')
      const cores = await phone.evaluate(() => Math.min(navigator.hardwareConcurrency, 4))
      await expect.poll(() => painters(phone).length).toBe(cores)
      for (const worker of painters(phone)) {
        await worker.evaluate(`void (${method} = () => { throw new Error('Crash') })`)
      }
    })
    expect(await finishImports(phone)).toBeNull()
    expect(await cachedPages(phone)).toHaveLength(30)
  })
}

const STORE_TROUBLES = {
  crashes: 'FileSystemSyncAccessHandle.prototype.write = () => { throw new Error("Crash") }',
  hangs: 'FileSystemFileHandle.prototype.createSyncAccessHandle = () => new Promise(() => {})',
}

for (const [trouble, script] of Object.entries(STORE_TROUBLES)) {
  test(`a worker that ${trouble} while storing is replaced, and no page is lost`, async ({
    app: { phone },
  }) => {
    await phone.clock.install()
    await createDeck(phone)
    await pickFiles(phone, await makePdf(20), async () => {
      await addSlide(phone, 'PDF')
      await inPageStore(phone, `void (${script})`)
    })
    if (trouble === 'hangs') {
      await expect(phone.getByText('0 of 20 pages ready')).toBeVisible()
      await phone.waitForTimeout(2000)
      await phone.clock.fastForward(30_000)
    }
    expect(await finishImports(phone)).toBeNull()
    expect(await cachedPages(phone)).toHaveLength(20)
  })
}

test('a long import stores every page, and its last gets a thumbnail when it is listed', async ({
  app: { phone },
}) => {
  await importDeck(phone, await makePdf(120))
  expect(await cachedPages(phone)).toHaveLength(120)
  await phone.getByTestId('slides').evaluate((list) => (list.scrollTop = list.scrollHeight))
  await expect(slideRow(phone, 120).locator('img')).toHaveJSProperty('naturalWidth', 480)
})
