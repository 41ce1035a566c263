// Closing or reloading the desktop's window.
import type { AskBeforeClosing } from './types'

export const askBeforeClosing: AskBeforeClosing = (wouldLoseWork) =>
  addEventListener('beforeunload', (event) => {
    if (wouldLoseWork()) event.preventDefault()
  })
