// A page is drawn only near its part in sight, so a wider crop would show blank for a few frames.
// The screen is frozen while it catches up.
import { useEffectEvent, useLayoutEffect, useState, type RefObject } from 'react'
import { standby } from '@/platform/standby'
import { uncovers, type SlidePlacement } from '@/lib/geometry/placement'

/** Gives the placement to draw now. `watched` says that the audience sees a web page in `view`. */
export function useCoveredPlacement(
  wanted: SlidePlacement,
  watched: boolean,
  view: RefObject<unknown>,
): SlidePlacement {
  const [drawn, setDrawn] = useState(wanted)
  const waits = watched && standby.freeze !== null && uncovers(drawn, wanted)
  if (!waits && drawn !== wanted) setDrawn(wanted)

  const catchUp = useEffectEvent(() => setDrawn(wanted))
  useLayoutEffect(() => {
    if (waits) standby.freeze?.(view.current, () => catchUp())
  }, [waits, view])
  return waits ? drawn : wanted
}
