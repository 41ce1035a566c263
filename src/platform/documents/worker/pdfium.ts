// Starts PDFium from compiled WebAssembly, and reaches into its memory.
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium'

export type Pdfium = WrappedPdfiumModule

export async function startPdfium(wasm: WebAssembly.Module): Promise<Pdfium> {
  const api = await init({
    instantiateWasm(imports: WebAssembly.Imports, ready: (it: WebAssembly.Instance) => void) {
      WebAssembly.instantiate(wasm, imports).then(ready, reportError)
      return {}
    },
  })
  api.PDFiumExt_Init()
  return api
}

/** A view of the whole memory. It goes stale when the memory grows, so ask again after any call. */
export const heap = (api: Pdfium): Uint8Array<ArrayBuffer> =>
  (api.pdfium as unknown as { HEAPU8: Uint8Array<ArrayBuffer> }).HEAPU8

/** Makes a C struct of 32-bit fields, for the caller to free. */
export function struct(api: Pdfium, fields: readonly number[]): number {
  const pointer = api.pdfium.wasmExports.malloc(fields.length * 4)
  new Uint32Array(heap(api).buffer, pointer, fields.length).set(fields)
  return pointer
}
