// Gives the keyboard and the clicker to the show.
import { useEffect } from 'react'
import { isShowAction, keyAction, keyEvent, SHOW_KEYS } from '@/lib/input/keys'
import { keys } from '@/platform/keys'
import type { KeyPress } from '@/platform/keys/types'
import {
  closePanel,
  hideBar,
  stopDrawing,
  toggleLaser,
  togglePanel,
  toggleTools,
  useConsole,
} from '@/stores/console'
import { stopController } from '@/stores/controller'
import { pageStatus, usePages } from '@/stores/pages'
import { dispatch } from '@/stores/show'

function onKey(press: KeyPress): void {
  const action = keyAction(press)
  if (isShowAction(action)) dispatch(keyEvent(action, press.key, Date.now()))
  if (action === 'slides') togglePanel('slides', { byKey: true })
  if (action === 'tools') toggleTools()
  if (action === 'laser') toggleLaser()
  if (action === 'close') {
    closePanel()
    stopDrawing()
    stopController()
    hideBar()
  }
}

const TYPING_KEYS = { ...SHOW_KEYS, keys: SHOW_KEYS.whileTyping }

/** `pageId` is of the web page on stage, if there is one. */
export function useShowKeys(pageId: string | null): void {
  const typing = usePages(
    (pages) => !keys.seesPageFields && pageId !== null && pageStatus(pageId, pages).typing,
  )
  const keysToPage = useConsole((state) => state.keysToPage)
  const claim = typing || keysToPage ? TYPING_KEYS : SHOW_KEYS
  useEffect(() => keys.capture(claim, onKey), [claim])
}
