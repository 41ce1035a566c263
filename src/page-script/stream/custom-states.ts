// Copies each custom element's `:state()` names into an attribute, where the stream can see them.
import { markAttribute } from '@/lib/mirror/sanitize'
import { setTimeout } from '@/page-script/common/time'
import { wrap } from '@/page-script/common/wrap'

export function exposeCustomStates(): void {
  wrap(HTMLElement.prototype, 'attachInternals', (attach, element) => {
    const internals = attach()
    const { states } = internals
    function expose(): void {
      const [name, value] = [markAttribute('state'), [...states].join(' ')]
      if ((element.getAttribute(name) ?? '') !== value) element.setAttribute(name, value)
    }
    for (const method of ['add', 'delete', 'clear'] as const) {
      wrap(states, method, (change) => {
        // An element may not gain an attribute while it is constructed.
        setTimeout(expose)
        return change()
      })
    }
    return internals
  })
}
