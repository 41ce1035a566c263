// Hands the browser's events about frames to the views that own them, and ignores all others.
import { withoutCookies } from '@/lib/web/headers'
import { LIFELINE, PENDING, VIEW_ORIGIN } from '@/lib/web/wire'
import { readQuestion, type Question } from '@/lib/web/signals'

export interface FrameId {
  tabId: number
  frameId: number
}

export type Commit = chrome.webNavigation.WebNavigationTransitionCallbackDetails
export type Response = chrome.webRequest.OnHeadersReceivedDetails

export interface FrameOwner {
  /** The browser has named the frame, so its events can be told from any other's. */
  identified(frame: FrameId): void
  /** The top frame is about to make a request. False refuses it. */
  starting(): boolean
  keepsCookies(): boolean
  responded(response: Response): chrome.webRequest.BlockingResponse
  committed(commit: Commit): void
  failed(url: string, error: string): void
  /** A document has gone, by navigation or by a crash. */
  ended(documentId: string): void
  /** `origin` is the asking document's, as the browser knows it. It may be a nested one. */
  answer(question: Question, origin: string): Promise<unknown>
}

const REPLY_LIFETIME_MS = 30_000
/** The sandbox drops a download and keeps the page, where cancelling would show an error page. */
const STAY = { redirectUrl: 'data:application/octet-stream,' }

const unnamed = new Map<string, FrameOwner>()
const owners = new Map<string, FrameOwner>()
/** The frames inside views' pages. */
const nested = new Map<string, FrameOwner>()
const replies = new Map<string, string>()

const keyOf = ({ tabId, frameId }: FrameId) => `${tabId}/${frameId}`
const ownerOf = (frame: FrameId) => owners.get(keyOf(frame))

const enclosingOwner = (frame: FrameId) => ownerOf(frame) ?? nested.get(keyOf(frame))

async function reply(request: chrome.webRequest.OnBeforeRequestDetails): Promise<unknown> {
  const question = readQuestion(new TextDecoder().decode(request.requestBody?.raw?.[0]?.bytes))
  const owner = enclosingOwner(request)
  return question && owner?.answer(question, request.initiator ?? '')
}

/** A request listener cannot wait, so the document asks again until its reply is ready. */
function poll(request: chrome.webRequest.OnBeforeRequestDetails): string {
  const key = keyOf(request) + request.url
  const known = replies.get(key)
  if (known === undefined) {
    replies.set(key, PENDING)
    void reply(request)
      .catch(() => null)
      .then((value) => {
        replies.set(key, JSON.stringify(value ?? null))
        setTimeout(() => replies.delete(key), REPLY_LIFETIME_MS)
      })
  }
  return known ?? PENDING
}

function editResponse(response: Response): chrome.webRequest.BlockingResponse | undefined {
  const { tabId, parentFrameId, type, responseHeaders: headers = [] } = response
  const owner = enclosingOwner(response) ?? enclosingOwner({ tabId, frameId: parentFrameId })
  if (!owner) return undefined
  const responseHeaders = owner.keepsCookies() ? headers : withoutCookies(headers)
  const isTop = type === 'sub_frame' && owner === ownerOf(response)
  return isTop ? owner.responded({ ...response, responseHeaders }) : { responseHeaders }
}

function listen(): void {
  const { webRequest, webNavigation, runtime } = chrome
  const frames: chrome.webRequest.RequestFilter = {
    urls: ['http://*/*', 'https://*/*'],
    types: ['sub_frame'],
  }
  const fromSite = ({ url }: { url: string }) => !url.startsWith(VIEW_ORIGIN)

  webRequest.onBeforeRequest.addListener(
    (request) => {
      if (request.type !== 'sub_frame') {
        return { redirectUrl: `data:text/plain;charset=utf-8,${encodeURIComponent(poll(request))}` }
      }
      const owner = unnamed.get(request.url)
      if (!owner) return { cancel: true }
      unnamed.delete(request.url)
      owners.set(keyOf(request), owner)
      owner.identified(request)
      return { redirectUrl: 'about:blank' }
    },
    { urls: [`${VIEW_ORIGIN}/*`] },
    ['blocking', 'requestBody'],
  )
  webRequest.onBeforeRequest.addListener(
    (request) => (fromSite(request) && ownerOf(request)?.starting() === false ? STAY : undefined),
    frames,
    ['blocking'],
  )
  webRequest.onHeadersReceived.addListener(
    editResponse,
    { ...frames, types: ['sub_frame', 'xmlhttprequest'] },
    ['blocking', 'responseHeaders', 'extraHeaders'],
  )
  // The first comes before the browser's error page is drawn; only the second knows every cause.
  const onError = (event: FrameId & { url: string; error: string }) => {
    if (fromSite(event) && event.url !== 'about:blank')
      ownerOf(event)?.failed(event.url, event.error)
  }
  webRequest.onErrorOccurred.addListener(onError, frames)
  webNavigation.onErrorOccurred.addListener(onError)
  webNavigation.onCommitted.addListener((commit) => {
    const outer = enclosingOwner({ tabId: commit.tabId, frameId: commit.parentFrameId })
    if (outer) nested.set(keyOf(commit), outer)
    else ownerOf(commit)?.committed(commit)
  })
  runtime.onConnect.addListener(({ name, sender, onDisconnect }) => {
    const { tab, frameId, documentId } = sender ?? {}
    if (name !== LIFELINE || !tab?.id || !frameId || !documentId) return
    const frame = { tabId: tab.id, frameId }
    onDisconnect.addListener(() => ownerOf(frame)?.ended(documentId))
  })
}

let listening = false

/** Gives the address that a new frame loads first, by which the browser's name for it is found. */
export function claimFrame(owner: FrameOwner): string {
  if (!listening) listen()
  listening = true
  const url = `${VIEW_ORIGIN}/frame?id=${crypto.randomUUID()}`
  unnamed.set(url, owner)
  return url
}

export function releaseFrames(owner: FrameOwner): void {
  for (const map of [unnamed, owners, nested]) {
    for (const [key, other] of map) if (other === owner) map.delete(key)
  }
}
