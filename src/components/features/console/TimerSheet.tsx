// Resets the timer and sets the length of the talk.
import { useState, type ReactElement } from 'react'
import { Action } from '@/components/primitives/Action'
import { Field } from '@/components/primitives/Field'
import { Sheet } from '@/components/primitives/Sheet'
import { parseTalkMinutes } from '@/lib/console/words'
import { describeError } from '@/lib/errors'
import { closePanel } from '@/stores/console'
import { dispatch } from '@/stores/show'

export function TimerSheet({ talkMinutes }: { talkMinutes: number | null }): ReactElement {
  const [error, setError] = useState<string>()

  function setLength(text: string): void {
    try {
      dispatch({ action: 'talkLength', minutes: parseTalkMinutes(text.trim()) })
      setError(undefined)
    } catch (fault) {
      setError(describeError(fault))
    }
  }

  return (
    <Sheet title="Timer" onClose={closePanel}>
      {(close) => (
        <>
          <Field
            label="Talk length in minutes"
            hint="The timer turns amber when you fall behind, and red when time is up."
            placeholder="None"
            inputMode="numeric"
            selectTextOnFocus
            defaultValue={talkMinutes?.toString()}
            error={error}
            onChangeText={setLength}
            onSubmitEditing={() => !error && close()}
          />
          <Action
            label="Reset timer"
            icon="rotate-ccw"
            onPress={() => {
              dispatch({ action: 'timerReset', at: Date.now() })
              close()
            }}
          />
          <Action tall kind="filled" label="Done" onPress={() => close()} />
        </>
      )}
    </Sheet>
  )
}
