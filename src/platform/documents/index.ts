// Documents on a phone, drawn by the system's renderers.
import { FAULT_CODES, nativeDocuments, type Jpeg } from '@modules/podium'
import { Platform } from 'react-native'
import { WHOLE } from '@/lib/geometry/rect'
import { fileAt, fileToWrite } from '@/platform/files'
import type { Size } from '@/types/geometry'
import { DocumentError, type Documents } from './types'

/** A bitmap of this many pixels takes 64 MB; a larger request is drawn smaller. */
const MAX_PIXELS = 4096 * 4096
/** The longest side that a phone's graphics chip shows. */
const MAX_SIDE = 8192

const pageSizes = new Map<string, Size[]>()

function rethrow(error: { code?: string }): never {
  const fault = FAULT_CODES.find((code) => code === error.code)
  throw fault ? new DocumentError(fault) : error
}

function jpeg(target: string, wanted: number, aspect: number): Jpeg {
  const width = Math.min(wanted, Math.sqrt(MAX_PIXELS * aspect), MAX_SIDE, MAX_SIDE * aspect)
  const pixels = (length: number): number => Math.max(1, Math.round(length))
  return { target: fileToWrite(target).uri, width: pixels(width), height: pixels(width / aspect) }
}

async function printDeck(file: string, target: string): Promise<void> {
  await nativeDocuments.printDeck(fileAt(file).uri, fileToWrite(target).uri).catch(rethrow)
}

export const documents: Documents = {
  // Android's renderer takes one lock for the whole process.
  concurrency: 1,
  backlog: 0,
  takesEveryCore: false,
  warm: () => undefined,

  async open(file, password) {
    const sizes = await nativeDocuments.open(fileAt(file).uri, password ?? null).catch(rethrow)
    pageSizes.set(file, sizes)
    return sizes
  },

  async renderPage(file, page, width, { target, region = WHOLE, thumbnail }) {
    const size = pageSizes.get(file)?.[page - 1]
    if (!size) throw new DocumentError('unreadable')
    const aspect = (size.width * region.w) / (size.height * region.h)
    const jpegs = [jpeg(target, width, aspect)]
    if (thumbnail) jpegs.push(jpeg(thumbnail.target, thumbnail.width, aspect))
    await nativeDocuments.renderPage(fileAt(file).uri, page, region, jpegs).catch(rethrow)
  },

  async close(file) {
    pageSizes.delete(file)
    await nativeDocuments.close(fileAt(file).uri)
  },

  printDeck: Platform.OS === 'ios' ? printDeck : null,
}
