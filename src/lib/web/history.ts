// The history of one view, for a target whose views have none of their own.
import type { Point } from '@/types/geometry'

export interface HistoryEntry {
  url: string
  scroll: Point
  /** The document that made the entry and its number there. While that lives, no load is needed. */
  madeBy: { document: string; step: number } | null
}

export interface ViewHistory {
  entries: readonly HistoryEntry[]
  index: number
}

const MAX_ENTRIES = 100

export function newEntry(url: string, madeBy: HistoryEntry['madeBy'] = null): HistoryEntry {
  return { url, madeBy, scroll: { x: 0, y: 0 } }
}

export function startHistory(url: string): ViewHistory {
  return { entries: [newEntry(url)], index: 0 }
}

export function currentEntry({ entries, index }: ViewHistory): HistoryEntry {
  return entries[index]!
}

export function pushEntry({ entries, index }: ViewHistory, entry: HistoryEntry): ViewHistory {
  const kept = [...entries.slice(0, index + 1), entry].slice(-MAX_ENTRIES)
  return { entries: kept, index: kept.length - 1 }
}

export function amendEntry(history: ViewHistory, patch: Partial<HistoryEntry>): ViewHistory {
  const { entries, index } = history
  return { index, entries: entries.map((old, at) => (at === index ? { ...old, ...patch } : old)) }
}

/** Null where there is no entry that far away. */
export function traverse({ entries, index }: ViewHistory, delta: number): ViewHistory | null {
  return entries[index + delta] ? { entries, index: index + delta } : null
}
