// Gives a replica's video the bytes that the leader's was fed.
import type { FeedStep } from '@/lib/mirror/wire'
import { bytesOf } from '@/page-script/common/data-urls'
import { Source } from '@/page-script/common/media'
import { nextEvent } from '@/page-script/common/time'

type Opening = Extract<FeedStep, { is: 'segment' }>
type Player = (step: Exclude<FeedStep, { is: 'gone' }>) => void | Promise<void>

function playFile(video: HTMLVideoElement): Player {
  const parts: Blob[] = []
  return (step) => {
    if (step.is === 'bytes') parts.push(new Blob([bytesOf(step.dataUrl)]))
    if (step.is === 'end') load(video, new Blob(parts))
  }
}

/** An address that the copy's own window makes is freed with the copy. */
const addressesOf = (video: HTMLVideoElement): typeof URL => video.ownerDocument.defaultView!.URL

export function unload(video: HTMLVideoElement): void {
  addressesOf(video).revokeObjectURL(video.src)
  video.removeAttribute('src')
  // Setting this starts the player afresh.
  video.srcObject = null
}

function load(video: HTMLVideoElement, given: Blob | MediaSource): void {
  unload(video)
  // Pictures of the video stood in as its poster until now.
  if (video.poster.startsWith('data:image/jpeg')) video.removeAttribute('poster')
  // A managed source opens only in a player that cannot be cast.
  const manners = { muted: true, playsInline: true, disableRemotePlayback: true, preload: 'auto' }
  Object.assign(video, manners)
  // WebKit opens no source by address in a replica, which has no origin. Chromium takes no object.
  try {
    video.srcObject = given
  } catch {
    video.src = addressesOf(video).createObjectURL(given)
  }
}

function playSegments(video: HTMLVideoElement): Player {
  const source = new Source!()
  const opened = nextEvent(source, 'sourceopen')
  let buffer: SourceBuffer
  let bufferType = ''
  load(video, source)

  async function begin({ type, offset, length, after }: Opening): Promise<void> {
    await opened
    buffer ??= source.addSourceBuffer((bufferType = type))
    const moves = offset !== buffer.timestampOffset
    // Setting the mode opens a source that has ended, which `abort` needs.
    if (source.readyState === 'ended') buffer.mode = 'segments'
    if (after === 'part' || moves) buffer.abort()
    if (type !== bufferType) buffer.changeType((bufferType = type))
    if (moves) buffer.timestampOffset = offset
    if (length > (source.duration || 0)) source.duration = length
  }

  return async (step) => {
    if (step.is === 'segment') return begin(step)
    if (step.is === 'end') return source.endOfStream()
    buffer.appendBuffer(bytesOf(step.dataUrl))
    await nextEvent(buffer, 'updateend')
  }
}

const players = new WeakMap<HTMLVideoElement, { play: Player; done: Promise<void> }>()

/** Steps are taken in turn. After one that fails, the rest of that feed fails too. */
export async function playFeed(video: HTMLVideoElement, step: FeedStep): Promise<void> {
  if (step.is === 'gone') {
    players.delete(video)
    return unload(video)
  }
  if (step.is === 'segment' && step.after === 'nothing') {
    const play = step.type ? playSegments(video) : playFile(video)
    players.set(video, { play, done: Promise.resolve() })
  }
  const player = players.get(video)!
  player.done = player.done.then(() => player.play(step))
  // The steps that a replaced feed still had to take fail without harm.
  await player.done.catch((error) => {
    if (players.get(video) === player) throw error
  })
}
