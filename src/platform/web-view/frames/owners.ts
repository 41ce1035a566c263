// Which view each of the browser's frames belongs to.
import type { Header } from '@/lib/web/headers'
import type { Question } from '@/lib/web/signals'
import { VIEW_ORIGIN } from '@/lib/web/wire'

export interface FrameId {
  tabId: number
  frameId: number
}

export type Commit = chrome.webNavigation.WebNavigationTransitionCallbackDetails
export type Request = chrome.webRequest.OnBeforeRequestDetails
export type Response = chrome.webRequest.OnHeadersReceivedDetails

/** A view, as the browser's events reach it. Its methods, but for `asked`, are about its top frame. */
export interface FrameOwner {
  readonly interactive: boolean
  readonly keepsCookies: boolean
  /** The browser has named the frame, so its events can be told from any other's. */
  identified(frame: FrameId): void
  /** The frame is about to make a request. False refuses it. */
  starting(request: Request): boolean
  sending(headers: Header[]): Header[]
  responded(response: Response): chrome.webRequest.BlockingResponse
  committed(commit: Commit): void
  loaded(): void
  /** The page script has started. */
  greeted(): void
  failed(url: string, error: string): void
  /** A document has gone, by navigation or by a crash. */
  ended(documentId: string): void
  asked(question: Question, origin: string): Promise<unknown>
}

const unnamed = new Map<string, FrameOwner>()
const tops = new Map<string, FrameOwner>()
const nested = new Map<string, FrameOwner>()

export const keyOf = ({ tabId, frameId }: FrameId): string => `${tabId}/${frameId}`

/** The view whose top frame this is. */
export const ownerOf = (frame: FrameId): FrameOwner | undefined => tops.get(keyOf(frame))

export function enclosingOwner(frame: FrameId): FrameOwner | undefined {
  return ownerOf(frame) ?? nested.get(keyOf(frame))
}

/** Gives the address that a new frame loads first, by which the browser's name for it is found. */
export function claimFrame(owner: FrameOwner): string {
  const url = `${VIEW_ORIGIN}/frame?id=${crypto.randomUUID()}`
  unnamed.set(url, owner)
  return url
}

export function identifyFrame(frame: FrameId, url: string): void {
  const owner = unnamed.get(url)
  if (!owner) return
  unnamed.delete(url)
  tops.set(keyOf(frame), owner)
  owner.identified(frame)
}

export function noteNesting(frame: FrameId & { parentFrameId: number }): void {
  const outer = enclosingOwner({ tabId: frame.tabId, frameId: frame.parentFrameId })
  if (outer) nested.set(keyOf(frame), outer)
}

export function releaseFrames(owner: FrameOwner): void {
  for (const map of [unnamed, tops, nested]) {
    for (const [key, other] of map) if (other === owner) map.delete(key)
  }
}
