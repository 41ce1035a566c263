// What a document may say to its view. A page can forge any of it, so each has a schema and limits.
import * as z from 'zod/mini'
import { decode } from '@/lib/decode'
import { MAX_TEXT_LENGTH } from './wire'

const MAX_URL_LENGTH = 100_000
const MAX_WIRE_LENGTH = 2 * MAX_URL_LENGTH

const text = z.string().check(z.maxLength(MAX_TEXT_LENGTH))
const url = z.string().check(z.maxLength(MAX_URL_LENGTH), z.regex(/^https?:\/\//))
const point = z.object({ x: z.number(), y: z.number() })

const signal = z.discriminatedUnion('type', [
  /** Phones only: a desktop document reports in by handing over its port. */
  z.object({ type: z.literal('hello'), loaded: z.boolean() }),
  z.object({ type: z.literal('state'), title: text, scroll: point }),
  z.object({ type: z.literal('settled') }),
  z.object({ type: z.literal('alert'), text }),
  /** The document is about to wait in the system's own dialog, which is not a hang. */
  z.object({ type: z.literal('waiting') }),
  z.object({ type: z.literal('entry'), push: z.boolean(), step: z.int(), url }),
  z.object({ type: z.literal('go'), delta: z.int() }),
])

/** What a desktop document stops and waits for. */
const question = z.discriminatedUnion('type', [
  z.object({ type: z.literal('greet') }),
  z.object({ type: z.literal('dialog'), text, input: z.nullable(text) }),
  z.object({ type: z.literal('open'), url }),
  z.object({ type: z.literal('readCookies'), url }),
  z.object({ type: z.literal('writeCookie'), url, line: z.string().check(z.maxLength(8192)) }),
])

export type Signal = z.infer<typeof signal>
export type Question = z.infer<typeof question>

const read = <T>(schema: z.ZodMiniType<T>, json: string): T | null =>
  json.length > MAX_WIRE_LENGTH ? null : decode(schema, json)

export const readSignal = (json: string): Signal | null => read(signal, json)
export const readQuestion = (json: string): Question | null => read(question, json)
