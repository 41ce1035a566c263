// Watches for a pointer device, and hands over its events while the presenter has it switched on.
import { useEffect, useEffectEvent } from 'react'
import type { ShowAction } from '@/lib/show/types'
import { pointer } from '@/platform/pointer'
import { followSource, stopController, useController } from '@/stores/controller'
import { pointerSource } from '@/stores/controller-source'

export function useGestureController(
  onAction: (action: ShowAction) => void,
  zoom: () => number,
): void {
  const on = useController((state) => state.on)
  const act = useEffectEvent(onAction)
  const readZoom = useEffectEvent(zoom)

  useEffect(() => {
    const stopWatching = pointer.watchConnection((connected) =>
      useController.setState({ connected }),
    )
    return () => {
      stopWatching()
      stopController()
    }
  }, [])

  useEffect(() => {
    if (!on) return
    const source = pointerSource(pointer, { zoom: () => readZoom(), onLeave: stopController })
    return followSource(source, (action) => act(action))
  }, [on])
}
