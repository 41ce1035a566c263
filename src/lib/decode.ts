// Reads a message that a web page may have forged.
import type * as z from 'zod/mini'

/** Null for anything that is not JSON of that shape. */
export function decode<Message>(schema: z.ZodMiniType<Message>, text: string): Message | null {
  try {
    return schema.parse(JSON.parse(text))
  } catch {
    return null
  }
}
