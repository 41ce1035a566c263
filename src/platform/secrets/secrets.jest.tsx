import { setItemAsync } from 'expo-secure-store'
import { secrets } from '.'

test('a secret is kept under a key that the keychain accepts, until it is removed', async () => {
  await secrets.set('files/a b.pdf', 'sesame')
  expect(setItemAsync.mock.lastCall[0]).toMatch(/^[\w.-]+$/)
  expect(await secrets.get('files/a b.pdf')).toBe('sesame')
  await secrets.remove('files/a b.pdf')
  expect(await secrets.get('files/a b.pdf')).toBeUndefined()
})
