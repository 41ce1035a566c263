// Waiting views on a phone. Android gives a video its surface only once its view is drawn.
import { UNSEEN_OPACITY, type Standby } from './types'

export const standby: Standby = { shown: {}, waiting: { opacity: UNSEEN_OPACITY }, freeze: null }
