// App storage on the desktop.
import { letGo } from './held'
import { folderHandle, readBlob, splitPath, storedFile, writeBlob } from './opfs'
import type { FileStore, PickedFile } from './types'

/** These addresses point at the disk or at a thumbnail, so keeping them costs little memory. */
const addresses = new Map<string, string>()
const THUMBNAIL_BYTES = 64_000

function forgetAddress(path: string): void {
  const address = addresses.get(path)
  if (address) URL.revokeObjectURL(address)
  addresses.delete(path)
}

async function unlessMissing<T>(work: Promise<T>): Promise<T | null> {
  try {
    return await work
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null
    throw error
  }
}

/** An address keeps its blob alive, so a large picture's is taken from the disk if it is there. */
async function lastingBlob(path: string): Promise<Blob> {
  const blob = await readBlob(path)
  if (blob instanceof File || blob.size <= THUMBNAIL_BYTES) return blob
  const stored = await unlessMissing(storedFile(path))
  return stored?.size === blob.size ? stored : blob
}

const blobOf = async (source: PickedFile): Promise<Blob> =>
  source.blob ?? (await fetch(source.uri)).blob()

export const files: FileStore = {
  copyIn: async (source, path) => writeBlob(path, await blobOf(source)),

  async write(path, bytes) {
    await writeBlob(path, new Blob([bytes as Uint8Array<ArrayBuffer>]))
    forgetAddress(path)
  },

  async read(path, range) {
    const file = await readBlob(path)
    const part = range ? file.slice(range.offset, range.offset + range.length) : file
    return new Uint8Array(await part.arrayBuffer())
  },

  async readPickedText(source) {
    // Unlike `Blob.text`, a reader follows a UTF-16 byte-order mark.
    const reader = new FileReader()
    reader.readAsText(await blobOf(source))
    return new Promise((resolve, reject) => {
      reader.onload = () => resolve(reader.result as string)
      reader.onerror = () => reject(reader.error)
    })
  },

  async size(path) {
    const size = (await unlessMissing(readBlob(path)))?.size || null
    if (size === null) forgetAddress(path)
    return size
  },

  async uri(path) {
    const file = addresses.has(path) ? null : await lastingBlob(path)
    if (file && !addresses.has(path)) addresses.set(path, URL.createObjectURL(file))
    return addresses.get(path)!
  },

  async list(path) {
    const folder = await unlessMissing(folderHandle(path))
    return folder ? Array.fromAsync(folder.keys()) : []
  },

  async remove(path) {
    const [parent, name] = splitPath(path)
    letGo(path)
    await unlessMissing(
      folderHandle(parent).then((folder) => folder.removeEntry(name, { recursive: true })),
    )
    forgetAddress(path)
    if (path.startsWith('cache')) {
      for (const known of addresses.keys()) if (known.startsWith(`${path}/`)) forgetAddress(known)
    }
  },
}
