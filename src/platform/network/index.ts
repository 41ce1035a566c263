// Whether the device has a connection. netinfo serves all three targets.
import NetInfo, { useNetInfo } from '@react-native-community/netinfo'

// By default netinfo probes a server of Google's, and the app contacts only the user's sites.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** True until the system says otherwise. */
export function useIsOnline(): boolean {
  return useNetInfo().isConnected !== false
}
