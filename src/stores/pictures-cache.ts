// The page cache on disk: what it holds, and the drawing of what it lacks.
import { cacheFolder } from '@/data/stored-files'
import { nest } from '@/lib/geometry/rect'
import { pageDrawing, thumbnailDrawing, type Drawing } from '@/lib/pictures/plan'
import { documents } from '@/platform/documents'
import { DocumentError, type RenderOptions } from '@/platform/documents/types'
import { files } from '@/platform/files'
import type { PageSource } from '@/types/picture'
import { requirePdf, withPdf } from './pictures-documents'

/** Details are many and large, so only the latest are kept, and none from an earlier run. */
const KEPT_DETAILS = 24

/** Paths of the kept details, the most recently used last. */
const details = new Set<string>()
const clearedFolders = new Map<string, Promise<void>>()

const detailFolder = (file: string): string => `${cacheFolder(file)}/details`

export const pagePath = (source: PageSource, drawing: Drawing): string =>
  `${cacheFolder(source.file)}/${drawing.name}`

export const detailPath = (source: PageSource, drawing: Drawing): string =>
  `${detailFolder(source.file)}/${drawing.name}`

/** A JPEG that was cut short lacks its end marker. */
export async function isWhole(path: string): Promise<boolean> {
  const size = (await files.size(path)) ?? 0
  if (size < 2) return false
  const [first, second] = await files.read(path, { offset: size - 2, length: 2 })
  return first === 0xff && second === 0xd9
}

/** Marks a detail as just used. False when it must be drawn. */
export async function reuseDetail(path: string): Promise<boolean> {
  if (!details.delete(path)) return false
  details.add(path)
  return isWhole(path)
}

async function draw(source: PageSource, drawing: Drawing, options: RenderOptions): Promise<void> {
  const { file, pageNumber } = source
  const region = nest(drawing.region, source.part)
  try {
    await withPdf(file, () =>
      documents.renderPage(file, pageNumber, drawing.width, { ...options, region }),
    )
  } catch (error) {
    if (!(error instanceof DocumentError) || error.fault === 'storageFull') throw error
    await requirePdf(file)
    const message =
      error.fault === 'unreadable'
        ? `Page ${pageNumber} of the PDF could not be drawn.`
        : 'The PDF is locked and its password is no longer kept. Import it again.'
    throw new Error(message, { cause: error })
  }
}

/** Draws whichever of the page's picture and thumbnail is lacking; the other may be on screen. */
export async function drawPage(source: PageSource): Promise<void> {
  const page = pageDrawing(source)
  const small = thumbnailDrawing(source)
  const target = pagePath(source, page)
  const thumbnail = { target: pagePath(source, small), width: small.width }
  const [hasPage, hasThumbnail] = await Promise.all([isWhole(target), isWhole(thumbnail.target)])
  if (!hasPage) await draw(source, page, hasThumbnail ? { target } : { target, thumbnail })
  else if (!hasThumbnail) await draw(source, small, { target: thumbnail.target })
}

export async function drawDetail(source: PageSource, drawing: Drawing): Promise<void> {
  const folder = detailFolder(source.file)
  const target = detailPath(source, drawing)
  if (!clearedFolders.has(folder)) clearedFolders.set(folder, files.remove(folder))
  await Promise.allSettled([clearedFolders.get(folder)])
  if (await reuseDetail(target)) return
  await draw(source, drawing, { target })
  details.add(target)
  for (const old of [...details].slice(0, -KEPT_DETAILS)) {
    details.delete(old)
    await files.remove(old)
  }
}
