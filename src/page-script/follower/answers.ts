// Answers a sealed follower's requests with what the leader got for the same ones.
import type { Sent } from '@/lib/mirror/wire'
import { bytesOf } from '@/page-script/common/data-urls'
import { routeOf, type Call } from '@/page-script/common/requests'

type Answer = Sent<'response'>['answer']

/** Of answers not yet asked for, and of requests not yet answered. */
const MAX_KEPT = 100
const NO_BODY = [204, 205, 304]

export interface Answers {
  take(response: Sent<'response'>): void
  forFetch(call: Call, fetch: () => Promise<Response>): Promise<Response>
  forXhr(call: Call, xhr: XMLHttpRequest, send: () => void): Promise<void>
}

function blobOf({ dataUrl, contentType }: NonNullable<Answer>): Blob {
  return new Blob([bytesOf(dataUrl)], { type: contentType })
}

const isSame = (a: Call, b: Call): boolean => a.method === b.method && a.url === b.url

export function awaitAnswers(): Answers {
  const playbackRoutes = new Set<string>()
  let unasked: Sent<'response'>[] = []
  let waiting: (Call & { resolve(answer: Answer): void })[] = []

  function match(): void {
    waiting = waiting.slice(-MAX_KEPT).filter((call) => {
      const response = unasked.find((other) => isSame(call, other))
      if (!response && !playbackRoutes.has(routeOf(call))) return true
      unasked = unasked.filter((other) => other !== response)
      call.resolve(response?.answer ?? null)
      return false
    })
  }

  /** Null means that it is sound or pictures to play, which this view fetches for itself. */
  function answerTo(call: Call): Promise<Answer> {
    return new Promise((resolve) => {
      waiting.push({ ...call, resolve })
      match()
    })
  }

  return {
    take(response) {
      if (response.answer) unasked = [...unasked, response].slice(-MAX_KEPT)
      else playbackRoutes.add(routeOf(response))
      match()
    },
    async forFetch(call, fetch) {
      const answer = await answerTo(call)
      if (!answer) return fetch()
      const body = NO_BODY.includes(answer.status) ? null : blobOf(answer)
      // An opaque response has status 0, which cannot be constructed.
      return new Response(body, { status: answer.status || 200 })
    },
    async forXhr(call, xhr, send) {
      const answer = await answerTo(call)
      if (!answer) return send()
      const url = URL.createObjectURL(blobOf(answer))
      xhr.open('GET', url)
      Object.defineProperty(xhr, 'status', { value: answer.status, configurable: true })
      xhr.addEventListener('loadend', () => URL.revokeObjectURL(url))
      xhr.send()
    },
  }
}
