// One PDF worker, seen from the app. One that crashes or hangs is ended and takes no more work.
import type { Size } from '@/types/geometry'
import type { Reply, Request } from './protocol'
import { DocumentError } from './types'

/** Far above the slowest real page. */
const HUNG_MS = 30_000

let compiled: Promise<WebAssembly.Module> | undefined

export class PdfWorker {
  ended = false
  /** The file that it may have open, which cannot be removed meanwhile. */
  file: string | null = null

  private readonly worker = new Worker('/scripts/pdf.js')
  private last: Promise<unknown>

  constructor() {
    compiled ??= WebAssembly.compileStreaming(fetch('/pdfium/pdfium.wasm'))
    this.last = compiled.then((wasm) => this.exchange({ kind: 'start', wasm }))
    this.last.catch(() => this.end())
  }

  /** Requests run in turn. */
  ask(request: Request): Promise<Size[]> {
    this.file = 'file' in request ? request.file : null
    const answer = Promise.allSettled([this.last]).then(() => this.exchange(request))
    this.last = answer
    return answer
  }

  end(): void {
    this.ended = true
    this.worker.terminate()
  }

  private async exchange(request: Request): Promise<Size[]> {
    const reply = await new Promise<Reply>((resolve) => {
      if (this.ended) return resolve({ crash: 'it could not start' })
      const timer = setTimeout(() => resolve({ crash: 'it took too long' }), HUNG_MS)
      const settle = (outcome: Reply): void => {
        clearTimeout(timer)
        resolve(outcome)
      }
      this.worker.onmessage = (event: MessageEvent<Reply>) => settle(event.data)
      this.worker.onerror = (event) => {
        event.preventDefault()
        settle({ crash: event.message })
      }
      this.worker.postMessage(request)
    })
    if ('pages' in reply) return reply.pages
    if ('fault' in reply) throw new DocumentError(reply.fault)
    this.end()
    throw new DocumentError('unreadable', { cause: reply.crash })
  }
}
