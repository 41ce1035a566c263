// Exports a presentation as a PDF: a page for each slide, as the audience would first see it.
import { repository } from '@/data/repository'
import { fileNameFromTitle } from '@/lib/deck/file-names'
import { notesPicture, slidePicture } from '@/lib/deck/picture'
import { slideName } from '@/lib/deck/words'
import { isStorageFull } from '@/lib/errors'
import { documentHtml, exportPageSize, type ExportPage } from '@/lib/export/document-html'
import { webViewport } from '@/lib/geometry/frame'
import { PAGE_SIDE } from '@/lib/pictures/plan'
import { entryPreset } from '@/lib/show/layers'
import { files } from '@/platform/files'
import { printer } from '@/platform/printer'
import type { Presentation, Slide } from '@/types/deck'
import type { Size } from '@/types/geometry'
import { picturePage, type PageFormat } from './export-pages'
import { discardSnapshot, type Snapshot } from './snapshots'

/** It outlasts an export, since the app that the PDF is shared with may read it later. */
const FOLDER = 'cache/export'

export interface ExportOptions {
  aspect: number
  withNotes: boolean
  signal: AbortSignal
  /** Loads a web slide afresh. Null when its page cannot be reached. */
  snapshot(slide: Slide, viewport: Size): Promise<Snapshot | null>
  onProgress(done: number, total: number): void
}

export interface ExportResult {
  file: string
  /** The numbers of the slides that show an older snapshot, and of those that show nothing. */
  outdated: number[]
  missing: number[]
}

let exportCount = 0

/** Null in place of any failure that should not end the export. */
function orNull(error: unknown): null {
  if (isStorageFull(error)) throw error
  return null
}

export async function exportDeck(
  deck: Presentation,
  options: ExportOptions,
): Promise<ExportResult> {
  const slides = await repository.slides.list(deck.id)
  const { aspect } = options
  const folder = `${FOLDER}/${++exportCount}`
  let pictureCount = 0
  const format: PageFormat = {
    aspect,
    fitMode: deck.fitMode,
    width: Math.min(PAGE_SIDE, Math.sqrt((printer.pixelBudget / slides.length) * aspect)),
    newFile: (extension) => `${folder}/pictures/${++pictureCount}.${extension}`,
  }
  const result: ExportResult = {
    file: `${folder}/${fileNameFromTitle(deck.title, 'pdf')}`,
    outdated: [],
    missing: [],
  }

  async function slidePage(slide: Slide, number: number): Promise<ExportPage> {
    const live = slide.type === 'web'
    const fresh = live ? await options.snapshot(slide, webViewport(aspect)).catch(orNull) : null
    try {
      const source = slidePicture({ ...slide, ...fresh })
      const page = source && (await picturePage(source, entryPreset(slide), format).catch(orNull))
      if (!page) result.missing.push(number)
      else if (live && !fresh) result.outdated.push(number)
      return page ?? { kind: 'placeholder' }
    } finally {
      if (fresh) await repository.slides.update(slide.id, fresh).catch(() => discardSnapshot(fresh))
    }
  }

  async function notesPages(slide: Slide, number: number): Promise<ExportPage[]> {
    const half = notesPicture(slide)
    const drawn =
      half && (await picturePage(half, undefined, { ...format, fitMode: 'fit' }).catch(orNull))
    const typed: ExportPage = {
      kind: 'notes',
      heading: `${number}. ${slideName(slide)}`,
      text: slide.notes,
    }
    return [...(drawn ? [drawn] : []), ...(slide.notes.trim() ? [typed] : [])]
  }

  function stopIfCancelled(): void {
    if (options.signal.aborted) throw new Error('The export was cancelled.')
  }

  await files.remove(FOLDER)
  try {
    const pages: ExportPage[] = []
    for (const [index, slide] of slides.entries()) {
      stopIfCancelled()
      options.onProgress(index, slides.length)
      pages.push(await slidePage(slide, index + 1))
      if (options.withNotes) pages.push(...(await notesPages(slide, index + 1)))
    }
    stopIfCancelled()
    options.onProgress(slides.length, slides.length)
    const size = exportPageSize(aspect)
    await printer.print(documentHtml(deck.title, size, pages), size, result.file)
    stopIfCancelled()
    await files.remove(`${folder}/pictures`)
    return result
  } catch (error) {
    await files.remove(folder)
    throw error
  }
}
