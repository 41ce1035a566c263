// What the app has drawn and stored, read from its storage.
import type { Page } from '@playwright/test'
import { PNG } from 'pngjs'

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

/** The pages' own pictures, without thumbnails and details. */
export const cachedPages = async (phone: Page): Promise<CachedFile[]> =>
  (await cachedFiles(phone)).filter(({ path, size }) => size > 0 && /\/[\d_-]+\.jpg$/.test(path))

/** The stored picture of a page, of the only PDF there is. */
export async function cachedPage(phone: Page, pageNumber: number): Promise<PNG> {
  const file = (await cachedFiles(phone)).find(({ path }) => path.endsWith(`/${pageNumber}.jpg`))
  if (!file) throw new Error(`Page ${pageNumber} is not in the cache.`)
  const png = await phone.evaluate(async ([cache, folder, name]) => {
    const root = await (await navigator.storage.getDirectory()).getDirectoryHandle(cache!)
    const handle = await (await root.getDirectoryHandle(folder!)).getFileHandle(name!)
    const bitmap = await createImageBitmap(await handle.getFile())
    const canvas = document.createElement('canvas')
    Object.assign(canvas, { width: bitmap.width, height: bitmap.height })
    canvas.getContext('2d')!.drawImage(bitmap, 0, 0)
    return canvas.toDataURL()
  }, file.path.split('/'))
  return PNG.sync.read(Buffer.from(png.split(',')[1]!, 'base64'))
}
