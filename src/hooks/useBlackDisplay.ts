// Keeps a connected display from mirroring the phone while the calling screen is mounted.
import { useLayoutEffect } from 'react'
import { outputDisplay } from '@/stores/output'

export function useBlackDisplay(wanted = true): void {
  useLayoutEffect(() => {
    if (!wanted) return
    outputDisplay.connect()
    return () => outputDisplay.disconnect()
  }, [wanted])
}
