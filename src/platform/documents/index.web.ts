// PDFs on the desktop: PDFium in a few workers, which also encode and store the pages.
import { PdfWorker } from './pdf-worker'
import type { Documents } from './types'

/** More than the cores, since a worker spends about a third of its time waiting for storage. */
const WORKERS = Math.ceil(Math.min(navigator.hardwareConcurrency, 4) * 1.5)
/** How long warmed workers wait for a file to be picked. */
const WARM_MS = 120_000

/** The open files. */
const passwords = new Map<string, string | undefined>()
let workers: PdfWorker[] = []
let warmTimer: ReturnType<typeof setTimeout> | undefined

const living = (): PdfWorker[] => (workers = workers.filter((worker) => !worker.ended))

function startWorker(rehearse: boolean): PdfWorker {
  const worker = new PdfWorker({ rehearse })
  workers.push(worker)
  return worker
}

/** Nothing waits behind another page, which may hang; the callers keep to `concurrency`. */
const freeWorker = (): PdfWorker =>
  living().find((worker) => worker.unanswered === 0) ?? startWorker(false)

/** WebAssembly memory never shrinks, so only ending a worker gives it back. */
function endIdleWorkers(): void {
  if (passwords.size > 0 || warmTimer) return
  for (const worker of living()) if (worker.unanswered === 0) worker.end()
}

function stopWarming(): void {
  clearTimeout(warmTimer)
  warmTimer = undefined
  endIdleWorkers()
}

export const documents: Documents = {
  concurrency: WORKERS,

  warm() {
    clearTimeout(warmTimer)
    warmTimer = setTimeout(stopWarming, WARM_MS)
    while (living().length < WORKERS) startWorker(true)
  },

  async open(file, password) {
    try {
      const pages = await freeWorker().ask({ kind: 'measure', file, password })
      passwords.set(file, password)
      stopWarming()
      return pages
    } finally {
      endIdleWorkers()
    }
  },

  async renderPage(file, page, width, options) {
    const password = passwords.get(file)
    const request = { kind: 'render', file, password, page, width, ...options } as const
    const worker = freeWorker()
    try {
      await worker.ask(request)
    } catch (error) {
      if (!worker.ended) throw error
      // The worker may be at fault rather than the page, which gets one clean start.
      await startWorker(false).ask(request)
    }
  },

  async close(file) {
    passwords.delete(file)
    const holders = living().filter((worker) => worker.files.has(file))
    await Promise.allSettled(holders.map((worker) => worker.ask({ kind: 'close', file })))
    endIdleWorkers()
  },

  printDeck: null,
}
