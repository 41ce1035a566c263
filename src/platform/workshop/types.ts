import type { ComponentType } from 'react'

/** A tool is the script `NAME.entry.ts`, which calls `serveTool`. */
export type ToolName = 'pdf-reader' | 'deck-reader'

/** The one stored file that a tool may read. */
export interface ToolFile {
  size(): Promise<number>
  read(offset: number, length: number): Promise<Uint8Array>
}

export interface RunningTool<Calls> {
  /** Arguments and results are JSON values and `Uint8Array`s. */
  calls: Calls
  /** Frees all that the tool holds. Calls still under way reject. */
  close(): void
  /** Also after it crashed or hung. */
  isClosed(): boolean
}

/** The way to one running script. Messages sent before it has loaded wait for it. */
export interface ToolLink {
  send(message: unknown): void
  close(): void
}

export interface Workshop {
  /** Runs a tool off the app's thread. */
  connect(
    name: ToolName,
    listener: { onMessage(message: unknown): void; onStopped(): void },
  ): ToolLink
  /** Mount it once, at the app's root. */
  Host: ComponentType
}
