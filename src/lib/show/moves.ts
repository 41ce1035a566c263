// Starting a show and getting from one slide to another.
import { clamp } from '@/lib/geometry/rect'
import type { Presentation, Slide } from '@/types/deck'
import type { Point } from '@/types/geometry'
import { currentSlide, linkAt, linkedIndex } from './selectors'
import { NO_TOOLS, withEntryTools } from './tools'
import type { Show, ShowSettings } from './types'

export interface ShowStart {
  presentation: ShowSettings & Pick<Presentation, 'id'>
  /** Not empty. */
  slides: readonly Slide[]
  index: number
  rehearsal: boolean
  at: number
}

function enter(show: Show, index: number): Show {
  const moved: Show = { ...show, index, link: null, failed: false, videoTake: 0 }
  const slide = currentSlide(moved)
  return withEntryTools({
    ...moved,
    videoState: slide.type === 'video' && slide.video?.autoplay ? 'playing' : 'cued',
  })
}

const within = (slides: readonly Slide[], index: number): number =>
  clamp(Math.trunc(index) || 0, 0, slides.length - 1)

export function createShow({ presentation, slides, index, rehearsal, at }: ShowStart): Show {
  const { id, outputFormat, fitMode, talkMinutes } = presentation
  const show: Show = {
    ...NO_TOOLS,
    presentationId: id,
    outputFormat,
    fitMode,
    talkMinutes,
    slides,
    index: 0,
    rehearsal,
    display: null,
    timer: { startedAt: at, pausedAt: null },
    blank: false,
    laserOn: false,
    videoState: 'cued',
    videoTake: 0,
    videoPositions: {},
    link: null,
    lastPageId: null,
    strayed: [],
    failed: false,
  }
  return enter(show, within(slides, index))
}

export function closeLink(show: Show): Show {
  return show.link ? withEntryTools({ ...show, link: null, failed: false }) : show
}

/** A move to the slide that is on stage, or past an end from there, only closes its link. */
export function moveTo(show: Show, wanted: number): Show {
  const index = within(show.slides, wanted)
  if (index === show.index) return closeLink(show)
  const left = currentSlide(show)
  return enter({ ...show, lastPageId: left.type === 'web' ? left.id : show.lastPageId }, index)
}

export function followLink(show: Show, point: Point): Show {
  const link = linkAt(show, point)
  if (!link) return show
  if ('pageNumber' in link) return moveTo(show, linkedIndex(show, link.pageNumber) ?? show.index)
  const slide = currentSlide(show)
  const pageId = `${slide.id}:${slide.pdf?.links.indexOf(link)}`
  return { ...show, ...NO_TOOLS, link: { pageId, url: link.url } }
}

/** Takes edits made during the show, and stays on the same slide if that is still there. */
export function replaceSlides(show: Show, slides: readonly Slide[]): Show {
  if (slides.length === 0) return show
  const { id } = currentSlide(show)
  const index = slides.findIndex((slide) => slide.id === id)
  if (index >= 0) return { ...show, slides, index }
  return enter({ ...show, slides }, within(slides, show.index))
}
