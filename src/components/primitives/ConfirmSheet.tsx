// Asks before something that cannot be undone.
import type { ReactElement } from 'react'
import { Action } from './Action'
import { Sheet, type SheetProps } from './Sheet'

interface Props extends Omit<SheetProps, 'children'> {
  confirmLabel: string
  onConfirm: () => void
}

export function ConfirmSheet({ confirmLabel, onConfirm, ...sheet }: Props): ReactElement {
  return (
    <Sheet {...sheet}>
      {(close) => (
        <>
          <Action tall kind="filled" label={confirmLabel} onPress={() => close(onConfirm)} />
          <Action label="Cancel" onPress={() => close(sheet.onDismiss)} />
        </>
      )}
    </Sheet>
  )
}
