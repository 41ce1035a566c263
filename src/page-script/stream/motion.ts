// Streams canvases and videos as pictures, as often as their audience needs.
import type { LeaderSettings } from '@/lib/mirror/wire'
import { readCaption } from '@/page-script/common/captions'
import { isFile, PLAYBACK_EVENTS, readPlayback } from '@/page-script/common/media'
import { findAll, isOnScreen } from '@/page-script/common/roots'
import { clearTimeout, now, setTimeout } from '@/page-script/common/time'
import { wrap } from '@/page-script/common/wrap'
import { isSent } from '@/page-script/feed/send'
import type { Leader } from '@/page-script/leader/types'
import { pictureOf } from './bytes'
import type { Recording, Sweep } from './recording'

/** With nobody looking, a picture is still kept fresh enough to change to. */
const RATES: Record<LeaderSettings['audience'], { gapMs: number; maxSide: number }> = {
  nobody: { gapMs: 1000, maxSide: 640 },
  preview: { gapMs: 125, maxSide: 640 },
  output: { gapMs: 33, maxSide: 1920 },
}
/** A canvas that is drawn from a worker or another frame is looked at this often. */
const UNWATCHED_MS = 500
const DRAWS = /^(draw|fill|stroke|clear|put|reset|blit)/

const drawCounts = new WeakMap<object, number>()

function countDraws(): void {
  const contexts = [
    CanvasRenderingContext2D,
    window.WebGLRenderingContext,
    window.WebGL2RenderingContext,
  ]
  for (const { prototype } of contexts.filter(Boolean)) {
    for (const [name, { value }] of Object.entries(Object.getOwnPropertyDescriptors(prototype))) {
      if (!DRAWS.test(name) || typeof value !== 'function') continue
      wrap(prototype as CanvasRenderingContext2D, name as 'fill', (draw, { canvas }) => {
        drawCounts.set(canvas, (drawCounts.get(canvas) ?? 0) + 1)
        return draw()
      })
    }
  }
}

/** Changes whenever the picture may have. Null while there is none. */
function versionOf(source: HTMLCanvasElement | HTMLVideoElement): string | null {
  const unwatched = `at ${Math.floor(now() / UNWATCHED_MS)}`
  if (!('currentTime' in source)) {
    return `${source.width} ${source.height} ${drawCounts.get(source) ?? unwatched}`
  }
  const showsPoster = source.poster !== '' && source.paused && source.currentTime === 0
  const blank = showsPoster || source.seeking || source.readyState < source.HAVE_CURRENT_DATA
  // A first frame can be drawn only some time after it has loaded.
  return blank ? null : `${source.currentSrc} ${source.currentTime || unwatched}`
}

export function streamMotion(recording: Recording, leader: Leader): Sweep {
  let timer: number | undefined
  let sending: Promise<unknown> | null = null

  async function sendPicture(source: HTMLCanvasElement | HTMLVideoElement): Promise<void> {
    await leader.briefed
    const isVideo = 'currentTime' in source
    const { audience, stuck } = leader.settings
    // The output plays such a video by itself, so its pictures are only for the preview.
    const spare = isVideo && !stuck && (isFile(source) || isSent(source)) && !source.paused
    const { gapMs, maxSide } = RATES[spare && audience === 'output' ? 'preview' : audience]
    const version = spare ? `at ${Math.floor(now() / gapMs)}` : versionOf(source)
    if (version === null || !isOnScreen(source)) return
    if (!recording.isNews(source, 'version', `${version} ${maxSide}`)) return

    const { run } = recording
    const width = isVideo ? source.videoWidth : source.width
    const height = isVideo ? source.videoHeight : source.height
    const type = isVideo ? 'image/jpeg' : 'image/webp'
    const url = await pictureOf(source, { width, height }, maxSide, type)
    if (url && recording.run === run && recording.isNews(source, 'picture', url)) {
      recording.send({ kind: 'picture', id: recording.idOf(source)!, url, width, height })
    }
  }

  /** One round at a time, so a slow phone sends fewer pictures rather than later ones. */
  function sendPictures(): Promise<unknown> | undefined {
    clearTimeout(timer)
    timer = undefined
    const began = now()
    const sources = recording.run ? findAll<HTMLCanvasElement>('canvas, video') : []
    if (sources.length === 0) return
    return (sending ??= Promise.all(sources.map(sendPicture)).finally(() => {
      sending = null
      const rest = began + RATES[leader.settings.audience].gapMs - now()
      timer = setTimeout(sendPictures, rest)
    }))
  }

  function sweep(): void {
    for (const video of findAll<HTMLVideoElement>('video')) {
      const url = isFile(video) ? video.currentSrc : ''
      const playback = readPlayback(video)
      // Repeated every second, also at rest: WebKit can run on past where it was paused.
      const second = playback.time && Math.floor(playback.paused ? now() / 1000 : playback.time)
      const time = `${second} ${playback.paused && playback.time}`
      const caption = readCaption(video)
      const state = `${url} ${playback.paused} ${playback.rate} ${time} ${caption}`
      if (!recording.isNews(video, 'file', state)) continue
      recording.send({ kind: 'file', id: recording.idOf(video)!, url, playback, caption })
    }
    if (timer === undefined && !sending) void sendPictures()
  }

  countDraws()
  recording.sweepOn(PLAYBACK_EVENTS, sweep)
  leader.on('audience', sendPictures)
  return () => {
    sweep()
    return sendPictures()
  }
}
