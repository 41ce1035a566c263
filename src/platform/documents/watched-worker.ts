// A worker that answers in order. One that crashes or hangs is ended and takes no more work.
import type { Reply } from './protocol'
import { DocumentError } from './types'

/** Far above the slowest real page. */
const HUNG_MS = 30_000

export class WatchedWorker<Message> {
  /** Why it takes no more work. */
  private crash: string | undefined
  private readonly worker: Worker
  /** Who waits for each message that was sent, oldest first. */
  private readonly waiting: ((reply: Reply) => void)[] = []
  private watchdog: ReturnType<typeof setTimeout> | undefined

  constructor(script: string) {
    this.worker = new Worker(script)
    this.worker.onmessage = ({ data }: MessageEvent<Reply>) => {
      if ('crash' in data) return this.end(data.crash)
      this.waiting.shift()?.(data)
      this.watch()
    }
    this.worker.onerror = (event) => {
      event.preventDefault()
      this.end(event.message)
    }
  }

  get ended(): boolean {
    return this.crash !== undefined
  }

  async exchange(message: Message): Promise<unknown> {
    const reply = await new Promise<Reply>((hear) => {
      if (this.crash !== undefined) return hear({ crash: this.crash })
      this.worker.postMessage(message)
      if (this.waiting.push(hear) === 1) this.watch()
    })
    if ('value' in reply) return reply.value
    if ('fault' in reply) throw new DocumentError(reply.fault)
    throw new DocumentError('unreadable', { cause: reply.crash })
  }

  /** Whatever it has not answered fails. */
  end(crash = 'It was ended.'): void {
    this.crash = crash
    this.worker.terminate()
    for (const hear of this.waiting.splice(0)) hear({ crash })
    this.watch()
  }

  /** Times the message that the worker is on now. */
  private watch(): void {
    clearTimeout(this.watchdog)
    if (this.waiting.length === 0) return
    this.watchdog = setTimeout(() => this.end('It took too long.'), HUNG_MS)
  }
}
