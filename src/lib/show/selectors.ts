// Questions about a running show.
import { SLIDE_PART } from '@/lib/deck/picture'
import { outputAspect } from '@/lib/geometry/frame'
import { placeSlide, toSource, type SlidePlacement } from '@/lib/geometry/placement'
import { contains, nest } from '@/lib/geometry/rect'
import { isWebAddress } from '@/lib/web/address'
import type { PageLink, Slide } from '@/types/deck'
import type { Point } from '@/types/geometry'
import type { Content, Layer } from '@/types/stage'
import { contentSize, liveContent, PLACEHOLDER } from './layers'
import type { Show, ShowMode } from './types'

export const currentSlide = (show: Show): Slide => show.slides[show.index]!

export const nextSlide = (show: Show): Slide | null => show.slides[show.index + 1] ?? null

export function showMode({ rehearsal, display }: Show): ShowMode {
  if (rehearsal) return 'rehearsal'
  return display ? 'dual' : 'single'
}

export const showAspect = (show: Show): number => outputAspect(show.outputFormat, show.display)

/** The id of the layer on stage. */
export const currentId = (show: Show): string => show.link?.pageId ?? currentSlide(show).id

/** The same where that is a web page, else null. */
export function currentPageId(show: Show): string | null {
  return show.link || currentSlide(show).type === 'web' ? currentId(show) : null
}

function currentContent(show: Show): Content {
  // A page that failed stays mounted, since Retry loads it again in the same view.
  if (currentPageId(show)) return { kind: 'page' }
  if (show.failed) return PLACEHOLDER
  const slide = currentSlide(show)
  const content = liveContent(slide, show.videoPositions[slide.id])
  if (content.kind !== 'video') return content
  return { ...content, status: show.videoState, take: show.videoTake }
}

export function currentLayer(show: Show): Layer {
  const { highlight, zoom } = show
  return {
    id: currentId(show),
    content: currentContent(show),
    crop: currentSlide(show).presets.find((preset) => preset.id === show.cropId)?.rect ?? null,
    highlight: highlight && { rect: highlight.rect, dimOpacity: highlight.dimOpacity },
    zoom,
  }
}

/** Where the slide on stage is in the frame. */
export function currentPlacement(show: Show): SlidePlacement {
  const { content, crop, zoom } = currentLayer(show)
  const aspect = showAspect(show)
  return placeSlide(contentSize(content, aspect), { aspect, fitMode: show.fitMode, crop, zoom })
}

/** The slide with that page of the current slide's PDF; the nearest, if there are several. */
export function linkedIndex(show: Show, pageNumber: number): number | null {
  const { sourceRef } = currentSlide(show)
  const distance = (index: number): number => Math.abs(index - show.index)
  const matches = show.slides.flatMap((slide, index) =>
    slide.sourceRef === sourceRef && slide.pageNumber === pageNumber ? [index] : [],
  )
  return matches.sort((a, b) => distance(a) - distance(b))[0] ?? null
}

/** The PDF link under a point of the frame, if it leads somewhere. */
export function linkAt(show: Show, point: Point): PageLink | null {
  const { pdf } = currentSlide(show)
  const onSlide = pdf && !show.link && !show.failed && toSource(currentPlacement(show), point)
  if (!onSlide) return null
  const onPage = nest({ ...onSlide, w: 0, h: 0 }, SLIDE_PART[pdf.notesSide])
  const leads = (link: PageLink): boolean =>
    'url' in link ? isWebAddress(link.url) : linkedIndex(show, link.pageNumber) !== null
  return pdf.links.findLast((link) => contains(link.rect, onPage) && leads(link)) ?? null
}
