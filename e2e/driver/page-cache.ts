// What the app has drawn and stored, read from its storage.
import type { Page } from '@playwright/test'

export interface CachedFile {
  /** In app storage. */
  path: string
  size: number
  /** Milliseconds since 1970. */
  writtenAt: number
}

export function cachedFiles(phone: Page): Promise<CachedFile[]> {
  return phone.evaluate(async () => {
    const found: CachedFile[] = []
    const folders = [{ path: '', handle: await navigator.storage.getDirectory() }]
    for (const folder of folders) {
      for await (const [name, handle] of folder.handle) {
        const path = folder.path + name
        if (!path.startsWith('cache')) continue
        if (handle.kind === 'directory') folders.push({ path: `${path}/`, handle })
        else {
          const { size, lastModified } = await handle.getFile()
          found.push({ path, size, writtenAt: lastModified })
        }
      }
    }
    return found
  })
}
