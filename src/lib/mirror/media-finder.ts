// Finds the frame of a page that holds its video or WebGL, from what each frame reports.
import type { Media } from './wire'

/** Frames report every second, and one that was removed says nothing. */
const FORGET_AFTER_MS = 3000

export interface MediaFinder {
  /** Takes one frame's report and gives what the page as a whole is for. */
  note(frame: string, media: Media, nowMs: number): Media
  /** The frame whose match decides for the page: the one that plays, or else the top. */
  frame(): string
}

export function createMediaFinder(): MediaFinder {
  const reports = new Map<string, { media: Media; atMs: number }>()
  const playing = (): [string, { media: Media }] | undefined =>
    [...reports].find(([, { media }]) => media !== 'idle')
  return {
    note(frame, media, nowMs) {
      if (media === 'none') reports.delete(frame)
      else reports.set(frame, { media, atMs: nowMs })
      for (const [other, { atMs }] of reports) {
        if (other !== '' && nowMs - atMs > FORGET_AFTER_MS) reports.delete(other)
      }
      return playing()?.[1].media ?? (reports.size > 0 ? 'idle' : 'none')
    },
    frame: () => playing()?.[0] ?? '',
  }
}
