// PDFs on the desktop: PDFium in a few workers, which also encode the pages.
import { startPageStore, storeJpegs } from './page-store'
import { PdfWorker } from './pdf-worker'
import type { Documents } from './types'

const WORKERS = Math.min(navigator.hardwareConcurrency, 4)
/** After a run of more pages than a list shows, the work was an import and is over. */
const LONG_RUN = 64
/** How long warmed workers wait for a file to be picked. */
const WARM_MS = 120_000

/** The open files. */
const passwords = new Map<string, string | undefined>()
let workers: PdfWorker[] = []
/** Pages under way, and how many were asked for since there last was none. */
const run = { open: 0, length: 0 }
let warmTimer: ReturnType<typeof setTimeout> | undefined

const living = (): PdfWorker[] => (workers = workers.filter((worker) => !worker.ended))

function startWorker(rehearse: boolean): PdfWorker {
  const worker = new PdfWorker({ rehearse })
  workers.push(worker)
  return worker
}

function freeWorker(): PdfWorker {
  const [idlest] = living().toSorted((a, b) => a.unanswered - b.unanswered)
  const willDo = idlest && (idlest.unanswered === 0 || workers.length >= WORKERS)
  return willDo ? idlest : startWorker(false)
}

/** WebAssembly memory never shrinks, so only ending a worker gives it back. */
function endIdleWorkers(keptForOpenFiles = WORKERS): void {
  if (warmTimer) return
  const idle = living().filter((worker) => worker.unanswered === 0)
  for (const worker of idle.slice(passwords.size > 0 ? keptForOpenFiles : 0)) worker.end()
}

function stopWarming(): void {
  clearTimeout(warmTimer)
  warmTimer = undefined
  endIdleWorkers()
}

const ask: PdfWorker['ask'] = (request) => {
  const worker = freeWorker()
  return worker.ask(request).catch((error: unknown) => {
    if (!worker.ended) throw error
    // The worker or the page before may be at fault, so the request gets one clean start.
    return startWorker(false).ask(request)
  })
}

export const documents: Documents = {
  concurrency: WORKERS,
  backlog: WORKERS,
  takesEveryCore: navigator.hardwareConcurrency <= WORKERS,

  warm() {
    clearTimeout(warmTimer)
    warmTimer = setTimeout(stopWarming, WARM_MS)
    while (living().length < WORKERS) startWorker(true)
    startPageStore()
  },

  async open(file, password) {
    try {
      const pages = await ask({ kind: 'measure', file, password })
      passwords.set(file, password)
      stopWarming()
      return pages
    } finally {
      endIdleWorkers()
    }
  },

  async renderPage(file, page, width, options) {
    run.length = run.open++ === 0 ? 1 : run.length + 1
    try {
      const password = passwords.get(file)
      await storeJpegs(await ask({ kind: 'render', file, password, page, width, ...options }))
    } finally {
      if (--run.open === 0 && run.length >= LONG_RUN) endIdleWorkers(1)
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
