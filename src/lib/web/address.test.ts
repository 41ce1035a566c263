import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { parseAddress, siteName } from './address'

test.each([
  ['example.org', 'https://example.org/'],
  ['  Example.ORG/Path?Q=1#Top ', 'https://example.org/Path?Q=1#Top'],
  ['example.org?q=two words', 'https://example.org/?q=two%20words'],
  ['HTTP://example.org', 'http://example.org/'],
  ['https:/example.org', 'https://example.org/'],
  ['http://intranet', 'http://intranet/'],
  ['example.org/@me', 'https://example.org/@me'],
  ['bücher.example', 'https://bücher.example/'],
  ['example.org:8443', 'https://example.org:8443/'],
  ['localhost', 'http://localhost/'],
  ['localhost:3000/demo', 'http://localhost:3000/demo'],
  ['devbox:8080', 'http://devbox:8080/'],
  ['laptop.local', 'http://laptop.local/'],
  ['127.0.0.1:5173', 'http://127.0.0.1:5173/'],
  ['192.168.1.20', 'http://192.168.1.20/'],
  ['[::1]:8000', 'http://[::1]:8000/'],
])('%j is %s', (typed, url) => {
  expect(parseAddress(typed)).toBe(url)
})

test.each([
  '',
  'report',
  'see example.org',
  'Done.',
  '3.14',
  '10:30',
  '300.1.1.1',
  'example..org',
  'example.org:70000',
  'https://',
  'me@example.org',
  'https://me:secret@example.org',
  'javascript:alert(1)',
  'data:text/html,hi',
  'file:///notes.txt',
  'ftp://example.org',
  'about:blank',
  'tel:5551234',
  `example.org/${'a'.repeat(10_000)}`,
])('%j is no address', (typed) => {
  expect(parseAddress(typed)).toBeNull()
})

const fragments = [
  'http',
  's',
  '://',
  ':',
  '/',
  '\\',
  '.',
  'a',
  'org',
  '1',
  '80',
  '@',
  '?',
  '#',
  ' ',
  '%',
  'é',
  '-',
]
const nearAddresses = fc
  .array(fc.constantFrom(...fragments), { size: 'medium', maxLength: 9 })
  .map((parts) => parts.join(''))

test('whatever is accepted is a web address to a browser, and parses to itself', async () => {
  const holds = (typed) => {
    const url = parseAddress(typed)
    if (url === null) return
    expect(new URL(url)).toMatchObject({
      protocol: expect.stringMatching(/^https?:$/),
      username: '',
    })
    expect(parseAddress(url)).toBe(url)
  }
  await fc.assert(fc.property(nearAddresses, holds), { numRuns: 5000 })
})

test('a full address keeps its meaning', async () => {
  const urls = fc.webUrl({ withQueryParameters: true, withFragments: true })
  await fc.assert(
    fc.property(urls, (url) => {
      expect(new URL(parseAddress(url)).href).toBe(new URL(url).href)
    }),
  )
})

test('a site is named by its host, whatever comes before it', () => {
  expect(siteName('https://www.example.org:8443/a?b')).toBe('example.org:8443')
  expect(siteName('https://bank.example@other.example/')).toBe('other.example')
})
