// A worker's direct access to app storage.
import { fileHandle } from '@/platform/files/opfs'

/** Only workers have this, so the app's DOM types lack it. */
export interface SyncFile {
  getSize(): number
  read(into: Uint8Array, options: { at: number }): number
  write(bytes: ArrayBuffer): number
  truncate(size: number): void
  close(): void
}

interface WorkerFileHandle {
  createSyncAccessHandle(options: { mode: 'read-only' | 'readwrite' }): Promise<SyncFile>
}

/** Any number of workers may read a file at once. */
export async function openToRead(path: string): Promise<SyncFile> {
  const handle = (await fileHandle(path)) as unknown as WorkerFileHandle
  return handle.createSyncAccessHandle({ mode: 'read-only' })
}

/** A failed write leaves the file empty, which counts as missing. */
export async function store(path: string, blob: Blob): Promise<void> {
  const [handle, bytes] = await Promise.all([fileHandle(path, true), blob.arrayBuffer()])
  const file = await (handle as unknown as WorkerFileHandle).createSyncAccessHandle({
    mode: 'readwrite',
  })
  try {
    file.truncate(0)
    if (file.write(bytes) < bytes.byteLength) {
      file.truncate(0)
      throw new DOMException('The write was cut short', 'QuotaExceededError')
    }
  } finally {
    file.close()
  }
}
