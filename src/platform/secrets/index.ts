// Secrets on a phone: the iOS keychain, or the Android keystore.
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'
import type { Secrets } from './types'

/** The store takes only letters, digits, `.`, `-` and `_` in a key. */
const keyOf = (name: string): string => name.replace(/[^\w.-]/g, '_')

export const secrets: Secrets = {
  get: async (name) => (await getItemAsync(keyOf(name))) ?? undefined,
  set: (name, value) => setItemAsync(keyOf(name), value),
  remove: (name) => deleteItemAsync(keyOf(name)),
}
