// The worker that writes drawn pages to app storage, so that those that draw never wait for it.
import type { Jpeg, Stored, ToStore } from '@/platform/documents/protocol'
import { fileHandle, folderHandle, splitPath } from '@/platform/files/opfs'
import { noteGarbage } from './garbage'
import { openFile } from './storage'

/** Each step down a path is a call to another process, so the last folder is kept. */
let last: { path: string; folder: Promise<FileSystemDirectoryHandle> } | undefined

function createFile(target: string): Promise<FileSystemFileHandle> {
  const [path, name] = splitPath(target)
  if (last?.path !== path) last = { path, folder: folderHandle(path, true) }
  // The folder may have been lost since.
  return last.folder
    .then((folder) => folder.getFileHandle(name, { create: true }))
    .catch(() => fileHandle(target, true))
}

/** A failed write leaves the file empty, which counts as missing. */
async function store({ path, bytes }: Jpeg): Promise<void> {
  const file = await openFile(await createFile(path), 'readwrite')
  try {
    if (file.write(bytes) !== bytes.byteLength) throw new DOMException('', 'QuotaExceededError')
  } catch (error) {
    file.truncate(0)
    throw error
  } finally {
    file.close()
    noteGarbage(bytes.byteLength)
  }
}

self.onmessage = async ({ data }: MessageEvent<ToStore>) => {
  const error = await store(data).catch((reason: unknown) => reason)
  self.postMessage({ id: data.id, error } satisfies Stored)
}
