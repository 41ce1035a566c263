// Reads the captions that a video shows, and puts them on another.

const cues = new WeakMap<HTMLVideoElement, VTTCue>()

export function readCaption({ textTracks }: HTMLVideoElement): string {
  return [...textTracks]
    .filter(({ mode, kind }) => mode === 'showing' && /^(captions|subtitles)$/.test(kind))
    .flatMap(({ activeCues }) => [...(activeCues ?? [])].map((cue) => (cue as VTTCue).text))
    .join('\n')
}

export function writeCaption(video: HTMLVideoElement, text: string): void {
  const old = cues.get(video)
  if (text === (old?.text ?? '')) return
  const track = old?.track ?? Object.assign(video.addTextTrack('captions'), { mode: 'showing' })
  const cue = new VTTCue(0, Number.MAX_SAFE_INTEGER, text)
  if (old) track.removeCue(old)
  track.addCue(cue)
  cues.set(video, cue)
}
