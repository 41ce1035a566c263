import { expect, test } from 'vitest'
import { KEY_MAP, keyAction, keyEvent, keyName, SHOW_KEYS } from './keys'

const actions = (...keys) => keys.map((key) => keyAction({ key, repeat: false }))

test('the keys of the specification and of common clickers have their actions', () => {
  expect(new Set(actions('ArrowRight', 'ArrowDown', ' ', 'PageDown'))).toEqual(new Set(['next']))
  expect(new Set(actions('ArrowLeft', 'ArrowUp', 'PageUp'))).toEqual(new Set(['prev']))
  expect(new Set(actions('b', 'B', '.'))).toEqual(new Set(['blank']))
  expect(actions('Home', 'End', 'F5', 'Escape', 'x')).toEqual([
    'first',
    'last',
    'none',
    'close',
    'none',
  ])
})

test('no key has two actions, and none acts while it is held', () => {
  expect(new Set(SHOW_KEYS.keys).size).toBe(SHOW_KEYS.keys.length)
  for (const key of SHOW_KEYS.keys) expect(keyAction({ key, repeat: true })).toBe('none')
})

test('in a text field only Page Up and Page Down change slides, and F5 still cannot reload', () => {
  const turning = SHOW_KEYS.whileTyping.filter(
    (key) => !['none', 'close'].includes(actions(key)[0]),
  )
  expect(turning.sort()).toEqual(['PageDown', 'PageUp'])
  expect(SHOW_KEYS.whileTyping).toContain('F5')
})

test('keys become input events and have readable names', () => {
  expect(keyEvent('next', 'PageDown', 5)).toEqual({ action: 'next', source: 'clicker', at: 5 })
  expect(keyEvent('next', ' ', 5).source).toBe('keyboard')
  expect(KEY_MAP[0].keys.map(keyName)).toEqual(['Right', 'Down', 'Space', 'Page Down'])
})
