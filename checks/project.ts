// The checkout as the checks see it: its files, its tools and folders to build into.
import { execFile } from 'node:child_process'
import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { afterAll } from 'vitest'

export interface Printed {
  stdout: string
  stderr: string
}

export const ROOT = join(import.meta.dirname, '..')

export const find = (pattern: string): string[] => globSync(pattern, { cwd: ROOT }).sort()

export const read = (file: string): string => readFileSync(join(ROOT, file), 'utf8')

/** Gives what the command printed. If it fails, the error holds that. */
export async function run(command: string, args: string[], cwd = ROOT): Promise<Printed> {
  const env = { ...process.env, EXPO_OFFLINE: '1', CI: '1', NODE_ENV: 'production' as const }
  try {
    return await promisify(execFile)(command, args, { cwd, env, maxBuffer: 2 ** 26 })
  } catch (error) {
    const { message, stdout } = error as Error & { stdout?: string }
    throw new Error(`${message}\n${stdout ?? ''}`)
  }
}

/** Runs one of the project's npm tools. */
export const tool = (name: string, args: string[], cwd = ROOT): Promise<Printed> =>
  run(join(ROOT, 'node_modules', '.bin', name), args, cwd)

/** A folder outside the checkout that goes when the file's checks end. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'web-presentation-'))
  afterAll(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}
