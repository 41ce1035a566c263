// Still pictures for whoever shows or exports them. PDF pages are drawn when first needed.
import { beforeFileRemoval } from '@/data/stored-files'
import { isStorageFull } from '@/lib/errors'
import { WHOLE } from '@/lib/geometry/rect'
import { detailDrawing, pageDrawing, thumbnailDrawing } from '@/lib/pictures/plan'
import { createRenderQueue, Withdrawn, type Job } from '@/lib/pictures/queue'
import { documents } from '@/platform/documents'
import { files } from '@/platform/files'
import type { PageSource, Picture, PictureSource, PictureWant, Urgency } from '@/types/picture'
import { cachePath, drawDetail, drawPage, forgetCache, isCached } from './pictures-cache'
import { forgetPdf, MissingPdfError } from './pictures-documents'

export { openPdf, pdfPassword } from './pictures-documents'

/** Redrawing a progress bar for every page would cost a good part of drawing the page. */
const PROGRESS_MS = 200

const queue = createRenderQueue(documents.concurrency)
/** Nothing may be drawn from these again: it would bring their cache folders back. */
const removed = new Set<string>()

beforeFileRemoval(async (file) => {
  removed.add(file)
  await queue.drain(file)
  forgetCache(file)
  await forgetPdf(file)
})

export const { drawOnFrom, makeRoomForShow } = queue

/** Where a picture is or will be, and for a PDF page how to look for it and make it. */
interface Route extends Omit<Picture, 'uri'> {
  cached?: { has(): Promise<boolean>; job: Job }
}

function pageJob(source: PageSource): Job {
  return { ...source, key: cachePath(source, pageDrawing(source)), work: () => drawPage(source) }
}

function routeTo(source: PictureSource, want: PictureWant): Route {
  if (source.kind === 'image') {
    return { file: (want === 'thumbnail' && source.thumbFile) || source.file, region: WHOLE }
  }
  const detail = detailDrawing(source, want)
  const drawing = detail ?? (want === 'thumbnail' ? thumbnailDrawing : pageDrawing)(source)
  const file = cachePath(source, drawing)
  const job = detail
    ? { ...source, key: file, work: () => drawDetail(source, detail) }
    : pageJob(source)
  return { file, region: drawing.region, cached: { has: () => isCached(source, drawing), job } }
}

async function enqueue(job: Job, urgency: Urgency, signal?: AbortSignal): Promise<void> {
  if (removed.has(job.file)) throw new Withdrawn()
  await queue.run(job, urgency, signal)
}

/** The stored file that answers a wish. Wishes with the same file get the same picture. */
export const pictureFile = (source: PictureSource, want: PictureWant): string =>
  routeTo(source, want).file

/** Gives the picture, drawing it first if need be. Rejects with words for the user. */
export async function loadPicture(
  source: PictureSource,
  want: PictureWant,
  { urgency = 'listed', signal }: { urgency?: Urgency; signal?: AbortSignal } = {},
): Promise<Picture> {
  const { file, region, cached } = routeTo(source, want)
  if (cached) {
    if (!(await cached.has())) await enqueue(cached.job, urgency, signal)
  } else if ((await files.size(file)) === null) {
    throw new Error('The image is missing from the app’s storage. Add it again.')
  }
  return { file, region, uri: await files.uri(file) }
}

/**
 * Draws pages into the cache behind all other work, and gives the numbers of those that could not
 * be drawn. It ends early, with no error, when `signal` aborts or the file is removed. A full disk
 * or a missing PDF rejects.
 */
export async function renderPages(
  sources: readonly PageSource[],
  { signal, onProgress }: { signal?: AbortSignal; onProgress?: (done: number) => void } = {},
): Promise<number[]> {
  const rest = new AbortController()
  signal?.addEventListener('abort', () => rest.abort())
  if (signal?.aborted) rest.abort()
  const failed: number[] = []
  let done = 0
  let reportedAt = 0

  async function render(source: PageSource): Promise<void> {
    try {
      await enqueue(pageJob(source), 'background', rest.signal)
    } catch (error) {
      if (error instanceof Withdrawn) return
      if (isStorageFull(error) || error instanceof MissingPdfError) {
        rest.abort()
        throw error
      }
      failed.push(source.pageNumber)
    }
    done += 1
    if (done < sources.length && Date.now() - reportedAt < PROGRESS_MS) return
    reportedAt = Date.now()
    onProgress?.(done)
  }

  await Promise.all(sources.map(render))
  return failed.sort((a, b) => a - b)
}
