// Keyboards and clickers on a phone. The native module takes the keys that any capture claims.
import { nativeKeys, watchDevice } from '@modules/podium'
import { Platform } from 'react-native'
import type { KeyClaim, Keys } from './types'

let claims: KeyClaim[] = []

function setClaims(next: KeyClaim[]): void {
  claims = next
  const all = (list: keyof KeyClaim): string[] => [...new Set(next.flatMap((each) => each[list]))]
  void nativeKeys.claim(all('keys'), all('whileTyping'))
}

export const keys: Keys = {
  seesPageFields: Platform.OS !== 'ios',

  capture(claim, listener) {
    // A copy, so that two captures of one claim end apart.
    const own = { ...claim }
    const subscription = nativeKeys.addListener('onClaimedKey', ({ key, repeat, typing }) => {
      if ((typing ? own.whileTyping : own.keys).includes(key)) listener({ key, repeat })
    })
    setClaims([...claims, own])
    return () => {
      subscription.remove()
      setClaims(claims.filter((other) => other !== own))
    }
  },

  watchConnection: (listener) => watchDevice(nativeKeys, 'onKeyboardConnection', listener),
}
