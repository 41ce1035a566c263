// Compiles the inner loops of the desktop's JPEG encoder from AssemblyScript.
import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'

const ROOT = path.join(__dirname, '..')
const SOURCE = path.join(ROOT, 'src', 'platform', 'documents', 'jpeg', 'assembly')
const TARGET = path.join(ROOT, 'generated', 'jpeg.wasm')
const COMPILER = path.join(ROOT, 'node_modules', 'assemblyscript', 'bin', 'asc.js')
const OPTIONS = ['-O3', '--enable', 'simd', '--runtime', 'stub']

const changedAt = (file: string): number =>
  fs.statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0

/** Compiles if a source is newer than the module, and gives the module's path. */
export function compileJpeg(): string {
  const sources = fs.readdirSync(SOURCE).map((name) => path.join(SOURCE, name))
  if (sources.some((source) => changedAt(source) > changedAt(TARGET))) {
    const entry = path.join(SOURCE, 'index.ts')
    execFileSync(process.execPath, [COMPILER, entry, '-o', TARGET, ...OPTIONS], { cwd: ROOT })
  }
  return TARGET
}
