// Crop, highlight and zoom during a show.
import { clamp, intersect, WHOLE } from '@/lib/geometry/rect'
import type { Rect } from '@/types/geometry'
import type { Zoom } from '@/types/stage'
import { entryPreset } from './layers'
import { currentId, currentSlide } from './selectors'
import type { Show } from './types'

export const MAX_ZOOM = 4
export const DEFAULT_DIM = 0.6
export const NO_TOOLS = { cropId: null, highlight: null, zoom: null }

export function togglePreset(show: Show, presetId: string | undefined): Show {
  const preset = currentSlide(show).presets.find(({ id }) => id === presetId)
  if (!preset || show.link) return show
  const { id, kind, rect, dimOpacity } = preset
  if (kind === 'crop') return { ...show, cropId: show.cropId === id ? null : id, zoom: null }
  const isOn = show.highlight?.presetId === id
  return { ...show, highlight: isOn ? null : { presetId: id, rect, dimOpacity } }
}

/** A preset belongs to the slide's own page, so it stays off while another is showing. */
export function withEntryTools(show: Show): Show {
  const slide = currentSlide(show)
  const plain = { ...show, ...NO_TOOLS }
  return show.strayed.includes(slide.id) ? plain : togglePreset(plain, entryPreset(slide)?.id)
}

export function setHighlight(show: Show, wanted: Rect | null): Show {
  const rect = wanted && intersect(wanted, WHOLE)
  if (!rect || !(rect.w > 0 && rect.h > 0)) return { ...show, highlight: null }
  return { ...show, highlight: { presetId: null, rect, dimOpacity: DEFAULT_DIM } }
}

export function setZoom(show: Show, { scale, x, y }: Zoom): Show {
  if (Number.isNaN(scale + x + y)) return show
  if (scale <= 1) return show.zoom ? { ...show, zoom: null } : show
  const zoom = { scale: Math.min(scale, MAX_ZOOM), x: clamp(x, 0, 1), y: clamp(y, 0, 1) }
  return { ...show, zoom }
}

/** Each move to another page drops the tools. A slide gets its preset back at its own address. */
export function setStrayed(show: Show, id: string, isAway: boolean): Show {
  const hasPreset = show.slides.some((slide) => slide.id === id && entryPreset(slide))
  if (!hasPreset || (isAway && show.strayed.includes(id))) {
    // Any new state renders the console, which holds up the new page on its way to the output.
    const hasTools = id === currentId(show) && (show.cropId || show.highlight || show.zoom)
    return hasTools ? { ...show, ...NO_TOOLS } : show
  }
  if (show.strayed.includes(id) === isAway) return show
  const strayed = isAway ? [...show.strayed, id] : show.strayed.filter((other) => other !== id)
  const next = { ...show, strayed }
  return id === currentId(show) ? withEntryTools(next) : next
}
