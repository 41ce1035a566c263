// Dialogs on a phone.
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native'
import type { DialogSupport } from './types'

export const dialogs: DialogSupport = {
  unreachable: { 'aria-hidden': true, pointerEvents: 'none' },

  // Screen readers go back to their last place by themselves; only the keyboard must go.
  rememberFocus: () => () => Keyboard.dismiss(),

  hold(dialog, onDismiss) {
    AccessibilityInfo.sendAccessibilityEvent(dialog, 'focus')
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss()
      return true
    })
    return () => back.remove()
  },
}
