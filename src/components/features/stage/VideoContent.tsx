// A video on a stage. Each stage has a player of its own, as Android draws a player in one view only.
import { useVideoPlayer, VideoView } from 'expo-video'
import { useEffect, useState, type ReactElement } from 'react'
import { files } from '@/platform/files'
import type { VideoContent as Video } from '@/types/stage'
import type { ContentProps } from './types'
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
      style={props.size}
      contentFit="fill"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      surfaceType="textureView"
      playsInline
    />
  )
}

export function VideoContent(props: Props): ReactElement | null {
  const { video, onStatus } = props
  const [uri, setUri] = useState<string | null>(null)

  useEffect(() => {
    let wanted = true
    files.uri(video.file).then(
      (found) => wanted && setUri(found),
      () => wanted && onStatus('failed'),
    )
    return () => void (wanted = false)
  }, [video.file, onStatus])

  // A new file gets a new player: giving one another source would start it playing.
  return uri === null ? null : <Player key={uri} uri={uri} {...props} />
}
