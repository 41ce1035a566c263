// One PDF worker, seen from the app.
import type { Answers, Request } from './protocol'
import { WatchedWorker } from './watched-worker'

/** All workers share it, and with it the code that the browser has optimised. */
let compiled: Promise<WebAssembly.Module> | undefined

export class PdfWorker extends WatchedWorker<Request> {
  /** Requests for files that it has not answered yet. */
  unanswered = 0
  /** Files that it may have open, which cannot be removed meanwhile. */
  readonly files = new Set<string>()

  private readonly started: Promise<unknown>

  /** A worker that will wait for its first file should rehearse meanwhile. */
  constructor({ rehearse }: { rehearse: boolean }) {
    super('/scripts/pdf.js')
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
      if (this.ended) throw new Error('The PDF engine could not start.')
      return (await this.exchange(request)) as Answers[Kind]
    } finally {
      this.unanswered -= 1
    }
  }
}
