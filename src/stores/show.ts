// The running show. Every input and report goes through `dispatch`.
import { create } from 'zustand'
import { repository } from '@/data/repository'
import type { ShowStart } from '@/lib/show/moves'
import type { Show, ShowAction } from '@/lib/show/types'
import { laserPoint } from './laser'
import { outputDisplay } from './output'
import { actOnPage, retryOnEntry, watchPages } from './show-pages'
import { openShowSession, type ShowSession } from './show-session'

interface ShowStore {
  show: Show | null
  /** The phone's screens failed to render. The show waits behind a black output. */
  interrupted: boolean
}

export const useShow = create<ShowStore>(() => ({ show: null, interrupted: false }))

let session: ShowSession | null = null

export function startShow(start: ShowStart): void {
  endShow()
  session = openShowSession(start, {
    output: outputDisplay,
    repository,
    onChange(show) {
      const before = useShow.getState().show
      useShow.setState({ show })
      retryOnEntry(before, show)
    },
  })
}

export function endShow(): void {
  void session?.end()
  session = null
  laserPoint.set(null)
  useShow.setState({ show: null, interrupted: false })
}

/** Keeps the show, and its hold on the display, when the screen that ran it is lost. */
export function interruptShow(): void {
  if (session) useShow.setState({ interrupted: true })
}

export function resumeShow(): void {
  useShow.setState({ interrupted: false })
}

export function dispatch(event: ShowAction): void {
  const { show } = useShow.getState()
  if (!show) return
  if (event.action === 'point') return laserPoint.set({ x: event.x, y: event.y })
  if (event.action === 'pointEnd' || event.action === 'laser') laserPoint.set(null)
  if (!actOnPage(show, event)) session?.dispatch(event)
}

watchPages(dispatch)
