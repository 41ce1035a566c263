// What each key of a keyboard or clicker does during a show.
import type { InputEvent } from '@/types/input'

export type ShowKeyAction = 'next' | 'prev' | 'first' | 'last' | 'blank'
/** These work the presenter's own screen. */
type ConsoleKeyAction = 'laser' | 'slides' | 'tools' | 'close'
export type KeyAction = ShowKeyAction | ConsoleKeyAction | 'none'

interface Binding {
  action: KeyAction
  title: string
  /** As in `KeyboardEvent.key`, with letters in lower case. */
  keys: readonly string[]
}

export const KEY_MAP: readonly Binding[] = [
  { action: 'next', title: 'Next slide', keys: ['ArrowRight', 'ArrowDown', ' ', 'PageDown'] },
  { action: 'prev', title: 'Previous slide', keys: ['ArrowLeft', 'ArrowUp', 'PageUp'] },
  { action: 'first', title: 'First slide', keys: ['Home'] },
  { action: 'last', title: 'Last slide', keys: ['End'] },
  { action: 'blank', title: 'Blank the output', keys: ['b', '.'] },
  { action: 'laser', title: 'Laser', keys: ['l'] },
  { action: 'slides', title: 'All slides', keys: ['g'] },
  { action: 'tools', title: 'Tools, on one screen', keys: ['t'] },
  // One button of a Logitech clicker sends F5 and Esc in turn, so neither may disturb a show.
  { action: 'close', title: 'Close a panel', keys: ['Escape'] },
  { action: 'none', title: 'Ignored', keys: ['F5'] },
]

const CLICKER_KEYS = ['PageDown', 'PageUp', '.']
const SHOW_ACTIONS: readonly KeyAction[] = ['next', 'prev', 'first', 'last', 'blank']
const KEY_NAMES: Record<string, string> = { ' ': 'Space', '.': 'Period', Escape: 'Esc' }

/** The keys that a show takes, and those of them that type nothing and so work in a text field. */
export const SHOW_KEYS = {
  keys: KEY_MAP.flatMap((binding) => binding.keys),
  whileTyping: ['PageDown', 'PageUp', 'F5', 'Escape'],
}

/** Caps Lock and Shift do not change what a letter does. */
export function plainKey(key: string): string {
  return key.length === 1 ? key.toLowerCase() : key
}

export function bindingFor(key: string): Binding | undefined {
  return KEY_MAP.find((binding) => binding.keys.includes(plainKey(key)))
}

/** A held key acts once, so a stuck clicker cannot run through the deck. */
export function keyAction(press: { key: string; repeat: boolean }): KeyAction {
  return (!press.repeat && bindingFor(press.key)?.action) || 'none'
}

export function isShowAction(action: KeyAction): action is ShowKeyAction {
  return SHOW_ACTIONS.includes(action)
}

export function keyEvent(action: ShowKeyAction, key: string, at: number): InputEvent {
  return { action, source: CLICKER_KEYS.includes(key) ? 'clicker' : 'keyboard', at }
}

/** The name printed on the key. */
export function keyName(key: string): string {
  if (key.length === 1) return KEY_NAMES[key] ?? key.toUpperCase()
  return KEY_NAMES[key] ?? key.replace('Arrow', '').replace('Page', 'Page ')
}
