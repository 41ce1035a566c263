// The Editor's slides in order: open one, drag one, or use its menu.
import { useNavigation } from '@react-navigation/native'
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react'
import type { FlatList } from 'react-native'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import ReorderableList from 'react-native-reorderable-list'
import { AddSlideSheet } from '@/components/features/deck/AddSlideSheet'
import { useCardList } from '@/components/features/deck/Card'
import { SlideCard } from '@/components/features/deck/SlideCard'
import { DeleteSlideSheet, MoveSlideSheet } from '@/components/features/deck/SlideSheets'
import { MenuSheet } from '@/components/primitives/MenuSheet'
import { moveSlide } from '@/hooks/useDeck'
import { useSheet } from '@/hooks/useSheet'
import { slideName } from '@/lib/deck/words'
import type { Presentation, Slide } from '@/types/deck'

/** The list's own gesture would take a sideways swipe that is meant to go back. */
function verticalPan(): PanGesture {
  // The list uses the builder API, whose type has lost its name to the hook's in gesture-handler 3.
  return Gesture.Pan().activeOffsetX([-20, 20]).activeOffsetY([0, 0]) as unknown as PanGesture
}

export function SlideList({ deck }: { deck: Presentation }): ReactElement {
  const navigation = useNavigation()
  const list = useCardList()
  const [sheet, openSheet] = useSheet()
  const { id: presentationId, slideIds } = deck

  const [pan] = useState(verticalPan)
  const scroller = useRef<FlatList<string>>(null)
  const listed = useRef(slideIds)
  // A slide added to a long deck would otherwise land out of sight.
  useEffect(() => {
    const before = listed.current
    listed.current = slideIds
    if (slideIds.length <= before.length) return
    const index = slideIds.findIndex((id, place) => id !== before[place])
    scroller.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false })
  }, [slideIds])

  const open = useCallback(
    (slideId: string) => navigation.navigate('SlideDetail', { presentationId, slideId }),
    [navigation, presentationId],
  )

  function openMenu(slide: Slide): void {
    const index = slideIds.indexOf(slide.id)
    const moveTo = (to: number): void => moveSlide(deck, index, to)
    const present = (): void =>
      navigation.navigate('Present', { presentationId, index, rehearse: false })
    const insert = (): void =>
      openSheet((close) => (
        <AddSlideSheet
          title={`Insert after slide ${index + 1}`}
          placement={{ presentationId, afterSlideId: slide.id }}
          onClose={close}
        />
      ))
    const askPosition = (): void =>
      openSheet((close) => (
        <MoveSlideSheet slideCount={slideIds.length} onMove={moveTo} onClose={close} />
      ))
    const remove = (): void =>
      openSheet((close) => <DeleteSlideSheet slide={slide} onClose={close} />)
    openSheet((close) => (
      <MenuSheet
        title={slideName(slide)}
        items={[
          { label: 'Present from here', icon: 'play', onPress: present },
          { label: 'Insert after', icon: 'plus', onPress: insert },
          index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => moveTo(index - 1) },
          index < slideIds.length - 1 && {
            label: 'Move down',
            icon: 'arrow-down',
            onPress: () => moveTo(index + 1),
          },
          slideIds.length > 2 && { label: 'Move to position', icon: 'hash', onPress: askPosition },
          { label: 'Delete', icon: 'trash-2', danger: true, onPress: remove },
        ]}
        onClose={close}
      />
    ))
  }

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
        onReorder={({ from, to }) => moveSlide(deck, from, to)}
      />
      {sheet}
    </>
  )
}
