// What the app and its workers say to each other. A worker answers its requests in order.
import type { Size } from '@/types/geometry'
import type { DocumentFault, RenderOptions } from './types'

export interface PdfFile {
  file: string
  password?: string
}

export interface PageRequest extends PdfFile, RenderOptions {
  page: number
  width: number
}

export type Request =
  | { kind: 'start'; pdfium: WebAssembly.Module; rehearse: boolean }
  | ({ kind: 'measure' } & PdfFile)
  | ({ kind: 'render' } & PageRequest)
  | { kind: 'close'; file: string }

export interface Jpeg {
  /** In app storage. */
  path: string
  bytes: ArrayBuffer
}

export interface Answers {
  start: void
  measure: Size[]
  render: Jpeg[]
  close: void
}

export type Reply = { value: unknown } | { fault: DocumentFault } | { crash: string }
