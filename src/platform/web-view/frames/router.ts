// Hands the browser's events about frames to the views that own them, and ignores all others.
import { isWebAddress } from '@/lib/web/address'
import { withoutCookies } from '@/lib/web/headers'
import { readQuestion } from '@/lib/web/signals'
import { LIFELINE, PENDING, VIEW_ORIGIN } from '@/lib/web/wire'
import { enclosingOwner, identifyFrame, keyOf, noteNesting, ownerOf } from './owners'
import type { FrameId, Request, Response } from './owners'

type Verdict = chrome.webRequest.BlockingResponse | undefined

const SITES = ['http://*/*', 'https://*/*']
const REPLY_LIFETIME_MS = 30_000
/** The sandbox drops a download and keeps the page, where cancelling would show an error page. */
const STAY = { redirectUrl: 'data:application/octet-stream,' }

const replies = new Map<string, string>()
const followerTabs = new Set<number>()
const isSite = (url: string) => isWebAddress(url) && !url.startsWith(`${VIEW_ORIGIN}/`)

async function reply(request: Request): Promise<unknown> {
  const question = readQuestion(new TextDecoder().decode(request.requestBody?.raw?.[0]?.bytes))
  if (question?.type === 'greet') ownerOf(request)?.greeted()
  return question && enclosingOwner(request)?.asked(question, request.initiator ?? '')
}

/** A request listener cannot wait, so the document asks again until its reply is ready. */
function poll(request: Request): string {
  const key = keyOf(request) + request.url
  if (!replies.has(key)) {
    replies.set(key, PENDING)
    void reply(request)
      .catch(() => null)
      .then((value) => {
        replies.set(key, JSON.stringify(value ?? null))
        setTimeout(() => replies.delete(key), REPLY_LIFETIME_MS)
      })
  }
  return replies.get(key)!
}

function serveView(request: Request): Verdict {
  if (request.type !== 'sub_frame') {
    return { redirectUrl: `data:text/plain;charset=utf-8,${encodeURIComponent(poll(request))}` }
  }
  identifyFrame(request, request.url)
  return STAY
}

function judgeRequest(request: Request): Verdict {
  noteNesting(request)
  return isSite(request.url) && ownerOf(request)?.starting(request) === false ? STAY : undefined
}

function editRequest(request: chrome.webRequest.OnBeforeSendHeadersDetails): Verdict {
  const owner = ownerOf(request)
  return owner && { requestHeaders: owner.sending(request.requestHeaders ?? []) }
}

/** Only a view's top frame may have its headers lifted, so a page can frame no more than usual. */
function editResponse(response: Response): Verdict {
  const { type, responseHeaders: headers = [] } = response
  const owner = enclosingOwner(response)
  if (!owner) return undefined
  const responseHeaders = owner.keepsCookies ? headers : withoutCookies(headers)
  if (type === 'sub_frame' && ownerOf(response)) {
    return owner.responded({ ...response, responseHeaders })
  }
  return owner.keepsCookies ? undefined : { responseHeaders }
}

function onError(event: FrameId & { url: string; error: string }): void {
  if (isSite(event.url)) ownerOf(event)?.failed(event.url, event.error)
}

function onConnect({ name, sender, onDisconnect }: chrome.runtime.Port): void {
  const { tab, frameId, documentId } = sender ?? {}
  if (name !== LIFELINE || !tab?.id || !frameId || !documentId) return
  const frame = { tabId: tab.id, frameId }
  onDisconnect.addListener(() => ownerOf(frame)?.ended(documentId))
}

/** Each response then waits for the app, so the files of the presenter's own window are spared. */
export function dropFileCookies(tabId: number): void {
  if (followerTabs.has(tabId)) return
  followerTabs.add(tabId)
  chrome.webRequest.onHeadersReceived.addListener(
    (response) => editResponse(response),
    {
      urls: ['<all_urls>'],
      tabId,
      types: ['image', 'script', 'stylesheet', 'font', 'media', 'websocket', 'object', 'other'],
    },
    ['blocking', 'responseHeaders', 'extraHeaders'],
  )
}

export function listenToFrames(): void {
  const { webRequest, webNavigation, runtime } = chrome
  if (runtime.onConnect.hasListener(onConnect)) return
  const frames: chrome.webRequest.RequestFilter = { urls: SITES, types: ['sub_frame'] }

  runtime.onConnect.addListener(onConnect)
  webRequest.onBeforeRequest.addListener(serveView, { urls: [`${VIEW_ORIGIN}/*`] }, [
    'blocking',
    'requestBody',
  ])
  webRequest.onBeforeRequest.addListener(judgeRequest, frames, ['blocking'])
  webRequest.onBeforeSendHeaders.addListener(editRequest, frames, [
    'blocking',
    'requestHeaders',
    'extraHeaders',
  ])
  webRequest.onHeadersReceived.addListener(
    editResponse,
    { urls: SITES, types: ['sub_frame', 'xmlhttprequest'] },
    ['blocking', 'responseHeaders', 'extraHeaders'],
  )
  // The browser's password dialog must not open over the output, or for a slide that is not showing.
  webRequest.onAuthRequired.addListener(
    (request) => ({ cancel: enclosingOwner(request)?.interactive === false }),
    { urls: SITES },
    ['blocking'],
  )
  // The first comes before the browser's error page is drawn; only the second knows every cause.
  webRequest.onErrorOccurred.addListener(onError, frames)
  webNavigation.onErrorOccurred.addListener(onError)
  webNavigation.onCommitted.addListener((commit) => {
    noteNesting(commit)
    if (isSite(commit.url)) ownerOf(commit)?.committed(commit)
  })
  // The element's own load event can come before the commit, and is then not counted.
  webNavigation.onCompleted.addListener((load) => isSite(load.url) && ownerOf(load)?.loaded())
}
