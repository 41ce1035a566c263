// One PDF worker, seen from the app. One that crashes or hangs is ended and takes no more work.
import type { Size } from '@/types/geometry'
import type { Reply, Request } from './protocol'
import { DocumentError } from './types'

/** Far above the slowest real page. */
const HUNG_MS = 30_000

/** All workers share it, and with it the code that the browser has optimised. */
let compiled: Promise<WebAssembly.Module> | undefined

export class PdfWorker {
  ended = false
  /** Requests for files that it has not answered yet. */
  unanswered = 0
  /** Files that it may have open, which cannot be removed meanwhile. */
  readonly files = new Set<string>()

  private readonly worker = new Worker('/scripts/pdf.js')
  private last: Promise<unknown>

  /** A worker that will wait for its first file should rehearse meanwhile. */
  constructor({ rehearse }: { rehearse: boolean }) {
    compiled ??= WebAssembly.compileStreaming(fetch('/pdfium/pdfium.wasm'))
    this.last = compiled
      .then((pdfium) => this.exchange({ kind: 'start', pdfium, rehearse }))
      .catch(() => this.end())
  }

  /** Requests run in turn. */
  ask(request: Exclude<Request, { kind: 'start' }>): Promise<Size[]> {
    if (request.kind === 'close') this.files.delete(request.file)
    else this.files.add(request.file)
    this.unanswered += 1
    const answer = this.last.then(() => this.exchange(request)).finally(() => this.unanswered--)
    this.last = Promise.allSettled([answer])
    return answer
  }

  end(): void {
    this.ended = true
    this.worker.terminate()
  }

  private async exchange(request: Request): Promise<Size[]> {
    if (this.ended) throw new Error('The PDF engine could not start.')
    let timer: ReturnType<typeof setTimeout> | undefined
    const reply = await new Promise<Reply>((resolve) => {
      timer = setTimeout(() => resolve({ crash: 'It took too long.' }), HUNG_MS)
      this.worker.onmessage = (event: MessageEvent<Reply>) => resolve(event.data)
      this.worker.onerror = (event) => {
        event.preventDefault()
        resolve({ crash: event.message })
      }
      this.worker.postMessage(request)
    })
    clearTimeout(timer)
    if ('pages' in reply) return reply.pages
    if ('fault' in reply) throw new DocumentError(reply.fault)
    this.end()
    throw new DocumentError('unreadable', { cause: reply.crash })
  }
}
