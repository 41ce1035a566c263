// The navigation container, with a way back from a render error in any screen.
import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native'
import { useRef, useState, type ReactElement, type ReactNode } from 'react'
import { ErrorBoundary } from '@/components/features/stage/ErrorBoundary'
import { RecoveryScreen } from '@/components/screens/RecoveryScreen'
import { describeError } from '@/lib/errors'
import { endShow, interruptShow, resumeShow } from '@/stores/show'
import { palettes } from '@/tokens/theme'

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palettes.paper.canvas },
}

export function GuardedNavigation({ children }: { children: ReactNode }): ReactElement {
  const latestRoutes = useRef<NavigationState>(undefined)
  const [start, setStart] = useState<{ routes?: NavigationState }>({})
  const [reason, setReason] = useState<string | null>(null)

  function fail(error: unknown): void {
    interruptShow()
    setReason(describeError(error))
  }

  function recover(routes: NavigationState | undefined): void {
    if (routes) resumeShow()
    else endShow()
    latestRoutes.current = routes
    setStart({ routes })
    setReason(null)
  }

  return (
    <>
      <ErrorBoundary resetKey={start} onError={fail}>
        <NavigationContainer
          theme={THEME}
          documentTitle={{ enabled: false }}
          initialState={start.routes}
          onStateChange={(routes) => (latestRoutes.current = routes)}
        >
          {children}
        </NavigationContainer>
      </ErrorBoundary>
      {reason !== null && (
        <RecoveryScreen
          reason={reason}
          onResume={() => recover(latestRoutes.current)}
          onLeave={() => recover(undefined)}
        />
      )}
    </>
  )
}
