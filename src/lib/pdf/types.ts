import type { NotesSide, PageLink } from '@/types/deck'

/** A stretch of text. Lengths are fractions of the displayed page's height, from its top left. */
export interface TextRun {
  text: string
  /** Where its baseline starts. */
  x: number
  y: number
  length: number
  size: number
  /** The way that it runs, clockwise from rightwards, in radians. */
  angle: number
  /** How far across the page its start is, from 0 to 1. */
  across: number
}

/** What the file says about one page. */
export interface PageDetails {
  /** From the outline, else the page's heading. Empty where there is neither. */
  title: string
  /** Whole, however long. */
  notes: string
  links: PageLink[]
  /** The start of the words that the audience sees. */
  text: string
}

export interface PdfReader {
  open(password?: string): Promise<void>
  readPage(pageNumber: number, notesSide: NotesSide): Promise<PageDetails>
  /** Which half of these double-wide pages holds the notes. */
  findNotesSide(pageNumbers: number[]): Promise<'left' | 'right'>
}
