// Finds a browser and builds once, before the test workers start.
import { ensureBuilt } from '../../desktop/build'
import { ensureBrowser } from '../../desktop/install-browser'

export default function buildFirst(): void {
  ensureBrowser()
  ensureBuilt()
}
