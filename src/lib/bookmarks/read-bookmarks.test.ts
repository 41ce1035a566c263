import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { readBookmarks } from './read-bookmarks'

const escape = (text) => text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`)
const words = fc
  .string({ unit: 'grapheme', minLength: 1 })
  .map((text) => text.replace(/\s+/g, ' ').trim() || 'x')
const { entries } = fc.letrec((tie) => ({
  entries: fc.array(tie('entry'), { maxLength: 4 }),
  entry: fc.oneof(
    { maxDepth: 4 },
    fc.record({ title: words }),
    fc.record({ name: words, inside: tie('entries') }),
  ),
}))

function write(list, path, links) {
  const lines = list.map(({ title, name, inside }) => {
    if (inside)
      return `<DT><H3 FOLDED>${escape(name)}</H3>\n<DD>About\n${write(inside, [...path, name], links)}`
    const url = `https://example.org/${links.length}?a=1&copy=2`
    links.push({ title, url, folder: path.join(' / ') })
    return `<DT><A HREF="${url}" ADD_DATE="1">${escape(title)}</A>`
  })
  return `<DL><p>\n${lines.join('\n')}\n</DL><p>`
}

test('any tree reads back whole, whatever its letter case, line ends and byte-order mark', async () => {
  await fc.assert(
    fc.property(
      entries,
      fc.constantFrom('\n', '\r\n', '\r'),
      fc.boolean(),
      (tree, lineEnd, lower) => {
        const links = []
        const html = `\ufeff<!DOCTYPE NETSCAPE-Bookmark-file-1>\n<H1>Bookmarks</H1>\n${write(tree, [], links)}`
        const saved = html
          .replace(/<[^>]*>/g, (tag) => (lower ? tag.toLowerCase() : tag))
          .replace(/\n/g, lineEnd)
        expect(readBookmarks(saved)).toEqual(links)
      },
    ),
  )
})

test('takes only web links, once per folder, and names an untitled one by its address', () => {
  const html = `<DT><H3>Bar</H3><DL><p>
    <DT><A HREF="javascript:alert(1)">Script</A><DT><A HREF="place:type=6">Recent</A>
    <DT><A HREF="file:///etc/hosts">File</A><DT><A HREF="https://">Nothing</A>
    <DT><A HREF="HTTP://example.org/"></A><DT><A HREF="HTTP://example.org/">Again</A>
    </DL><p><DT><A HREF="HTTP://example.org/">Outside`
  expect(readBookmarks(html)).toEqual([
    { title: 'HTTP://example.org/', url: 'HTTP://example.org/', folder: 'Bar' },
    { title: 'Outside', url: 'HTTP://example.org/', folder: '' },
  ])
})

test('an ordinary page and any other text hold no bookmarks', async () => {
  expect(readBookmarks('<p><a href="https://example.org/">Home</a>')).toEqual([])
  await fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => readBookmarks(text).length === 0),
  )
})

test('refuses folders nested past the limit', () => {
  expect(() => readBookmarks('<DT><H3>a</H3><DL><p>'.repeat(100_000))).toThrow(/100 levels/)
})
