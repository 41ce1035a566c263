// The one stage: it draws a slide in a frame, for the output, the phone, the preview and the tools.
import { useCallback, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAfterPaint } from '@/hooks/useAfterPaint'
import { frameSize } from '@/lib/geometry/frame'
import { output } from '@/tokens/theme'
import type { Size } from '@/types/geometry'
import type { SlideState } from '@/types/stage'
import { StageLayer } from './StageLayer'
import type { LayerStatus, StageRole } from './types'
import { useShownLayer } from './useShownLayer'

interface Props {
  state: SlideState
  /** The box to fill. The frame is centred in it. */
  size: Size
  role: StageRole
  /** For the presenter, who goes on seeing the slides behind a blank. */
  seeThroughBlank?: boolean
  /** Drawn over the frame, unless that is blank. */
  overlay?: (frame: Size) => ReactNode
}

export function Stage({ state, size, role, seeThroughBlank, overlay }: Props): ReactElement {
  const { current, aspect, fitMode, blank } = state
  // A move paints first. Only then are the new neighbours mounted and the old ones dropped.
  const settled = useAfterPaint(state)
  const [statuses, setStatuses] = useState<ReadonlyMap<string, LayerStatus>>(new Map())
  const covered = blank && !seeThroughBlank
  const status = current.content.kind === 'placeholder' ? 'failed' : statuses.get(current.id)
  const shown = useShownLayer(current, status ?? 'loading', covered)
  const { width, height } = size
  const frame = useMemo(() => frameSize({ width, height }, aspect), [width, height, aspect])

  const onStatus = useCallback((id: string, next: LayerStatus) => {
    setStatuses((known) => {
      if ((known.get(id) ?? 'loading') === next) return known
      const changed = new Map(known)
      if (next === 'loading') changed.delete(id)
      else changed.set(id, next)
      return changed
    })
  }, [])

  // The presenter's copy of a slide must not take the audience's down with it.
  const onReport = role.isLive ? role.onReport : undefined
  // A page reports for itself, and may be loading again before this effect has run.
  const hasFailed = current.content.kind !== 'page' && statuses.get(current.id) === 'failed'
  useEffect(() => {
    if (hasFailed) onReport?.({ action: 'loadFailed', id: current.id })
  }, [hasFailed, current.id, onReport])

  // Sorted by id, so that React never moves a layer's view: a web view that is moved reloads.
  const kept = [...settled.neighbours, settled.current, shown ?? current, current]
  const byId = new Map(kept.map((layer) => [layer.id, layer]))
  const layers = [...byId.values()].sort((a, b) => (a.id < b.id ? -1 : 1))

  return (
    <View testID="stage" style={[styles.box, size]}>
      <View style={[styles.frame, frame]}>
        {layers.map((layer) => (
          <StageLayer
            key={layer.id}
            layer={layer}
            frame={frame}
            aspect={aspect}
            fitMode={fitMode}
            visible={layer.id === shown?.id}
            active={layer === current && !blank}
            role={role}
            onStatus={onStatus}
          />
        ))}
        {!covered && overlay?.(frame)}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', backgroundColor: output.black },
  frame: { overflow: 'hidden' },
})
