// The figures and phrases of the presenter view.
import { currentPageId, currentSlide } from '@/lib/show/selectors'
import type { Pace } from '@/lib/show/timer'
import type { Show } from '@/lib/show/types'
import { describePageFailure, type PageFailure } from '@/lib/web/failure'

export const PACE_NAMES: Record<Pace, string> = {
  onTime: 'On time',
  behind: 'Behind',
  over: 'Over',
}

/** As in "04:07" and "1:04:07". */
export function clockText(seconds: number): string {
  const whole = Math.floor(seconds)
  const two = (part: number): string => String(part % 60).padStart(2, '0')
  const rest = `${two(Math.floor(whole / 60))}:${two(whole)}`
  return whole < 3600 ? rest : `${Math.floor(whole / 3600)}:${rest}`
}

const MAX_TALK_MINUTES = 600

/** Null for no length. Throws words for the user when the text is no length. */
export function parseTalkMinutes(text: string): number | null {
  if (text === '') return null
  const minutes = /^\d+$/.test(text) ? Number(text) : NaN
  if (minutes <= MAX_TALK_MINUTES) return minutes || null
  throw new Error(`Give a whole number of minutes, up to ${MAX_TALK_MINUTES}.`)
}

export function failureText(
  show: Show,
  pageFailure: PageFailure | null,
  pictureError: string | null,
): string {
  if (currentPageId(show)) return describePageFailure(pageFailure ?? 'load')
  return currentSlide(show).type === 'video'
    ? 'This video could not be played.'
    : (pictureError ?? 'This slide could not be drawn.')
}
