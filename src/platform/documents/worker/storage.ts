// A worker's direct access to app storage.
import { fileHandle } from '@/platform/files/opfs'

export interface ReadableFile {
  getSize(): number
  /** Gives how many bytes it read. */
  read(into: Uint8Array, options: { at: number }): number
  close(): void
}

/** Only workers have this, so the app's DOM types lack it. */
export interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(options?: {
    mode: 'read-only'
  }): Promise<ReadableFile & { write(bytes: ArrayBuffer): number; truncate(size: number): void }>
}

/** Any number of workers may read a file at once. */
export async function openToRead(path: string): Promise<ReadableFile> {
  const handle = (await fileHandle(path)) as WorkerFileHandle
  return handle.createSyncAccessHandle({ mode: 'read-only' })
}
