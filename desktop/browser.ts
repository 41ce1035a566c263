// Finds the Chromium or Chrome that runs the desktop target.
import fs from 'node:fs'
import { Launcher } from 'chrome-launcher'
import which from 'which'

export const NO_BROWSER =
  'No Chromium or Google Chrome was found. Install one, or set CHROMIUM to its path.'

function installedChrome(): string | null {
  try {
    return Launcher.getFirstInstallation() ?? null
  } catch {
    // On Linux it throws when there is none.
    return null
  }
}

export function findBrowser(): string | null {
  const chosen = process.env.CHROMIUM
  if (!chosen) return which.sync('chromium', { nothrow: true }) ?? installedChrome()
  if (fs.existsSync(chosen)) return chosen
  throw new Error(`CHROMIUM is set to ${chosen}, and there is no such file.`)
}
