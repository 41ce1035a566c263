// Follows a value a little late, so that what the audience sees is painted before the rest renders.
import { startTransition, useEffect, useEffectEvent, useState } from 'react'

/**
 * Just over a frame. A deferred render would start at once, and its commit can hold up that frame.
 * It is a timer because a hidden window gets no frames of its own while the output still does.
 */
const PAINT_MS = 20

export function useAfterPaint<Value>(value: Value): Value {
  const [late, setLate] = useState(value)
  const catchUp = useEffectEvent(() => startTransition(() => setLate(value)))
  const behind = late !== value
  useEffect(() => {
    if (!behind) return
    const timer = setTimeout(catchUp, PAINT_MS)
    return () => clearTimeout(timer)
  }, [behind, late])
  return late
}
