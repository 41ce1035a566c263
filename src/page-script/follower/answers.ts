// Answers a sealed follower's requests with what the leader got for the same ones.
import type { Sent } from '@/lib/mirror/wire'
import { bytesOf } from '@/page-script/common/data-urls'
import { onlyReads, type Call } from '@/page-script/common/requests'
import { clearTimeout, setTimeout } from '@/page-script/common/time'

type Answer = Sent<'response'>

/** Of answers not yet asked for, and of requests not yet answered. */
const MAX_KEPT = 100
const NO_BODY = [204, 205, 304]
const PATIENCE_MS = 2000

export interface Answers {
  take(answer: Answer): void
  forFetch(call: Call): Promise<Response>
  forXhr(call: Call, xhr: XMLHttpRequest): Promise<void>
}

const blobOf = ({ dataUrl, contentType: type }: Answer): Blob =>
  new Blob([bytesOf(dataUrl)], { type })

/** `missed` hears of a read that gets no answer, since a scene would be drawn without it. */
export function awaitAnswers(missed: () => void): Answers {
  let unasked: Answer[] = []
  let waiting: (Call & { resolve(answer: Answer): void })[] = []

  function match(): void {
    waiting = waiting.slice(-MAX_KEPT).filter(({ method, url, resolve }) => {
      const answer = unasked.find((other) => other.method === method && other.url === url)
      unasked = unasked.filter((other) => other !== answer)
      if (answer) resolve(answer)
      return !answer
    })
  }

  async function answerTo(call: Call): Promise<Answer> {
    const timer = onlyReads(call) ? setTimeout(missed, PATIENCE_MS) : undefined
    const answer = await new Promise<Answer>((resolve) => {
      waiting.push({ ...call, resolve })
      match()
    })
    clearTimeout(timer)
    return answer
  }

  return {
    take(answer) {
      unasked = [...unasked, answer].slice(-MAX_KEPT)
      match()
    },
    async forFetch(call) {
      const answer = await answerTo(call)
      const body = NO_BODY.includes(answer.status) ? null : blobOf(answer)
      // An opaque response has status 0, which cannot be constructed.
      return new Response(body, { status: answer.status || 200 })
    },
    async forXhr(call, xhr) {
      const answer = await answerTo(call)
      const url = URL.createObjectURL(blobOf(answer))
      xhr.open('GET', url)
      Object.defineProperty(xhr, 'status', { value: answer.status, configurable: true })
      xhr.addEventListener('loadend', () => URL.revokeObjectURL(url))
      xhr.send()
    },
  }
}
