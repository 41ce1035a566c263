import { globSync } from 'node:fs'
import { expect, test } from 'vitest'

// Metro tries `.web.ts`, `.ts`, `.web.tsx` and `.tsx` in that order, and takes the first.
test('no desktop file is hidden from the bundler by its phone twin', () => {
  const sources = globSync('src/**/*.{ts,tsx}')
  const twins = sources.filter((file) => file.endsWith('.web.tsx'))
  expect(twins).not.toEqual([])
  expect(twins.filter((file) => sources.includes(file.replace('.web.tsx', '.ts')))).toEqual([])
})
