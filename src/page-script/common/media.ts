// Tells whether video or WebGL is the point of a document, and keeps players in step.
import type { Media, Playback } from '@/lib/mirror/wire'
import { findAll, isOnScreen } from './roots'
import { setTimeout } from './time'
import { wrap } from './wrap'

/** In square CSS pixels: larger than a banner or a thumbnail. */
const MAIN_AREA = 100_000
const SEEK_BEYOND_SEC = 0.5
const IN_STEP_SEC = 0.04
/** A small lag is made up by playing this much faster or slower, which shows less than a seek. */
const CATCH_UP = 0.1
const REPAINT_AFTER_MS = 150
/** A seek to the very same time would be skipped. */
const REPAINT_STEP_SEC = 0.001

export const PLAYBACK_EVENTS = ['play', 'playing', 'pause', 'seeking', 'ratechange', 'loadeddata']

/** An iPhone has only the managed kind, and before iOS 17.1 neither. */
export const Source: typeof MediaSource | undefined =
  window.MediaSource ?? Reflect.get(window, 'ManagedMediaSource')

const gpuCanvases = new WeakSet<object>()
const repainted = new WeakSet<object>()

export function watchCanvases(): void {
  wrap(HTMLCanvasElement.prototype, 'getContext', (getContext, canvas, args) => {
    if (!/webg/.test(args[0])) return getContext()
    // Otherwise the picture is gone by the time that the stream reads it.
    args[1] = { ...args[1], preserveDrawingBuffer: true }
    gpuCanvases.add(canvas)
    return getContext()
  })
}

const isMain = (element: HTMLElement): boolean =>
  element.offsetWidth * element.offsetHeight >= MAIN_AREA
const isBackdrop = (video: HTMLVideoElement): boolean =>
  video.loop && video.autoplay && !video.controls

export const isFile = (player: HTMLMediaElement): boolean => /^https?:/.test(player.currentSrc)

export function ownPlayers(): HTMLMediaElement[] {
  return findAll<HTMLMediaElement>('video, audio').filter((it) => it.ownerDocument === document)
}

export function mediaOfDocument(): Media {
  const videos = findAll<HTMLVideoElement>('video').filter((it) => isMain(it) && !isBackdrop(it))
  const scenes = findAll<HTMLCanvasElement>('canvas').filter(
    (canvas) => gpuCanvases.has(canvas) && isMain(canvas),
  )
  const running = (video: HTMLVideoElement): boolean =>
    video.readyState > 0 && !(isFile(video) && video.paused) && isOnScreen(video)
  if (videos.some(running)) return 'video'
  if (scenes.some((canvas) => isOnScreen(canvas))) return 'webgl'
  return videos.length + scenes.length > 0 ? 'idle' : 'none'
}

export function readPlayback(player: HTMLMediaElement): Playback {
  return { paused: player.paused, time: player.currentTime, rate: player.playbackRate }
}

/** A busy Chromium can lose the one picture that a paused seek draws, so it is asked for again. */
function repaintAfterSeeks(player: HTMLMediaElement): void {
  let repeating = false
  function repeat(): void {
    if (!player.paused || player.seeking) return
    repeating = true
    player.currentTime += REPAINT_STEP_SEC
  }
  repainted.add(player)
  player.addEventListener('seeked', () => {
    if (!repeating) setTimeout(repeat, REPAINT_AFTER_MS)
    repeating = false
  })
}

export function writePlayback(player: HTMLMediaElement, { paused, time, rate }: Playback): void {
  if (!repainted.has(player)) repaintAfterSeeks(player)
  const lag = time - player.currentTime
  const seeks = Math.abs(lag) > (paused ? IN_STEP_SEC : SEEK_BEYOND_SEC)
  const nudge = seeks || Math.abs(lag) < IN_STEP_SEC ? 0 : Math.sign(lag) * CATCH_UP
  if (paused) player.pause()
  if (seeks) player.currentTime = time
  player.playbackRate = rate * (1 + nudge)
  // A refusal needs no handling: the leader repeats its state every second.
  if (!paused && player.paused) player.play().catch(() => null)
}
