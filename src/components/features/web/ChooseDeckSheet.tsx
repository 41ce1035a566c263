// Asks which presentation gets a page that was opened outside any of them.
import type { ReactElement } from 'react'
import { MenuSheet } from '@/components/primitives/MenuSheet'
import { countOf } from '@/lib/deck/words'
import type { PresentationSummary } from '@/types/deck'

interface Props {
  decks: readonly PresentationSummary[]
  /** Null asks for a new presentation. */
  onChoose: (deck: PresentationSummary | null) => void
  onClose: () => void
}

export function ChooseDeckSheet({ decks, onChoose, onClose }: Props): ReactElement {
  return (
    <MenuSheet
      title="Add to which presentation?"
      onClose={onClose}
      items={[
        { label: 'New presentation', icon: 'plus', onPress: () => onChoose(null) },
        ...decks.map((deck) => ({
          label: deck.title,
          icon: 'layers' as const,
          detail: countOf(deck.slideCount, 'slide'),
          onPress: () => onChoose(deck),
        })),
      ]}
    />
  )
}
