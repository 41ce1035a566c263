// Asks for a locked PDF's password, and again after a wrong one.
import type { ReactElement } from 'react'
import { PromptSheet } from '@/components/primitives/PromptSheet'
import type { ImportJob, Question } from '@/stores/import/state'

interface Props {
  job: ImportJob
  question: Extract<Question, { kind: 'password' }>
}

export function PasswordSheet({ job, question }: Props): ReactElement {
  return (
    <PromptSheet
      verbatim
      title="This PDF needs a password"
      message={job.fileName}
      field={{
        label: 'Password',
        secureTextEntry: true,
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
      submitLabel="Unlock"
      onSubmit={question.unlock}
      onDone={question.answer}
      onDismiss={() => job.cancel?.()}
      // The job takes the sheet away once it is answered or cancelled.
      onClose={() => {}}
    />
  )
}
