// What the tool that reads PowerPoint and Keynote files offers, and its limits.
import type { Size } from '@/types/geometry'
import type { OutlineSlide } from './pptx-outline'

export const ARCHIVE_LIMITS = { unpackedBytes: 1_000_000_000, entries: 20_000 } as const

export type DeckContents =
  | { kind: 'pptx'; slides: OutlineSlide[] }
  /** An old Keynote file with a PDF of every slide inside. */
  | { kind: 'preview'; pdf: Uint8Array }
  | { kind: 'tooLarge' }
  | { kind: 'unknown' }

export interface DeckReader {
  readContents(): Promise<DeckContents>
  /** A PowerPoint slide as JPEGs. `index` is from 0, and counts hidden slides. */
  draw(index: number): Promise<{ picture: Uint8Array; thumbnail: Uint8Array; size: Size }>
}
