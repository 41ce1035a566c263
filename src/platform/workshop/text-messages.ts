// A web view's bridge carries only text, so bytes and errors are spelt out.
import { fromByteArray, toByteArray } from 'base64-js'

/** A tool's first message. */
export const READY = 'ready'

export function toText(message: unknown): string {
  return JSON.stringify(message, (_, value: unknown) => {
    if (value instanceof Uint8Array) return { $bytes: fromByteArray(value) }
    if (value instanceof Error) return { $error: value.message }
    // In a list, JSON would turn an argument that was left out into null.
    return value === undefined ? { $absent: true } : value
  })
}

export function fromText(text: string): unknown {
  return JSON.parse(text, (_, value) => {
    if (value?.$bytes !== undefined) return toByteArray(value.$bytes)
    if (value?.$error !== undefined) return new Error(value.$error)
    return value?.$absent ? undefined : value
  })
}
