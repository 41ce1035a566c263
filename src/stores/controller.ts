// The gesture controller's state, and what its events do to a show.
import { create } from 'zustand'
import type { ShowAction } from '@/lib/show/types'
import type { InputSource } from '@/types/input'
import { showToast } from './toasts'

/** A controller has no way to lift its pointer, so the laser goes out once it rests. */
export const LASER_REST_MS = 3000
export const DISCONNECTED = 'The gesture controller disconnected. Touch still works.'

/** It is `on` only by the presenter's choice, since until then it is also their mouse. */
export const useController = create(() => ({ connected: false, on: false }))

export function stopController(): void {
  useController.setState({ on: false })
}

export function toggleController(): void {
  const on = !useController.getState().on
  useController.setState({ on })
  if (on) showToast('The controller has the pointer. Esc gives it back.')
}

/** Feeds a source to a show. Returns the function that stops. */
export function followSource(
  source: InputSource,
  dispatch: (action: ShowAction) => void,
): () => void {
  let wasConnected = false
  let rest: ReturnType<typeof setTimeout> | undefined

  function laserOut(): void {
    clearTimeout(rest)
    dispatch({ action: 'pointEnd' })
  }

  const stop = source.listen({
    onEvent(event) {
      wasConnected = true
      dispatch(event)
      clearTimeout(rest)
      rest = setTimeout(laserOut, LASER_REST_MS)
    },
    onConnection(connected) {
      if (wasConnected && !connected) {
        laserOut()
        showToast(DISCONNECTED)
      }
      wasConnected = connected
    },
  })
  return () => {
    stop()
    laserOut()
  }
}
