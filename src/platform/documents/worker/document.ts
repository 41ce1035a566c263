// A PDF open in PDFium, read from storage only as its parts are needed.
import { DocumentError } from '@/platform/documents/types'
import type { Size } from '@/types/geometry'
import { callWithText, heap, readFloats, struct, type Pdfium } from './pdfium'
import type { ReadableFile } from './storage'

const PASSWORD_ERROR = 4
/** An `FPDF_FORMFILLINFO` of version 2 with no callbacks, since forms are only drawn. */
const FORM_INFO = [2, ...Array<number>(63).fill(0)]
/** What PDFium itself gives a page with no usable box. */
const LETTER: Size = { width: 612, height: 792 }

export interface OpenPdf {
  handle: number
  /** The form environment, or 0 when the file has no form. */
  form: number
  /** PDFium keeps what it has read until the file is closed. */
  bytesRead(): number
  close(): void
}

/** Closes `source` when the PDF is closed or cannot be opened. */
export function openPdf(api: Pdfium, source: ReadableFile, password = ''): OpenPdf {
  let bytesRead = 0
  const readBlock = api.addFunction((_: number, at: number, to: number, size: number) => {
    bytesRead += size
    return Number(source.read(heap(api).subarray(to, to + size), { at: at >>> 0 }) === size)
  }, 'iiiii')
  const access = struct(api, [source.getSize(), readBlock, 0])

  function release(): void {
    api.wasmExports.free(access)
    api.removeFunction(readBlock)
    source.close()
  }

  const handle = callWithText(api, 'FPDF_LoadCustomDocument', access, password)
  if (!handle) {
    const locked = api._FPDF_GetLastError() === PASSWORD_ERROR
    release()
    throw new DocumentError(locked ? 'password' : 'unreadable')
  }
  const formInfo = api._FPDF_GetFormType(handle) && struct(api, FORM_INFO)
  const form = formInfo && api._FPDFDOC_InitFormFillEnvironment(handle, formInfo)

  return {
    handle,
    form,
    bytesRead: () => bytesRead,
    close() {
      if (form) api._FPDFDOC_ExitFormFillEnvironment(form)
      if (formInfo) api.wasmExports.free(formInfo)
      api._FPDF_CloseDocument(handle)
      release()
    },
  }
}

/** A broken page gets its neighbour's size, so that it keeps its place and fails alone. */
export function measurePages(api: Pdfium, pdf: OpenPdf): Size[] {
  const sizes: Size[] = []
  for (let index = 0; index < api._FPDF_GetPageCount(pdf.handle); index++) {
    const [width = 0, height = 0] = readFloats(api, 2, (size) =>
      api._FPDF_GetPageSizeByIndexF(pdf.handle, index, size),
    )
    sizes.push(width > 0 && height > 0 ? { width, height } : (sizes.at(-1) ?? LETTER))
  }
  return sizes
}
