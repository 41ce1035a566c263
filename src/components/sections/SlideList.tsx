// The Editor's slides in order: open one, drag one, or use its menu.
import { useNavigation } from '@react-navigation/native'
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react'
import type { FlatList } from 'react-native'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import ReorderableList from 'react-native-reorderable-list'
import { useCardList } from '@/components/features/deck/PictureCard'
import { SlideCard } from '@/components/features/deck/SlideCard'
import { SlideMenu } from '@/components/features/deck/SlideMenu'
import { moveSlide } from '@/hooks/useDeck'
import { useImportPace } from '@/hooks/useImportPace'
import { useSheet } from '@/hooks/useSheet'
import type { Presentation, Slide } from '@/types/deck'

/** Slides that come this fast are of files picked together. The list goes to the first and stays. */
const RUN_GAP_MS = 1000

/** The list's own gesture would take a sideways swipe that is meant to go back. */
function verticalPan(): PanGesture {
  // The list uses the builder API, whose type has lost its name to the hook's in gesture-handler 3.
  return Gesture.Pan().activeOffsetX([-20, 20]).activeOffsetY([0, 0]) as unknown as PanGesture
}

export function SlideList({ deck }: { deck: Presentation }): ReactElement {
  return <Rows deck={useImportPace(deck)} />
}

const Rows = memo(function Rows({ deck }: { deck: Presentation }): ReactElement {
  const navigation = useNavigation()
  const list = useCardList()
  const [sheet, openSheet] = useSheet()
  const { id: presentationId, slideIds } = deck

  const [pan] = useState(verticalPan)
  const scroller = useRef<FlatList<string>>(null)
  const listed = useRef(slideIds)
  const addedAt = useRef(0)
  // A slide added to a long deck would otherwise land out of sight.
  useEffect(() => {
    const before = listed.current
    listed.current = slideIds
    if (slideIds.length <= before.length) return
    const inRun = Date.now() - addedAt.current < RUN_GAP_MS
    addedAt.current = Date.now()
    if (inRun) return
    const index = slideIds.findIndex((id, place) => id !== before[place])
    scroller.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false })
  }, [slideIds])

  // Both stay the same function, so that a change to the deck redraws only the rows that it moves.
  const open = useCallback(
    (slideId: string) => navigation.navigate('SlideDetail', { presentationId, slideId }),
    [navigation, presentationId],
  )

  const openMenu = useCallback(
    (slide: Slide) =>
      openSheet((close) => (
        <SlideMenu slide={slide} slideIds={listed.current} openSheet={openSheet} onClose={close} />
      )),
    [openSheet],
  )

  return (
    <>
      <ReorderableList
        {...list}
        ref={scroller}
        id="slide-list"
        panGesture={pan}
        testID="slides"
        shouldUpdateActiveItem
        data={slideIds}
        keyExtractor={(id) => id}
        renderItem={({ item, index }) => (
          <SlideCard id={item} index={index} onOpen={open} onMenu={openMenu} />
        )}
        onReorder={({ from, to }) => moveSlide(presentationId, slideIds[from]!, to)}
      />
      {sheet}
    </>
  )
})
