// A presentation in the Library.
import type { ReactElement } from 'react'
import { countOf, shortDate } from '@/lib/deck/words'
import type { PresentationSummary } from '@/types/deck'
import { PictureCard } from './PictureCard'

interface Props {
  deck: PresentationSummary
  onOpen: () => void
  onMenu: () => void
}

export function DeckCard({ deck, onOpen, onMenu }: Props): ReactElement {
  const when = shortDate(deck.lastOpenedAt ?? deck.createdAt, new Date())
  const detail = `${deck.lastOpenedAt ? 'Opened' : 'Created'} ${when}`
  return (
    <PictureCard
      slide={deck.firstSlide}
      title={deck.title}
      detail={detail}
      tag={countOf(deck.slideCount, 'slide')}
      onPress={onOpen}
      menuLabel={`Options for ${deck.title}`}
      onMenu={onMenu}
    />
  )
}
