// Pairs the pages of a PDF with those of its revision: by content, then by position.

/** Pages that share less of their words than this are different pages. */
const ALIKE = 0.4
/** A number is often the page's own, which changes when pages move. */
const NUMBER_WEIGHT = 0.2
/** Only settles ties, as between the repeats of an agenda slide. */
const NEIGHBOUR_WEIGHT = 0.01

/** Chinese and Japanese have no spaces, so each character counts as a word. */
const WORD = /[\u2e80-\u9fff]|[^\s\u2e80-\u9fff.,;:!?()"“”/]+/g

/** For each word, the pages that hold it. */
function indexWords(pages: readonly string[]): Map<string, number[]> {
  const index = new Map<string, number[]>()
  for (const [page, text] of pages.entries()) {
    for (const word of new Set(text.toLowerCase().match(WORD))) {
      if (!index.get(word)?.push(page)) index.set(word, [page])
    }
  }
  return index
}

/** From 0 to 1, and 2 for the same text. A word on many pages, as in a footer, counts for little. */
function likeness(before: readonly string[], after: readonly string[]): number[][] {
  const pages = [...before, ...after]
  const totals = pages.map(() => 0)
  const shared = before.map(() => after.map(() => 0))
  for (const [word, holders] of indexWords(pages)) {
    const weight = (/^\d+$/.test(word) ? NUMBER_WEIGHT : 1) / Math.max(2, holders.length)
    const revised = holders.map((page) => page - before.length).filter((page) => page >= 0)
    for (const page of holders) {
      totals[page]! += weight
      const row = shared[page]
      if (row) for (const other of revised) row[other]! += weight
    }
  }
  return shared.map((row, old) =>
    row.map((weight, page) => {
      if (before[old] && before[old] === after[page]) return 2
      return weight && (2 * weight) / (totals[old]! + totals[before.length + page]!)
    }),
  )
}

/** Takes each page's text. Gives each old page's index in `after`, or null if it has gone. */
export function matchPages(before: readonly string[], after: readonly string[]): (number | null)[] {
  const scores = likeness(before, after)
  const score = (old: number, page: number): number => scores[old]?.[page] ?? 0
  const candidates = scores
    .flatMap((row, old) =>
      row.flatMap((own, page) => {
        if (own < ALIKE) return []
        const neighbours = score(old - 1, page - 1) + score(old + 1, page + 1)
        return [{ old, page, rank: own + neighbours * NEIGHBOUR_WEIGHT }]
      }),
    )
    .sort((a, b) => b.rank - a.rank || a.old - b.old || a.page - b.page)

  const matches = before.map((): number | null => null)
  const free = new Set(after.keys())
  function pair(old: number, page: number): void {
    if (matches[old] === null && free.delete(page)) matches[old] = page
  }

  for (const { old, page } of candidates) pair(old, page)

  // What is left takes the place just after its forerunner, or else just before its follower.
  let last = -1
  for (const old of before.keys()) {
    pair(old, last + 1)
    last = matches[old] ?? last
  }
  let next = after.length
  for (const old of [...before.keys()].reverse()) {
    pair(old, next - 1)
    next = matches[old] ?? next
  }
  return matches
}
