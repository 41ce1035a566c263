import { expect, test } from 'vitest'
import { findHeading } from './heading'

const run = (text, y, size, { x = 0.1, angle = 0 } = {}) => {
  return { text, x, y, size, angle, length: text.length * size * 0.5, across: x / 2 }
}
const body = run('A line of ordinary text', 0.5, 0.04)

test.each([
  ['the largest text, wherever it is drawn', [body, run('Results', 0.4, 0.08)], 'Results'],
  [
    'the top line over slightly larger text',
    [run('Quote', 0.5, 0.05), run('Top', 0.1, 0.045)],
    'Top',
  ],
  ['words, not a large figure', [run('87%', 0.5, 0.3), run('Growth', 0.1, 0.06)], 'Growth'],
  [
    'both lines when it wraps',
    [run('One and', 0.1, 0.08), run('two', 0.19, 0.08), body],
    'One and two',
  ],
  [
    'wrapped Chinese without a space',
    [run('研究工作', 0.1, 0.08), run('及成果', 0.19, 0.08)],
    '研究工作及成果',
  ],
  ['one bullet, not the list', [run('• First', 0.3, 0.05), run('• Second', 0.36, 0.05)], 'First'],
  ['a shadowed title once', [run('Wow', 0.1, 0.1), run('Wow', 0.102, 0.1, { x: 0.102 })], 'Wow'],
  ['a word drawn in parts', [run('Re', 0.1, 0.1), run('port', 0.1, 0.1, { x: 0.2 })], 'Report'],
  [
    'right-to-left words from the right',
    [run('עולם', 0.1, 0.1), run('שלום', 0.1, 0.1, { x: 0.35 })],
    'שלום עולם',
  ],
  ['plain letters for shaped ones', [run('\ufeb3\ufefc\ufee1', 0.1, 0.1)], 'سلام'],
  ['not a watermark', [run('DRAFT', 0.8, 0.3, { angle: -0.7 }), body], body.text],
  ['nothing for a footer alone', [run('© Example Ltd', 0.96, 0.02)], ''],
  ['nothing for glyph numbers', [run('7KH\u0003WLWOH', 0.1, 0.1), body], ''],
  ['nothing for no text', [], ''],
])('the heading is %s', (_, runs, heading) => expect(findHeading(runs)).toBe(heading))

test('a paragraph gives its first line', () => {
  const lines = [1, 2, 3, 4, 5, 6].map((n) => run(`Line ${n} of the text`, 0.3 + n * 0.025, 0.02))
  expect(findHeading(lines)).toBe('Line 1 of the text')
})
