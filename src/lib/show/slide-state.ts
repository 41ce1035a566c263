// What each stage of a show draws and keeps ready.
import type { Slide } from '@/types/deck'
import type { Layer, SlideState } from '@/types/stage'
import { entryPreset, liveContent, makeLayer } from './layers'
import { currentId, currentLayer, showAspect, showMode } from './selectors'
import type { Show } from './types'

/** A web slide loads this many slides early: any sooner, and it would be stale on arrival. */
const PAGE_REACH = 5

/** The slides that are kept loaded around the one on stage. */
function neighbourSlides(show: Show): Slide[] {
  const { slides, index } = show
  const afterNext = slides[index + 2]
  const near = new Set([
    slides[index + 1],
    slides[index - 1],
    slides[index],
    afterNext?.type === 'web' || afterNext?.type === 'video' ? undefined : afterNext,
    slides.slice(index + 1, index + 1 + PAGE_REACH).find((slide) => slide.type === 'web'),
    slides.find((slide) => slide.id === show.lastPageId),
  ])
  return [...near].filter((slide): slide is Slide => !!slide && slide.id !== currentId(show))
}

function waitingLayer(show: Show, slide: Slide): Layer {
  const preset = show.strayed.includes(slide.id) ? undefined : entryPreset(slide)
  return makeLayer(slide.id, liveContent(slide, show.videoPositions[slide.id]), preset)
}

/** What the audience sees. */
export function slideState(show: Show): SlideState {
  return {
    current: currentLayer(show),
    neighbours: neighbourSlides(show).map((slide) => waitingLayer(show, slide)),
    aspect: showAspect(show),
    fitMode: show.fitMode,
    blank: show.blank,
  }
}

function without(state: SlideState, kinds: readonly string[]): SlideState {
  const neighbours = state.neighbours.filter((layer) => !kinds.includes(layer.content.kind))
  return { ...state, neighbours }
}

/** A phone has few video decoders, so only the audience's stage cues videos ahead. */
export function phoneState(show: Show): SlideState {
  return showMode(show) === 'dual' ? without(slideState(show), ['video']) : slideState(show)
}

export function previewState(show: Show): SlideState {
  return without(slideState(show), ['video', 'page'])
}
