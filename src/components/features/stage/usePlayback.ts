// Makes a player do what the show says. The live stage's player keeps the time; the others follow.
import { useEventListener } from 'expo'
import type { VideoPlayer } from 'expo-video'
import { useEffect, useRef } from 'react'
import type { VideoContent } from '@/types/stage'
import type { ContentProps } from './types'

const REPORT_EVERY_MS = 250
/** Well over the time between reports, since a seek shows more than a little lag does. */
const DRIFT_SEC = 0.6

interface Playback extends Pick<ContentProps, 'id' | 'active' | 'role' | 'onStatus'> {
  video: VideoContent
  loaded: boolean
}

function configure(player: VideoPlayer, settings: Partial<VideoPlayer>): void {
  Object.assign(player, settings)
}

export function usePlayback(player: VideoPlayer, playback: Playback): void {
  const { id, video, loaded, active, role, onStatus } = playback
  const { status, positionSec, take, loop } = video
  const { isLive, onReport } = role
  const playing = loaded && active && status === 'playing'
  const leads = playing && isLive
  const lastTake = useRef<number | null>(null)

  useEffect(() => configure(player, { loop, muted: !leads }), [player, loop, leads])

  useEffect(() => {
    if (playing) player.play()
    else player.pause()
  }, [player, playing, take])

  useEffect(() => {
    if (!loaded) return
    const isNewTake = lastTake.current === null || take > lastTake.current
    lastTake.current = take
    const drift = Math.abs(player.currentTime - positionSec)
    const mustSeek = isNewTake ? drift > 0 : !leads && status !== 'ended' && drift > DRIFT_SEC
    if (mustSeek) configure(player, { currentTime: positionSec })
    onStatus('ready')
  }, [player, loaded, leads, status, positionSec, take, onStatus])

  useEffect(() => {
    if (!leads) return
    const timer = setInterval(
      () => onReport?.({ action: 'videoTime', id, seconds: player.currentTime }),
      REPORT_EVERY_MS,
    )
    return () => clearInterval(timer)
  }, [player, id, leads, onReport])

  useEventListener(player, 'playToEnd', () => {
    if (leads) onReport?.({ action: 'videoEnded', id })
  })
}
