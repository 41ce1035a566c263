import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { createMemoryRepository, nodeConnection } from './memory-repository'

const image = (title, sourceRef = `files/${title}.jpg`) => ({ type: 'image', title, sourceRef })
const rect = { x: 0.1, y: 0.2, w: 0.5, h: 0.25 }

async function deck(...slides) {
  const unused = []
  const repo = createMemoryRepository({ onCommit: (_, files) => unused.push(...files) })
  const presentationId = await repo.presentations.create('Talk')
  const ids = await repo.slides.add({ presentationId }, slides)
  return { repo, presentationId, ids, unused }
}

test('any run of inserts, moves and deletes keeps the order of a plain list', async () => {
  const step = fc.record({
    kind: fc.constantFrom('add', 'move', 'remove'),
    a: fc.nat(),
    b: fc.nat(),
  })
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30 }), async (steps) => {
      const { repo, presentationId, ids } = await deck(image('a'), image('b'))
      for (const { kind, a, b } of steps) {
        const at = a % ids.length
        if (kind === 'add' || ids.length === 1) {
          const added = await repo.slides.add({ presentationId, afterSlideId: ids[at] }, [
            image('c'),
            image('d'),
          ])
          ids.splice(at + 1, 0, ...added)
        } else if (kind === 'move') {
          const to = b % ids.length
          await repo.slides.move(ids[at], to)
          ids.splice(to, 0, ...ids.splice(at, 1))
        } else await repo.slides.remove(ids.splice(at, 1)[0])
      }
      expect((await repo.presentations.get(presentationId)).slideIds).toEqual(ids)
    }),
    { numRuns: 30 },
  )
})

test('order survives more inserts at one place than a fraction can halve', async () => {
  const { repo, presentationId, ids } = await deck(image('first'), image('last'))
  for (let i = 0; i < 80; i++) {
    ids.splice(
      1,
      0,
      ...(await repo.slides.add({ presentationId, afterSlideId: ids[0] }, [image(`n${i}`)])),
    )
  }
  expect((await repo.slides.list(presentationId)).map((slide) => slide.id)).toEqual(ids)
})

test('any text comes back as it was stored', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string({ unit: 'grapheme' }), fc.json(), fc.constant("'); DROP TABLE slides")),
      async (text) => {
        const { repo, ids } = await deck({ ...image('a'), title: text })
        await repo.slides.update(ids[0], { notes: text })
        expect((await repo.slides.getMany(ids))[0]).toMatchObject({ title: text, notes: text })
      },
    ),
    { numRuns: 40 },
  )
})

test('a duplicate has its own presets and shares files until the last deck goes', async () => {
  const { repo, presentationId, ids, unused } = await deck(image('a'), {
    type: 'web',
    title: 'w',
    sourceRef: 'https://example.org/',
    stillRef: 'files/w.jpg',
  })
  const activePresetId = await repo.presets.save({
    slideId: ids[0],
    kind: 'crop',
    name: 'Chart',
    rect,
    dimOpacity: 0.6,
  })
  await repo.slides.update(ids[0], { activePresetId })
  const copyId = await repo.presentations.duplicate(presentationId, 'Copy')
  await repo.slides.add({ presentationId }, [image('own')])

  await repo.presentations.remove(presentationId)
  expect(unused).toEqual(['files/own.jpg'])
  const [copy] = await repo.slides.list(copyId)
  expect(copy.presets).toEqual([
    {
      id: copy.activePresetId,
      slideId: copy.id,
      kind: 'crop',
      name: 'Chart',
      rect,
      dimOpacity: 0.6,
    },
  ])
  expect(copy.activePresetId).not.toBe(activePresetId)

  await repo.presentations.remove(copyId)
  expect(unused.sort()).toEqual(['files/a.jpg', 'files/own.jpg', 'files/w.jpg'])
})

test('a document goes with its last slide', async () => {
  const { repo, presentationId } = await deck()
  const docId = await repo.documents.add({
    originalName: 'a.pdf',
    kind: 'pdf',
    pageCount: 2,
    status: 'ready',
    errorMessage: null,
    path: 'files/a.pdf',
  })
  const page = { type: 'docPage', title: 'p', sourceRef: 'files/a.pdf', docId }
  const ids = await repo.slides.add({ presentationId }, [page, page])
  await repo.slides.remove(ids[0])
  expect(await repo.documents.get(docId)).toMatchObject({ pageCount: 2 })
  await repo.slides.remove(ids[1])
  expect(await repo.documents.get(docId)).toBeNull()
})

test('only the documents that failed are cleared', async () => {
  const { repo } = await deck()
  const record = {
    originalName: 'a.key',
    kind: 'key',
    pageCount: 0,
    errorMessage: null,
    path: null,
  }
  const ids = await Promise.all(
    ['failed', 'importing', 'ready'].map((status) => repo.documents.add({ ...record, status })),
  )
  await repo.documents.removeFailed()
  const left = await Promise.all(ids.map((id) => repo.documents.get(id)))
  expect(left.map((document) => document?.status)).toEqual([undefined, 'importing', 'ready'])
})

test('a failed transaction changes nothing and spoils no other that overlaps it', async () => {
  const { repo, presentationId, unused, ids } = await deck(image('a'))
  const failing = repo.transaction(async ({ slides }) => {
    await slides.remove(ids[0])
    await slides.add({ presentationId }, [{ ...image('b'), notes: 'x'.repeat(10_001) }])
  })
  const other = repo.slides.add({ presentationId }, [image('c')])
  await expect(failing).rejects.toThrow(/CHECK/)
  await other
  expect((await repo.slides.list(presentationId)).map((slide) => slide.title)).toEqual(['a', 'c'])
  expect(unused).toEqual([])
})

test('a store from a newer version is refused, not altered', async () => {
  const sql = nodeConnection()
  await sql.exec('PRAGMA user_version = 999')
  const repo = createMemoryRepository({ connect: async () => sql })
  await expect(repo.presentations.list()).rejects.toThrow(/newer version/)
  expect(await sql.all('SELECT name FROM sqlite_schema')).toEqual([])
})
