// Stops a screen from being left by a back button or gesture, until it leaves by itself.
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'

/** While `guarded`, going back calls `onAttempt` instead. Returns the function that does leave. */
export function useGuardedExit(guarded: boolean, onAttempt: () => void): () => void {
  const navigation = useNavigation()
  const leaving = useRef(false)
  usePreventRemove(guarded, ({ data }) =>
    leaving.current ? navigation.dispatch(data.action) : onAttempt(),
  )
  return () => {
    // A second press must not also leave the screen beneath.
    if (leaving.current) return
    leaving.current = true
    navigation.goBack()
  }
}
