// Slides and shows for the tests of a show. Every word that the audience must not see is marked.
import type { Slide, ToolPreset, VideoOptions } from '@/types/deck'
import { createShow } from './moves'
import { reduceShow } from './reducer'
import type { Show, ShowAction } from './types'

export const PRIVATE = 'private'

function slide(id: string, fields: Partial<Slide>): Slide {
  return {
    id,
    presentationId: 'deck',
    type: 'image',
    title: `${PRIVATE} title`,
    notes: `${PRIVATE} notes`,
    sourceRef: `files/${id}`,
    docId: null,
    pageNumber: null,
    activePresetId: null,
    createdAt: '',
    size: { width: 1600, height: 900 },
    scroll: null,
    stillRef: null,
    thumbRef: null,
    video: null,
    pdf: null,
    presets: [],
    ...fields,
  }
}

export const imageSlide = (id: string): Slide => slide(id, {})

export const webSlide = (id: string): Slide =>
  slide(id, { type: 'web', sourceRef: `https://${PRIVATE}.example/${id}`, size: null })

export function videoSlide(id: string, options: Partial<VideoOptions> = {}): Slide {
  const video = { autoplay: false, loop: false, advanceAtEnd: false, lastPositionSec: 0 }
  return slide(id, { type: 'video', video: { ...video, ...options } })
}

export function pdfSlide(pageNumber: number, page: Partial<Slide['pdf']> = {}): Slide {
  const read = { title: PRIVATE, notes: PRIVATE }
  return slide(`page${pageNumber}`, {
    type: 'docPage',
    sourceRef: 'files/talk.pdf',
    pageNumber,
    size: { width: page?.notesSide ? 3200 : 1600, height: 900 },
    pdf: { links: [], notesSide: 'none', read, ...page },
  })
}

/** Adds the crops `left` and `right` and the highlight `top`. */
export function withPresets(plain: Slide, activePresetId: string | null): Slide {
  const preset = (id: string, kind: ToolPreset['kind'], x: number): ToolPreset => {
    const rect = { x, y: 0, w: 0.5, h: 0.5 }
    return { id, slideId: plain.id, kind, name: PRIVATE, rect, dimOpacity: 0.6 }
  }
  const presets = [
    preset('left', 'crop', 0),
    preset('right', 'crop', 0.5),
    preset('top', 'highlight', 0.25),
  ]
  return { ...plain, presets, activePresetId }
}

/** Starts at the first slide, at time 0. */
export function showOf(...slides: Slide[]): Show {
  const presentation = {
    id: 'deck',
    outputFormat: '16:9',
    fitMode: 'fit',
    talkMinutes: null,
  } as const
  return createShow({ presentation, slides, index: 0, rehearsal: false, at: 0 })
}

/** An action with no fields may be given by its name. */
export function after(show: Show, ...actions: (ShowAction | string)[]): Show {
  return actions
    .map((action) => (typeof action === 'string' ? ({ action } as ShowAction) : action))
    .reduce(reduceShow, show)
}
