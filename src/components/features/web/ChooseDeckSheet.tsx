// Asks which presentation gets a page or a file that was opened outside any of them.
import type { ReactElement } from 'react'
import { MenuSheet } from '@/components/primitives/MenuSheet'
import type { SheetProps } from '@/components/primitives/Sheet'
import { countOf } from '@/lib/deck/words'
import type { PresentationSummary } from '@/types/deck'

interface Props extends Pick<SheetProps, 'message' | 'onClose' | 'onDismiss'> {
  decks: readonly PresentationSummary[]
  /** Null asks for a new presentation. */
  onChoose: (deck: PresentationSummary | null) => void
}

export function ChooseDeckSheet({ decks, onChoose, ...sheet }: Props): ReactElement {
  return (
    <MenuSheet
      title="Add to which presentation?"
      {...sheet}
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
