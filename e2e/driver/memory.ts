// The memory of the browsers that this process started. Linux only.
import fs from 'node:fs'

const SAMPLE_MS = 100

/** A process may end between being listed and being read. */
function readOfProcess(file: string): string {
  try {
    return fs.readFileSync(`/proc/${file}`, 'utf8')
  } catch {
    return ''
  }
}

function descendants(root: number): number[] {
  const parents = fs
    .readdirSync('/proc')
    .filter((name) => /^\d+$/.test(name))
    .map((id) => ({
      id: +id,
      parent: Number(/\) \S (\d+)/.exec(readOfProcess(`${id}/stat`))?.[1]),
    }))
  const family = [root]
  for (const member of family) {
    family.push(...parents.filter(({ parent }) => parent === member).map(({ id }) => id))
  }
  return family.slice(1)
}

/** Proportional set size, so that what the processes share counts once. */
export function browserMegabytes(): number {
  const kilobytes = descendants(process.pid).map((id) =>
    Number(/^Pss:\s+(\d+)/m.exec(readOfProcess(`${id}/smaps_rollup`))?.[1] ?? 0),
  )
  return kilobytes.reduce((sum, size) => sum + size, 0) / 1024
}

/** How far memory rose, at its peak, while `work` ran. */
export async function addedMegabytes(work: () => Promise<unknown>): Promise<number> {
  const before = browserMegabytes()
  let peak = before
  const sampler = setInterval(() => (peak = Math.max(peak, browserMegabytes())), SAMPLE_MS)
  try {
    await work()
  } finally {
    clearInterval(sampler)
  }
  return Math.max(peak, browserMegabytes()) - before
}
