// Turns one picture into a page of the export, placed as the output would show it.
import { copyExtension } from '@/lib/deck/file-names'
import type { ExportPage } from '@/lib/export/document-html'
import { placeSlide, toFrame } from '@/lib/geometry/placement'
import { relativeTo } from '@/lib/geometry/rect'
import { PAGE_SIDE } from '@/lib/pictures/plan'
import { presetTools } from '@/lib/show/layers'
import { media } from '@/platform/media'
import { printer } from '@/platform/printer'
import type { FitMode, ToolPreset } from '@/types/deck'
import type { PictureSource } from '@/types/picture'
import { loadPicture } from './pictures'

export interface PageFormat {
  aspect: number
  fitMode: FitMode
  /** The pixels across a page. */
  width: number
  /** A new path for a picture that lasts until the export ends. */
  newFile(extension: string): string
}

export async function picturePage(
  source: PictureSource,
  preset: ToolPreset | undefined,
  format: PageFormat,
): Promise<ExportPage> {
  const { crop, highlight: lit } = presetTools(preset)
  const placement = placeSlide(source.size, { ...format, crop })
  const width = Math.ceil(format.width * placement.window.w)
  const picture = await loadPicture(source, { region: placement.visible, width })

  // What a crop hides is cut off, not covered: a reader can take a whole picture out of a PDF.
  const region = relativeTo(placement.visible, picture.region)
  const readyAsItIs =
    source.kind === 'pdfPage' && format.width === PAGE_SIDE && region.w * region.h > 0.9999
  let { file } = picture
  if (!readyAsItIs) {
    const height = (format.width / format.aspect) * placement.window.h
    const maxSide = Math.ceil(Math.max(width / region.w, height / region.h))
    file = format.newFile(copyExtension(picture.file))
    await media.copyImage(picture.file, { target: file, maxSide, region })
  }

  const highlight = lit && { ...lit, rect: toFrame(placement, lit.rect) }
  return { kind: 'picture', src: await printer.embed(file), box: placement.window, highlight }
}
