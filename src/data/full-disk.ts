// Room for the database on a full disk: any change may take from the cache, and typed text also
// from a reserve.
import { files } from '@/platform/files'
import { CACHE } from './stored-files'

/** Enough for the journal of the largest change, such as deleting a deck of 3,000 slides. */
const ROOM_BYTES = 8_000_000
const RESERVE = 'reserve'
/** Enough for the database's journal and the notes of a long talk. */
const RESERVE_BYTES = 2 ** 20

/** Gives up some of the cache, so that the database can write on a full disk. False if it is empty. */
export async function makeRoom(): Promise<boolean> {
  let freed = 0
  for (const folder of await files.list(CACHE)) {
    for (const name of await files.list(`${CACHE}/${folder}`)) {
      const path = `${CACHE}/${folder}/${name}`
      // An export is a folder, which has no size, and stays. So does a picture that is being written.
      const size = await files.size(path).catch(() => null)
      if (!size) continue
      const [removal] = await Promise.allSettled([files.remove(path)])
      if (removal.status === 'fulfilled') freed += size
      if (freed >= ROOM_BYTES) return true
    }
  }
  return freed > 0
}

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
