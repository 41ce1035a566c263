// Makes a player do what the show says. The live stage's player keeps the time; the others follow.
import { useEventListener } from 'expo'
import type { VideoPlayer, VideoPlayerStatus } from 'expo-video'
import { useEffect, useRef, useState } from 'react'
import { useOnForeground } from '@/hooks/useOnForeground'
import type { VideoContent } from '@/types/stage'
import type { ContentProps } from './types'

const REPORT_EVERY_MS = 250
/** Well over the time between reports, since a seek shows more than a little lag does. */
const DRIFT_SEC = 0.6

/** A player is a native object that is driven by assignment, not a value of React's. */
function assign(player: VideoPlayer, settings: Partial<VideoPlayer>): void {
  Object.assign(player, settings)
}

/** Stays true through the buffering of later seeks. */
function useHasLoaded(player: VideoPlayer, onStatus: ContentProps['onStatus']): boolean {
  const [loaded, setLoaded] = useState(false)
  useEffect(() => {
    function note({ status }: { status: VideoPlayerStatus }): void {
      if (status === 'error') onStatus('failed')
      if (status !== 'readyToPlay') return
      setLoaded(true)
      onStatus('ready')
    }
    const subscription = player.addListener('statusChange', note)
    note(player)
    return () => subscription.remove()
  }, [player, onStatus])
  return loaded
}

export function usePlayback(
  player: VideoPlayer,
  { id, video, active, role, onStatus }: ContentProps & { video: VideoContent },
): void {
  const { status, positionSec, take, loop } = video
  const { isLive, onReport } = role
  const playing = useHasLoaded(player, onStatus) && active && status === 'playing'
  const leads = playing && isLive
  const last = useRef({ take: -1, leads: false })

  useEffect(() => assign(player, { loop, muted: !leads }), [player, loop, leads])

  useEffect(() => {
    const follows = !(leads && last.current.leads) && status !== 'ended'
    const hasDrifted = follows && Math.abs(player.currentTime - positionSec) > DRIFT_SEC
    if (take > last.current.take || hasDrifted) assign(player, { currentTime: positionSec })
    last.current = { take, leads }
  }, [player, leads, status, positionSec, take])

  // Also when it takes the lead: a phone pauses its players as the display's sound goes.
  useEffect(() => {
    if (playing) player.play()
    else player.pause()
  }, [player, playing, leads, take])
  useOnForeground(() => playing && player.play())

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
