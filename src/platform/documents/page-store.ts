// Puts drawn pages in the desktop's storage, through a worker that stays for as long as it works.
import { hold } from '@/platform/files/held'
import type { Jpeg } from './protocol'
import { WatchedWorker } from './watched-worker'

let worker: WatchedWorker<Jpeg> | undefined

export function startPageStore(): WatchedWorker<Jpeg> {
  if (!worker || worker.ended) worker = new WatchedWorker('/scripts/page-store.js')
  return worker
}

async function store(jpeg: Jpeg): Promise<void> {
  const first = startPageStore()
  hold(jpeg.path, jpeg.bytes)
  try {
    await first.exchange(jpeg)
  } catch (error) {
    if (!first.ended) throw error
    await startPageStore().exchange(jpeg)
  } finally {
    // The garbage collector would first let a whole deck's pictures pile up.
    jpeg.bytes.transfer(0)
  }
}

export async function storeJpegs(jpegs: Jpeg[]): Promise<void> {
  const storing = jpegs.map(store)
  // All end before a failure is told, so that none holds its file against removal.
  await Promise.allSettled(storing)
  await Promise.all(storing)
}
