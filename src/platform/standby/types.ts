import type { ViewStyle } from 'react-native'

/**
 * Styles for views that take turns in one place. A view that is truly hidden is not drawn, so it
 * would come in late or black; a waiting one is drawn at an opacity too low to change a pixel.
 */
export interface Standby {
  shown: ViewStyle
  waiting: ViewStyle
  /** Runs `change` behind a still of the view's window that stays a moment. Null on phones. */
  freeze: ((view: unknown, change: () => void) => void) | null
}

export const UNSEEN_OPACITY = 0.0015
