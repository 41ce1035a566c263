import type { PickedFile } from '@/platform/files/types'

export type FileKind = 'pdf' | 'deck' | 'image' | 'video' | 'bookmarks'

/** The system's own pickers. What they give is not checked: a file may be anything. */
export interface Picker {
  /** Gives none when the user backs out. */
  pick(kind: FileKind, options?: { multiple?: boolean }): Promise<PickedFile[]>
  /** Hears of each PDF that another app opens in this one. Returns the function that stops. */
  onHandedOver(listener: (file: PickedFile) => void): () => void
  /** Drops the temporary copy behind a picked file. The user's own file is never touched. */
  release(file: PickedFile): Promise<void>
  /** Removes the copies that an earlier run was killed before it could release. */
  sweep(): Promise<void>
}
