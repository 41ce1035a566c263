// Exports both phone bundles and reads, from their source maps, every file that a phone loads.
import { globSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { beforeAll, describe, expect, test } from 'vitest'
import { missingOnPhones } from './hermes'
import { scratchFolder, tool } from './project'

const DESKTOP_ONLY =
  /^\/(desktop|e2e|bench)\/|\.web\.tsx?$|\/node_modules\/(@embedpdf|@hyzyla|react-dom|react-native-web|pdfjs-dist|rrweb)\//

/** Libraries that are written for React Native. The others may assume a browser or Node. */
const FOR_PHONES =
  /\/node_modules\/(@?expo|@?react|@babel|scheduler|promise|regenerator|whatwg-|@ungap)/

/** Uses that no code of the app reaches, by package. */
const NEVER_REACHED: Record<string, string[]> = { zod: ['File'] }

// Hermes' compiler is not built for Linux on Arm.
const HAS_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64')

const output = scratchFolder()

beforeAll(async () => {
  const options = [
    '--source-maps',
    '--output-dir',
    output,
    ...(HAS_COMPILER ? [] : ['--no-bytecode']),
  ]
  await tool('expo', ['export', '--platform', 'ios', '--platform', 'android', ...options])
})

describe.each(['ios', 'android'])('the %s bundle', (system) => {
  const sources = new Map<string, string>()

  beforeAll(() => {
    for (const file of globSync(join(output, `_expo/static/js/${system}/*.map`))) {
      const map = JSON.parse(readFileSync(file, 'utf8'))
      map.sources.forEach((name: string, i: number) => sources.set(name, map.sourcesContent[i]))
    }
  })

  test('holds the native module and none of the desktop’s code', () => {
    expect([...sources.keys()]).toContain('/modules/podium/index.ts')
    expect([...sources.keys()].filter((file) => DESKTOP_ONLY.test(file))).toEqual([])
    // PDFium could also come in as the text of a bundled script.
    expect(
      [...sources].filter(([, text]) => text?.includes('FPDF_')).map(([file]) => file),
    ).toEqual([])
  })

  test('uses nothing that Hermes lacks', () => {
    const uses = [...sources]
      .filter(([file]) => /^\/.*\.[cm]?[jt]sx?$/.test(file) && !FOR_PHONES.test(file))
      .flatMap(([file, text]) => {
        const excused = NEVER_REACHED[/.*node_modules\/([^/]+)/.exec(file)?.[1] ?? ''] ?? []
        const names = missingOnPhones(file, text).filter((name) => !excused.includes(name))
        return names.map((name) => `${file}: ${name}`)
      })
    expect(uses).toEqual([])
  })
})

test('the search finds the DOM and missing built-ins, but not types or guarded uses', () => {
  const source = `
    export const a = (list: Element[]) => [document.title, list.toSorted(), new Intl.Segmenter()]
    export const b = typeof crypto === 'undefined' ? null : crypto.subtle`
  expect(missingOnPhones('sample.ts', source)).toEqual(['document', 'toSorted', 'Intl.Segmenter'])
})
