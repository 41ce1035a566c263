// A video on a stage. Each stage has a player of its own, as Android draws a player in one view only.
import { useVideoPlayer, VideoView } from 'expo-video'
import { useCallback, useEffect, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { files } from '@/platform/files'
import type { VideoContent as Video } from '@/types/stage'
import { PictureContent } from './PictureContent'
import type { ContentProps, LayerStatus } from './types'
import { usePlayback } from './usePlayback'

type Props = ContentProps & { video: Video }

function Player({ uri, ...props }: Props & { uri: string }): ReactElement {
  const player = useVideoPlayer(uri, (created) => {
    created.muted = true
    // Otherwise iOS takes the external display for its own player.
    created.allowsExternalPlayback = false
  })

  usePlayback(player, props)

  return (
    <VideoView
      player={player}
      style={[styles.player, props.size]}
      contentFit="fill"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      surfaceType="textureView"
      playsInline
    />
  )
}

export function VideoContent(props: Props): ReactElement {
  const { video, onStatus } = props
  const [uri, setUri] = useState<string | null>(null)
  // A player is ready a moment before its picture reaches the screen. The still beneath fills in.
  const poster = video.positionSec === 0 ? video.firstFrame : null
  const [posterDone, setPosterDone] = useState(false)
  if (!poster && !posterDone) setPosterDone(true)
  const onPoster = useCallback((status: LayerStatus) => {
    if (status !== 'loading') setPosterDone(true)
  }, [])

  useEffect(() => {
    let wanted = true
    files.uri(video.file).then(
      (found) => wanted && setUri(found),
      () => wanted && onStatus('failed'),
    )
    return () => void (wanted = false)
  }, [video.file, onStatus])

  return (
    <>
      {poster && <PictureContent {...props} source={poster} onStatus={onPoster} />}
      {/* A new file gets a new player: giving one another source would start it playing. */}
      {uri !== null && posterDone && <Player key={uri} uri={uri} {...props} />}
    </>
  )
}

const styles = StyleSheet.create({ player: { position: 'absolute', left: 0, top: 0 } })
