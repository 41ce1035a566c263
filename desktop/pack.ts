// `npm run pack`: zips the build with a launcher that needs only Node and a browser.
import fs from 'node:fs'
import path from 'node:path'
import { buildSync } from 'esbuild'
import { strToU8, zipSync } from 'fflate'
import { name, version } from '../package.json'
import { ensureBuilt, filesIn, ROOT } from './build'
import { thirdPartyNotices } from './notices'

const README = `Web Presentation ${version}

With Node 20 or later and Chromium or Google Chrome installed, run:

    node start.cjs

Presentations are kept in your user data folder, so this folder can be moved or replaced.
`

const extension = ensureBuilt()
const { outputFiles, metafile } = buildSync({
  absWorkingDir: ROOT,
  entryPoints: ['desktop/packed-start.ts'],
  bundle: true,
  platform: 'node',
  target: 'node20',
  metafile: true,
  write: false,
})
const contents: Record<string, Uint8Array> = {
  'README.txt': strToU8(README),
  'THIRD-PARTY-NOTICES.txt': strToU8(thirdPartyNotices(Object.keys(metafile.inputs))),
  'start.cjs': outputFiles[0]!.contents,
}
for (const file of filesIn(extension)) {
  const inside = path.relative(extension, file).replaceAll(path.sep, '/')
  contents[`extension/${inside}`] = fs.readFileSync(file)
}

const archive = path.resolve(process.argv[2] ?? path.join(ROOT, 'dist', `${name}-${version}.zip`))
fs.writeFileSync(archive, zipSync({ [name]: contents }))
console.log(archive)
