// Reads and sets what a form field holds. By tag, since a field may belong to another frame's realm.
import type { FieldState } from '@/lib/mirror/wire'

export type Field = HTMLInputElement & Pick<HTMLSelectElement, 'options' | 'selectedOptions'>

export const FIELDS = 'input, textarea, select'
const NO_TEXT = /^(button|checkbox|color|file|hidden|image|radio|range|reset|submit)$/

export const isField = (node: Node): node is Field =>
  /^(input|textarea|select)$/i.test(node.nodeName)

export function takesText(element: Element | null): boolean {
  if (!element) return false
  if (!isField(element)) return (element as HTMLElement).isContentEditable === true
  return element.localName !== 'select' && !NO_TEXT.test(element.type) && !element.readOnly
}

export function readField(field: Field): FieldState {
  return {
    value: /^(file|hidden)$/.test(field.type) ? '' : field.value,
    checked: field.checked ?? false,
    indeterminate: field.indeterminate ?? false,
    selected: [...(field.selectedOptions ?? [])].map((option) => option.index),
  }
}

export function writeField(field: Field, { value, selected, ...ticks }: FieldState): void {
  if (field.localName === 'select') {
    for (const option of field.options) option.selected = selected.includes(option.index)
  } else if (/^(checkbox|radio)$/.test(field.type)) {
    Object.assign(field, ticks)
  } else if (field.type !== 'file' && field.value !== value) {
    // React watches the element's own `value`, and ignores an input event after a write to that.
    Reflect.set(Object.getPrototypeOf(field), 'value', value, field)
  }
}
