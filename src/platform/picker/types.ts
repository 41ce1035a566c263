import type { PickedFile } from '@/platform/files/types'

export type FileKind = 'pdf' | 'deck' | 'image' | 'video' | 'bookmarks'

/** The system's own pickers. What they give is not checked: a file may be anything. */
export interface Picker {
  /** Gives none when the user backs out. */
  pick(kind: FileKind, options?: { multiple?: boolean }): Promise<PickedFile[]>
  /** Drops the temporary copy behind a picked file. The user's own file is never touched. */
  release(file: PickedFile): Promise<void>
}
