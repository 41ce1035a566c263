// Builds once, before the test workers start.
import { ensureBuilt } from '../../desktop/build'

export default function buildFirst(): void {
  ensureBuilt()
}
