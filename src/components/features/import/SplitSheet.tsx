// Offers to split a PDF whose pages are twice as wide as a slide.
import { useState, type ReactElement } from 'react'
import { Action } from '@/components/primitives/Action'
import { Sheet } from '@/components/primitives/Sheet'
import type { ImportJob, Question } from '@/stores/import/state'
import { SplitChoice } from './SplitChoice'

interface Props {
  job: ImportJob
  question: Extract<Question, { kind: 'split' }>
}

export function SplitSheet({ job, question }: Props): ReactElement {
  const [side, setSide] = useState(question.suggested)
  const cancel = (): void => job.cancel?.()
  return (
    <Sheet
      guarded
      title="Split the pages?"
      message={`The pages of ${job.fileName} are twice as wide as a slide, so one half may hold your notes. You can change this later on any of its slides.`}
      onDismiss={cancel}
      // The job takes the sheet away once it is answered or cancelled.
      onClose={() => {}}
    >
      {(close) => (
        <>
          <SplitChoice page={question.page} side={side} onChange={setSide} />
          <Action
            tall
            kind="filled"
            label="Import"
            onPress={() => close(() => question.answer(side))}
          />
          <Action label="Cancel" onPress={() => close(cancel)} />
        </>
      )}
    </Sheet>
  )
}
