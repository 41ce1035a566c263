import { expect, test } from 'vitest'
import { allowFraming, isFile, withoutSentCookies } from './headers'

test.each([
  ["default-src 'self'", "default-src 'self'"],
  ["frame-ancestors 'none'", ''],
  ["img-src *; FRAME-ANCESTORS a b; script-src 'none'", "img-src *;; script-src 'none'"],
  ["frame-ancestors a, script-src 'none', frame-ancestors", ", script-src 'none',"],
  ['img-src frame-ancestors.example', 'img-src frame-ancestors.example'],
])('the policy %j becomes %j', (value, lifted) => {
  const name = 'Content-Security-Policy'
  const headers = [
    { name: 'X-Frame-Options', value: 'DENY' },
    { name, value },
  ]
  expect(allowFraming(headers)).toEqual([{ name, value: lifted }])
})

test.each([
  [{ 'Content-Type': 'text/html; charset=utf-8' }, false],
  [{ 'Content-Type': 'application/xhtml+xml' }, false],
  [{ 'Content-Type': 'image/png' }, false],
  [{}, false],
  [{ 'content-type': 'application/pdf' }, true],
  [{ 'Content-Type': 'text/csv' }, true],
  [{ 'Content-Type': 'text/html', 'Content-Disposition': 'attachment; filename=a.html' }, true],
])('%j is a file: %s', (headers, file) => {
  expect(isFile(Object.entries(headers).map(([name, value]) => ({ name, value })))).toBe(file)
})

test('only the named cookies are held back', () => {
  const headers = [{ name: 'Cookie', value: 'a=1; ab=1; a=2' }]
  expect(withoutSentCookies(headers, ['a=1'])).toEqual([{ name: 'Cookie', value: 'ab=1; a=2' }])
  expect(withoutSentCookies(headers, ['a=1', 'ab=1', 'a=2'])).toEqual([])
})
