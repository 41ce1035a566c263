// PDFs on the desktop: PDFium in a few workers, which also encode and store the pages.
import type { Size } from '@/types/geometry'
import { PdfWorker } from './pdf-worker'
import type { Request } from './protocol'
import type { Documents } from './types'

const WORKERS = Math.min(navigator.hardwareConcurrency, 4)
/** How long warmed workers wait for a file to be picked. */
const WARM_MS = 120_000

const passwords = new Map<string, string | undefined>()
/** Each worker, with the number of its unanswered requests. */
const workers = new Map<PdfWorker, number>()
let warmTimer: ReturnType<typeof setTimeout> | undefined

function startWorker(): PdfWorker {
  const worker = new PdfWorker()
  workers.set(worker, 0)
  return worker
}

function leastBusy(): PdfWorker {
  for (const worker of workers.keys()) if (worker.ended) workers.delete(worker)
  const [first] = [...workers].sort(([, a], [, b]) => a - b)
  return first && (first[1] === 0 || workers.size >= WORKERS) ? first[0] : startWorker()
}

async function ask(worker: PdfWorker, request: Request): Promise<Size[]> {
  workers.set(worker, workers.get(worker)! + 1)
  try {
    return await worker.ask(request)
  } finally {
    if (workers.has(worker)) workers.set(worker, workers.get(worker)! - 1)
  }
}

/** WebAssembly memory never shrinks, so only ending a worker gives it back. */
function endIdleWorkers(): void {
  if (passwords.size > 0 || warmTimer) return
  for (const [worker, requests] of workers) if (requests === 0) worker.end()
}

export const documents: Documents = {
  concurrency: WORKERS,

  warm() {
    leastBusy()
    while (workers.size < WORKERS) startWorker()
    clearTimeout(warmTimer)
    warmTimer = setTimeout(() => {
      warmTimer = undefined
      endIdleWorkers()
    }, WARM_MS)
  },

  async open(file, password) {
    const pages = await ask(leastBusy(), { kind: 'measure', file, password })
    passwords.set(file, password)
    clearTimeout(warmTimer)
    warmTimer = undefined
    return pages
  },

  async renderPage(file, page, width, options) {
    const password = passwords.get(file)
    await ask(leastBusy(), { kind: 'render', file, password, page, width, ...options })
  },

  async close(file) {
    passwords.delete(file)
    const holders = [...workers.keys()].filter((worker) => worker.file === file)
    await Promise.allSettled(holders.map((worker) => ask(worker, { kind: 'close' })))
    endIdleWorkers()
  },

  printDeck: null,
}
