// How much a view may send. Past these limits its messages are dropped unread.

/** Characters in one message. A 20,000-node page is about 2 million. */
export const MAX_MESSAGE_LENGTH = 16_000_000
/** Parts of a stream in one message. */
export const MAX_BATCH_PARTS = 100
export const MESSAGES_PER_SECOND = 1000
const CHARACTERS_PER_SECOND = 12_000_000
/** After this many messages over its rate, a document is no longer heard on the desktop. */
export const MAX_EXCESS_MESSAGES = 10_000

/** A view may spend this many seconds' worth at once, as a page does when it loads. */
const BURST_SECONDS = 4

/** A token bucket for one view. The function says whether a message of that length may pass. */
export function createAllowance(): (length: number, nowMs: number) => boolean {
  let messages = Infinity
  let characters = Infinity
  let lastMs = 0
  return (length, nowMs) => {
    const seconds = Math.max(0, nowMs - lastMs) / 1000
    const refill = (left: number, rate: number): number =>
      Math.min(rate * BURST_SECONDS, left + rate * seconds)
    lastMs = nowMs
    messages = refill(messages, MESSAGES_PER_SECOND)
    characters = refill(characters, CHARACTERS_PER_SECOND)
    if (length > MAX_MESSAGE_LENGTH || messages < 1 || characters < length) return false
    messages -= 1
    characters -= length
    return true
  }
}
