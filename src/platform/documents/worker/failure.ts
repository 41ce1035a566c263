// What a worker tells the app when its work throws. Anything but a known fault ends the worker.
import { isStorageFull } from '@/lib/errors'
import type { Reply } from '@/platform/documents/protocol'
import { DocumentError } from '@/platform/documents/types'

export function failure(error: unknown): Reply {
  if (error instanceof DocumentError) return { fault: error.fault }
  return isStorageFull(error) ? { fault: 'storageFull' } : { crash: String(error) }
}
