// The PDF worker: answers the app's requests, with at most one file open.
import { PAGE_SIDE } from '@/lib/pictures/plan'
import type {
  Answers,
  Jpeg,
  PageRequest,
  PdfFile,
  Reply,
  Request,
} from '@/platform/documents/protocol'
import { measurePages, openPdf, type OpenPdf } from './document'
import { drawPage } from './draw'
import { encodePage, encodeThumbnail } from './encode'
import { failure } from './failure'
import { supplyFonts } from './fonts'
import { startPdfium, type Pdfium } from './pdfium'
import { rehearsalPdf } from './rehearsal'
import { openToRead } from './storage'

/** A file is opened afresh after this much of it was read, which frees what PDFium kept. */
const KEPT_BYTES = 8_000_000
/** A page that is drawn this fast can be drawn again, small, when a list comes to it. */
const QUICK_MS = 50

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
  for (const width of [PAGE_SIDE / 4, PAGE_SIDE]) {
    await drawPage(api, pdf, { page: 1, width }, encodePage)
  }
  pdf.close()
}

async function render(request: PageRequest): Promise<Jpeg[]> {
  const { target, thumbnail } = request
  const pdf = await opened(request)
  const start = performance.now()
  const [drawingMs, page] = drawPage(
    api,
    pdf,
    request,
    (pixels) => [performance.now() - start, encodePage(pixels)] as const,
  )
  const jpegs: Jpeg[] = [{ path: target, bytes: await page }]
  if (thumbnail && !(thumbnail.canWait && drawingMs < QUICK_MS)) {
    jpegs.push({ path: thumbnail.target, bytes: await encodeThumbnail(thumbnail.width) })
  }
  return jpegs
}

async function answer(request: Request): Promise<Answers[Request['kind']]> {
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

async function reply(request: Request): Promise<void> {
  try {
    const value = await answer(request)
    const jpegs = request.kind === 'render' ? (value as Jpeg[]) : []
    self.postMessage({ value } satisfies Reply, { transfer: jpegs.map(({ bytes }) => bytes) })
  } catch (error) {
    self.postMessage(failure(error))
  }
}

let last = Promise.resolve()

self.onmessage = ({ data }: MessageEvent<Request>) => void (last = last.then(() => reply(data)))
