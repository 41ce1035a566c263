// A phone closes an app without asking it.
import type { AskBeforeClosing } from './types'

export const askBeforeClosing: AskBeforeClosing = () => undefined
