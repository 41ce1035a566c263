// The sheets that move and delete a slide.
import type { ReactElement } from 'react'
import { ConfirmSheet } from '@/components/primitives/ConfirmSheet'
import { PromptSheet } from '@/components/primitives/PromptSheet'
import { repository } from '@/data/repository'
import { slideName } from '@/lib/deck/words'
import { reportFailure } from '@/stores/toasts'
import type { Slide } from '@/types/deck'

interface MoveProps {
  slideCount: number
  onMove: (index: number) => void
  onClose: () => void
}

export function MoveSlideSheet({ slideCount, onMove, onClose }: MoveProps): ReactElement {
  async function readIndex(text: string): Promise<number> {
    const position = Number(text)
    if (Number.isInteger(position) && position >= 1 && position <= slideCount) return position - 1
    throw new Error(`Type a number from 1 to ${slideCount}.`)
  }
  return (
    <PromptSheet
      title="Move slide"
      field={{ label: 'Position', inputMode: 'numeric', placeholder: `1 to ${slideCount}` }}
      submitLabel="Move"
      onSubmit={readIndex}
      onDone={onMove}
      onClose={onClose}
    />
  )
}

interface DeleteProps {
  slide: Slide
  onDeleted?: () => void
  onClose: () => void
}

export function DeleteSlideSheet({ slide, onDeleted, onClose }: DeleteProps): ReactElement {
  return (
    <ConfirmSheet
      title={`Delete “${slideName(slide)}”?`}
      message="Its notes and presets will go too. This cannot be undone."
      confirmLabel="Delete slide"
      onConfirm={() =>
        repository.slides
          .remove(slide.id)
          .then(onDeleted, reportFailure('The slide was not deleted'))
      }
      onClose={onClose}
    />
  )
}
