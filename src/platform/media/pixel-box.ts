import { WHOLE } from '@/lib/geometry/rect'
import type { Point, Rect, Size } from '@/types/geometry'

/** `region` of a picture in whole pixels: at least one each way, and never past its edges. */
export function pixelBox(size: Size, region: Rect = WHOLE): Point & Size {
  const x = Math.min(size.width - 1, Math.max(0, Math.round(region.x * size.width)))
  const y = Math.min(size.height - 1, Math.max(0, Math.round(region.y * size.height)))
  return {
    x,
    y,
    width: Math.min(size.width - x, Math.max(1, Math.round(region.w * size.width))),
    height: Math.min(size.height - y, Math.max(1, Math.round(region.h * size.height))),
  }
}
