// A PDF opened in pdf.js through ranged reads, within a bound on memory.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs'
import {
  getDocument,
  PDFDataRangeTransport,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs'

export interface RangedFile {
  size(): Promise<number>
  read(offset: number, length: number): Promise<Uint8Array>
}

export type CharacterMaps = (name: string) => Promise<Uint8Array>

/** A phone's own thread encodes each read, so none may be long. */
const READ_BYTES = 256 * 1024
/** pdf.js keeps all that it has read, so past this the file is opened afresh. */
const KEPT_BYTES = 12 * 1024 * 1024
/** One page, or the search for a damaged file's index, may not take more than this. */
const MOST_BYTES = 96 * 1024 * 1024

const IMAGE_START = /\/Subtype\s*\/Image\b(?:(?!endobj)[^]){0,2000}?>>\s*stream[^]{3}/g
/** The parser looks one token ahead, and must not go into the image's bytes for it. */
const END_OF_OBJECT = new TextEncoder().encode('endobj 0 ')

/**
 * pdf.js loads a whole image to learn that it holds no text, and images are most of a large file.
 * With `stream` spelt `endobj`, an image ends at its dictionary and its bytes are never asked for.
 */
function withoutImages(bytes: Uint8Array): Uint8Array {
  for (const { 0: start, index } of new TextDecoder('latin1').decode(bytes).matchAll(IMAGE_START)) {
    bytes.set(END_OF_OBJECT, index + start.length - END_OF_OBJECT.length)
  }
  return bytes
}

interface Opening {
  pdf: Promise<PDFDocumentProxy>
  /** Rejects when a read fails, which pdf.js has no way to be told. */
  broken: Promise<never>
  isSpent(): boolean
  close(): Promise<void>
}

function open(file: RangedFile, size: number, maps: CharacterMaps, password?: string): Opening {
  const { promise: broken, reject } = Promise.withResolvers<never>()
  let held = 0
  let closed = false

  async function supply(begin: number, end: number): Promise<void> {
    held += end - begin
    if (held > MOST_BYTES) throw new Error('Too much of the PDF would have to be held at once.')
    const bytes = new Uint8Array(end - begin)
    for (let at = begin; at < end; at += READ_BYTES) {
      bytes.set(await file.read(at, Math.min(READ_BYTES, end - at)), at - begin)
    }
    if (!closed) range.onDataRange(begin, withoutImages(bytes))
  }

  const range = new PDFDataRangeTransport(size, null)
  range.requestDataRange = (begin, end) =>
    void supply(begin, end).catch((error: unknown) => {
      held = Infinity
      reject(error)
    })
  const task = getDocument({
    range,
    password,
    disableAutoFetch: true,
    disableStream: true,
    disableFontFace: true,
    useSystemFonts: true,
    isOffscreenCanvasSupported: false,
    useWasm: false,
    verbosity: VerbosityLevel.ERRORS,
    BinaryDataFactory: class {
      fetch = ({ filename }: { filename: string }) => maps(filename.replace(/\.bcmap$/, ''))
    },
  })
  return {
    pdf: task.promise,
    broken,
    isSpent: () => held > KEPT_BYTES,
    close() {
      closed = true
      return task.destroy()
    },
  }
}

/** Runs one piece of work on the document. Pieces must not overlap. */
export type WithDocument = <Result>(
  work: (pdf: PDFDocumentProxy) => Promise<Result>,
) => Promise<Result>

export function rangedDocument(
  file: RangedFile,
  maps: CharacterMaps,
  password?: string,
): WithDocument {
  let opening: Opening | undefined
  return async (work) => {
    if (!opening || opening.isSpent()) {
      // One that is waiting for a failed read may never finish closing.
      void opening?.close()
      opening = open(file, await file.size(), maps, password)
    }
    return Promise.race([opening.pdf.then(work), opening.broken])
  }
}
