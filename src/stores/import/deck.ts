// The importer of PowerPoint and Keynote files, whose slides come in as still pictures.
import { repository } from '@/data/repository'
import { extensionOf } from '@/lib/deck/file-names'
import { LIMITS } from '@/lib/deck/limits'
import { countOf } from '@/lib/deck/words'
import { refuseWith } from '@/lib/errors'
import { ARCHIVE_LIMITS, type DeckContents, type DeckReader } from '@/lib/office/contract'
import type { OutlineSlide } from '@/lib/office/pptx-outline'
import { fallbackTitle } from '@/lib/pdf/slide-fields'
import { shorten } from '@/lib/pdf/text'
import { files } from '@/platform/files'
import { startTool } from '@/platform/workshop/start-tool'
import { openPdf } from '@/stores/pictures'
import { printDeck, slideCamera, type SlideCamera } from './deck-pictures'
import { importStoredPdf } from './pdf'
import type { Importer, ImportTask } from './types'

const UNREADABLE = 'This file could not be read; export it as PDF and import that.'
const DROPPED =
  'Animations, transitions and embedded media were dropped: each slide is a still picture.'
const TOO_LARGE = `This file unpacks to more than ${ARCHIVE_LIMITS.unpackedBytes / 1e9} GB or ${countOf(ARCHIVE_LIMITS.entries, 'part')}; export it as PDF and import that.`

const unreadable = refuseWith(UNREADABLE)

function visibleSlides(outline: readonly OutlineSlide[]): (OutlineSlide & { index: number })[] {
  const visible = outline
    .map((slide, index) => ({ ...slide, index }))
    .filter(({ hidden }) => !hidden)
  if (visible.length === 0) throw new Error('Every slide in this file is hidden.')
  if (visible.length <= LIMITS.documentPages) return visible
  throw new Error(
    `This file has ${visible.length} slides, and at most ${LIMITS.documentPages} can be imported. Split it and import the parts.`,
  )
}

async function addPowerPoint(
  name: string,
  visible: ReturnType<typeof visibleSlides>,
  camera: SlideCamera,
  task: ImportTask,
): Promise<void> {
  const slides = []
  for (const [place, { index, title, notes }] of visible.entries()) {
    task.progress(`Slide ${place + 1} of ${visible.length}`, place / visible.length)
    const paths = { sourceRef: task.newFile('jpg'), thumbRef: task.newFile('jpg') }
    const fitted = shorten(notes, LIMITS.notesLength)
    if (fitted !== notes)
      task.notify(`The notes of slide ${index + 1} were too long, and were cut short.`)
    slides.push({
      ...paths,
      type: 'docPage' as const,
      title: shorten(title, LIMITS.titleLength) || fallbackTitle(name, index + 1),
      notes: fitted,
      pageNumber: index + 1,
      size: await camera({ index, place }, paths).catch(unreadable),
    })
  }
  const document = { originalName: name, pageCount: slides.length, errorMessage: null, path: null }
  await task.addSlides(slides, { ...document, kind: 'pptx', status: 'ready' })
}

export const importDeck: Importer = async (file, task) => {
  const extension = extensionOf(file)
  const source = { name: file.name, kind: /^key$/i.test(extension) ? 'key' : 'pptx' } as const
  const path = await task.copyIn(extension)
  const tool = startTool<DeckReader>('deck-reader', path)
  task.signal.addEventListener('abort', tool.close)
  try {
    task.progress('Opening…')
    const contents = await tool.calls
      .readContents()
      .catch((): DeckContents => ({ kind: 'unknown' }))
    if (contents.kind === 'tooLarge') throw new Error(TOO_LARGE)
    task.notify(DROPPED)
    if (contents.kind === 'pptx') {
      const visible = visibleSlides(contents.slides)
      const hidden = contents.slides.length - visible.length
      if (hidden > 0) task.notify(`Left out: ${countOf(hidden, 'hidden slide')}.`)
      const camera = await slideCamera(path, visible.length, tool.calls, task)
      return await addPowerPoint(file.name, visible, camera, task)
    }
    const pdf = task.newFile('pdf')
    if (contents.kind === 'preview') await files.write(pdf, contents.pdf)
    else await printDeck(path, pdf).catch(unreadable)
    await openPdf(pdf).catch(unreadable)
    await importStoredPdf(pdf, source, task)
  } catch (error) {
    if (error instanceof Error && error.message === UNREADABLE && !task.signal.aborted) {
      const record = { originalName: file.name, kind: source.kind, pageCount: 0, path: null }
      await repository.documents.add({ ...record, status: 'failed', errorMessage: UNREADABLE })
    }
    throw error
  } finally {
    tool.close()
  }
}
