// Finds the Chromium that runs the desktop target.
import which from 'which'

export function findBrowser(): string {
  const found = process.env.CHROMIUM ?? which.sync('chromium', { nothrow: true })
  if (!found) throw new Error('Chromium was not found. Install it, or set CHROMIUM to its path.')
  return found
}
