// Keeps the screen on while the calling screen is mounted.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { useEffect, useState } from 'react'
import { reportFailure } from '@/stores/toasts'
import { useOnForeground } from './useOnForeground'

export function useScreenAwake(): void {
  // A browser drops its lock whenever the window is hidden.
  const [returns, setReturns] = useState(0)
  useOnForeground(() => setReturns(returns + 1))

  useEffect(() => {
    const tag = `show ${returns}`
    const awake = activateKeepAwakeAsync(tag).then(
      () => true,
      reportFailure('The screen may go to sleep'),
    )
    return () => void awake.then((isOn) => isOn && deactivateKeepAwake(tag))
  }, [returns])
}
