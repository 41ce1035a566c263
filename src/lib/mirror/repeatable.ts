// Guesses whether an address can be loaded a second time without spending or doing something.

const ACTION_PATH =
  /\/(activate|callback|claim|confirm|invite|log-?out|magic|once|redeem|reset|unsubscribe|verify)\b/i
const SECRET_NAME =
  /[?&#][\w.-]*(auth|code|key|nonce|otp|password|pwd|secret|sig|signature|ticket|token)=/i
const RANDOM_VALUE = /=[\da-f-]{24,}(&|$)/i

export function isRepeatable(address: string): boolean {
  const rest = /^https?:\/\/[^/?#]+(.*)$/i.exec(address)?.[1]
  return rest !== undefined && ![ACTION_PATH, SECRET_NAME, RANDOM_VALUE].some((it) => it.test(rest))
}
