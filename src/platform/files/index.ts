// App storage on a phone. The cache is kept where the system neither backs it up nor must keep it.
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import type { FileStore } from './types'

const rootOf = (path: string): Directory =>
  /^cache(\/|$)/.test(path) ? Paths.cache : Paths.document

/** expo-file-system leaves these characters as they are, and its Android side then refuses them. */
const addressOf = (path: string): string =>
  Paths.join(rootOf(path), path).replace(/[[\]^|]/g, encodeURIComponent)

/** The file behind a path, for native code that takes an address. */
export const fileAt = (path: string): File => new File(addressOf(path))

/** The same, with its folder made. */
export function fileToWrite(path: string): File {
  const file = fileAt(path)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

function folderAt(path: string): Directory | null {
  const folder = new Directory(addressOf(path))
  return Paths.info(folder.uri).isDirectory ? folder : null
}

export const files: FileStore = {
  copyIn: async (source, path) => new File(source.uri).copy(fileToWrite(path)),
  write: async (path, bytes) => fileToWrite(path).write(bytes),

  async read(path, range) {
    if (!range) return fileAt(path).bytes()
    const handle = fileAt(path).open(FileMode.ReadOnly)
    try {
      handle.offset = range.offset
      return await handle.readBytes(range.length)
    } finally {
      handle.close()
    }
  },

  readPickedText: (source) => new File(source.uri).text(),

  async size(path) {
    const file = fileAt(path)
    return (file.exists && file.size) || null
  },

  async uri(path) {
    const file = fileAt(path)
    if (!file.exists) throw new Error(`${path} is missing`)
    return file.uri
  },

  list: async (folder) =>
    folderAt(folder)
      ?.list()
      .map((entry) => entry.name) ?? [],

  async remove(path) {
    const entry = folderAt(path) ?? fileAt(path)
    if (entry.exists) entry.delete()
  },
}
