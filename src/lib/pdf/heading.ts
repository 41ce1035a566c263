// Finds a page's heading: its most prominent block of text.
import { LIMITS } from '@/lib/deck/limits'
import { asTitle, oneLine } from './text'
import type { TextRun } from './types'

interface Line {
  runs: TextRun[]
  /** The run with the most text, which sets the line's size and place. */
  main: TextRun
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g
const UNSPACED = /[\u0e00-\u0e7f\u2e80-\u9fff\uff00-\uffef]/
/** Ligatures, joined Arabic letters and the radicals that fonts share with Chinese characters. */
const SHAPED = /[\u2f00-\u2fdf\ufb00-\ufdff\ufe70-\ufefc]/g
const BULLET = /^[•◦▪■□●○▶►‣⁃–—*·-]\s*/
const WORD = /\p{L}.*\p{L}|[\u2e80-\u9fff\uac00-\ud7af]/u

/** Positions along and beneath a run's own baseline, which serve rotated and vertical text too. */
const along = (run: TextRun): number => run.x * Math.cos(run.angle) + run.y * Math.sin(run.angle)
const down = (run: TextRun): number => run.y * Math.cos(run.angle) - run.x * Math.sin(run.angle)
const parallel = (a: TextRun, b: TextRun): boolean => Math.cos(a.angle - b.angle) > 0.99

/** Between the nearer ends of two runs; negative where they overlap. */
function gap(a: TextRun, b: TextRun): number {
  return Math.max(along(a) - along(b) - b.length, along(b) - along(a) - a.length)
}

function toLines(runs: readonly TextRun[]): Line[] {
  const lines: Line[] = []
  for (const run of runs) {
    const line = lines.at(-1)
    const size = Math.max(run.size, line?.main.size ?? 0)
    const continues =
      line &&
      parallel(run, line.main) &&
      Math.abs(down(run) - down(line.main)) < size * 0.5 &&
      line.runs.some((other) => gap(run, other) < size * 2)
    if (!continues) lines.push({ runs: [run], main: run })
    // Shadows and bold are faked by drawing the same text again.
    else if (
      !line.runs.some((other) => other.text === run.text && gap(run, other) < -run.length * 0.6)
    ) {
      line.runs.push(run)
      if (run.length > line.main.length) line.main = run
    }
  }
  return lines
}

/** A file may draw a line's runs in any order, so they are read by position. */
function lineText({ runs }: Line): string {
  const all = runs.map((run) => run.text).join('')
  const backwards =
    (all.match(RIGHT_TO_LEFT)?.length ?? 0) * 2 > (all.match(/\p{L}/gu)?.length ?? 0)
  const ordered = [...runs].sort((a, b) => (along(a) - along(b)) * (backwards ? -1 : 1))
  const parts = ordered.map((run, index) => {
    const before = ordered[index - 1]
    return before && gap(before, run) > run.size * 0.15 ? ` ${run.text}` : run.text
  })
  return oneLine(parts.join('').replace(SHAPED, (glyph) => glyph.normalize('NFKC')))
}

/** Whether `next` is the rest of a heading that wrapped. */
function wraps(last: Line, next: Line): boolean {
  const { size } = last.main
  const step = down(next.main) - down(last.main)
  return (
    parallel(last.main, next.main) &&
    Math.abs(next.main.size - size) < size * 0.04 &&
    step > size * 0.5 &&
    step < size * 1.6 &&
    !BULLET.test(lineText(next))
  )
}

/** Size counts most. The top of the page counts for more, and slanted text is a watermark. */
function prominence({ main }: Line): number {
  const slanted = Math.abs(Math.sin(main.angle * 2)) > 0.2
  return main.size * (main.y < 0.25 ? 1.3 : 1) * (slanted ? 0.1 : 1)
}

const isFooter = ({ main }: Line): boolean =>
  main.y > 0.9 && main.size < 0.04 && Math.cos(main.angle) > 0.99

/** A font that does not say what its glyphs mean gives their numbers, and some are controls. */
const isGarbled = ({ runs }: Line): boolean =>
  runs.some(({ text }) => /\p{Cc}/u.test(text) && WORD.test(text))

function joinLines(lines: readonly string[]): string {
  return lines.reduce((text, line) => {
    const tight = UNSPACED.test(text.slice(-1)) && UNSPACED.test(line.charAt(0))
    return tight ? text + line : `${text} ${line}`
  })
}

/** Empty where the page has no legible words outside its footer. */
export function findHeading(runs: readonly TextRun[]): string {
  const lines = toLines(runs)
  const candidates = lines.filter((line) => !isFooter(line) && WORD.test(lineText(line)))
  const best = Math.max(...candidates.map(prominence))
  const [first] = candidates
    .filter((line) => prominence(line) > best * 0.97)
    .sort((a, b) => (parallel(a.main, b.main) ? down(a.main) - down(b.main) : 0))
  if (!first || isGarbled(first)) return ''

  const block = [first]
  for (const line of lines.slice(lines.indexOf(first) + 1)) {
    if (!wraps(block.at(-1)!, line)) break
    block.push(line)
  }
  const whole = joinLines(block.map(lineText))
  // More than that is a paragraph, and its first line stands for it.
  const isHeading = block.length <= 4 && whole.length <= LIMITS.titleLength
  return asTitle((isHeading ? whole : lineText(first)).replace(BULLET, ''))
}

/** The page's words, line by line in the order that they are drawn. */
export function pageText(runs: readonly TextRun[]): string {
  return toLines(runs).map(lineText).join('\n')
}
