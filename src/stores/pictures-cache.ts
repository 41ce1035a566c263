// The page cache on disk: what it holds, and the drawing of what it lacks.
import { cacheFolder } from '@/data/stored-files'
import { nest } from '@/lib/geometry/rect'
import { isDetailName, pageDrawing, thumbnailDrawing, type Drawing } from '@/lib/pictures/plan'
import { documents } from '@/platform/documents'
import { DocumentError } from '@/platform/documents/types'
import { files } from '@/platform/files'
import type { PageSource } from '@/types/picture'
import { requirePdf, withPdf } from './pictures-documents'

/** Details are many and large, so a document keeps only its latest. */
const KEPT_DETAILS = 16

/** By PDF: the names that may be in its cache, least recently used first. */
const listings = new Map<string, Promise<Set<string>>>()
/** Only a power cut leaves a picture cut short, so those drawn since the app started are whole. */
const drawnNow = new Set<string>()

const pathOf = (file: string, name: string): string => `${cacheFolder(file)}/${name}`

export const cachePath = ({ file }: PageSource, { name }: Drawing): string => pathOf(file, name)

export function forgetCache(file: string): void {
  listings.delete(file)
}

function listing(file: string): Promise<Set<string>> {
  const names =
    listings.get(file) ??
    files.list(cacheFolder(file)).then(
      (found) => new Set(found),
      () => new Set<string>(),
    )
  listings.set(file, names)
  return names
}

/** A JPEG that was cut short lacks its end marker. */
async function isWhole(path: string): Promise<boolean> {
  const size = (await files.size(path)) ?? 0
  if (size < 2) return false
  if (drawnNow.has(path)) return true
  const [first, second] = await files.read(path, { offset: size - 2, length: 2 })
  return first === 0xff && second === 0xd9
}

export async function isCached(source: PageSource, drawing: Drawing): Promise<boolean> {
  const names = await listing(source.file)
  if (!names.delete(drawing.name)) return false
  names.add(drawing.name)
  return isWhole(cachePath(source, drawing)).catch(() => false)
}

async function discard(file: string, name: string): Promise<void> {
  if ((await listing(file)).delete(name)) await files.remove(pathOf(file, name))
}

async function explain(error: unknown, { file, pageNumber }: PageSource): Promise<never> {
  if (!(error instanceof DocumentError) || error.fault === 'storageFull') throw error
  await requirePdf(file)
  const message =
    error.fault === 'unreadable'
      ? `Page ${pageNumber} of the PDF could not be drawn.`
      : 'The PDF is locked and its password is no longer kept. Import it again.'
  throw new Error(message, { cause: error })
}

async function draw(
  source: PageSource,
  drawing: Drawing,
  small?: Drawing & { canWait: boolean },
): Promise<void> {
  const { file, pageNumber } = source
  const names = small ? [drawing.name, small.name] : [drawing.name]
  for (const name of names) await discard(file, name)
  const known = await listing(file)
  for (const name of names) {
    drawnNow.add(pathOf(file, name))
    known.add(name)
  }
  await withPdf(file, () =>
    documents.renderPage(file, pageNumber, drawing.width, {
      target: cachePath(source, drawing),
      region: nest(drawing.region, source.part),
      thumbnail: small && { ...small, target: cachePath(source, small) },
    }),
  ).catch((error: unknown) => explain(error, source))
}

/**
 * Draws whichever of the page's picture and thumbnail is lacking; the other may be on screen. The
 * thumbnail is certain only for a page that is `listed`.
 */
export async function drawPage(source: PageSource, listed: boolean): Promise<void> {
  const [page, small] = [pageDrawing(source), thumbnailDrawing(source)]
  const [hasPage, hasSmall] = await Promise.all([isCached(source, page), isCached(source, small)])
  if (!hasPage) await draw(source, page, hasSmall ? undefined : { ...small, canWait: !listed })
  else if (listed && !hasSmall) await draw(source, small)
}

export async function drawDetail(source: PageSource, drawing: Drawing): Promise<void> {
  if (await isCached(source, drawing)) return
  await draw(source, drawing)
  const details = [...(await listing(source.file))].filter(isDetailName)
  for (const name of details.slice(0, -KEPT_DETAILS)) await discard(source.file, name)
}
