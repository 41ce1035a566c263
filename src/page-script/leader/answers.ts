// Gives a live player or WebGL page the leader's responses, so that it need not ask the server again.
import { toDataUrl } from '@/page-script/common/data-urls'
import { fetchCall, reachesServer, wrapXhrSend, type Call } from '@/page-script/common/requests'
import { wrap } from '@/page-script/common/wrap'
import type { Leader } from './types'

const MAX_ANSWER_BYTES = 4_000_000

function bodyOf({ response, responseType }: XMLHttpRequest): Blob {
  return new Blob([responseType === 'json' ? JSON.stringify(response) : response])
}

/** Stops once it has too much, since some responses never end. */
async function startOf({ body }: Response): Promise<Blob> {
  const reader = body?.getReader()
  const chunks: BlobPart[] = []
  for (let size = 0; size <= MAX_ANSWER_BYTES;) {
    const chunk = (await reader?.read())?.value
    if (!chunk) break
    chunks.push(chunk)
    size += chunk.length
  }
  void Promise.allSettled([reader?.cancel()])
  return new Blob(chunks)
}

export function shareAnswers(leader: Leader): void {
  const sharing = (): boolean => leader.settings.replay === 'answers'

  async function share(call: Call, status: number, type: string | null, body: Blob): Promise<void> {
    if (body.size > MAX_ANSWER_BYTES) return
    const dataUrl = await toDataUrl(body)
    leader.send({ type: 'response', ...call, status, contentType: type ?? '', dataUrl })
  }

  wrap(window, 'fetch', async (fetch, _window, args) => {
    const call = fetchCall(args)
    const response = await fetch()
    if (sharing() && reachesServer(call)) {
      startOf(response.clone())
        .then((body) => share(call, response.status, response.headers.get('content-type'), body))
        // A body that breaks off is the page's to handle; the follower just gets no answer.
        .catch(() => null)
    }
    return response
  })
  wrapXhrSend((send, xhr, call) => {
    function loaded(): void {
      if (sharing())
        void share(call, xhr.status, xhr.getResponseHeader('content-type'), bodyOf(xhr))
    }
    xhr.addEventListener('load', loaded, { once: true })
    send()
  })
}
