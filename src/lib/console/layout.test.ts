import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { intersect } from '@/lib/geometry/rect'
import { space, typeStyles } from '@/tokens/theme'
import { above, consoleLayout } from './layout'

const screen = fc
  .tuple(fc.integer({ min: 320, max: 1400 }), fc.integer({ min: 548, max: 2600 }), fc.boolean())
  .map(([short, long, turned]) =>
    turned ? { x: 20, y: 0, w: long, h: short } : { x: 0, y: 20, w: short, h: long },
  )
const aspect = fc.constantFrom(4 / 3, 16 / 10, 16 / 9, 21 / 9, 9 / 16)
const covers = (a, b) => Math.min(intersect(a, b).w, intersect(a, b).h) > 0.01

test('on any screen the parts are in sight, apart and large enough for a thumb', async () => {
  await fc.assert(
    fc.property(screen, aspect, fc.boolean(), (safe, shape, hasBar) => {
      const { cramped, preview, ...fixed } = consoleLayout(safe, shape, hasBar)
      const parts = Object.values(cramped ? fixed : { ...fixed, preview })
      for (const [index, part] of parts.entries()) {
        expect(intersect(part, safe).w).toBeCloseTo(part.w)
        expect(intersect(part, safe).h).toBeCloseTo(part.h)
        expect(parts.slice(index + 1).filter((other) => covers(part, other))).toEqual([])
      }
      expect(fixed.transport.h).toBeGreaterThanOrEqual(56)
      expect(Math.round(fixed.notes.h)).toBeGreaterThanOrEqual(88)
      expect(fixed.stage.h).toBeGreaterThanOrEqual(130)
      expect(fixed.tools.w).toBeGreaterThanOrEqual(5 * 44 + 16)
      expect(fixed.header.w).toBeGreaterThanOrEqual(280)
    }),
    { numRuns: 2000 },
  )
})

test.each([16 / 9, 4 / 3])('an upright tablet has room for six lines of notes', (shape) => {
  const { notes } = consoleLayout({ x: 0, y: 24, w: 820, h: 1136 }, shape, true)
  expect(notes.h).toBeGreaterThanOrEqual(6 * typeStyles.notes.lineHeight + 2 * space.medium)
})

test('no control moves from one slide to the next', async () => {
  await fc.assert(
    fc.property(screen, aspect, (safe, shape) => {
      const [plain, withBar] = [false, true].map((hasBar) => consoleLayout(safe, shape, hasBar))
      for (const part of ['header', 'stage', 'next', 'preview', 'tools', 'transport']) {
        expect(withBar[part]).toEqual({ ...plain[part], y: expect.closeTo(plain[part].y) })
      }
    }),
  )
})

test('the stage shrinks to stay above a keyboard, and only then', () => {
  const { stage } = consoleLayout({ x: 0, y: 0, w: 844, h: 390 }, 16 / 9, true)
  expect(above(stage, 190)).toEqual({ ...stage, h: 190 - stage.y })
  expect(above(stage, 390)).toEqual(stage)
})
