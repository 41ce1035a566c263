// Makes or changes one crop or highlight of a slide.
import type { ReactElement } from 'react'
import { Loaded } from '@/components/primitives/Loaded'
import { Screen } from '@/components/primitives/Screen'
import { PresetForm } from '@/components/sections/PresetForm'
import { usePresentation, useSlide } from '@/hooks/useDeck'
import { PRESET_KIND_NAMES } from '@/lib/deck/words'
import type { ScreenProps } from '@/types/routes'

export function PresetToolScreen({ route }: ScreenProps<'PresetTool'>): ReactElement {
  const { presentationId, slideId, kind, presetId } = route.params
  const deck = usePresentation(presentationId)
  const slide = useSlide(slideId)
  if (slide.data && deck.data) {
    return <PresetForm slide={slide.data} deck={deck.data} kind={kind} presetId={presetId} />
  }
  return (
    <Screen title={PRESET_KIND_NAMES[kind]}>
      <Loaded<unknown> query={slide.data ? deck : slide} subject="This slide">
        {() => null}
      </Loaded>
    </Screen>
  )
}
