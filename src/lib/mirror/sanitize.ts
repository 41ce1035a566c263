// Makes a streamed document inert before it is drawn. The replica's content security policy refuses
// the same things again, so neither has to be perfect.
import { changesOf, eachNodeIn, type Attributes, type StreamEvent } from './dom-events'

const ACTIVE_TAG = /(^|:)(script|object|embed|applet|base|frame|portal|fencedframe)$/i
const ACTIVE_ATTRIBUTE =
  /^(on.*|srcdoc|http-equiv|sandbox|csp|credentialless|autofocus|autoplay|ping|rr_(media.*|dataurl|src))$/i
/** What these show comes from the leader, in parts of its own. */
const FED_TAG = /^(img|source|video|audio|track|iframe)$/i
const SOURCE_ATTRIBUTE = /^(src|srcset|sizes|loading|crossorigin)$/i
const STATE_SELECTOR =
  /(?<!\\|\(\s*(?:any-)?hover):(hover|active|target|focus-within|focus-visible|focus)(?![\w-])/g

/** Stands in for a state such as `:hover`, which only a real pointer or focus can set. */
export const markAttribute = (state: string): string => `data-mirror-${state}`

export function markSelectors(css: string): string {
  // `:focus-visible` is for the keyboard's user, so the audience is spared its rings.
  const marked = css.replace(STATE_SELECTOR, (_, state: string) => `[${markAttribute(state)}]`)
  // No script defines a replica's custom elements, and pages hide those that are not.
  return marked
    .replace(/(?<!\\):defined\b/g, ':is(*)')
    .replace(/(?<!\\):state\(([\w-]+)\)/g, `[${markAttribute('state')}~="$1"]`)
    .replaceAll('[inert]', '[inert]:where(:not(dialog))')
}

function cleanAttributes(attributes: Attributes, tag: string): void {
  for (const [name, value] of Object.entries(attributes)) {
    const fed = FED_TAG.test(tag) && SOURCE_ATTRIBUTE.test(name)
    // Other links preload, prefetch or connect.
    const fetches = /^link$/i.test(tag) && /^rel$/i.test(name) && value !== 'stylesheet'
    if (ACTIVE_ATTRIBUTE.test(name) || fed || fetches) delete attributes[name]
  }
  // A dialog takes the focus as it opens, and with it the presenter's keys, unless it is inert.
  if (/^dialog$/i.test(tag)) attributes.inert = ''
  if (typeof attributes._cssText === 'string') {
    attributes._cssText = markSelectors(attributes._cssText)
  }
}

interface StyleChanges {
  adds?: { rule?: string }[]
  styles?: { rules: { rule?: string }[] }[]
  replace?: string
  replaceSync?: string
}

function markRules(changes: StyleChanges): void {
  const adopted = changes.styles?.flatMap(({ rules }) => rules) ?? []
  for (const added of [...(changes.adds ?? []), ...adopted]) {
    added.rule &&= markSelectors(added.rule)
  }
  changes.replace &&= markSelectors(changes.replace)
  changes.replaceSync &&= markSelectors(changes.replaceSync)
}

/** Changes the event in place. `tagOf` gives the tag of a node that is drawn already. */
export function sanitize(event: StreamEvent, tagOf: (id: number) => string | undefined): void {
  const addedTags = new Map<number, string>()
  eachNodeIn(event, (node) => {
    if (node.tagName === undefined) return
    // The node stays, hidden, because later changes name their place by it.
    if (ACTIVE_TAG.test(node.tagName)) Object.assign(node, { tagName: 'noscript', attributes: {} })
    addedTags.set(node.id, node.tagName)
    cleanAttributes(node.attributes ?? {}, node.tagName)
  })
  for (const { id, attributes } of changesOf(event).attributes ?? []) {
    cleanAttributes(attributes, addedTags.get(id) ?? tagOf(id) ?? '')
  }
  markRules(event.data as StyleChanges)
}
