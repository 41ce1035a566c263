// A worker's direct access to app storage.
import { fileHandle } from '@/platform/files/opfs'

export interface ReadableFile {
  getSize(): number
  /** Gives how many bytes it read. */
  read(into: Uint8Array, options: { at: number }): number
  close(): void
}

interface OpenFile extends ReadableFile {
  write(bytes: ArrayBuffer): number
  truncate(size: number): void
}

type Mode = 'read-only' | 'readwrite-unsafe'

/** Only workers have this, so the app's DOM types lack it. */
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(options: { mode: Mode }): Promise<OpenFile>
}

/** Chromium never answers for a handle that is garbage-collected while its file is being opened. */
const opening = new Set<FileSystemFileHandle>()

export function openFile(handle: FileSystemFileHandle, mode: Mode): Promise<OpenFile> {
  opening.add(handle)
  return (handle as WorkerFileHandle)
    .createSyncAccessHandle({ mode })
    .finally(() => opening.delete(handle))
}

/** Any number of workers may read a file at once. */
export const openToRead = async (path: string): Promise<ReadableFile> =>
  openFile(await fileHandle(path), 'read-only')
