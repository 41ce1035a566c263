// A phone runs one copy of an app.
import type { BecomeOnlyInstance } from './types'

export const becomeOnlyInstance: BecomeOnlyInstance = () => Promise.resolve()
