// The PDF worker: answers the app's requests, with at most one file open.
import { isStorageFull } from '@/lib/errors'
import type { PdfFile, Reply, Request } from '@/platform/documents/protocol'
import { DocumentError } from '@/platform/documents/types'
import type { Size } from '@/types/geometry'
import { measurePages, openPdf, type OpenPdf } from './document'
import { drawPage } from './draw'
import { storePictures } from './encode'
import { supplyFonts } from './fonts'
import { startPdfium, type Pdfium } from './pdfium'

/** A file is opened afresh after this much of it was read, which frees what PDFium kept. */
const KEPT_BYTES = 8_000_000

let api: Pdfium
let current: OpenPdf | undefined

function close(): void {
  current?.close()
  current = undefined
}

async function opened(wanted: PdfFile): Promise<OpenPdf> {
  const same = current?.file === wanted.file && current.password === wanted.password
  if (!same || current!.bytesRead() > KEPT_BYTES) close()
  return (current ??= await openPdf(api, wanted))
}

async function answer(request: Request): Promise<Size[] | void> {
  switch (request.kind) {
    case 'start':
      api = await startPdfium(request.wasm)
      return supplyFonts(api)
    case 'measure':
      return measurePages(api, await opened(request))
    case 'render':
      return drawPage(api, await opened(request), request, (pixels) =>
        storePictures(pixels, request),
      )
    case 'close':
      return close()
  }
}

function failure(error: unknown): Reply {
  if (error instanceof DocumentError) return { fault: error.fault }
  return isStorageFull(error) ? { fault: 'storageFull' } : { crash: String(error) }
}

self.onmessage = async ({ data }: MessageEvent<Request>) => {
  self.postMessage(await answer(data).then((pages) => ({ pages: pages ?? [] }), failure))
}
