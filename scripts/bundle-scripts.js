// Bundles each `NAME.entry.ts`: code that runs in a web page or a worker, outside Metro's reach.
// The desktop loads it as `/scripts/NAME.js`; a phone imports its text from `@script/NAME`,
// or a large one as the asset `@script/NAME.txt`.
const fs = require('node:fs')
const path = require('node:path')
const { buildSync } = require('esbuild')

const ROOT = path.join(__dirname, '..')
const SCRIPT_DIR = path.join(ROOT, 'generated', 'scripts')
const TEXT_DIR = path.join(ROOT, 'generated', 'text')
const SUFFIX = '.entry.ts'

function findEntries() {
  return ['src', 'desktop'].flatMap((dir) =>
    fs
      .readdirSync(path.join(ROOT, dir), { recursive: true })
      .filter((file) => file.endsWith(SUFFIX))
      .map((file) => ({ in: path.join(ROOT, dir, file), out: path.basename(file, SUFFIX) })),
  )
}

function bundleScripts() {
  const { outputFiles } = buildSync({
    entryPoints: findEntries(),
    outdir: SCRIPT_DIR,
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome100'],
    loader: { '.bcmap': 'binary', '.wasm': 'dataurl' },
    // A plain script has no address of its own, and some libraries resolve against theirs on load.
    define: { 'import.meta.url': '"https://script.invalid/"' },
    write: false,
    logLevel: 'error',
  })
  for (const dir of [SCRIPT_DIR, TEXT_DIR]) fs.mkdirSync(dir, { recursive: true })
  for (const file of outputFiles) {
    fs.writeFileSync(file.path, file.contents)
    fs.writeFileSync(path.join(TEXT_DIR, `${path.parse(file.path).name}.txt`), file.contents)
    const textFile = path.join(TEXT_DIR, path.basename(file.path))
    fs.writeFileSync(textFile, `export default ${JSON.stringify(file.text)}\n`)
  }
}

module.exports = { bundleScripts, SCRIPT_DIR, TEXT_DIR }
