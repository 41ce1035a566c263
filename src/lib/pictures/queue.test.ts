import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { createRenderQueue, Withdrawn } from './queue'

const settle = () => new Promise((resolve) => setImmediate(resolve))

/** A queue whose jobs end only when the test says so. */
function bench(slots, backlog) {
  const queue = createRenderQueue(slots, backlog)
  const started = []
  const running = new Map()
  return {
    queue,
    started,
    running,
    ask(pageNumber, urgency, { file = 'a', signal } = {}) {
      const key = `${file}${pageNumber}`
      const work = () =>
        new Promise((resolve, reject) => {
          started.push(key)
          running.set(key, (error) => (error ? reject(error) : resolve()))
        })
      return queue.run({ key, file, pageNumber, work }, urgency, signal).then(
        () => 'done',
        (error) => (error instanceof Withdrawn ? 'withdrawn' : error.message),
      )
    },
    async finish(key = [...running.keys()][0], error) {
      running.get(key)(error)
      running.delete(key)
      await settle()
    },
    async finishAll() {
      await settle()
      while (running.size > 0) await this.finish()
    },
  }
}

test('the page on stage goes first, then the next, then lists, then the rest in order', async () => {
  const jobs = bench(1)
  for (const page of [1, 2, 3, 4, 5, 6]) jobs.ask(page, 'background')
  jobs.ask(4, 'listed')
  jobs.ask(6, 'next')
  jobs.ask(5, 'shown')
  await jobs.finishAll()
  expect(jobs.started).toEqual(['a1', 'a5', 'a6', 'a4', 'a2', 'a3'])
})

test('in a show, background work takes one slot and runs on from the page on stage', async () => {
  const jobs = bench(4)
  const endShow = jobs.queue.makeRoomForShow()
  jobs.queue.drawOnFrom({ file: 'a', pageNumber: 6 })
  for (const page of [1, 2, 3, 4, 5, 6, 7, 8]) jobs.ask(page, 'background')
  await jobs.finish()
  await jobs.finish()
  expect(jobs.started).toEqual(['a1', 'a6', 'a7'])
  jobs.ask(3, 'shown')
  expect([...jobs.running.keys()]).toEqual(['a7', 'a3'])
  endShow()
  await settle()
  expect(jobs.running.size).toBe(4)
})

test('the engine has a backlog at hand until the last pages, which wait for a free slot', async () => {
  const jobs = bench(2, 2)
  for (let page = 1; page <= 10; page++) jobs.ask(page, 'background')
  const counts = []
  for (; jobs.running.size > 0; await jobs.finish()) counts.push(jobs.running.size)
  expect(counts).toEqual([4, 4, 4, 3, 2, 2, 2, 2, 2, 1])
})

test('a withdrawn wish gives up its place, and a job that nobody wants never starts', async () => {
  const jobs = bench(1)
  const wish = new AbortController()
  for (const page of [1, 2, 3]) jobs.ask(page, 'background')
  const outcomes = [3, 9].map((page) => jobs.ask(page, 'shown', wish))
  wish.abort()
  await jobs.finishAll()
  expect(await Promise.all(outcomes)).toEqual(['withdrawn', 'withdrawn'])
  expect(jobs.started).toEqual(['a1', 'a2', 'a3'])
})

test('a failure reaches all who wanted that page, and no other page', async () => {
  const jobs = bench(1)
  const outcomes = [jobs.ask(1, 'listed'), jobs.ask(1, 'shown'), jobs.ask(2, 'listed')]
  await jobs.finish('a1', new Error('bad page'))
  await jobs.finishAll()
  expect(await Promise.all(outcomes)).toEqual(['bad page', 'bad page', 'done'])
})

test('draining a file waits for its running job and starts no other of its pages', async () => {
  const jobs = bench(1)
  const outcomes = [jobs.ask(1, 'listed'), jobs.ask(2, 'shown'), jobs.ask(1, 'next', { file: 'b' })]
  let drained = false
  jobs.queue.drain('a').then(() => (drained = true))
  await settle()
  expect(drained).toBe(false)
  await jobs.finishAll()
  expect(drained).toBe(true)
  expect(await Promise.all(outcomes)).toEqual(['withdrawn', 'withdrawn', 'done'])
  expect(jobs.started).toEqual(['a1', 'b1'])
})

test('whatever is asked, the slots are kept to and every wish is answered', () => {
  const step = fc.record({
    page: fc.integer({ min: 1, max: 8 }),
    urgency: fc.constantFrom('shown', 'next', 'listed', 'background'),
    after: fc.constantFrom('wait', 'withdraw', 'finish', 'show'),
  })
  return fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 4 }), fc.array(step), async (slots, steps) => {
      const jobs = bench(slots)
      const outcomes = []
      for (const { page, urgency, after } of steps) {
        const wish = new AbortController()
        outcomes.push(jobs.ask(page, urgency, wish))
        if (after === 'withdraw') wish.abort()
        if (after === 'show') jobs.queue.makeRoomForShow()
        if (after === 'finish' && jobs.running.size > 0) await jobs.finish()
        expect(jobs.running.size).toBeLessThanOrEqual(slots)
      }
      await jobs.finishAll()
      const wanted = steps.map(({ after }) => (after === 'withdraw' ? 'withdrawn' : 'done'))
      expect(await Promise.all(outcomes)).toEqual(wanted)
    }),
  )
})
