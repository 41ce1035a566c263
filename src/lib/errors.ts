// Turns a thrown value into words for the user.
const STORAGE_FULL = /quota|ENOSPC|no space left|enough space|disk is full|SQLITE_FULL|storageFull/i

const STORAGE_FULL_MESSAGE = 'The device’s storage is full. Free some space and try again.'

export function isStorageFull(error: unknown): boolean {
  return STORAGE_FULL.test(String(error))
}

export function describeError(error: unknown): string {
  if (isStorageFull(error)) return STORAGE_FULL_MESSAGE
  return error instanceof Error ? error.message : String(error)
}

/** For `.catch`: puts these words in place of any failure but a full disk. */
export function refuseWith(message: string): (error: unknown) => never {
  return (error) => {
    throw isStorageFull(error) ? error : new Error(message, { cause: error })
  }
}
