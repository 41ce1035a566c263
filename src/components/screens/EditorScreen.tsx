// One presentation: its slides, and the ways to add to it and to show it.
import { useEffect, type ReactElement } from 'react'
import { AddSlideSheet } from '@/components/features/deck/AddSlideSheet'
import { ImportStatus } from '@/components/features/import/ImportStatus'
import { Action } from '@/components/primitives/Action'
import { EmptyState } from '@/components/primitives/EmptyState'
import { ListHeading } from '@/components/primitives/ListHeading'
import { Loaded } from '@/components/primitives/Loaded'
import { Screen } from '@/components/primitives/Screen'
import { EditorToolbar } from '@/components/sections/EditorToolbar'
import { SlideList } from '@/components/sections/SlideList'
import { repository } from '@/data/repository'
import { usePresentation } from '@/hooks/useDeck'
import { useSheet } from '@/hooks/useSheet'
import { countOf } from '@/lib/deck/words'
import { reportFailure } from '@/stores/toasts'
import type { ScreenProps } from '@/types/routes'

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactElement {
  const { presentationId } = route.params
  const presentation = usePresentation(presentationId)
  const [sheet, openSheet] = useSheet()

  useEffect(() => {
    repository.presentations
      .update(presentationId, { lastOpenedAt: new Date().toISOString() })
      .catch(reportFailure('Changes cannot be saved'))
  }, [presentationId])

  const add = (): void =>
    openSheet((close) => (
      <AddSlideSheet title="Add slide" placement={{ presentationId }} onClose={close} />
    ))

  return (
    <Screen title="Editor" footer={presentation.data && <EditorToolbar deck={presentation.data} />}>
      <Loaded query={presentation} subject="This presentation">
        {(deck) => (
          <>
            <ListHeading title={deck.title} detail={countOf(deck.slideIds.length, 'slide')}>
              {deck.slideIds.length > 0 && <Action label="Add slide" icon="plus" onPress={add} />}
            </ListHeading>
            <ImportStatus presentationId={presentationId} />
            {deck.slideIds.length > 0 ? (
              <SlideList deck={deck} />
            ) : (
              <EmptyState
                icon="plus-square"
                title="Add your first slide"
                message="Start with a live web page, a PDF, an image or a video."
              >
                <Action kind="filled" label="Add slide" icon="plus" onPress={add} />
              </EmptyState>
            )}
          </>
        )}
      </Loaded>
      {sheet}
    </Screen>
  )
}
