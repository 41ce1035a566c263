// The sheets that create, rename, duplicate and delete a presentation.
import type { ReactElement } from 'react'
import { ConfirmSheet } from '@/components/primitives/ConfirmSheet'
import { PromptSheet } from '@/components/primitives/PromptSheet'
import { repository } from '@/data/repository'
import { LIMITS } from '@/lib/deck/limits'
import { countOf, UNTITLED_DECK } from '@/lib/deck/words'
import { cancelImports } from '@/stores/import/state'
import { reportFailure } from '@/stores/toasts'
import type { Presentation, PresentationSummary } from '@/types/deck'

const TITLE_FIELD = { label: 'Title', maxLength: LIMITS.titleLength }

export function CreateDeckSheet(props: {
  onClose: () => void
  onCreated: (id: string) => void
}): ReactElement {
  return (
    <PromptSheet
      title="New presentation"
      field={{ ...TITLE_FIELD, placeholder: UNTITLED_DECK }}
      submitLabel="Create"
      onSubmit={(title) => repository.presentations.create(title || UNTITLED_DECK)}
      onDone={props.onCreated}
      onClose={props.onClose}
    />
  )
}

export function RenameDeckSheet({
  deck,
  onClose,
}: {
  deck: Pick<Presentation, 'id' | 'title'>
  onClose: () => void
}): ReactElement {
  async function rename(title: string): Promise<void> {
    if (!title) throw new Error('Type a title.')
    await repository.presentations.update(deck.id, { title })
  }
  return (
    <PromptSheet
      title="Rename presentation"
      field={{ ...TITLE_FIELD, defaultValue: deck.title }}
      submitLabel="Rename"
      onSubmit={rename}
      onClose={onClose}
    />
  )
}

export function DeleteDeckSheet({
  deck,
  onClose,
}: {
  deck: PresentationSummary
  onClose: () => void
}): ReactElement {
  const contents =
    deck.slideCount > 0
      ? `Its ${countOf(deck.slideCount, 'slide')} will go too, with notes and presets. `
      : ''
  return (
    <ConfirmSheet
      title={`Delete “${deck.title}”?`}
      message={`${contents}This cannot be undone.`}
      confirmLabel="Delete presentation"
      onConfirm={() =>
        repository.presentations
          .remove(deck.id)
          .then(() => cancelImports(deck.id))
          .catch(reportFailure('The presentation was not deleted'))
      }
      onClose={onClose}
    />
  )
}
