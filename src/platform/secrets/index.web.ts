// Secrets on the desktop: each is sealed with a key of its own that no script can read out.
import { del, get, set } from 'idb-keyval'
import type { Secrets } from './types'

const CIPHER = 'AES-GCM'

interface Sealed {
  key: CryptoKey
  iv: Uint8Array<ArrayBuffer>
  data: ArrayBuffer
}

export const secrets: Secrets = {
  async get(name) {
    const sealed = await get<Sealed>(name)
    if (!sealed) return undefined
    const { key, iv, data } = sealed
    return new TextDecoder().decode(await crypto.subtle.decrypt({ name: CIPHER, iv }, key, data))
  },

  async set(name, value) {
    const key = await crypto.subtle.generateKey({ name: CIPHER, length: 256 }, false, [
      'encrypt',
      'decrypt',
    ])
    const iv = crypto.getRandomValues(new Uint8Array(12))
    const plain = new TextEncoder().encode(value)
    const data = await crypto.subtle.encrypt({ name: CIPHER, iv }, key, plain)
    await set(name, { key, iv, data } satisfies Sealed)
  },

  remove: (name) => del(name),
}
