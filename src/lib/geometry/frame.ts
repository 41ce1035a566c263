// The frame: the part of a screen, in the output format's aspect, that slides are drawn in.
import type { OutputFormat } from '@/types/deck'
import type { Size } from '@/types/geometry'

const ASPECTS = { '16:9': 16 / 9, '16:10': 16 / 10, '4:3': 4 / 3 }
const PAGE_WIDTH = 1280

/** A phone's web view, and a site's frame in Chromium, draw no sharper past this scale. */
export const MAX_VIEW_SCALE = 5

/** Width over height. */
export function outputAspect(format: OutputFormat, display: Size | null): number {
  if (format !== 'match') return ASPECTS[format]
  const matched = display ? display.width / display.height : NaN
  return matched > 0 && matched < Infinity ? matched : ASPECTS['16:9']
}

/** The largest frame that fits in `box`, where it is centred. */
export function frameSize(box: Size, aspect: number): Size {
  const width = Math.min(box.width, box.height * aspect)
  return { width, height: width / aspect }
}

/** The size in CSS pixels at which every view lays a web page out. */
export function webViewport(aspect: number): Size {
  return { width: PAGE_WIDTH, height: Math.round(PAGE_WIDTH / aspect) }
}
