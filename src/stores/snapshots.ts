// Stores a picture of a live page, for thumbnails and for export.
import { newFilePath, removeStoredFiles } from '@/data/stored-files'
import { THUMBNAIL_SIDE } from '@/lib/deck/limits'
import { media } from '@/platform/media'
import type { WebSurfaceHandle } from '@/platform/web-view/types'
import type { Size } from '@/types/geometry'

/** The fields of a web slide that hold its picture. */
export interface Snapshot {
  stillRef: string
  thumbRef: string
  size: Size
}

export async function takeSnapshot(view: WebSurfaceHandle, viewport: Size): Promise<Snapshot> {
  const snapshot = { stillRef: newFilePath('jpg'), thumbRef: newFilePath('jpg'), size: viewport }
  try {
    await view.capture(snapshot.stillRef)
    await media.copyImage(snapshot.stillRef, { target: snapshot.thumbRef, maxSide: THUMBNAIL_SIDE })
    return snapshot
  } catch (error) {
    await discardSnapshot(snapshot)
    throw error
  }
}

/** For a snapshot that no slide came to hold. */
export function discardSnapshot({ stillRef, thumbRef }: Snapshot): Promise<void> {
  return removeStoredFiles([stillRef, thumbRef])
}
