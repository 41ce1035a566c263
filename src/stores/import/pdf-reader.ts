// The app's handle on the tool that reads a stored PDF.
import type { PageDetails, PdfReader } from '@/lib/pdf/types'
import { startTool } from '@/platform/workshop/start-tool'
import type { RunningTool } from '@/platform/workshop/types'
import { pdfPassword } from '@/stores/pictures'
import type { NotesSide } from '@/types/deck'

/** A phone may end the tool while the app is in the background, and a page may hang it. */
const MOST_STARTS = 5

/** Each call gives null when it fails, which spoils no other. */
export interface Reading {
  readPage(pageNumber: number, notesSide: NotesSide): Promise<PageDetails | null>
  findNotesSide(pageNumbers: number[]): Promise<NotesSide | null>
}

export async function withReader<Result>(
  path: string,
  signal: AbortSignal | undefined,
  work: (reading: Reading) => Promise<Result>,
): Promise<Result> {
  const password = await pdfPassword(path)
  let tool: RunningTool<PdfReader> | undefined
  let starts = 0
  let opening: Promise<void>

  async function attempt<Value>(call: (reader: PdfReader) => Promise<Value>): Promise<Value> {
    if (!tool || tool.isClosed()) {
      if (signal?.aborted || ++starts > MOST_STARTS) throw new Error('The reader has stopped.')
      tool = startTool<PdfReader>('pdf-reader', path)
      opening = tool.calls.open(password)
    }
    await opening
    return call(tool.calls)
  }

  const ask = <Value>(call: (reader: PdfReader) => Promise<Value>): Promise<Value | null> =>
    attempt(call)
      .catch(() => (tool?.isClosed() ? attempt(call) : null))
      .catch(() => null)

  signal?.addEventListener('abort', () => tool?.close())
  try {
    return await work({
      readPage: (...page) => ask((reader) => reader.readPage(...page)),
      findNotesSide: (pageNumbers) => ask((reader) => reader.findNotesSide(pageNumbers)),
    })
  } finally {
    tool?.close()
  }
}
