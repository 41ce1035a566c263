// One view's open dialog, and the rule that stops a page from asking for ever.
import type { PageDialog } from '@/platform/web-view/types'

/** No presenter asks for a dialog again this soon after cancelling one. */
const PESTERING_MS = 500

export class DialogSlot {
  private open: PageDialog | null = null
  private cancelledAt = -Infinity

  constructor(private readonly show: (dialog: PageDialog | null) => void) {}

  ask(question: Omit<PageDialog, 'answer'>): Promise<string | null> {
    if (this.open) return Promise.resolve(null)
    if (performance.now() - this.cancelledAt < PESTERING_MS) {
      this.cancelledAt = performance.now()
      return Promise.resolve(null)
    }
    return new Promise((resolve) => {
      const dialog: PageDialog = {
        ...question,
        answer: (reply) => {
          if (this.open !== dialog) return
          this.open = null
          if (reply === null) this.cancelledAt = performance.now()
          this.show(null)
          resolve(reply)
        },
      }
      this.open = dialog
      this.show(dialog)
    })
  }

  cancel(): void {
    this.open?.answer(null)
  }
}
