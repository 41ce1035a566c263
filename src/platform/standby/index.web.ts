// Waiting views on the desktop: each is a compositor layer that is decoded and rastered ahead.
import type { ViewStyle } from 'react-native'
import { UNSEEN_OPACITY, type Standby } from './types'

const OWN_LAYER = { willChange: 'opacity' } as ViewStyle

export const standby: Standby = {
  shown: OWN_LAYER,
  // On top, because Chromium does not draw what is covered either.
  waiting: { ...OWN_LAYER, opacity: UNSEEN_OPACITY, zIndex: 1 },
}
