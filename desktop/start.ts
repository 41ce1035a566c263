// `npm start`: builds the app if the build is stale, and opens it.
import { ensureBuilt } from './build'
import { ensureBrowser } from './install-browser'
import { openApp } from './launcher'

openApp({ browser: ensureBrowser, extension: ensureBuilt })
