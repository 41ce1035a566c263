// What the desktop's input script and the app say to each other. It travels by extension
// messaging, which a page can neither read nor write.
import type { Point } from '@/types/geometry'

export const INPUT_PORT = 'input'

/** What the app wants from the pages that it shows. */
export interface Wants {
  keys: { keys: readonly string[]; whileTyping: readonly string[] } | null
  /** A copy of each touch and mouse event. */
  touches: boolean
  /** The mouse itself: the page no longer gets it. */
  mouse: boolean
}

export const WANTS_NOTHING: Wants = { keys: null, touches: false, mouse: false }

export type ToFrame =
  | { kind: 'wants'; wants: Wants }
  /** A gesture of the app has won the touch that is down. */
  | { kind: 'takeOver' }

export interface FramePointer {
  kind: 'pointer'
  type: 'pointerdown' | 'pointermove' | 'pointerup' | 'pointercancel' | 'wheel' | 'contextmenu'
  screen: Point
  /** In fractions of the page's viewport. Null in a nested frame, which cannot know. */
  inPage: Point | null
  init: { pointerId: number; pointerType: string; button: number; buttons: number; deltaY: number }
}

export type FromFrame =
  /** `at` is when the key went down, which a busy page reports late. */
  | { kind: 'key'; key: string; repeat: boolean; at: number }
  /** Sent steadily by the frame that has the focus. */
  | { kind: 'alive'; typing: boolean }
  /** The frame has closed, or gone on to another document. */
  | { kind: 'gone' }
  | FramePointer

export const ALIVE_EVERY_MS = 150
