// Decides what is in sight while the current layer gets ready to paint.
import { useEffect, useState } from 'react'
import { makeLayer, PLACEHOLDER } from '@/lib/show/layers'
import type { Layer } from '@/types/stage'
import type { LayerStatus } from './types'

const PATIENCE_MS = 1000
const STAND_IN = makeLayer('placeholder', PLACEHOLDER)

/**
 * The last layer stays, as it was, until the current one is ready, has failed or is a second late.
 * Null is black: a layer that went out of sight behind a blank never comes back while waiting.
 */
export function useShownLayer(current: Layer, status: LayerStatus, covered: boolean): Layer | null {
  const [last, setLast] = useState<Layer | null>(null)
  const waiting = status === 'loading'

  // Not restarted by a move, so that clicking on through slow slides cannot keep an old one up.
  useEffect(() => {
    if (!waiting || covered) return
    const timer = setTimeout(() => setLast(STAND_IN), PATIENCE_MS)
    return () => clearTimeout(timer)
  }, [waiting, covered])

  const shown = covered ? null : { ready: current, failed: STAND_IN, loading: last }[status]
  if (shown !== last) setLast(shown)
  return shown
}
