// The menu of a slide in the Editor.
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { MenuSheet } from '@/components/primitives/MenuSheet'
import { moveSlide } from '@/hooks/useDeck'
import type { OpenSheet } from '@/hooks/useSheet'
import { slideName } from '@/lib/deck/words'
import type { Slide } from '@/types/deck'
import { AddSlideSheet } from './AddSlideSheet'
import { DeleteSlideSheet, MoveSlideSheet } from './SlideSheets'

interface Props {
  slide: Slide
  /** Its deck's slides, in order. */
  slideIds: readonly string[]
  /** For the sheets that follow this one. */
  openSheet: OpenSheet
  onClose: () => void
}

export function SlideMenu({ slide, slideIds, openSheet, onClose }: Props): ReactElement {
  const navigation = useNavigation()
  const { id, presentationId } = slide
  const index = slideIds.indexOf(id)
  const count = slideIds.length

  const moveTo = (to: number): void => moveSlide(presentationId, id, to)
  const present = (): void =>
    navigation.navigate('Present', { presentationId, index, rehearse: false })
  const insert = (): void =>
    openSheet((close) => (
      <AddSlideSheet
        title={`Insert after slide ${index + 1}`}
        placement={{ presentationId, afterSlideId: id }}
        onClose={close}
      />
    ))
  const askPosition = (): void =>
    openSheet((close) => <MoveSlideSheet slideCount={count} onMove={moveTo} onClose={close} />)
  const remove = (): void =>
    openSheet((close) => <DeleteSlideSheet slide={slide} onClose={close} />)

  return (
    <MenuSheet
      title={slideName(slide)}
      items={[
        { label: 'Present from here', icon: 'play', onPress: present },
        { label: 'Insert after', icon: 'plus', onPress: insert },
        index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => moveTo(index - 1) },
        index < count - 1 && {
          label: 'Move down',
          icon: 'arrow-down',
          onPress: () => moveTo(index + 1),
        },
        count > 2 && { label: 'Move to position', icon: 'hash', onPress: askPosition },
        { label: 'Delete', icon: 'trash-2', danger: true, onPress: remove },
      ]}
      onClose={onClose}
    />
  )
}
