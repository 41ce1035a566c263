// The tool that reads PowerPoint and Keynote files, and draws PowerPoint slides.
import { chartEx } from '@silurus/ooxml/chart-ex'
import { PptxPresentation } from '@silurus/ooxml/pptx'
import { threeD } from '@silurus/ooxml/three-d'
import { tiff } from '@silurus/ooxml/tiff'
import { toByteArray } from 'base64-js'
// eslint-disable-next-line no-restricted-imports -- the package does not export its parser
import wasmUrl from '../../../node_modules/@silurus/ooxml/dist/pptx_parser_bg.wasm'
import { THUMBNAIL_SIDE } from '@/lib/deck/limits'
import { ARCHIVE_LIMITS, type DeckReader } from '@/lib/office/contract'
import { readArchive } from '@/lib/office/read-archive'
import { JPEG_QUALITY, PAGE_SIDE } from '@/lib/pictures/plan'
import { serveTool } from './serve-tool'
import type { ToolFile } from './types'

/** A phone's bridge carries each read as one string. */
const CHUNK_BYTES = 4_000_000

// A sandboxed page cannot start a module worker from a blob. Refusing that one makes the library
// start it from a data address.
if (origin === 'null') {
  globalThis.Worker = class extends Worker {
    constructor(url: string | URL, options?: WorkerOptions) {
      if (String(url).startsWith('blob:')) throw new Error('No blob workers in a sandbox')
      super(url, options)
    }
  }
}

async function load(file: ToolFile): Promise<PptxPresentation> {
  const bytes = new Uint8Array(await file.size())
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    bytes.set(await file.read(offset, Math.min(CHUNK_BYTES, bytes.length - offset)), offset)
  }
  const resourceLimits = { maxTotalInflatedBytes: ARCHIVE_LIMITS.unpackedBytes }
  return PptxPresentation.load(bytes.buffer, { wasmUrl, resourceLimits, threeD, chartEx, tiff })
}

function toJpeg(source: HTMLCanvasElement, width: number): Uint8Array {
  const canvas = document.createElement('canvas')
  canvas.width = width
  canvas.height = Math.max(1, Math.round((source.height * width) / source.width))
  const context = canvas.getContext('2d', { willReadFrequently: true })!
  context.fillStyle = 'white'
  context.fillRect(0, 0, canvas.width, canvas.height)
  context.imageSmoothingQuality = 'high'
  context.drawImage(source, 0, 0, canvas.width, canvas.height)
  // `toBlob` waits for idle time, which a hidden page is seldom given.
  return toByteArray(canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1]!)
}

serveTool((file): DeckReader => {
  let loading: Promise<PptxPresentation> | undefined
  return {
    readContents: async () => readArchive(await file.size(), file.read),

    async draw(index) {
      const deck = await (loading ??= load(file))
      const canvas = document.createElement('canvas')
      const width = Math.round(PAGE_SIDE * Math.min(1, deck.slideWidth / deck.slideHeight))
      await deck.renderSlide(canvas, index, { width, dpr: 1, skipMediaControls: true })
      // The library would draw its own error message in place of such a slide.
      if (deck.partFailures.some(({ slideIndex }) => slideIndex === index))
        throw new Error('Damaged slide')
      return {
        picture: toJpeg(canvas, canvas.width),
        thumbnail: toJpeg(canvas, THUMBNAIL_SIDE),
        size: { width: canvas.width, height: canvas.height },
      }
    },
  }
})
