// Opens the desktop's output window. A phone has none to open: a display is plugged in.
import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'
import { Action } from '@/components/primitives/Action'
import { displayWindow } from '@/platform/output-display'
import { reportFailure } from '@/stores/toasts'

export function OpenOutputButton({ style }: Pick<ViewProps, 'style'>): ReactElement | null {
  const { open } = displayWindow
  return (
    open && (
      <Action
        kind="filled"
        icon="monitor"
        label="Open output window"
        onPress={() => void open().catch(reportFailure('The output window did not open'))}
        style={style}
      />
    )
  )
}
