// A slide's title and notes, which save as they are typed.
import type { ReactElement } from 'react'
import type { TextInputKeyPressEvent } from 'react-native'
import { Field } from '@/components/primitives/Field'
import { LIMITS } from '@/lib/deck/limits'
import { countOf } from '@/lib/deck/words'
import { editSlideText, useSlideDrafts } from '@/stores/slide-drafts'
import type { Slide } from '@/types/deck'

const PAGE_KEYS: Record<string, number> = { PageUp: -1, PageDown: 1 }

interface Props {
  slide: Slide
  /** Page Up and Page Down change slide without leaving the field. */
  onStep: (by: number) => void
}

function notesHint(length: number): string {
  if (length < LIMITS.notesLength * 0.9) return 'Saved as you type. The audience never sees them.'
  return `${length.toLocaleString('en')} of at most ${countOf(LIMITS.notesLength, 'character')}.`
}

export function SlideTextFields({ slide, onStep }: Props): ReactElement {
  const draft = useSlideDrafts((state) => state.unsaved[slide.id])
  const failure = useSlideDrafts((state) => state.failure)
  const { title, notes } = { ...slide, ...draft }
  const error = failure && `Not saved yet; keep the app open and it will try again. ${failure}`

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const by = PAGE_KEYS[event.nativeEvent.key]
    if (!by) return
    event.preventDefault()
    onStep(by)
  }

  return (
    <>
      <Field
        label="Title"
        value={title}
        maxLength={LIMITS.titleLength}
        error={draft?.title === undefined ? null : error}
        onChangeText={(text) => editSlideText(slide.id, { title: text })}
        onKeyPress={onKeyPress}
      />
      <Field
        multiline
        label="Notes"
        placeholder="What to say on this slide"
        value={notes}
        maxLength={LIMITS.notesLength}
        hint={notesHint(notes.length)}
        error={draft?.notes === undefined ? null : error}
        onChangeText={(text) => editSlideText(slide.id, { notes: text })}
        onKeyPress={onKeyPress}
      />
    </>
  )
}
