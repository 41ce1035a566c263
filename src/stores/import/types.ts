// What an importer is, and what the queue does for it.
import type { NewSlide, Tables } from '@/data/types'
import type { PickedFile } from '@/platform/files/types'
import type { ImportedDocument } from '@/types/deck'
import type { Question } from './state'

export type NewDocument = Omit<ImportedDocument, 'id'>

/** Once the user has cancelled, every call here throws, which ends the importer. */
export interface ImportTask {
  presentationId: string
  /** Aborts on Cancel. */
  signal: AbortSignal
  /** Resolves when the files before this one are in. Adding slides waits for that by itself. */
  awaitTurn(): Promise<void>
  /** `share` is from 0 to 1. */
  progress(label: string, share?: number): void
  /** A new path in app storage. The file is removed at the end unless a slide refers to it. */
  newFile(extension: string): string
  /** Copies the picked file to such a path. An empty file is refused. */
  copyIn(extension: string): Promise<string>
  ask<Answer>(question: (answer: (value: Answer) => void) => Question): Promise<Answer>
  /**
   * Adds all the file's slides, and their document, in one transaction; call it once. The next
   * file may then start. A later Cancel takes unedited slides out again; a later failure does not.
   */
  addSlides(
    slides: readonly NewSlide[],
    document?: NewDocument,
  ): Promise<{ slideIds: string[]; docId: string | null }>
  /** Takes the added slides out again, and with them what was said about them. */
  removeSlides(): Promise<void>
  /** In place of `addSlides`, for a change that Cancel cannot take back. */
  commit<Result>(change: (tables: Tables) => Promise<Result>): Promise<Result>
  /** Adds a sentence to the message that stays when the import ends. */
  notify(text: string): void
}

/** What it throws is shown to the user. */
export type Importer = (file: PickedFile, task: ImportTask) => Promise<void>
