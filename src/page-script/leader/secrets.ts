// Knows which fields hold a password, even once it is revealed, and keeps it out of the stream.
import { mask, redact } from '@/lib/mirror/redact'
import { isField, type Field } from '@/page-script/common/fields'
import { eachRoot, findAll, listen, targetOf } from '@/page-script/common/roots'

/** On the element, so that the script of a same-origin parent frame sees it too. */
const SECRET = Symbol.for('webPresentation.secret')
const SECRET_NAME = /passw|passphrase|passcode|pwd|one-time-code|cc-csc/i

type Marked = Field & { [SECRET]?: true }

/** Kept after a field is cleared or removed, since the page may still show a copy. */
const lastValues = new Map<Field, string>()
let noteTypeChanges = (): void => undefined

export function isSecret(node: Node): boolean {
  if (!isField(node) || !/^(password|text|textarea|tel|number)$/.test(node.type)) return false
  noteTypeChanges()
  const field: Marked = node
  if (
    field.type === 'password' ||
    SECRET_NAME.test(`${field.name} ${field.id} ${field.autocomplete}`)
  ) {
    field[SECRET] = true
  }
  if (field[SECRET] && field.value) lastValues.set(field, field.value)
  return field[SECRET] === true
}

function noteFocus(element: Element): void {
  if (!isField(element)) return
  const field: Marked = element
  const drawnAsDots = /disc|circle|square/.test(
    getComputedStyle(field).getPropertyValue('-webkit-text-security'),
  )
  // Some pages reveal a password by swapping in another field with the same text.
  if (drawnAsDots || [...lastValues.values()].includes(field.value)) field[SECRET] = true
  isSecret(field)
}

export function holdsSecret(): boolean {
  return findAll<Field>('input').some((field) => field.value !== '' && isSecret(field))
}

/** Null while there is no password to hide. */
export function secretFilter(): ((text: string) => string) | null {
  if (lastValues.size === 0) return null
  const secrets = [...lastValues].map(([field, last]) => field.value || last)
  return (text) => redact(text, secrets)
}

export function publicValue(field: Element, value: string): string {
  return isSecret(field) ? mask(value) : (secretFilter()?.(value) ?? value)
}

export function watchSecrets(): void {
  function note(changes: MutationRecord[]): void {
    for (const { target, oldValue } of changes) {
      if (oldValue?.toLowerCase() === 'password') (target as Marked)[SECRET] = true
    }
  }
  const observer = new MutationObserver(note)
  noteTypeChanges = () => note(observer.takeRecords())
  eachRoot((root) =>
    observer.observe(root, { subtree: true, attributeFilter: ['type'], attributeOldValue: true }),
  )
  listen(['focusin', 'input'], (event) => noteFocus(targetOf(event)))
}
