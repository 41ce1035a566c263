// The worker that writes drawn pages to app storage, so that those that draw never wait for it.
import type { Jpeg, Reply } from '@/platform/documents/protocol'
import { fileHandle, folderHandle, splitPath } from '@/platform/files/opfs'
import { failure } from './failure'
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
  // Not for itself alone, since a worker that was ended may still have the file open.
  const file = await openFile(await createFile(path), 'readwrite-unsafe')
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

let replied = Promise.resolve()

// The writes overlap, and only the replies wait their turn.
self.onmessage = ({ data }: MessageEvent<Jpeg>) => {
  const reply = store(data).then((value): Reply => ({ value }), failure)
  replied = replied.then(async () => self.postMessage(await reply))
}
