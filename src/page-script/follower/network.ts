// Keeps the follower from repeating to a server anything that the presenter did.
import { withoutFragment } from '@/lib/web/address'
import { isFile } from '@/page-script/common/media'
import { addPolicy } from '@/page-script/common/policy'
import {
  fetchCall,
  onlyReads,
  reachesServer,
  wrapXhrSend,
  type Call,
} from '@/page-script/common/requests'
import { findAll } from '@/page-script/common/roots'
import { wrap } from '@/page-script/common/wrap'
import type { Answers } from './answers'

/** The browser itself then refuses every kind of request, whoever makes it. */
const SEAL = "default-src 'unsafe-inline' 'unsafe-eval' data: blob:; form-action 'none'"

/** But for the rest of the files that its videos have already. */
function sealPolicy(): string {
  const files = findAll<HTMLVideoElement>('video')
    .filter(isFile)
    .map(({ currentSrc }) => withoutFragment(currentSrc).replace(/[;,]/g, encodeURIComponent))
    // A policy ignores a query and takes a final slash for a whole folder, which would let others by.
    .filter((address) => !/\?|\/$/.test(address))
  return `${SEAL}; media-src data: blob: ${files.join(' ')}`
}

/**
 * Until the returned function seals it, a plain page may read, and a page with `answers` may do
 * whatever it does unprompted to load and play. `refused` hears of what the page must do without.
 */
export function guardNetwork(answers: Answers | null, refused: () => void): () => void {
  let sealed = false
  const mayWrite = (): boolean => answers !== null && !sealed
  const maySend = (call: Call): boolean =>
    !reachesServer(call) || mayWrite() || (!sealed && onlyReads(call))

  wrap(window, 'fetch', async (fetch, _window, args) => {
    const call = fetchCall(args)
    if (maySend(call)) return fetch()
    if (answers) return answers.forFetch(call)
    refused()
    // It never settles: a rejection would have the page draw an error for the audience.
    return new Promise(() => undefined)
  })
  wrapXhrSend((send, xhr, call) => {
    if (maySend(call)) send()
    else if (answers && !call.waits) void answers.forXhr(call, xhr)
    else refused()
  })
  wrap(WebSocket.prototype, 'send', (send) => (mayWrite() ? send() : refused()))
  wrap(window.RTCDataChannel?.prototype, 'send', (send) => (mayWrite() ? send() : refused()))
  // Nothing comes back from a beacon, so the page is none the worse without it.
  wrap(Navigator.prototype, 'sendBeacon', () => true)

  // No guard reaches into a worker, so the page gets one that does nothing.
  window.Worker = new Proxy(Worker, {
    construct(Original, _args, Target) {
      refused()
      return Reflect.construct(Original, ['data:text/javascript,'], Target)
    },
  })
  for (const name of ['SharedWorker', 'WebSocketStream', 'WebTransport', 'fetchLater']) {
    Reflect.deleteProperty(window, name)
  }

  wrap(HTMLFormElement.prototype, 'submit', refused)
  addEventListener('securitypolicyviolation', refusedBySeal, true)
  function refusedBySeal(event: SecurityPolicyViolationEvent): void {
    if (event.originalPolicy.startsWith(SEAL)) refused()
  }

  return () => {
    sealed = true
    if (document.head) addPolicy(sealPolicy())
    else refused()
  }
}
