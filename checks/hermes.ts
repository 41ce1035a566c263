// Finds what a source file uses that Hermes and React Native do not have.
import { transformSync } from 'esbuild'
import { Linter } from 'eslint'
import globals from 'globals'

const MISSING_BUILT_INS = ['Atomics', 'SharedArrayBuffer', 'FinalizationRegistry', 'Temporal']

/**
 * What React Native and Expo add and that acts as on the web. `window`, `navigator`, `Blob` and
 * `File` exist too, but with little of the web's behaviour, so they count as missing.
 */
const ADDED = `__DEV__ AbortController AbortSignal atob btoa cancelAnimationFrame cancelIdleCallback
  clearInterval clearTimeout console DOMException exports global module performance process
  queueMicrotask requestAnimationFrame requestIdleCallback require setInterval setTimeout
  structuredClone TextDecoder TextEncoder URL URLSearchParams`.split(/\s+/)

const MISSING_METHODS = `toSorted fromAsync transferToFixedLength toBase64 fromBase64 toHex fromHex
  getOrInsert getOrInsertComputed createObjectURL randomUUID getRandomValues`.split(/\s+/)

const MISSING_INTL = `DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat
  Segmenter supportedValuesOf`.split(/\s+/)

const present = [...Object.keys(globals.es2025), ...ADDED].filter(
  (name) => !MISSING_BUILT_INS.includes(name),
)

const config: Linter.Config = {
  languageOptions: { globals: Object.fromEntries(present.map((name) => [name, false])) },
  linterOptions: { noInlineConfig: true },
  rules: {
    'no-undef': 'error',
    'no-restricted-properties': [
      'error',
      ...MISSING_METHODS.map((property) => ({ property })),
      ...MISSING_INTL.map((property) => ({ object: 'Intl', property })),
    ],
  },
}

/** The missing names, less those whose presence the file tests with `typeof`. */
export function missingOnPhones(file: string, source: string): string[] {
  const { code } = transformSync(source, {
    loader: file.endsWith('.ts') ? 'ts' : 'tsx',
    jsx: 'automatic',
  })
  const names = new Linter()
    .verify(code, config)
    .filter(({ severity }) => severity === 2)
    .map(({ message }) => /'(.+?)'/.exec(message)?.[1] ?? message)
  return [...new Set(names)].filter((name) => !code.includes(`typeof ${name}`))
}
