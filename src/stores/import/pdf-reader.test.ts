import { expect, test, vi } from 'vitest'
import { withReader } from './pdf-reader'

const { startTool } = vi.hoisted(() => ({ startTool: vi.fn() }))
vi.mock('@/platform/workshop/start-tool', () => ({ startTool }))
vi.mock('@/stores/pictures', () => ({ pdfPassword: async () => undefined }))

/** Reads pages 1 to 9 with a tool that dies whenever `dies` says so. */
function readNine(dies) {
  startTool.mockReset().mockImplementation(() => {
    let closed = false
    async function readPage(page) {
      closed ||= dies(page)
      if (closed) throw new Error('closed')
      return page
    }
    return { calls: { open: async () => {}, readPage }, close() {}, isClosed: () => closed }
  })
  return withReader('files/a.pdf', undefined, async ({ readPage }) => {
    let read = ''
    for (let page = 1; page <= 9; page++) read += (await readPage(page, 'none')) ?? '-'
    return read
  })
}

test('a reader that the system ends is started again, and misses no page', async () => {
  expect(await readNine((page) => page === 4 && startTool.mock.calls.length === 1)).toBe(
    '123456789',
  )
})

test('a page that always stops the reader spoils no other', async () => {
  expect(await readNine((page) => page === 4)).toBe('123-56789')
})

test('a reader that never works is given up on', async () => {
  expect(await readNine(() => true)).toBe('---------')
  expect(startTool).toHaveBeenCalledTimes(5)
})
