// The PDF worker: answers the app's requests, with at most one file open.
import { isStorageFull } from '@/lib/errors'
import { PAGE_SIDE } from '@/lib/pictures/plan'
import type { PageRequest, PdfFile, Reply, Request } from '@/platform/documents/protocol'
import { DocumentError } from '@/platform/documents/types'
import type { Size } from '@/types/geometry'
import { measurePages, openPdf, type OpenPdf } from './document'
import { drawPage } from './draw'
import { encodePage, encodeThumbnail } from './encode'
import { supplyFonts } from './fonts'
import { startPdfium, type Pdfium } from './pdfium'
import { rehearsalPdf } from './rehearsal'
import { openToRead, store } from './storage'

/** A file is opened afresh after this much of it was read, which frees what PDFium kept. */
const KEPT_BYTES = 8_000_000

let api: Pdfium
let current: (PdfFile & OpenPdf) | undefined

function close(): void {
  current?.close()
  current = undefined
}

async function opened({ file, password }: PdfFile): Promise<OpenPdf> {
  const same = current?.file === file && current.password === password
  if (!same || current!.bytesRead() > KEPT_BYTES) close()
  return (current ??= { file, password, ...openPdf(api, await openToRead(file), password) })
}

async function rehearse(): Promise<void> {
  const pdf = openPdf(api, await rehearsalPdf())
  await drawPage(api, pdf, { page: 1, width: PAGE_SIDE }, encodePage)
  pdf.close()
}

async function render(request: PageRequest): Promise<void> {
  const { target, thumbnail } = request
  const writes = drawPage(api, await opened(request), request, (pixels) => [
    encodePage(pixels).then((jpeg) => store(target, jpeg)),
    thumbnail && encodeThumbnail(thumbnail.width).then((jpeg) => store(thumbnail.target, jpeg)),
  ])
  // Both end before a failure is told, so that neither holds its file against removal.
  await Promise.allSettled(writes)
  await Promise.all(writes)
}

async function answer(request: Request): Promise<Size[] | void> {
  switch (request.kind) {
    case 'start':
      api = await startPdfium(request.pdfium)
      supplyFonts(api)
      return request.rehearse ? rehearse() : undefined
    case 'measure':
      return measurePages(api, await opened(request))
    case 'render':
      return render(request)
    case 'close':
      if (current?.file === request.file) close()
  }
}

function failure(error: unknown): Reply {
  if (error instanceof DocumentError) return { fault: error.fault }
  return isStorageFull(error) ? { fault: 'storageFull' } : { crash: String(error) }
}

self.onmessage = async ({ data }: MessageEvent<Request>) => {
  self.postMessage(await answer(data).then((pages) => ({ pages: pages ?? [] }), failure))
}
