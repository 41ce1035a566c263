// Gives the keyboard and the clicker to the show.
import { useEffect } from 'react'
import { isShowAction, keyAction, keyEvent, SHOW_KEYS } from '@/lib/input/keys'
import { keys } from '@/platform/keys'
import type { KeyPress } from '@/platform/keys/types'
import { closePanel, stopDrawing, toggleLaser, togglePanel } from '@/stores/console'
import { dispatch } from '@/stores/show'

function onKey(press: KeyPress): void {
  const action = keyAction(press)
  if (isShowAction(action)) dispatch(keyEvent(action, press.key, Date.now()))
  if (action === 'slides' || action === 'tools') togglePanel(action)
  if (action === 'laser') toggleLaser()
  if (action === 'close') {
    closePanel()
    stopDrawing()
  }
}

export function useShowKeys(): void {
  useEffect(() => keys.capture(SHOW_KEYS, onKey), [])
}
