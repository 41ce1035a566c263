// The Editor's way in: pick files of one kind and import them.
import { documents } from '@/platform/documents'
import { picker } from '@/platform/picker'
import { warmTool } from '@/platform/workshop/start-tool'
import { reportFailure } from '@/stores/toasts'
import type { Slide } from '@/types/deck'
import type { Placement } from '@/types/routes'
import { importDeck } from './deck'
import { importImage, importVideo } from './media'
import { importPdf } from './pdf'
import { replacePdfOf } from './pdf-replace'
import { MOST_AT_ONCE, queueImports } from './queue'
import type { Importer } from './types'

export type SlideFileKind = 'pdf' | 'deck' | 'image' | 'video'

const IMPORTERS: Record<SlideFileKind, Importer> = {
  pdf: importPdf,
  deck: importDeck,
  image: importImage,
  video: importVideo,
}

export function addFiles(kind: SlideFileKind, placement: Placement): void {
  // The engines start while the user is still choosing.
  if (kind === 'pdf') documents.warm()
  if (kind === 'pdf' && !documents.takesEveryCore) warmTool('pdf-reader')
  const atOnce = kind === 'image' ? MOST_AT_ONCE : 1
  picker
    .pick(kind, { multiple: true })
    .then((picked) => queueImports(picked, IMPORTERS[kind], placement, atOnce))
    .catch(reportFailure('The files could not be opened'))
}

/** Picks the revision of the PDF behind `slide` and starts on it. False when none was picked. */
export async function replacePdf(slide: Slide): Promise<boolean> {
  documents.warm()
  warmTool('pdf-reader')
  const picked = await picker.pick('pdf')
  queueImports(picked, replacePdfOf(slide), { presentationId: slide.presentationId })
  return picked.length > 0
}
