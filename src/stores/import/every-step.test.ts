// Runs real imports on a stand-in device, and cancels, starves or kills each at every step.
import { randomUUID } from 'node:crypto'
import { expect, test, vi } from 'vitest'
import { nodeConnection } from '@/data/memory-repository'
import { slidePicture } from '@/lib/deck/picture'

// Each test starts the app some fifty times.
vi.setConfig({ testTimeout: 120_000 })

const never = new Promise(() => {})
const JPEG = Uint8Array.from([0xff, 0xd8, 0xff, 0xd9])

/** Each letter is a page. */
const pdf = (pages) => ({ name: `${pages}.pdf`, text: `%PDF-${pages}\nstartxref` })

/** Starts the app on a device's disk. Each call to the platform or the database is a step. */
async function boot(device = { disk: new Map(), sql: nodeConnection() }) {
  const { disk, sql } = device
  const app = { device, steps: 0, killed: false, full: false, onStep() {} }
  const step =
    (work, grows = () => false) =>
    async (...args) => {
      app.onStep(++app.steps)
      await Promise.resolve()
      if (app.killed) return never
      if (app.full && grows(...args)) throw new Error('ENOSPC')
      return work(...args)
    }
  const write = step(
    (path, bytes) => void disk.set(path, bytes),
    () => true,
  )
  const under = (path) => [...disk.keys()].filter((key) => `${key}/`.startsWith(`${path}/`))
  const pagesOf = (path) => [.../-(\w+)/.exec(Buffer.from(disk.get(path)).toString())[1]]
  const files = {
    async copyIn({ text }, path) {
      await write(path, Buffer.from(text.slice(0, 3)))
      await write(path, Buffer.from(text))
    },
    read: step((path, { offset, length }) => disk.get(path).slice(offset, offset + length)),
    uri: step((path) => path),
    size: step((path) => disk.get(path)?.length || null),
    list: step((folder) => under(folder).map((path) => path.split('/')[1])),
    remove: step((path) => under(path).forEach((key) => disk.delete(key))),
  }
  const documents = {
    concurrency: 2,
    takesEveryCore: true,
    open: step((path) => pagesOf(path).map(() => ({ width: 960, height: 540 }))),
    renderPage: (path, page, width, { target }) =>
      page === app.hungPage ? never : write(target, JPEG),
    close: step(() => {}),
  }
  function startTool(_, path) {
    const readPage = step((page) => {
      const text = pagesOf(path)[page - 1]
      return { title: text, text, notes: app.pdfNotes ?? '', links: [] }
    })
    return { calls: { open: step(() => {}), readPage }, close() {}, isClosed: () => false }
  }

  vi.resetModules()
  vi.doMock('expo-crypto', () => ({ randomUUID }))
  vi.doMock('@/platform/files', () => ({ files }))
  vi.doMock('@/platform/documents', () => ({ documents }))
  vi.doMock('@/platform/picker', () => ({ picker: { release: step(() => {}) } }))
  vi.doMock('@/platform/secrets', () => ({
    secrets: { get: step(() => {}), remove: step(() => {}) },
  }))
  vi.doMock('@/platform/workshop/start-tool', () => ({ startTool }))
  vi.doMock('@/stores/show', () => ({ useShow: { getState: () => ({ show: null }) } }))
  const stored = await import('@/data/stored-files')
  const { createRepository } = await import('@/data/create-repository')
  const repository = createRepository({
    newId: randomUUID,
    connect: async () => ({
      exec: step(sql.exec),
      all: step(sql.all, (query) => query.trim().startsWith('INSERT')),
    }),
    onCommit: (_, unused) => void stored.removeStoredFiles(unused),
  })
  vi.doMock('@/data/repository', () => ({ repository }))
  for (const name of ['state', 'queue', 'pdf', 'pdf-replace', 'pdf-fill-in', '../pictures']) {
    Object.assign(app, await import(/* @vite-ignore */ `./${name}.ts`))
  }
  return Object.assign(app, stored, { repository })
}

/** Nothing here waits on a timer, so all work has ended, or is stuck, by the next turn. */
const settle = () => new Promise((resolve) => setImmediate(resolve))

async function deckWithPdf() {
  const app = await boot()
  const presentationId = await app.repository.presentations.create('Talk')
  app.queueImports([pdf('ab')], app.importPdf, { presentationId })
  await settle()
  const [first] = await app.repository.slides.list(presentationId)
  return { app, presentationId, first }
}

/** Also checks that the disk holds the slides' files and no others. */
async function titlesIn({ repository, device }, presentationId) {
  const slides = await repository.slides.list(presentationId)
  const stored = new Set([...device.disk.keys()].map((path) => `files/${path.split('/')[1]}`))
  expect(stored).toEqual(new Set(slides.map((slide) => slide.sourceRef)))
  expect(await device.sql.all('SELECT id FROM documents')).toHaveLength(stored.size)
  return slides.map((slide) => slide.title).join('')
}

/** Gives the deck's titles after `upset` at each step, and after a last run that is left alone. */
async function atEveryStep(start, upset, after = async (app) => app) {
  const outcomes = new Set()
  for (let at = 1, reached = true; reached; at++) {
    const { app, presentationId, first } = await deckWithPdf()
    const target = app.steps + at
    app.onStep = (step) => step === target && upset(app, presentationId)
    start(app, first)
    await settle()
    reached = app.steps >= target
    app.onStep = () => {}
    outcomes.add(await titlesIn(await after(app), presentationId))
  }
  return [...outcomes].sort()
}

function ended(app, messages) {
  const { jobs, notices } = app.useImports.getState()
  expect(jobs).toEqual([])
  for (const { text } of notices) expect(text).toMatch(messages)
  return app
}

async function restart(killed) {
  killed.killed = true
  // SQLite undoes a transaction that was left open.
  await Promise.allSettled([killed.device.sql.exec('ROLLBACK')])
  const app = await boot(killed.device)
  await app.resumeReading()
  await app.sweepStrayFiles(app.repository)
  return app
}

const STARTS = [
  {
    name: 'an import',
    whole: 'axyzb',
    start: (app, { presentationId, id }) =>
      app.queueImports([pdf('xyz')], app.importPdf, { presentationId, afterSlideId: id }),
  },
  {
    name: 'a replacement',
    whole: 'xayb',
    start: (app, first) => app.queueImports([pdf('xayb')], app.replacePdfOf(first), first),
  },
]

test.each(STARTS)('$name cancelled at any step leaves all or nothing', async ({ start, whole }) => {
  const cancel = (app, deck) => app.cancelImports(deck)
  const outcomes = await atEveryStep(start, cancel, (app) => ended(app, /^Replaced/))
  expect(outcomes).toEqual(['ab', whole])
})

test.each(STARTS)('$name killed at any step leaves all or nothing', async ({ start, whole }) => {
  expect(await atEveryStep(start, (app) => (app.killed = true), restart)).toEqual(['ab', whole])
})

test.each(STARTS)('$name whose disk fills at any step says so', async ({ start, whole }) => {
  const fill = (app) => (app.full = true)
  const outcomes = await atEveryStep(start, fill, (app) => ended(app, /storage is full|^Replaced/))
  expect(outcomes).toEqual(['ab', whole])
})

test.each(STARTS)('$name whose deck is deleted at any step leaves nothing', async ({ start }) => {
  const remove = (app, deck) =>
    app.repository.presentations.remove(deck).then(() => app.cancelImports(deck))
  const outcomes = await atEveryStep(start, remove, (app) => ended(app, /^Replaced/))
  expect(outcomes).toHaveLength(2)
  expect(outcomes[0]).toBe('')
})

test('files picked together go in order after the chosen slide, past one that is refused', async () => {
  const { app, presentationId, first } = await deckWithPdf()
  const picked = [pdf('wx'), { name: 'bad.pdf', text: 'words' }, pdf('yz')]
  app.queueImports(picked, app.importPdf, { presentationId, afterSlideId: first.id })
  await settle()
  expect(await titlesIn(app, presentationId)).toBe('awxyzb')
  expect(app.useImports.getState().notices).toMatchObject([{ fileName: 'bad.pdf', tone: 'error' }])
})

test('with no core to spare, reading waits for the drawing only until a page is on stage', async () => {
  const { app, presentationId } = await deckWithPdf()
  app.hungPage = 3
  app.queueImports([pdf('xyz')], app.importPdf, { presentationId })
  await settle()
  const slide = (await app.repository.slides.list(presentationId))[2]
  expect(slide.title).toBe('xyz, page 1')
  await app.loadPicture(slidePicture(slide), 'full', { urgency: 'next' })
  await settle()
  expect(await titlesIn(app, presentationId)).toBe('abxyz')
})

test('an edit and a duplicate made at any step get the titles, around the edit', async () => {
  async function editAndDuplicate({ repository }, deck) {
    await repository.transaction(async ({ slides, presentations }) => {
      const { id } = (await slides.list(deck)).find((slide) => slide.pageNumber === 3) ?? {}
      if (!id) return
      await slides.update(id, { title: '!' })
      await presentations.duplicate(deck, 'Copy')
    })
  }
  async function compare(app) {
    const titles = await app.device.sql.all(
      'SELECT DISTINCT group_concat(title ORDER BY position) FROM slides GROUP BY presentationId',
    )
    expect(titles).toHaveLength(1)
    return app
  }
  expect(await atEveryStep(STARTS[0].start, editAndDuplicate, compare)).toEqual(['axy!b', 'axyzb'])
})

test('Cancel at any step never takes away a note that was typed before it', async () => {
  let typed
  async function typeAndCancel(app, deck) {
    typed = await app.repository.transaction(async ({ slides }) => {
      const slide = (await slides.list(deck)).find(({ pageNumber }) => pageNumber === 3)
      if (slide) await slides.update(slide.id, { notes: 'Mine' })
      return slide
    })
    app.cancelImports(deck)
  }
  async function expectNote(app) {
    if (typed)
      expect(await app.repository.slides.getMany([typed.id])).toMatchObject([{ notes: 'Mine' }])
    typed = undefined
    return app
  }
  expect(await atEveryStep(STARTS[0].start, typeAndCancel, expectNote)).toEqual(['ab', 'axyzb'])
})

test('a key pressed at every step loses neither itself nor the notes of the PDF', async () => {
  const app = await boot()
  const { queryClient } = await import('@/data/query-client')
  const { editSlideText, useSlideDrafts } = await import('../slide-drafts')
  const presentationId = await app.repository.presentations.create('Talk')
  Object.assign(app, { hungPage: 2, pdfNotes: 'From the PDF' })
  app.queueImports([pdf('ab')], app.importPdf, { presentationId })
  await settle()
  const [slide] = await app.repository.slides.list(presentationId)
  queryClient.setQueryData(['slide', slide.id], slide)
  let keys = 0
  app.onStep = () => {
    const stored = queryClient.getQueryData(['slide', slide.id])
    const { notes } = { ...stored, ...useSlideDrafts.getState().unsaved[slide.id] }
    if (keys++ < 200) editSlideText(slide.id, { notes: `x${notes}` })
  }
  await app.loadPicture(slidePicture(slide), 'full', { urgency: 'shown' })
  await settle()
  const [{ notes }] = await app.repository.slides.list(presentationId)
  expect(notes).toBe(`${'x'.repeat(200)}\n\nFrom the PDF`)
})
