// On phones a gesture handler sees the touches of a web view inside it, and cancels them when it
// activates, so nothing has to be arranged.
import type { PageTouches } from './types'

export const pageTouches: PageTouches = {
  share: () => () => undefined,
  takeOver: () => undefined,
}
