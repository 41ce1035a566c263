// The shape of a deck's output, and how slides of another shape go in it.
import type { ReactElement } from 'react'
import { FormatPicture } from '@/components/features/deck/FormatPicture'
import { Loaded } from '@/components/primitives/Loaded'
import { Screen } from '@/components/primitives/Screen'
import { Segments } from '@/components/primitives/Segments'
import { repository } from '@/data/repository'
import type { PresentationPatch } from '@/data/types'
import { usePresentation, useSlide } from '@/hooks/useDeck'
import { useOutputAspect } from '@/hooks/useOutputAspect'
import { reportFailure } from '@/stores/toasts'
import type { ScreenProps } from '@/types/routes'

const FORMATS = [
  { value: '16:9', label: '16:9', hint: 'Most televisions and newer projectors.' },
  { value: '16:10', label: '16:10', hint: 'Many meeting-room projectors and laptops.' },
  { value: '4:3', label: '4:3', hint: 'Older projectors.' },
  {
    value: 'match',
    label: 'Match display',
    hint: 'The shape of the connected display, or 16:9 without one.',
  },
] as const

const FIT_MODES = [
  {
    value: 'fit',
    label: 'Fit',
    hint: 'The whole slide shows, with black bars where the shapes differ.',
  },
  {
    value: 'fill',
    label: 'Fill',
    hint: 'The slide covers the screen, and its edges may be cut off.',
  },
] as const

export function OutputFormatScreen({ route }: ScreenProps<'OutputFormat'>): ReactElement {
  const { presentationId } = route.params
  const presentation = usePresentation(presentationId)
  const deck = presentation.data
  const { data: firstSlide } = useSlide(deck?.slideIds[0])
  const aspect = useOutputAspect(deck?.outputFormat ?? '16:9')

  function save(patch: PresentationPatch): void {
    repository.presentations
      .update(presentationId, patch)
      .catch(reportFailure('The format was not saved'))
  }

  return (
    <Screen
      scroll
      title="Output format"
      figure={deck && <FormatPicture slide={firstSlide} aspect={aspect} fitMode={deck.fitMode} />}
    >
      <Loaded query={presentation} subject="This presentation">
        {({ outputFormat, fitMode }) => (
          <>
            <Segments
              label="Screen shape"
              options={FORMATS}
              value={outputFormat}
              onChange={(value) => save({ outputFormat: value })}
            />
            <Segments
              label="Slides of another shape"
              options={FIT_MODES}
              value={fitMode}
              onChange={(value) => save({ fitMode: value })}
            />
          </>
        )}
      </Loaded>
    </Screen>
  )
}
