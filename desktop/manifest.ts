// The extension's manifest. The extension's own page is the app.
import { createHash } from 'node:crypto'
import { version } from '../package.json'

/** A public key fixes the extension's id, and so keeps its stored decks when its folder moves. */
const KEY =
  'MIIBIjANBgkqhkiG9w0BAQEFAAOCAQ8AMIIBCgKCAQEA7xt9der4LrQjS/bY9hB5MEl/XatjgKh05F+9JE28ijDr+IT7slfdmIpg1tYFX4+lHKpsFlBYS0Jhn+8K2JM3sAztpviyRpU1PvOxvKAcvrLtDneP2SCePEPHIapECvYujOlOmLjaau16ZDPmB6pzEHt0tBBZZIm9nE83WVs4chaQiTS68tlD8/rJ9o91qiCft++HVUFIhkI3cKgXzGnu2z4TMs+38iyqwtUXjDVeKVzNSawTi+Ks9Cya7+QGo884ASDguNb4rpOBKPCYXrHcnIUTFxh4e/2+Ns8p41VQjE1Hd0MO5UG8dVYKnpvjPDDvROi3eyGCwxRRks2LNGCGFwIDAQAB'

const EXTENSION_ID = createHash('sha256')
  .update(Buffer.from(KEY, 'base64'))
  .digest('hex')
  .slice(0, 32)
  .replace(/./g, (digit) => String.fromCharCode(97 + parseInt(digit, 16)))

export const APP_URL = `chrome-extension://${EXTENSION_ID}/index.html`

/** What the app needs of the browser, whoever starts it. */
export const BROWSER_FLAGS = [
  // Branded Chrome ignores `--load-extension`, so the extension is loaded over the debugging pipe.
  '--enable-unsafe-extension-debugging',
  '--autoplay-policy=no-user-gesture-required',
  // Lets this extension edit a response before it is used, which is how one frame gets to show a
  // site that forbids framing while every other frame stays refused.
  `--allowlisted-extension-id=${EXTENSION_ID}`,
  // Snapshots are taken through the debugger API, whose banner would show on the output too.
  '--silent-debugger-extension-api',
  // A closing port tells of a page's crash before the browser paints its grey page.
  '--enable-blink-features=MessagePortCloseEvent',
  // Otherwise the output's view of a page shares the thread of the presenter's, and slows it.
  '--enable-features=DisableProcessReuse',
]

/** These scripts return at once in a document that is not in one of the app's views. */
const EVERY_DOCUMENT = {
  matches: ['http://*/*', 'https://*/*'],
  all_frames: true,
  match_origin_as_fallback: true,
  run_at: 'document_start' as const,
}

export const manifest: chrome.runtime.ManifestV3 = {
  manifest_version: 3,
  name: 'Web Presentation',
  version,
  key: KEY,
  minimum_chrome_version: '126',
  icons: { 128: 'icon.png' },
  permissions: [
    'cookies',
    'debugger',
    'webNavigation',
    'webRequest',
    'webRequestBlocking',
    'unlimitedStorage',
    'system.display',
  ],
  host_permissions: ['<all_urls>'],
  content_scripts: [
    { ...EVERY_DOCUMENT, js: ['scripts/input.js', 'scripts/relay.js'] },
    { ...EVERY_DOCUMENT, js: ['scripts/page.js'], world: 'MAIN' },
  ],
  content_security_policy: {
    extension_pages: "script-src 'self' 'wasm-unsafe-eval'; object-src 'none'",
    sandbox:
      "sandbox allow-scripts; default-src blob: data:; script-src 'self' data: 'wasm-unsafe-eval'",
  },
  // The PowerPoint library starts a worker of its own making, which the app's pages may not.
  sandbox: { pages: ['deck-reader.html'] },
}
