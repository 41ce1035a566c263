// Holds the app back until its stored presentations are open, and says why when they are not.
import type { ReactNode } from 'react'
import { Action } from '@/components/primitives/Action'
import { Notice } from '@/components/primitives/Notice'
import { startUp, useStartup } from '@/stores/startup'

export function StoreGate({ children }: { children: ReactNode }): ReactNode {
  const startup = useStartup()
  switch (startup.status) {
    case 'opening':
      return null
    case 'elsewhere':
      return (
        <Notice
          icon="copy"
          title="Already open in another window"
          message="Go on in that window, or close it and this one will take over."
        />
      )
    case 'failed':
      return (
        <Notice
          icon="hard-drive"
          title="Your presentations could not be opened"
          message={`Nothing has been changed or deleted. ${startup.reason}`}
        >
          <Action
            kind="filled"
            label="Try again"
            icon="refresh-cw"
            onPress={() => void startUp()}
          />
        </Notice>
      )
    case 'ready':
      return children
  }
}
