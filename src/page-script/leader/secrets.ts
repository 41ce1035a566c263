// Knows which fields hold a password, even once it is revealed, and keeps it out of the stream.
import { mask, redact } from '@/lib/mirror/redact'
import { isField, type Field } from '@/page-script/common/fields'
import { eachRoot, findAll, listen, targetOf } from '@/page-script/common/roots'

/** On the element, so that the script of a same-origin parent frame sees it too. */
const SECRET = Symbol.for('webPresentation.secret')
const SECRET_NAME = /passw|passphrase|passcode|pwd|one-time-code|cc-csc/i
/** How far below its line each letter of a spelled-out password may be. */
const MAX_SPELLING_DEPTH = 4

type Marked = Field & { [SECRET]?: true }

/** Kept after a field is cleared or removed, since the page may still show a copy. */
const lastValues = new Map<Field, string>()
/** Where each parent had a password field when the presenter last tapped. */
const places = new WeakMap<ParentNode, string>()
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

function placeOf(field: Field): string {
  const siblings = [...field.parentNode!.children]
  return `${siblings.indexOf(field)} of ${siblings.length}`
}

function notePlaces(): void {
  for (const field of findAll<Field>('input')) {
    if (field.type === 'password') places.set(field.parentNode!, placeOf(field))
  }
}

/** Some pages reveal a password by showing another field in its stead. */
function standsIn(field: Field): boolean {
  const isHiddenSecret = (other: Element | null): boolean =>
    !!other && isSecret(other) && other.getClientRects().length === 0
  const place = field.parentNode && places.get(field.parentNode)
  return (
    [...lastValues.values()].includes(field.value) ||
    (!!place && place === placeOf(field)) ||
    [field.previousElementSibling, field.nextElementSibling].some(isHiddenSecret)
  )
}

function noteFocus(element: Element): void {
  if (!isField(element)) return
  const field: Marked = element
  const drawnAsDots = /disc|circle|square/.test(
    getComputedStyle(field).getPropertyValue('-webkit-text-security'),
  )
  const label = `${field.placeholder} ${field.ariaLabel} ${field.labels?.[0]?.textContent}`
  if (drawnAsDots || SECRET_NAME.test(label) || standsIn(field)) field[SECRET] = true
  isSecret(field)
}

/** Some pages give each letter of a revealed password an element, and may lag behind the typing. */
function helpsSpell(node: Node, secret: string): boolean {
  const compact = (text: string | null): string => (text ?? '').replace(/\s/g, '')
  const [piece, word] = [compact(node.textContent), compact(secret)]
  if (!piece || !word.includes(piece)) return false
  const firstHalf = word.slice(0, Math.ceil(word.length / 2))
  let line = node
  for (let depth = 0; depth < MAX_SPELLING_DEPTH && line.parentNode; depth++) {
    line = line.parentNode
    if (compact(line.textContent).includes(firstHalf)) return true
  }
  return false
}

export function holdsSecret(): boolean {
  return findAll<Field>('input').some((field) => field.value !== '' && isSecret(field))
}

/** Null while there is no password to hide. */
export function secretFilter(): ((text: string, node?: Node | null) => string) | null {
  if (lastValues.size === 0) return null
  const secrets = [...lastValues].map(([field, last]) => field.value || last)
  return (text, node) =>
    node && secrets.some((it) => helpsSpell(node, it)) ? mask(text.trim()) : redact(text, secrets)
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
  listen(['pointerdown', 'click'], notePlaces)
  listen(['focusin', 'input'], (event) => noteFocus(targetOf(event)))
}
