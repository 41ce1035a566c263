// Gives a live player or WebGL page the leader's responses, so that it need not ask the server again.
import { toDataUrl } from '@/page-script/common/data-urls'
import { ownPlayers } from '@/page-script/common/media'
import {
  fetchCall,
  reachesServer,
  routeOf,
  wrapXhrSend,
  type Call,
} from '@/page-script/common/requests'
import { wrap } from '@/page-script/common/wrap'
import type { Leader } from './types'

const MAX_ANSWER_BYTES = 4_000_000
const MAX_ROUTES = 100
const PLAYABLE = /^(audio|video)\/|mpegurl|dash\+xml|mp2t|mp4|\bump\b/i

function isPlayable(contentType: string): boolean {
  return PLAYABLE.test(contentType) || (/octet-stream/.test(contentType) && ownPlayers().length > 0)
}

function bodyOf({ response, responseType }: XMLHttpRequest): Blob {
  return new Blob([responseType === 'json' ? JSON.stringify(response) : response])
}

export function shareAnswers(leader: Leader): void {
  const playbackRoutes = new Map<string, Call>()
  const sharing = (): boolean => leader.settings.replay === 'answers'
  const permit = ({ method, url }: Call): void =>
    leader.send({ type: 'response', method, url, answer: null })

  async function share(
    call: Call,
    status: number,
    header: (name: string) => string | null,
    read: () => Blob | Promise<Blob>,
  ): Promise<void> {
    const contentType = header('content-type') ?? ''
    if (isPlayable(contentType)) {
      if (playbackRoutes.size < MAX_ROUTES) playbackRoutes.set(routeOf(call), call)
      return sharing() ? permit(call) : undefined
    }
    const tooLong =
      /event-stream/.test(contentType) || Number(header('content-length')) > MAX_ANSWER_BYTES
    if (!sharing() || tooLong) return
    const body = await read()
    if (body.size > MAX_ANSWER_BYTES) return
    const answer = { status, contentType, dataUrl: await toDataUrl(body) }
    leader.send({ type: 'response', method: call.method, url: call.url, answer })
  }

  wrap(window, 'fetch', async (fetch, _window, args) => {
    const call = fetchCall(args)
    const response = await fetch()
    const header = (name: string): string | null => response.headers.get(name)
    // A body that breaks off is the page's to handle; the follower just gets no answer.
    if (reachesServer(call)) {
      share(call, response.status, header, () => response.clone().blob()).catch(() => null)
    }
    return response
  })
  wrapXhrSend((send, xhr, call) => {
    const header = (name: string): string | null => xhr.getResponseHeader(name)
    const loaded = (): void => void share(call, xhr.status, header, () => bodyOf(xhr))
    xhr.addEventListener('load', loaded, { once: true })
    send()
  })
  leader.on('replay', () => sharing() && playbackRoutes.forEach(permit))
}
