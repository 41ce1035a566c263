import type { HostInstance, ViewProps } from 'react-native'

/** What a dialog needs of the system. */
export interface DialogSupport {
  /** Props that put a view out of reach of the keyboard and of screen readers. */
  unreachable: ViewProps
  /** Notes what has focus, and returns the function that gives it back. */
  rememberFocus(): () => void
  /** Moves focus into `dialog` and hears Esc or Android's back, until the result is called. */
  hold(dialog: HostInstance, onDismiss: () => void): () => void
}
