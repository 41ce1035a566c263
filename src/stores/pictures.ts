// Still pictures for whoever shows or exports them. PDF pages are drawn when first needed.
import { beforeFileRemoval } from '@/data/stored-files'
import { FIRST_LISTED } from '@/lib/deck/limits'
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
const PROGRESS_MS = 400

const queue = createRenderQueue(documents.concurrency, documents.backlog)
/** Nothing may be drawn from these again: it would bring their cache folders back. */
const removed = new Set<string>()
const stageWatchers = new Map<string, () => void>()

beforeFileRemoval(async (file) => {
  removed.add(file)
  await queue.drain(file)
  stageWatchers.delete(file)
  forgetCache(file)
  await forgetPdf(file)
})

export const { drawOnFrom, makeRoomForShow } = queue

/** Resolves when a stage first needs a page of this PDF. */
export const whenStaged = (file: string): Promise<void> =>
  new Promise((resolve) => stageWatchers.set(file, resolve))

/** How to look for a PDF page's picture, and how to make it. */
interface Cached {
  has(): Promise<boolean>
  job: Job
}

/** Where a picture is or will be. */
interface Route extends Omit<Picture, 'uri'> {
  cached?: Cached
}

function pageJob(source: PageSource, listed: boolean): Job {
  const key = cachePath(source, pageDrawing(source))
  return { ...source, key, work: () => drawPage(source, listed) }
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
    : pageJob(source, want === 'thumbnail')
  return { file, region: drawing.region, cached: { has: () => isCached(source, drawing), job } }
}

async function enqueue(job: Job, urgency: Urgency, signal?: AbortSignal): Promise<void> {
  if (removed.has(job.file)) throw new Withdrawn()
  await queue.run(job, urgency, signal)
}

async function provide(
  { has, job }: Cached,
  urgency: Urgency,
  signal?: AbortSignal,
): Promise<void> {
  if (urgency === 'shown' || urgency === 'next') stageWatchers.get(job.file)?.()
  // A first wish may join a job that was asked for without the thumbnail.
  for (let wishes = 0; wishes < 2 && !(await has()); wishes++) {
    await enqueue(job, urgency, signal).catch(async (error: unknown) => {
      // The desktop can show a picture that a full disk did not take.
      if (!isStorageFull(error) || !(await has())) throw error
    })
  }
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
    await provide(cached, urgency, signal)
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

  async function render(source: PageSource, index: number): Promise<void> {
    try {
      await enqueue(pageJob(source, index < FIRST_LISTED), 'background', rest.signal)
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

  const steps = sources.map((source, index) => () => render(source, index))
  // Of two cores, the Editor needs one to list the slides, which takes about as long as a page.
  if (documents.takesEveryCore && documents.concurrency <= 2) await steps.shift()?.()
  await Promise.all(steps.map((step) => step()))
  return failed.sort((a, b) => a - b)
}
