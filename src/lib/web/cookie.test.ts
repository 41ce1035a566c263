import { expect, test } from 'vitest'
import { parseCookie } from './cookie'

const NOW = 1_000_000

test.each([
  ['a=b=c', { name: 'a', value: 'b=c', sameSite: 'unspecified', expirationDate: undefined }],
  ['bare', { name: '', value: 'bare' }],
  [
    ' a = 1 ;PATH=/x; Secure; SameSite=None',
    { name: 'a', value: '1', path: '/x', secure: true, sameSite: 'no_restriction' },
  ],
  ['a=1; path=x; domain=example.org', { path: undefined, domain: 'example.org' }],
  ['a=1; max-age=60; expires=Thu, 01 Jan 2099 00:00:00 GMT', { expirationDate: 1060 }],
  ['a=; expires=Thu, 01 Jan 1970 00:00:00 GMT', { expirationDate: 1 }],
  ['a=1; max-age=soon; expires=never', { expirationDate: undefined }],
])('%j', (line, cookie) => {
  expect(parseCookie(line, NOW)).toMatchObject(cookie)
})

test.each(['a=1; HttpOnly', '=', ''])('a script may not set %j', (line) => {
  expect(parseCookie(line, NOW)).toBeNull()
})
