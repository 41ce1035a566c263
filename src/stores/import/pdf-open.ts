// The steps before a PDF's slides exist: it is checked, unlocked and, if double-wide, split.
import { HEAD_BYTES } from '@/lib/deck/file-type'
import { isStorageFull } from '@/lib/errors'
import {
  DAMAGED,
  NO_PASSWORDS,
  refusalOfBytes,
  refusalOfLength,
  TAIL_BYTES,
} from '@/lib/pdf/refusals'
import { pagesToSplit } from '@/lib/pdf/split'
import { DocumentError } from '@/platform/documents/types'
import { files } from '@/platform/files'
import { openPdf } from '@/stores/pictures'
import type { NotesSide } from '@/types/deck'
import type { Size } from '@/types/geometry'
import { withReader } from './pdf-reader'
import type { ImportTask } from './types'

/** How many pages are looked at to tell which half holds the notes. */
const SAMPLED_PAGES = 3

async function checkBytes(path: string): Promise<void> {
  const size = (await files.size(path)) ?? 0
  const tail = Math.min(size, TAIL_BYTES)
  const refusal = refusalOfBytes(
    ...(await Promise.all([
      files.read(path, { offset: 0, length: Math.min(size, HEAD_BYTES) }),
      files.read(path, { offset: size - tail, length: tail }),
    ])),
  )
  if (refusal) throw new Error(refusal)
}

/** Null when the file is locked and this is not its password. */
async function tryOpen(path: string, password?: string): Promise<Size[] | null> {
  try {
    return await openPdf(path, password)
  } catch (error) {
    if (!(error instanceof DocumentError) || isStorageFull(error)) throw error
    if (error.fault === 'password') return null
    throw new Error(error.fault === 'unreadable' ? DAMAGED : NO_PASSWORDS, { cause: error })
  }
}

function askPassword(path: string, task: ImportTask): Promise<Size[]> {
  let sizes: Size[] | null
  return task.ask((answer) => ({
    kind: 'password',
    async unlock(password) {
      sizes = await tryOpen(path, password)
      if (!sizes) throw new Error('That password is wrong. Try again.')
    },
    answer: () => answer(sizes!),
  }))
}

/** Gives each page's size, or throws the reason why the file is refused. */
export async function admitPdf(path: string, task: ImportTask): Promise<Size[]> {
  task.progress('Opening…')
  await checkBytes(path)
  const sizes = (await tryOpen(path)) ?? (await askPassword(path, task))
  const refusal = refusalOfLength(sizes.length)
  if (refusal) throw new Error(refusal)
  return sizes
}

/** Asks only when the pages are double-wide. */
export async function chooseNotesSide(
  path: string,
  sizes: readonly Size[],
  task: ImportTask,
): Promise<NotesSide> {
  const sample = pagesToSplit(sizes).slice(0, SAMPLED_PAGES)
  const [pageNumber] = sample
  if (!pageNumber) return 'none'
  const found = await withReader(path, task.signal, (reader) => reader.findNotesSide(sample))
  const page = { file: path, pageNumber, size: sizes[pageNumber - 1]! }
  return task.ask((answer) => ({ kind: 'split', page, suggested: found ?? 'right', answer }))
}
