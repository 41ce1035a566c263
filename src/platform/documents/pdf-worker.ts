// One PDF worker, seen from the app. One that crashes or hangs is ended and takes no more work.
import type { Answers, Reply, Request } from './protocol'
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
  private readonly started: Promise<unknown>
  /** Who waits for each request that was sent, oldest first. */
  private readonly waiting: ((reply: Reply) => void)[] = []
  private watchdog: ReturnType<typeof setTimeout> | undefined

  /** A worker that will wait for its first file should rehearse meanwhile. */
  constructor({ rehearse }: { rehearse: boolean }) {
    this.worker.onmessage = ({ data }: MessageEvent<Reply>) => {
      if ('crash' in data) return this.end(data.crash)
      this.waiting.shift()?.(data)
      this.watch()
    }
    this.worker.onerror = (event) => {
      event.preventDefault()
      this.end(event.message)
    }
    compiled ??= WebAssembly.compileStreaming(fetch('/pdfium/pdfium.wasm'))
    this.started = compiled
      .then((pdfium) => this.exchange({ kind: 'start', pdfium, rehearse }))
      .catch(() => this.end())
  }

  async ask<Kind extends Exclude<keyof Answers, 'start'>>(
    request: Request & { kind: Kind; file: string },
  ): Promise<Answers[Kind]> {
    if (request.kind === 'close') this.files.delete(request.file)
    else this.files.add(request.file)
    this.unanswered += 1
    try {
      await this.started
      return (await this.exchange(request)) as Answers[Kind]
    } finally {
      this.unanswered -= 1
    }
  }

  /** Whatever it has not answered fails. */
  end(crash = 'It was ended.'): void {
    this.ended = true
    this.worker.terminate()
    for (const hear of this.waiting.splice(0)) hear({ crash })
    this.watch()
  }

  /** Times the request that the worker is on now. */
  private watch(): void {
    clearTimeout(this.watchdog)
    if (this.waiting.length === 0) return
    this.watchdog = setTimeout(() => this.end('It took too long.'), HUNG_MS)
  }

  private async exchange(request: Request): Promise<unknown> {
    if (this.ended) throw new Error('The PDF engine could not start.')
    const reply = await new Promise<Reply>((hear) => {
      if (this.waiting.push(hear) === 1) this.watch()
      this.worker.postMessage(request)
    })
    if ('value' in reply) return reply.value
    if ('fault' in reply) throw new DocumentError(reply.fault)
    throw new DocumentError('unreadable', { cause: reply.crash })
  }
}
