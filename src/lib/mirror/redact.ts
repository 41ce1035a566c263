// Hides passwords in text that is bound for the output.

/** A shorter password is hidden only where it stands alone, or it would blot out other words. */
const MIN_LENGTH_INSIDE_TEXT = 4

export const mask = (text: string): string => '•'.repeat(text.length)

export function redact(text: string, secrets: readonly string[]): string {
  return [...secrets]
    .sort((a, b) => b.length - a.length)
    .reduce(
      (rest, secret) =>
        secret.length >= MIN_LENGTH_INSIDE_TEXT || rest.trim() === secret
          ? rest.replaceAll(secret, mask(secret))
          : rest,
      text,
    )
}
