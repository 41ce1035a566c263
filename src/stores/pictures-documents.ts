// Keeps PDFs open while they are in use, and their passwords for as long as the files exist.
import { documents } from '@/platform/documents'
import { DocumentError } from '@/platform/documents/types'
import { files } from '@/platform/files'
import { secrets } from '@/platform/secrets'
import type { Size } from '@/types/geometry'

/** An unused document is closed after this long, which gives its memory back. */
const IDLE_MS = 15_000

export class MissingPdfError extends Error {
  constructor() {
    super('The PDF is missing from the app’s storage. Import it again.')
  }
}

interface OpenDocument {
  pages: Promise<Size[]>
  users: number
  idleTimer?: ReturnType<typeof setTimeout>
}

const opened = new Map<string, OpenDocument>()

/** The password that opened a stored PDF, if it needed one. */
export const pdfPassword = (file: string): Promise<string | undefined> => secrets.get(file)

export async function requirePdf(file: string): Promise<void> {
  if ((await files.size(file)) === null) throw new MissingPdfError()
}

async function open(file: string, typed?: string): Promise<Size[]> {
  try {
    return await documents.open(file)
  } catch (error) {
    const locked = error instanceof DocumentError && error.fault === 'password'
    const password = locked && (typed ?? (await pdfPassword(file)))
    if (!password) throw error
    const pages = await documents.open(file, password)
    if (typed) await secrets.set(file, typed)
    return pages
  }
}

function close(file: string): Promise<void> {
  clearTimeout(opened.get(file)?.idleTimer)
  return opened.delete(file) ? documents.close(file) : Promise.resolve()
}

/** Runs `work` with the PDF open. */
export async function withPdf<T>(
  file: string,
  work: (pages: Size[]) => T | Promise<T>,
  password?: string,
): Promise<T> {
  const document = opened.get(file) ?? { pages: open(file, password), users: 0 }
  opened.set(file, document)
  clearTimeout(document.idleTimer)
  document.users += 1
  const pages = await document.pages.catch((error: unknown) => {
    opened.delete(file)
    throw error
  })
  try {
    return await work(pages)
  } finally {
    document.users -= 1
    if (document.users === 0) document.idleTimer = setTimeout(() => void close(file), IDLE_MS)
  }
}

/**
 * Gives each page's displayed size in points. A locked file rejects with the fault `password`
 * until it is given the right one, which is then kept.
 */
export const openPdf = (file: string, password?: string): Promise<Size[]> =>
  withPdf(file, (pages) => pages, password)

/** Lets go of a file that is about to be removed. */
export async function forgetPdf(file: string): Promise<void> {
  await Promise.allSettled([opened.get(file)?.pages])
  await Promise.all([close(file), secrets.remove(file)])
}
