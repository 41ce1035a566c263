// A worker's direct access to app storage.
import { fileHandle, folderHandle, splitPath } from '@/platform/files/opfs'

export interface ReadableFile {
  getSize(): number
  /** Gives how many bytes it read. */
  read(into: Uint8Array, options: { at: number }): number
  close(): void
}

/** Only workers have this, so the app's DOM types lack it. */
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(options?: {
    mode: 'read-only'
  }): Promise<ReadableFile & { write(bytes: Uint8Array): number; truncate(size: number): void }>
}

/** Any number of workers may read a file at once. */
export async function openToRead(path: string): Promise<ReadableFile> {
  const handle = (await fileHandle(path)) as WorkerFileHandle
  return handle.createSyncAccessHandle({ mode: 'read-only' })
}

/** Each step down a path is a call to another process, so the last folder is kept. */
let last: { path: string; folder: FileSystemDirectoryHandle } | undefined

async function createFile(target: string): Promise<FileSystemFileHandle> {
  const [path, name] = splitPath(target)
  if (last?.path !== path) last = { path, folder: await folderHandle(path, true) }
  // The folder may have been lost since.
  return last.folder.getFileHandle(name, { create: true }).catch(() => fileHandle(target, true))
}

/** A failed write leaves the file empty, which counts as missing. */
export async function store(path: string, bytes: Uint8Array): Promise<void> {
  const file = await ((await createFile(path)) as WorkerFileHandle).createSyncAccessHandle()
  let kept = 0
  try {
    if (file.write(bytes) < bytes.length) throw new DOMException('', 'QuotaExceededError')
    kept = bytes.length
  } finally {
    file.truncate(kept)
    file.close()
  }
}
