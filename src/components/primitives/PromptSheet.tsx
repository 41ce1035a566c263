// Asks for one line of text. It closes only once that is saved, so a failure loses nothing.
import { useState, type ReactElement } from 'react'
import { describeError } from '@/lib/errors'
import { Action } from './Action'
import { Field, type FieldProps } from './Field'
import { Sheet, type CloseSheet, type SheetProps } from './Sheet'

interface Props<Result> extends Omit<SheetProps, 'children'> {
  field: FieldProps
  submitLabel: string
  /** Keeps the spaces at the text's ends, as a password must. */
  verbatim?: boolean
  /** Gets the trimmed text. What it throws is shown beside the field. */
  onSubmit: (text: string) => Promise<Result>
  /** Called after the sheet has closed. */
  onDone?: (result: Result) => void
}

export function PromptSheet<Result>(props: Props<Result>): ReactElement {
  const { field, submitLabel, verbatim, onSubmit, onDone, ...sheet } = props
  const { defaultValue = '', ...input } = field
  const [text, setText] = useState(defaultValue)
  const [error, setError] = useState<string>()
  const [submitted, setSubmitted] = useState(false)

  async function submit(close: CloseSheet): Promise<void> {
    if (submitted) return
    setSubmitted(true)
    try {
      const result = await onSubmit(verbatim ? text : text.trim())
      close(() => onDone?.(result))
    } catch (failure) {
      setError(describeError(failure))
      setSubmitted(false)
    }
  }

  return (
    <Sheet guarded={text !== defaultValue} {...sheet}>
      {(close) => (
        <>
          <Field
            autoFocus
            selectTextOnFocus
            enterKeyHint="done"
            blurOnSubmit={false}
            {...input}
            value={text}
            error={error}
            onChangeText={(typed) => {
              setText(typed)
              setError(undefined)
            }}
            onSubmitEditing={() => void submit(close)}
          />
          <Action tall kind="filled" label={submitLabel} onPress={() => void submit(close)} />
          <Action label="Cancel" onPress={() => close(sheet.onDismiss)} />
        </>
      )}
    </Sheet>
  )
}
