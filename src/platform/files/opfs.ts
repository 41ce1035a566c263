// Paths in the browser's private file system, for the app and its workers.
import { heldBlob } from './held'

export async function folderHandle(
  path: string,
  create = false,
): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory()
  for (const name of path.split('/').filter(Boolean)) {
    folder = await folder.getDirectoryHandle(name, { create })
  }
  return folder
}

export function splitPath(path: string): [folder: string, name: string] {
  const cut = path.lastIndexOf('/') + 1
  return [path.slice(0, cut), path.slice(cut)]
}

export async function fileHandle(path: string, create = false): Promise<FileSystemFileHandle> {
  const [folder, name] = splitPath(path)
  return (await folderHandle(folder, create)).getFileHandle(name, { create })
}

export const storedFile = async (path: string): Promise<File> => (await fileHandle(path)).getFile()

export const readBlob = async (path: string): Promise<Blob> => heldBlob(path) ?? storedFile(path)

/** The content appears at once when the write ends; until then a new file is empty. */
export async function writeBlob(path: string, blob: Blob): Promise<void> {
  const writable = await (await fileHandle(path, true)).createWritable()
  try {
    await writable.write(blob)
  } catch (error) {
    // An open writer would keep the file from being removed.
    await Promise.allSettled([writable.abort()])
    throw error
  }
  await writable.close()
}
