// Keeps the follower from repeating to a server anything that the presenter did.
import { addPolicy } from '@/page-script/common/policy'
import { fetchCall, reachesServer, wrapXhrSend, type Call } from '@/page-script/common/requests'
import { wrap } from '@/page-script/common/wrap'
import type { Answers } from './answers'

/** The browser itself then refuses every kind of request, whoever makes it. */
const PLAIN_SEAL = "default-src 'unsafe-inline' 'unsafe-eval' data: blob:; form-action 'none'"
/** A player still needs its media and pictures. Its `fetch` and XHR wait for the leader's answers. */
const MEDIA_SEAL = "form-action 'none'"

/**
 * Until the returned function seals it, a plain page may read, and a page with `answers` may do
 * whatever it does unprompted to load and play. `refused` hears of everything that is stopped.
 */
export function guardNetwork(answers: Answers | null, refused: () => void): () => void {
  let sealed = false
  const mayWrite = (): boolean => answers !== null && !sealed
  const maySend = (call: Call): boolean =>
    !reachesServer(call) || mayWrite() || (!sealed && /^(GET|HEAD)$/.test(call.method))

  wrap(window, 'fetch', async (fetch, _window, args) => {
    const call = fetchCall(args)
    if (maySend(call)) return fetch()
    refused()
    // It never settles: a rejection would have the page draw an error for the audience.
    return answers ? answers.forFetch(call, fetch) : new Promise(() => undefined)
  })
  wrapXhrSend((send, xhr, call) => {
    if (maySend(call)) return send()
    refused()
    if (!call.waits) void answers?.forXhr(call, xhr, send)
  })
  wrap(WebSocket.prototype, 'send', (send) => (mayWrite() ? send() : refused()))
  wrap(window.RTCDataChannel?.prototype, 'send', (send) => (mayWrite() ? send() : refused()))
  // Nothing comes back from a beacon, so the page is none the worse without it.
  wrap(Navigator.prototype, 'sendBeacon', () => true)

  // No guard reaches into a worker, so a plain page gets one that does nothing.
  window.Worker = new Proxy(Worker, {
    construct(Original, args, Target) {
      if (!answers) refused()
      return Reflect.construct(Original, answers ? args : ['data:text/javascript,'], Target)
    },
  })
  for (const name of ['SharedWorker', 'WebTransport', 'fetchLater']) {
    Reflect.deleteProperty(window, name)
  }

  wrap(HTMLFormElement.prototype, 'submit', refused)
  addEventListener('securitypolicyviolation', refusedBySeal, true)
  function refusedBySeal(event: SecurityPolicyViolationEvent): void {
    if (sealed && event.disposition === 'enforce') refused()
  }

  return () => {
    if (sealed) return
    sealed = true
    addPolicy(answers ? MEDIA_SEAL : PLAIN_SEAL)
  }
}
