// The repository: the only way to the database. Each call is one transaction.
import type {
  Bookmark,
  ImportedDocument,
  Presentation,
  PresentationSummary,
  Slide,
  ToolPreset,
} from '@/types/deck'
import type { Placement } from '@/types/routes'

export type PresentationPatch = Partial<
  Pick<
    Presentation,
    'title' | 'outputFormat' | 'fitMode' | 'lastSlideIndex' | 'lastOpenedAt' | 'talkMinutes'
  >
>
type SlidePatch = Partial<Omit<Slide, 'id' | 'presentationId' | 'type' | 'createdAt' | 'presets'>>
export type NewSlide = Pick<Slide, 'type' | 'title' | 'sourceRef'> & SlidePatch
type NewPreset = Omit<ToolPreset, 'id'> & { id?: string }
type NewBookmark = Pick<Bookmark, 'title' | 'url' | 'folder'>

export interface PresentationTable {
  /** Most recently opened or created first. */
  list(): Promise<PresentationSummary[]>
  get(id: string): Promise<Presentation | null>
  create(title: string): Promise<string>
  update(id: string, patch: PresentationPatch): Promise<void>
  /** Makes new rows that share the files. */
  duplicate(id: string, title: string): Promise<string>
  remove(id: string): Promise<void>
}

export interface SlideTable {
  /** In show order, with presets. */
  list(presentationId: string): Promise<Slide[]>
  /** In the order of `ids`, less those that do not exist. */
  getMany(ids: readonly string[]): Promise<Slide[]>
  /** Of every deck, by page number. */
  ofDocument(docId: string): Promise<Slide[]>
  /** Returns the new ids in order. */
  add(placement: Placement, slides: readonly NewSlide[]): Promise<string[]>
  update(id: string, patch: SlidePatch): Promise<void>
  /** In one statement. Every patch must set the same fields. */
  updateMany(patches: readonly (SlidePatch & { id: string })[]): Promise<void>
  move(id: string, toIndex: number): Promise<void>
  remove(id: string): Promise<void>
  removeMany(ids: readonly string[]): Promise<void>
}

export interface PresetTable {
  /** Updates the preset with that id, or adds one. */
  save(preset: NewPreset): Promise<string>
  remove(id: string): Promise<void>
}

/** A document's row goes when its last slide does. */
export interface DocumentTable {
  get(id: string): Promise<ImportedDocument | null>
  add(document: Omit<ImportedDocument, 'id'>): Promise<string>
  setStatus(id: string, status: ImportedDocument['status']): Promise<void>
  /** Those whose status is still `importing`. */
  unfinished(): Promise<ImportedDocument[]>
  /** Those that failed have no slides to go with. */
  removeFailed(): Promise<void>
}

export interface BookmarkTable {
  /** In import order; `search` matches title, address or folder. */
  list(query?: { search?: string; offset?: number; limit?: number }): Promise<Bookmark[]>
  count(): Promise<number>
  /** Skips those whose address and folder are already there. Returns how many were added. */
  add(bookmarks: readonly NewBookmark[]): Promise<number>
  remove(id: string): Promise<void>
}

export interface FileTable {
  /** Every stored file that a slide refers to. */
  used(): Promise<string[]>
  /** The files that lost their last reference since this was last called. */
  takeUnused(): Promise<string[]>
}

export interface Tables {
  presentations: PresentationTable
  slides: SlideTable
  presets: PresetTable
  documents: DocumentTable
  bookmarks: BookmarkTable
  files: FileTable
}

export interface Repository extends Tables {
  /** Runs several calls as one transaction. Inside, use `tables` only. */
  transaction<T>(work: (tables: Tables) => Promise<T>): Promise<T>
}
