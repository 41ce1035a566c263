// The rule between a video's switches.
import type { VideoOptions } from '@/types/deck'

export type VideoSwitch = 'autoplay' | 'loop' | 'advanceAtEnd'

/** A video that loops never ends, so turning on loop or advance turns the other off. */
export function switchVideoOption(
  video: VideoOptions,
  name: VideoSwitch,
  on: boolean,
): VideoOptions {
  const exclusive = on && name !== 'autoplay' ? { loop: false, advanceAtEnd: false } : {}
  return { ...video, ...exclusive, [name]: on }
}
