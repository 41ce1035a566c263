// The layout of app storage: `files/NAME` is the user's, `cache/NAME/` is what was drawn from it.
import { randomUUID } from 'expo-crypto'
import { files } from '@/platform/files'
import type { Repository } from './types'

const FILES = 'files'
export const CACHE = 'cache'

/** An import may not have committed these yet, so the sweep leaves them alone. */
const madeInThisRun = new Set<string>()
const removalListeners = new Set<(path: string) => Promise<void>>()

/** A path that nothing has yet. It never holds any of the user's text. */
export function newFilePath(extension: string): string {
  const path = `${FILES}/${randomUUID()}.${extension.toLowerCase().replace(/[^a-z0-9]/g, '')}`
  madeInThisRun.add(path)
  return path
}

/** The folder for what can be drawn again from a stored file. It goes when the file does. */
export function cacheFolder(path: string): string {
  return CACHE + path.slice(FILES.length)
}

/** Lets whatever holds a stored file open finish with it before it is removed. */
export function beforeFileRemoval(listener: (path: string) => Promise<void>): void {
  removalListeners.add(listener)
}

/** Never rejects: what cannot be removed now is left for the next start's sweep. */
export async function removeStoredFiles(paths: Iterable<string>): Promise<void> {
  for (const path of paths) {
    await Promise.allSettled([...removalListeners].map((listener) => listener(path)))
    await Promise.allSettled([files.remove(path), files.remove(cacheFolder(path))])
  }
}

/** Removes what an earlier run left behind when it was killed between a file and its commit. */
export async function sweepStrayFiles(repository: Repository): Promise<void> {
  const names = [...(await files.list(FILES)), ...(await files.list(CACHE))]
  const used = new Set(await repository.files.used())
  const paths = new Set(names.map((name) => `${FILES}/${name}`))
  await removeStoredFiles([...paths].filter((path) => !used.has(path) && !madeInThisRun.has(path)))
}
