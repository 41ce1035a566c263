// Gathers the licences of the packages that an archive may hold code, fonts or data from.
import fs from 'node:fs'
import path from 'node:path'
import { ROOT } from './build'

const NOTICE_FILE = /^(licen[cs]e|copying|notice|third.party)/i
const RULE = `\n\n${'='.repeat(80)}\n\n`

interface Locked {
  version: string
  license?: string
  dev?: boolean
}

function noticesIn(folder: string): string {
  return fs
    .readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && NOTICE_FILE.test(entry.name))
    .map((entry) => fs.readFileSync(path.join(folder, entry.name), 'utf8').trim())
    .join('\n\n')
}

/** Covers the app's dependencies, and the tools that `launcherFiles` were bundled from. */
export function thirdPartyNotices(launcherFiles: string[]): string {
  const lock = JSON.parse(fs.readFileSync(path.join(ROOT, 'package-lock.json'), 'utf8'))
  const packagesByText = new Map<string, string[]>()
  for (const [folder, { version, license, dev }] of Object.entries<Locked>(lock.packages)) {
    const shipped = !dev || launcherFiles.some((file) => file.startsWith(`${folder}/`))
    if (!folder || !shipped || !fs.existsSync(path.join(ROOT, folder))) continue
    const text = noticesIn(path.join(ROOT, folder))
    const title = `${folder.split('node_modules/').at(-1)} ${version} (${license ?? 'see below'})`
    packagesByText.set(text, [...(packagesByText.get(text) ?? []), title])
  }
  return [...packagesByText].map(([text, titles]) => `${titles.join('\n')}\n\n${text}`).join(RULE)
}
