// What a view and its documents say to each other, beside the messages that they carry for others.
import type { Point } from '@/types/geometry'
import type { Signal } from './signals'

/** Each string on the wire starts with one of these. */
export const CARRIED = 'm'
export const OWN = 's'

/** What a document learns as it starts. */
export interface Greeting {
  boot: string
  interactive: boolean
  /** A phone's page lays itself out at this width and zooms itself to this scale. */
  width: number
  scale: number
}

export type Command =
  | { type: 'ping' }
  | { type: 'props'; interactive: boolean; scale: number }
  /** Scroll there once the page allows it, then signal `settled`. */
  | { type: 'settle'; scroll: Point }
  /** Return to a history entry that this document made. */
  | { type: 'restore'; step: number; url: string; scroll: Point }

export function encodeOwn(message: Command | Signal): string {
  return OWN + JSON.stringify(message)
}

/** The phone's injected script leaves the greeting, and finds the inbox, under this global. */
export const PHONE_GLOBAL = '__webPresentationView'

/** On the desktop, how a document begins the message that hands over its port, and the app's answer. */
export const HELLO = 'web-presentation:hello'

/** The event by which the desktop's page script reaches the content script that asks for it. */
export const RELAY_EVENT = 'web-presentation:relay'

/** The name of the port that the content script holds open for as long as its document lives. */
export const LIFELINE = 'lifeline'

/** Requests to this origin are answered by the app. The name is reserved and never resolves. */
export const VIEW_ORIGIN = 'https://view.invalid'

/** A reply that means "ask again". */
export const PENDING = 'pending'

/** Titles and the words of dialogs are cut to this. */
export const MAX_TEXT_LENGTH = 2000
