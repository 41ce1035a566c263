// Turns a thrown value into words for the user.
const STORAGE_FULL = /quota|ENOSPC|no space left|enough space|disk is full|SQLITE_FULL|storageFull/i

export const STORAGE_FULL_MESSAGE = 'The device’s storage is full. Free some space and try again.'

export function isStorageFull(error: unknown): boolean {
  return STORAGE_FULL.test(String(error))
}

export function describeError(error: unknown): string {
  if (isStorageFull(error)) return STORAGE_FULL_MESSAGE
  return error instanceof Error ? error.message : String(error)
}
