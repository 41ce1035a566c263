// A slide as a layer of the stage.
import { slidePicture } from '@/lib/deck/picture'
import { webViewport } from '@/lib/geometry/frame'
import type { Slide, ToolPreset } from '@/types/deck'
import type { Size } from '@/types/geometry'
import type { Content, Layer } from '@/types/stage'

export const PLACEHOLDER: Content = { kind: 'placeholder' }

/** The slide's picture: for a video, its first frame. */
export function stillContent(slide: Slide): Content {
  const source = slidePicture(slide)
  return source ? { kind: 'picture', source } : PLACEHOLDER
}

/** A video is cued, at `positionSec` or else where it was last left. */
export function liveContent(slide: Slide, positionSec?: number): Content {
  if (slide.type === 'web') return { kind: 'page' }
  if (slide.type !== 'video' || !slide.size) return stillContent(slide)
  return {
    kind: 'video',
    file: slide.sourceRef,
    firstFrame: slidePicture(slide),
    size: slide.size,
    loop: slide.video?.loop ?? false,
    status: 'cued',
    positionSec: positionSec ?? slide.video?.lastPositionSec ?? 0,
    take: 0,
  }
}

/** The size that a layer's crop, highlight and taps are fractions of. */
export function contentSize(content: Content, aspect: number): Size {
  if (content.kind === 'picture') return content.source.size
  return content.kind === 'video' ? content.size : webViewport(aspect)
}

export function entryPreset(slide: Slide): ToolPreset | undefined {
  return slide.presets.find((preset) => preset.id === slide.activePresetId)
}

/** What a preset does to its slide. */
export function presetTools(preset?: ToolPreset): Pick<Layer, 'crop' | 'highlight'> {
  return {
    crop: preset?.kind === 'crop' ? preset.rect : null,
    highlight:
      preset?.kind === 'highlight' ? { rect: preset.rect, dimOpacity: preset.dimOpacity } : null,
  }
}

/** With the preset on, if one is given. */
export function makeLayer(id: string, content: Content, preset?: ToolPreset): Layer {
  return { id, content, ...presetTools(preset), zoom: null }
}
