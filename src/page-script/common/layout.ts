// The styles that make every view of a page lay it out alike.

/** An iPhone would enlarge the text of a page that is wider than its screen. */
export const SAME_LAYOUT =
  'scrollbar-width: none !important; -webkit-text-size-adjust: none !important'
