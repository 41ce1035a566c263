// Parses the Swift and the Kotlin. Without the SDKs, no call into the system is type-checked.
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import envPaths from 'env-paths'
import { expect, test } from 'vitest'
import which from 'which'
import { find, run, tool, type Printed } from './project'

const has = (program: string): boolean => which.sync(program, { nothrow: true }) !== null

async function ktlint(args: string[]): Promise<Printed> {
  if (has('ktlint')) return run('ktlint', args)
  const prefix = join(envPaths('web-presentation', { suffix: '' }).cache, 'ktlint')
  if (!existsSync(join(prefix, 'bin', 'ktlint'))) {
    await run('micromamba', ['create', '-y', '-q', '-p', prefix, '-c', 'conda-forge', 'ktlint=1.8'])
  }
  return run('micromamba', ['run', '-p', prefix, 'ktlint', ...args])
}

test('the Swift parses', async () => {
  const files = find('modules/*/ios/**/*.swift')
  // Given a folder, the tool would skip the files that use no macro.
  const { stderr } = await tool('expo-modules', ['swift:check', ...files])
  expect(stderr).toContain(`${files.length} files`)
})

test('the Kotlin parses and keeps its style', async ({ skip }) => {
  skip(
    !has('ktlint') && !has('micromamba'),
    'NOT CHECKED: install ktlint, or micromamba to fetch it',
  )
  const files = find('modules/*/android/**/*.kt')
  expect(files).not.toEqual([])
  expect((await ktlint(files)).stdout).toBe('')
})
