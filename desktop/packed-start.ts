// The archive's `start.cjs`: opens the build that lies beside it.
import path from 'node:path'
import { findBrowser, NO_BROWSER } from './browser'
import { openApp } from './launcher'

function browser(): string {
  const found = findBrowser()
  if (!found) throw new Error(NO_BROWSER)
  return found
}

openApp({ browser, extension: () => path.join(__dirname, 'extension') })
