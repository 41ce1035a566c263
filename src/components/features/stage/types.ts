// What a stage tells the views of its layers, and what they tell it.
import type { SlidePlacement } from '@/lib/geometry/placement'
import type { Point, Size } from '@/types/geometry'

/** `ready` means that it can be painted whole in the next frame. */
export type LayerStatus = 'loading' | 'ready' | 'failed'

export type StageReport =
  | { action: 'videoTime'; id: string; seconds: number }
  | { action: 'videoEnded' | 'loadFailed'; id: string }

export interface PageAddress {
  url: string
  scroll: Point | null
}

/** How one stage differs from the others that draw the same show. */
export interface StageRole {
  pageView: 'leader' | 'follower' | 'preview'
  /** The audience's stage: its video is the one that is heard, and the one that keeps the time. */
  isLive: boolean
  /** Screen pixels per unit of size. */
  pixelRatio: number
  /** How many times a pinch enlarges the whole stage, rounded up. */
  pinch?: number
  /** Only the stage that leads web pages is told their addresses. */
  addressOf?: (pageId: string) => PageAddress | undefined
  onReport?: (report: StageReport) => void
}

export interface ContentProps {
  id: string
  placement: SlidePlacement
  /** The whole content's size as drawn. The view fills a box of this size. */
  size: Size
  /** On stage and not blanked. Anything else is silent. */
  active: boolean
  role: StageRole
  onStatus: (status: LayerStatus) => void
}
