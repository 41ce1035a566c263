// Playback of the video on stage. No other video has a state, so no other can play.
import { moveTo } from './moves'
import { currentSlide } from './selectors'
import type { Show } from './types'

const at = (show: Show, seconds: number): Show => ({
  ...show,
  videoPositions: { ...show.videoPositions, [currentSlide(show).id]: seconds },
})

const rewind = (show: Show): Show => ({ ...at(show, 0), videoTake: show.videoTake + 1 })

const isPlaying = (show: Show, id: string): boolean =>
  show.videoState === 'playing' && currentSlide(show).id === id

export function controlVideo(show: Show, control: 'play' | 'pause' | 'restart' | 'stop'): Show {
  if (currentSlide(show).type !== 'video' || show.failed) return show
  switch (control) {
    case 'play':
      return { ...(show.videoState === 'ended' ? rewind(show) : show), videoState: 'playing' }
    case 'pause':
      return show.videoState === 'playing' ? { ...show, videoState: 'paused' } : show
    case 'restart':
      return { ...rewind(show), videoState: 'playing' }
    case 'stop':
      return { ...rewind(show), videoState: 'cued' }
  }
}

export function noteVideoTime(show: Show, id: string, seconds: number): Show {
  return isPlaying(show, id) && seconds >= 0 ? at(show, seconds) : show
}

export function endVideo(show: Show, id: string): Show {
  const { video } = currentSlide(show)
  // A looping player reports each lap as an end.
  if (!isPlaying(show, id) || video?.loop) return show
  const ended: Show = { ...at(show, 0), videoState: 'ended' }
  return video?.advanceAtEnd ? moveTo(ended, show.index + 1) : ended
}
