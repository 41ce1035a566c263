// A running show, and everything that can happen to it.
import type { Presentation, Slide } from '@/types/deck'
import type { Rect, Size } from '@/types/geometry'
import type { InputAction } from '@/types/input'
import type { Highlight, VideoStatus, Zoom } from '@/types/stage'
import type { Timer } from './timer'

export type ShowMode = 'single' | 'dual' | 'rehearsal'

export type ShowSettings = Pick<Presentation, 'outputFormat' | 'fitMode' | 'talkMinutes'>

export interface Show extends ShowSettings {
  presentationId: string
  /** Never empty. */
  slides: readonly Slide[]
  index: number
  rehearsal: boolean
  display: Size | null
  timer: Timer
  blank: boolean
  laserOn: boolean
  /** The crop preset that is on. */
  cropId: string | null
  /** `presetId` is null for one that was dragged out live. */
  highlight: (Highlight & { presetId: string | null }) | null
  zoom: Zoom | null
  /** Of the current slide; `cued` where that is no video. */
  videoState: VideoStatus
  videoTake: number
  /** Seconds by slide id, for the videos that have moved in this show. */
  videoPositions: Readonly<Record<string, number>>
  /** A web link of the current PDF page that is open in its place. */
  link: { pageId: string; url: string } | null
  /** The web slide that was left last. It keeps its state. */
  lastPageId: string | null
  /** Loaded web slides that are no longer at their own address. */
  strayed: readonly string[]
  /** What is on stage could not be loaded. */
  failed: boolean
}

/** What the presenter does, besides the `InputAction`s. */
type Command =
  | { action: 'jump'; index: number }
  /** `laser` switches the tool; `pointEnd` puts the dot out. */
  | { action: 'laser' | 'pointEnd' }
  /** Switches one of the slide's presets on or off. */
  | { action: 'preset'; presetId: string }
  /** `rect` is in fractions of the source. */
  | { action: 'highlight'; rect: Rect | null }
  | { action: 'play' | 'pause' | 'restart' | 'stop' }
  | { action: 'timerToggle' | 'timerReset'; at: number }
  | { action: 'talkLength'; minutes: number | null }
  /** `back` goes back in a page and then out of a link; `reset` restores the slide as on entry. */
  | { action: 'back' | 'reset' | 'retry' }

/** What the app observes. `id` is a layer's. */
type Report =
  | { action: 'display'; size: Size | null }
  | { action: 'slides'; slides: readonly Slide[] }
  | { action: 'videoTime'; id: string; seconds: number }
  | { action: 'videoEnded' | 'loaded' | 'loadFailed'; id: string }
  | { action: 'pageMoved'; id: string; strayed: boolean }

export type ShowAction = InputAction | Command | Report
