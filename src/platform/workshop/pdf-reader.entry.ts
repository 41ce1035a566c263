// The tool that reads a PDF's titles, notes and links.
// pdf.js brings its own polyfills, but not these two, which iOS has only from 17.4.
import 'core-js/actual/array-buffer/transfer-to-fixed-length'
import 'core-js/actual/promise/with-resolvers'
import { createPdfReader } from '@/lib/pdf/reader/create-reader'
import { serveTool } from './serve-tool'

/** The bundler packs every file that this path can name. CJK text cannot be read without them. */
async function loadCharacterMap(name: string): Promise<Uint8Array> {
  return (await import(`../../../node_modules/pdfjs-dist/cmaps/${name}.bcmap`)).default
}

serveTool((file) => createPdfReader(file, loadCharacterMap))
