// The number by which the two views of a page are compared.
import type { Media } from '@/lib/mirror/wire'
import { digest, hash } from './digest'
import { findAll, isOnScreen } from './roots'

export const isMoving = (media: Media): boolean => media === 'video' || media === 'webgl'

const isForeign = (frame: HTMLIFrameElement): boolean =>
  !frame.contentDocument && frame.clientWidth > 1 && frame.clientHeight > 1 && isOnScreen(frame)

/** Null where no match can be proved. */
export function likeness(media: Media): number | null {
  if (!isMoving(media)) return digest()
  if (findAll<HTMLIFrameElement>('iframe').some(isForeign)) return null
  // Around a moving picture only the words can match: clocks, counters and sliders never rest.
  return hash(document.documentElement.innerText.replace(/\P{L}+/gu, ''))
}
