// What the app and its PDF workers say to each other. A worker gets one request at a time.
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

export type Reply = { pages: Size[] } | { fault: DocumentFault } | { crash: string }
