// Swift, Kotlin, TypeScript and the module's config meet only by name, at run time.
import { describe, expect, test } from 'vitest'
import { SHOW_KEYS } from '../src/lib/input/keys'
import { find, read } from './project'

const MODULE = 'modules/podium'
const IOS_ONLY = ['printDeck/2']
const ANDROID_ONLY_FAULTS = ['passwordUnsupported']

const config = JSON.parse(read(`${MODULE}/expo-module.config.json`))
const swift = find(`${MODULE}/ios/**/*.swift`).map(read)
const kotlin = find(`${MODULE}/android/**/*.kt`).map(read)
const typescript = find(`${MODULE}/src/*.ts`).map(read)

const captures = (text: string, pattern: RegExp): string[] =>
  [...new Set([...text.matchAll(pattern)].map((match) => match[1] ?? ''))].sort()

/** `name/2` for a function of two parameters. Every parameter has a type, so a colon. */
const signatures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)]
    .map(([, name, parameters = '']) => `${name}/${parameters.split(':').length - 1}`)
    .sort()

function nativeModule(sources: string[], className: string) {
  const source = sources.find((text) => new RegExp(`class ${className} ?: Module`).test(text)) ?? ''
  const events = captures(/Events\((.*)\)/.exec(source)?.[1] ?? '', /"(\w+)"/g)
  expect(captures(source, /sendEvent\(\s*"(\w+)"/g), 'the events sent').toEqual(events)
  return {
    name: captures(source, /\bName\("(\w+)"\)/g),
    functions: signatures(
      source,
      /AsyncFunction(?:<\w+>)?\("(\w+)"\) \{ (?:(\(.*?\)|.*(?= ->)))?/g,
    ),
    events,
    hasView: /\bView\(/.test(source),
  }
}

function declaredModule(className: string) {
  const source = typescript.find((text) => text.includes(`class ${className} `)) ?? ''
  const body = /declare class[^]*?\n}/.exec(source)?.[0] ?? ''
  return {
    name: captures(source, /requireNative\w+<\w+>\('(\w+)'\)/g),
    functions: signatures(body, /^ {2}(\w+)\(([^)]*)\)/gm),
    events: captures(source, /^ {2}(on[A-Z]\w+)\(/gm),
    hasView: source.includes('requireNativeView<'),
  }
}

const classNames = captures(typescript.join(), /declare class (\w+) extends NativeModule/g)

test('the config lists every module class, in its package', () => {
  expect(classNames).not.toEqual([])
  expect(captures(swift.join(), /public final class (\w+): Module/g)).toEqual(classNames)
  const onAndroid = [...classNames, 'WebViewGuardModule']
  expect(captures(kotlin.join(), /class (\w+) : Module\(\)/g)).toEqual(onAndroid)
  expect([...config.apple.modules].sort()).toEqual(classNames)
  const packages = captures(kotlin.join('\n'), /^package (.+)$/gm)
  expect([...config.android.modules].sort()).toEqual(onAndroid.map((name) => `${packages}.${name}`))
})

describe.each(classNames)('%s', (className) => {
  const declared = declaredModule(className)

  test('is the same in Swift', () => {
    expect(nativeModule(swift, className)).toEqual(declared)
  })

  test('is the same in Kotlin', () => {
    const functions = declared.functions.filter((name) => !IOS_ONLY.includes(name))
    expect(nativeModule(kotlin, className)).toEqual({ ...declared, functions })
  })
})

test('Android’s web view guard has the name, props and events that TypeScript gives it', () => {
  const declared = read(`${MODULE}/src/web-view-guard.ts`)
  const source = kotlin.find((text) => text.includes('class WebViewGuardModule')) ?? ''
  expect(captures(source, /\bName\("(\w+)"/g)).toEqual(captures(declared, /View<\w+>\('(\w+)'/g))
  expect(captures(source, /Prop\("(\w+)"/g)).toEqual(captures(declared, /^ {2}(\w+):/gm))
  const events = captures(declared, /^ {2}(on\w+)\(/gm)
  expect(captures(/Events\((.*)\)/.exec(source)?.[1] ?? '', /"(\w+)"/g)).toEqual(events)
  expect(captures(source, /val (\w+) by EventDispatcher/g)).toEqual(events)
})

test('no two modules share an event, since iOS would send it to both', () => {
  const events = classNames.flatMap((name) => declaredModule(name).events)
  expect(events).toEqual([...new Set(events)])
})

test.each(['PageRegion', 'Jpeg'])('the record %s has the same fields everywhere', (record) => {
  const fields = (sources: string[], field: RegExp): string[] =>
    captures(new RegExp(`\\w ${record}\\b[:( ][^]*?\\n[})]`).exec(sources.join())?.[0] ?? '', field)
  const declared = fields(typescript, /^ {2}(\w+):/gm)
  expect(declared).not.toEqual([])
  expect(fields(swift, /@Field var (\w+)/g)).toEqual(declared)
  expect(fields(kotlin, /@Field var (\w+)/g)).toEqual(declared)
})

test('both systems throw the faults that TypeScript knows', () => {
  const known = captures(/FAULT_CODES = (.*)/.exec(typescript.join())?.[1] ?? '', /'(\w+)'/g)
  const thrown = (sources: string[]): string[] => captures(sources.join(), /fault\("(\w+)"/g)
  expect(thrown(kotlin)).toEqual(known)
  expect(thrown(swift)).toEqual(known.filter((code) => !ANDROID_ONLY_FAULTS.includes(code)))
})

test('both systems can name every key that a show takes', () => {
  const named = expect.arrayContaining(SHOW_KEYS.keys.filter((key) => key.length > 1))
  expect(captures(swift.join(), /"(\w+)": (?:UIKeyCommand\.|"\\)/g)).toEqual(named)
  expect(captures(kotlin.join(), /KEYCODE_\w+ to "(\w+)"/g)).toEqual(named)
})
