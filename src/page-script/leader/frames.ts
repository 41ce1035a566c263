// Passes settings down to a page's frames. Nothing that a frame shows travels this way, since its
// parent could read it: each frame streams straight to the app.
import type { LeaderSettings } from '@/lib/mirror/wire'
import type { Leader } from './types'

const KEY = 'webPresentationFrame'

type Note =
  { arrived: true } | { settings: LeaderSettings } | { slot: string } | { typing: boolean }

export interface Frames {
  tellChildren(): void
  /** Names the place in the stream where a frame of another origin is to draw. */
  giveSlot(child: Window, slot: string): void
  onSlot(listener: (slot: string) => void): void
  /** On a phone only the top document reaches the app, so word of a focused field goes up. */
  tellTyping(typing: boolean): void
  onTyping(listener: () => void): void
  isTypingIn(frame: Element | null): boolean
}

export function linkFrames(leader: Leader, apply: (settings: LeaderSettings) => void): Frames {
  const children = new Set<Window>()
  const slots = new WeakMap<Window, string>()
  const typing = new WeakMap<Window, boolean>()
  let onTyping: (() => void) | undefined
  let onSlot: ((slot: string) => void) | undefined
  const tell = (other: Window, note: Note): void => other.postMessage({ [KEY]: note }, '*')

  function hear(event: MessageEvent): void {
    const note: Note | undefined = event.data?.[KEY]
    const sender = event.source as Window | null
    if (!note || !sender) return
    event.stopImmediatePropagation()
    if ('arrived' in note) {
      children.add(sender)
      tell(sender, { settings: leader.settings })
      if (slots.has(sender)) tell(sender, { slot: slots.get(sender)! })
    } else if ('typing' in note) {
      typing.set(sender, note.typing === true)
      onTyping?.()
    } else if (leader.nested && 'slot' in note) {
      onSlot?.(note.slot)
    } else if (leader.nested && 'settings' in note && sender === parent) {
      apply(note.settings)
    }
  }
  addEventListener('message', hear, true)
  if (leader.nested) {
    const announce = (): void => tell(parent, { arrived: true })
    announce()
    // A message sent as a document starts can arrive with no sender.
    addEventListener('DOMContentLoaded', announce)
  }

  return {
    tellChildren() {
      for (const child of children) {
        if (child.closed) children.delete(child)
        else tell(child, { settings: leader.settings })
      }
    },
    giveSlot(child, slot) {
      slots.set(child, slot)
      tell(child, { slot })
    },
    onSlot: (listener) => void (onSlot = listener),
    tellTyping: (now) => tell(parent, { typing: now }),
    onTyping: (listener) => void (onTyping = listener),
    isTypingIn: (frame) =>
      typing.get((frame as HTMLIFrameElement | null)?.contentWindow ?? window) === true,
  }
}
