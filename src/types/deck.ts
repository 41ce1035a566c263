// What a user stores. Times are ISO strings; file paths are relative to app storage.
import type { Point, Rect, Size } from './geometry'

export type OutputFormat = '16:9' | '16:10' | '4:3' | 'match'
export type FitMode = 'fit' | 'fill'
export type SlideType = 'web' | 'image' | 'video' | 'docPage'
export type DocumentKind = 'pdf' | 'pptx' | 'key'

/** The half of a double-wide PDF page that holds notes. */
export type NotesSide = 'none' | 'left' | 'right'

export interface Presentation {
  id: string
  title: string
  createdAt: string
  updatedAt: string
  lastOpenedAt: string | null
  outputFormat: OutputFormat
  fitMode: FitMode
  lastSlideIndex: number
  talkMinutes: number | null
  /** In show order. */
  slideIds: string[]
}

export interface PresentationSummary extends Omit<Presentation, 'slideIds'> {
  slideCount: number
  firstSlide: Slide | null
}

export interface VideoOptions {
  autoplay: boolean
  loop: boolean
  advanceAtEnd: boolean
  lastPositionSec: number
}

export interface ToolPreset {
  id: string
  slideId: string
  kind: 'crop' | 'highlight'
  name: string
  rect: Rect
  dimOpacity: number
}

/** A link on a PDF page. `rect` is relative to the whole page as displayed. */
export type PageLink = { rect: Rect } & ({ url: string } | { pageNumber: number })

/** What a slide knows of the PDF page behind it. */
export interface PdfPage {
  links: PageLink[]
  notesSide: NotesSide
  /** The title and notes read from the file, which tell the user's edits from its own. */
  read: { title: string; notes: string }
}

export interface Slide {
  id: string
  presentationId: string
  type: SlideType
  title: string
  notes: string
  /** The address of a web slide; otherwise the image, video, PDF or captured page. */
  sourceRef: string
  docId: string | null
  /** From 1. */
  pageNumber: number | null
  activePresetId: string | null
  createdAt: string
  /** Of the whole source as displayed: pixels, or points for a PDF page. Null for a web slide. */
  size: Size | null
  /** A web slide's scroll position in CSS pixels. */
  scroll: Point | null
  /** A full-size picture of a web slide or of a video's first frame. */
  stillRef: string | null
  /** A small picture for lists. PDF pages have theirs in the page cache. */
  thumbRef: string | null
  video: VideoOptions | null
  pdf: PdfPage | null
  presets: ToolPreset[]
}

export interface ImportedDocument {
  id: string
  originalName: string
  kind: DocumentKind
  pageCount: number
  status: 'importing' | 'ready' | 'failed'
  errorMessage: string | null
  /** The kept PDF. Null where the pages were captured as images. */
  path: string | null
}

export interface Bookmark {
  id: string
  title: string
  url: string
  folder: string
  importedAt: string
}
