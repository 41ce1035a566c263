// One slide: what it shows, its words and its settings.
import type { ReactElement } from 'react'
import { DeleteSlideSheet } from '@/components/features/deck/SlideSheets'
import { DocumentSettings } from '@/components/features/import/DocumentSettings'
import { Action } from '@/components/primitives/Action'
import { Group } from '@/components/primitives/Group'
import { GroupRow } from '@/components/primitives/GroupRow'
import { Loaded } from '@/components/primitives/Loaded'
import { Screen } from '@/components/primitives/Screen'
import { PresetList } from '@/components/sections/PresetList'
import { SlideContent } from '@/components/sections/SlideContent'
import { SlidePager } from '@/components/sections/SlidePager'
import { SlideTextFields } from '@/components/sections/SlideTextFields'
import { VideoSettings } from '@/components/sections/VideoSettings'
import { useBlackDisplay } from '@/hooks/useBlackDisplay'
import { usePresentation, useSlide } from '@/hooks/useDeck'
import { useSheet } from '@/hooks/useSheet'
import type { ScreenProps } from '@/types/routes'

export function SlideDetailScreen({ navigation, route }: ScreenProps<'SlideDetail'>): ReactElement {
  const { presentationId, slideId } = route.params
  const { data: deck } = usePresentation(presentationId)
  const query = useSlide(slideId)
  const [sheet, openSheet] = useSheet()
  useBlackDisplay()

  const slideIds = deck?.slideIds ?? []
  const index = slideIds.indexOf(slideId)
  // Read ahead, so that a step keeps the fields mounted and the keyboard up.
  useSlide(slideIds[index - 1])
  useSlide(slideIds[index + 1])

  function step(by: number): void {
    const neighbour = slideIds[index + by]
    if (neighbour) navigation.setParams({ slideId: neighbour })
  }

  return (
    <Screen
      scroll
      figure={deck && query.data && <SlideContent slide={query.data} deck={deck} />}
      title="Slide"
      footer={index >= 0 && <SlidePager index={index} count={slideIds.length} onStep={step} />}
    >
      <Loaded query={query} subject="This slide">
        {(slide) => (
          <>
            <SlideTextFields slide={slide} onStep={step} />
            {slide.video && <VideoSettings slideId={slide.id} video={slide.video} />}
            <PresetList slide={slide} />
            <DocumentSettings slide={slide} />
            {slide.type === 'web' && (
              <Group label="Web page">
                <GroupRow
                  label="Change page"
                  icon="globe"
                  detail={slide.sourceRef}
                  onPress={() =>
                    navigation.navigate('Browser', { url: slide.sourceRef, slideId: slide.id })
                  }
                />
              </Group>
            )}
            <Action
              kind="danger"
              label="Delete slide"
              icon="trash-2"
              onPress={() =>
                openSheet((close) => (
                  <DeleteSlideSheet
                    slide={slide}
                    onDeleted={() => navigation.goBack()}
                    onClose={close}
                  />
                ))
              }
            />
          </>
        )}
      </Loaded>
      {sheet}
    </Screen>
  )
}
