import type { Rect, Size } from '@/types/geometry'

export type DocumentFault = 'password' | 'passwordUnsupported' | 'unreadable' | 'storageFull'

export class DocumentError extends Error {
  constructor(
    readonly fault: DocumentFault,
    options?: ErrorOptions,
  ) {
    super(`The document could not be used: ${fault}`, options)
  }
}

export interface RenderOptions {
  /** Where in app storage the JPEG goes. It appears whole or not at all. */
  target: string
  /** The part of the displayed page to draw; `width` is then this part's. */
  region?: Rect
  /**
   * A second, small JPEG of the same picture. One that `canWait` may be left out, where drawing it
   * later on its own would be quick.
   */
  thumbnail?: { target: string; width: number; canWait?: boolean }
}

/** Draws documents that are in app storage. Pages count from 1. Faults are `DocumentError`s. */
export interface Documents {
  /** How many pages it can draw at once. */
  concurrency: number
  /** How many more it should have at hand, so that it waits neither for storage nor for the app. */
  backlog: number
  /** Whether drawing that many leaves no core for other work. */
  takesEveryCore: boolean
  /** Starts the engine ahead of its first use. */
  warm(): void
  /** Gives each page's displayed size in points, after crop box and rotation. */
  open(file: string, password?: string): Promise<Size[]>
  /** Draws an open file's page on white, without note annotations, `width` pixels wide. */
  renderPage(file: string, page: number, width: number, options: RenderOptions): Promise<void>
  close(file: string): Promise<void>
  /**
   * Prints a PowerPoint or Keynote file with the system's renderer to the PDF `target`, a page per
   * slide. Null where the system has no renderer.
   */
  printDeck: ((file: string, target: string) => Promise<void>) | null
}
