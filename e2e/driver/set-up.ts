// Runs once before the test workers: finds or installs the programs that they use, and builds.
import { spawnSync } from 'node:child_process'
import { ensureBuilt } from '../../desktop/build'
import { ensureBrowser, tryAptInstall } from '../../desktop/install-browser'

/** Each Debian package, with a command that prints something once it is there. */
const PROBES: Record<string, [string, ...string[]]> = {
  ffmpeg: ['ffmpeg', '-version'],
  'poppler-utils': ['pdftotext', '-listenc'],
  'fonts-noto-cjk': ['fc-list', ':lang=ja'],
  ...(process.platform === 'linux' && {
    'webkit2gtk-driver': ['which', 'WebKitWebDriver'],
    xvfb: ['which', 'Xvfb'],
  }),
}

function missingPackages(): string[] {
  return Object.entries(PROBES)
    .filter(([, [command, ...args]]) => !spawnSync(command, args).stdout?.length)
    .map(([name]) => name)
}

export default function setUp(): void {
  ensureBrowser()
  if (missingPackages().length > 0) tryAptInstall(missingPackages())
  const missing = missingPackages()
  if (missing.length > 0) throw new Error(`The browser tests need ${missing.join(', ')}.`)
  ensureBuilt()
}
