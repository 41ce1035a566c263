// How a video slide plays in a show.
import type { ReactElement } from 'react'
import type { GlyphName } from '@/components/primitives/Glyph'
import { Group } from '@/components/primitives/Group'
import { SwitchRow } from '@/components/primitives/SwitchRow'
import { repository } from '@/data/repository'
import { switchVideoOption, type VideoSwitch } from '@/lib/deck/video-options'
import { reportFailure } from '@/stores/toasts'
import type { VideoOptions } from '@/types/deck'

const SWITCHES: { name: VideoSwitch; label: string; icon: GlyphName; detail: string }[] = [
  { name: 'autoplay', label: 'Autoplay', icon: 'play', detail: 'Starts when the show reaches it' },
  { name: 'loop', label: 'Loop', icon: 'repeat', detail: 'Plays again until you move on' },
  {
    name: 'advanceAtEnd',
    label: 'Advance at end',
    icon: 'skip-forward',
    detail: 'Goes to the next slide when it ends',
  },
]

/** Reads inside the write, so that two quick taps do not undo each other. */
function saveSwitch(slideId: string, name: VideoSwitch, on: boolean): void {
  repository
    .transaction(async ({ slides }) => {
      const [slide] = await slides.getMany([slideId])
      if (slide?.video)
        await slides.update(slideId, { video: switchVideoOption(slide.video, name, on) })
    })
    .catch(reportFailure('The option was not saved'))
}

export function VideoSettings({
  slideId,
  video,
}: {
  slideId: string
  video: VideoOptions
}): ReactElement {
  return (
    <Group label="Video">
      {SWITCHES.map(({ name, ...row }) => (
        <SwitchRow
          key={name}
          {...row}
          value={video[name]}
          onChange={(on) => saveSwitch(slideId, name, on)}
        />
      ))}
    </Group>
  )
}
