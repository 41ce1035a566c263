// For what the system takes away from an app in the background, and does not give back.
import { useEffect, useEffectEvent } from 'react'
import { AppState } from 'react-native'

export function useOnForeground(listener: () => void): void {
  const onReturn = useEffectEvent(listener)
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onReturn()
    })
    return () => subscription.remove()
  }, [])
}
