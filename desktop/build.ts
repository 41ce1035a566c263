// Builds the desktop target: the web export, laid out as a Chromium extension.
import { execFileSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { manifest } from './manifest'

export const ROOT = path.join(__dirname, '..')
export const EXTENSION_DIR = path.join(ROOT, 'dist', 'extension')

const STAMP = path.join(ROOT, 'dist', 'stamp')
const SOURCE_FOLDERS = ['src', 'desktop', 'modules', 'public', 'assets', 'scripts']
const SOURCE_FILES = ['index.ts', 'app.json', 'metro.config.js', 'package-lock.json']

/** Files that the app loads as they are: where they go, and where they come from. */
const COPIED: Record<string, string> = {
  scripts: 'generated/scripts',
  'pdfium/pdfium.wasm': 'node_modules/@hyzyla/pdfium/dist/pdfium.wasm',
  'pdfium/japanese.otf': 'node_modules/@embedpdf/fonts-jp/fonts/NotoSansJP-Regular.otf',
  'pdfium/korean.otf': 'node_modules/@embedpdf/fonts-kr/fonts/NotoSansKR-Regular.otf',
  'pdfium/chinese.otf': 'node_modules/@embedpdf/fonts-sc/fonts/NotoSansHans-Regular.otf',
  'pdfium/fonts-license.txt': 'node_modules/@embedpdf/fonts-jp/LICENSE',
}

export function filesIn(folder: string): string[] {
  if (!fs.existsSync(folder)) return []
  return fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
}

function sourceHash(): string {
  const hash = createHash('sha256')
  const sources = [
    ...SOURCE_FOLDERS.flatMap((folder) => filesIn(path.join(ROOT, folder))),
    ...SOURCE_FILES.map((file) => path.join(ROOT, file)),
  ]
  for (const file of sources.filter((name) => !/\.(test|jest)\.|\.(swift|kt)$/.test(name)).sort()) {
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file))
  }
  return hash.digest('hex')
}

/** Chromium refuses an extension with a top-level name that starts with an underscore. */
function renameExpoFolder(): void {
  fs.renameSync(path.join(EXTENSION_DIR, '_expo'), path.join(EXTENSION_DIR, 'expo'))
  for (const file of filesIn(EXTENSION_DIR).filter((name) => /\.(html|js|css)$/.test(name))) {
    fs.writeFileSync(
      file,
      fs.readFileSync(file, 'utf8').replaceAll('/_expo/static/', '/expo/static/'),
    )
  }
}

/** Builds if the build is missing or stale, and gives its folder. Progress goes to stderr. */
export function ensureBuilt(): string {
  const hash = sourceHash()
  if (fs.existsSync(STAMP) && fs.readFileSync(STAMP, 'utf8') === hash) return EXTENSION_DIR

  console.error('Building the app…')
  fs.rmSync(STAMP, { force: true })
  const expo = path.join(ROOT, 'node_modules', 'expo', 'bin', 'cli')
  execFileSync(process.execPath, [expo, 'export', '-p', 'web', '--output-dir', EXTENSION_DIR], {
    cwd: ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
  })
  renameExpoFolder()
  for (const [to, from] of Object.entries(COPIED)) {
    fs.cpSync(path.join(ROOT, from), path.join(EXTENSION_DIR, to), { recursive: true })
  }
  fs.writeFileSync(path.join(EXTENSION_DIR, 'manifest.json'), JSON.stringify(manifest, null, 2))
  fs.writeFileSync(STAMP, hash)
  return EXTENSION_DIR
}
