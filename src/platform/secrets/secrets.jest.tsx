import { setItemAsync } from 'expo-secure-store'
import { secrets } from './index'

jest.mock('expo-secure-store', () => {
  const kept = new Map()
  return {
    getItemAsync: async (key) => kept.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void kept.set(key, value)),
    deleteItemAsync: async (key) => void kept.delete(key),
  }
})

test('a secret is kept under a key that the store accepts, until it is removed', async () => {
  await secrets.set('files/a-1.pdf', 'open sesame')
  expect(setItemAsync).toHaveBeenCalledWith(expect.stringMatching(/^[\w.-]+$/), 'open sesame')
  expect(await secrets.get('files/a-1.pdf')).toBe('open sesame')
  await secrets.remove('files/a-1.pdf')
  expect(await secrets.get('files/a-1.pdf')).toBeUndefined()
})
