/** A file that the user chose, not yet in app storage. */
export interface PickedFile {
  name: string
  size: number
  mimeType: string | null
  uri: string
  /** The desktop's handle on it. */
  blob?: Blob
}

/** App storage. Paths are relative and use `/`; writing creates missing folders. */
export interface FileStore {
  copyIn(source: PickedFile, path: string): Promise<void>
  write(path: string, bytes: Uint8Array): Promise<void>
  /** Reads the whole file, or `length` bytes from `offset`. */
  read(path: string, range?: { offset: number; length: number }): Promise<Uint8Array>
  readPickedText(source: PickedFile): Promise<string>
  /** Null when there is no such file, or it is still empty. */
  size(path: string): Promise<number | null>
  /** An address that image and video views can load. Rejects when the file is missing. */
  uri(path: string): Promise<string>
  /** Names in a folder; none when it is missing. */
  list(folder: string): Promise<string[]>
  /** Removes a file or a whole folder. A missing one is no error. */
  remove(path: string): Promise<void>
}
