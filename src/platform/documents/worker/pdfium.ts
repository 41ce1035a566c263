// Starts PDFium from compiled WebAssembly, and reaches into its memory.
import { PDFiumModule } from '@hyzyla/pdfium'

/** The module has PDFium's whole C interface, and its types name only a part. */
type MoreCalls =
  | `_FPDF_${'InitLibrary' | 'SetSystemFontInfo' | 'GetFormType'}`
  | `_FPDF_GetPage${'WidthF' | 'HeightF' | 'SizeByIndexF' | 'BoundingBox'}`
  | `_FPDFPage_${'GetAnnotCount' | 'GetAnnot' | 'CloseAnnot'}`
  | `_FPDFAnnot_${'GetSubtype' | 'SetFlags' | 'SetRect'}`

export type Pdfium = Awaited<ReturnType<typeof PDFiumModule>> &
  Record<MoreCalls, (...values: number[]) => number> & {
    addFunction(callback: (...values: number[]) => number, signature: string): number
    removeFunction(pointer: number): void
    cwrap(name: string, gives: 'number', takes: string[]): (...values: unknown[]) => number
  }

/** Calls a C function that takes a handle and a string. */
export const callWithText = (api: Pdfium, name: string, handle: number, text: string): number =>
  api.cwrap(name, 'number', ['number', 'string'])(handle, text)

/** A page that needs more fails, and leaves the machine to the show. */
const MAX_HEAP_BYTES = 768 * 2 ** 20

/** Throws, because PDFium answers a refused allocation by silently leaving the image out. */
function limitHeap({ env }: WebAssembly.Imports): void {
  const resize = env!.emscripten_resize_heap as (bytes: number) => boolean
  env!.emscripten_resize_heap = (bytes: number) => {
    if (bytes >>> 0 > MAX_HEAP_BYTES) throw new Error('The page needs too much memory.')
    return resize(bytes)
  }
}

export async function startPdfium(wasm: WebAssembly.Module): Promise<Pdfium> {
  const api = (await PDFiumModule({
    instantiateWasm(imports: WebAssembly.Imports, ready: (it: WebAssembly.Instance) => void) {
      limitHeap(imports)
      WebAssembly.instantiate(wasm, imports).then(ready, reportError)
    },
  })) as Pdfium
  api._FPDF_InitLibrary()
  return api
}

/** A view of the whole memory. It goes stale when the memory grows, so ask again after any call. */
export const heap = (api: Pdfium): Uint8Array<ArrayBuffer> => api.HEAPU8 as Uint8Array<ArrayBuffer>

/** Makes a C struct of 32-bit fields, for the caller to free. */
export function struct(api: Pdfium, fields: readonly number[]): number {
  const pointer = api.wasmExports.malloc(fields.length * 4)
  new Uint32Array(heap(api).buffer, pointer, fields.length).set(fields)
  return pointer
}

/** Lends room for `fields` 32-bit values, for a call to fill in. */
export function withStruct<T>(api: Pdfium, fields: number, work: (pointer: number) => T): T {
  const pointer = struct(api, Array<number>(fields).fill(0))
  try {
    return work(pointer)
  } finally {
    api.wasmExports.free(pointer)
  }
}

/** The floats that `fill` writes, or zeros when it writes none. */
export function readFloats(api: Pdfium, count: number, fill: (pointer: number) => void): number[] {
  return withStruct(api, count, (pointer) => {
    fill(pointer)
    return [...new Float32Array(heap(api).buffer, pointer, count)]
  })
}
