// The providers around the routes.
import { QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { HandedOverHost } from '@/components/features/import/HandedOverHost'
import { OutputHost } from '@/components/features/stage/OutputHost'
import { PageDialogHost } from '@/components/features/web/PageDialogHost'
import { LayerHost } from '@/components/primitives/Layer'
import { ToastHost } from '@/components/primitives/ToastHost'
import { queryClient } from '@/data/query-client'
import { workshop } from '@/platform/workshop'
import { startUp } from '@/stores/startup'
import { fontFiles } from '@/tokens/fonts'
import { GuardedNavigation } from './GuardedNavigation'
import { Routes } from './Routes'
import { StoreGate } from './StoreGate'

export function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(fontFiles)
  useEffect(() => void startUp(), [])
  if (!fontsLoaded && !fontError) return null
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="dark" />
            <StoreGate>
              <GuardedNavigation>
                <LayerHost>
                  <Routes />
                  <HandedOverHost />
                </LayerHost>
                <PageDialogHost />
              </GuardedNavigation>
              <OutputHost />
              <workshop.Host />
            </StoreGate>
            <ToastHost />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
