// Room that is set aside in app storage, and given up so that typed text fits on a full disk.
import { files } from '@/platform/files'

const RESERVE = 'reserve'
/** Enough for the database's journal and the notes of a long talk. */
const RESERVE_BYTES = 2 ** 20

/** Never rejects: where it does not fit, what room there is stays free. */
export async function keepReserve(): Promise<void> {
  try {
    if ((await files.size(RESERVE)) === RESERVE_BYTES) return
    await files.write(RESERVE, new Uint8Array(RESERVE_BYTES))
  } catch {
    await Promise.allSettled([files.remove(RESERVE)])
  }
}

/** False when there was nothing to give up. */
export async function spendReserve(): Promise<boolean> {
  try {
    if ((await files.size(RESERVE)) === null) return false
    await files.remove(RESERVE)
    return true
  } catch {
    return false
  }
}
