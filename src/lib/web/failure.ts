// Why a page is not showing, in words for the presenter.
const REASONS = {
  load: 'The page could not be loaded.',
  slow: 'The site took too long to answer.',
  missing: 'The site says that this page does not exist.',
  server: 'The site answered with an error.',
  file: 'This address is a file, not a web page. Download it in your browser and import it.',
  crashed: 'The page crashed.',
  hung: 'The page stopped responding.',
} as const

/** How long a site may take to answer. */
export const LOAD_LIMIT_MS = 30_000

export type PageFailure = keyof typeof REASONS

export function describePageFailure(failure: PageFailure): string {
  return REASONS[failure]
}

/**
 * Judges the answer for an address that the app asked for. A 401, 403 or 429 is no failure,
 * because such a page is usually a sign-in form or a challenge that the presenter has to pass.
 */
export function statusFailure(status: number): PageFailure | null {
  if ([204, 404, 410].includes(status)) return 'missing'
  return status >= 500 ? 'server' : null
}

export const OFFLINE_MESSAGE = 'No connection; the page will load when online'
