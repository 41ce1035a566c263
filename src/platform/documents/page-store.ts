// Puts drawn pages in the desktop's storage, through a worker that lives as long as the app.
import { hold } from '@/platform/files/held'
import type { Jpeg, Stored, ToStore } from './protocol'

let worker: Worker | undefined
let lastId = 0
const writes = new Map<number, (outcome: Stored) => void>()

export function startPageStore(): Worker {
  worker ??= new Worker('/scripts/page-store.js')
  worker.onmessage = ({ data }: MessageEvent<Stored>) => writes.get(data.id)?.(data)
  return worker
}

async function store({ path, bytes }: Jpeg): Promise<void> {
  const id = ++lastId
  hold(path, bytes)
  startPageStore().postMessage({ id, path, bytes } satisfies ToStore, [bytes])
  const { error } = await new Promise<Stored>((hear) => writes.set(id, hear))
  writes.delete(id)
  if (error) throw error
}

export async function storeJpegs(jpegs: Jpeg[]): Promise<void> {
  const storing = jpegs.map(store)
  // All end before a failure is told, so that none holds its file against removal.
  await Promise.allSettled(storing)
  await Promise.all(storing)
}
