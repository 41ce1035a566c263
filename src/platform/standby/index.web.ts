// Waiting views on the desktop: each is a compositor layer that is decoded and rastered ahead.
import { flushSync } from 'react-dom'
import type { ViewStyle } from 'react-native'
import { UNSEEN_OPACITY, type Standby } from './types'

const OWN_LAYER = { willChange: 'opacity' } as ViewStyle

export const standby: Standby = {
  shown: OWN_LAYER,
  // On top, because Chromium does not draw what is covered either.
  waiting: { ...OWN_LAYER, opacity: UNSEEN_OPACITY, zIndex: 1 },
  // The app's style sheet makes a view transition hold its old picture and then cut.
  freeze(view, change) {
    const { ready } = (view as HTMLElement).ownerDocument.startViewTransition(() =>
      flushSync(change),
    )
    // A hidden or resized window skips the still, and the change is made all the same.
    void Promise.allSettled([ready])
  },
}
