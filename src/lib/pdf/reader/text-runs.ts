// A page's text, with its place and size as displayed.
import { Util, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs'
import type { TextContent } from 'pdfjs-dist/types/src/display/api'
import type { TextRun } from '@/lib/pdf/types'

/** A map or a plot may hold far more, and none of that is a heading. */
const MOST_RUNS = 3000

/** Safari cannot iterate a stream, which `getTextContent` relies on. */
async function* textChunks(page: PDFPageProxy): AsyncGenerator<TextContent> {
  const stream = page.streamTextContent().getReader()
  for (let next = await stream.read(); !next.done; next = await stream.read()) yield next.value
}

export async function readTextRuns(page: PDFPageProxy): Promise<TextRun[]> {
  const view = page.getViewport({ scale: 1 })
  const unit = view.height / view.userUnit
  const runs: TextRun[] = []
  for await (const { items } of textChunks(page)) {
    for (const item of items) {
      if (!('str' in item) || !item.str.trim() || runs.length >= MOST_RUNS) continue
      const [a, b, c, d, x, y] = Util.transform(view.transform, item.transform)
      const vertical = item.dir === 'ttb'
      runs.push({
        text: item.str,
        x: x / view.height,
        y: y / view.height,
        length: (vertical ? item.height : item.width) / unit,
        size: Math.hypot(c, d) / view.height,
        angle: Math.atan2(b, a) + (vertical ? Math.PI / 2 : 0),
        across: x / view.width,
      })
    }
  }
  return runs
}
