import { expect, test } from 'vitest'
import { refusalOfBytes, refusalOfLength } from './refusals'

const END = 'startxref\n9\n%%EOF\n'
const refusal = (text) => refusalOfBytes(Buffer.from(text, 'latin1'), Buffer.from(text, 'latin1'))

test.each([
  `%PDF-1.7\n1 0 obj\n${END}`,
  `junk before\n%PDF-1.4\n${END}`,
  `%PDF-1.4\n${END}\0\0\0<html>junk after</html>`,
])('a whole PDF passes: %j', (text) => expect(refusal(text)).toBeNull())

test.each([
  ['%PDF-1.7\n1 0 obj\n<< /Type', 'cut off'],
  [`%PDF-1.7\n${END}12 0 obj\nthe rest of a linearized file`, 'cut off'],
  ['<!DOCTYPE html><title>Sign in</title>', 'a web page'],
  [`PK\x03\x04 holding %PDF-1.4 ${END}`, 'ZIP archive'],
  ['\x89PNG\r\n', 'an image'],
  ['\0\0\0\x18ftypmp42', 'a video'],
  ['plain words', 'not a PDF.'],
])('%j is refused with its cause', (text, cause) => expect(refusal(text)).toContain(cause))

test('300 pages pass and 301 do not', () => {
  expect(refusalOfLength(300)).toBeNull()
  expect(refusalOfLength(301)).toMatch(/301 pages.*300/)
  expect(refusalOfLength(0)).toContain('no pages')
})
