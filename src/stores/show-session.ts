// One show from start to end: it feeds the reducer, the display and the database.
import type { Repository } from '@/data/types'
import { createShow, type ShowStart } from '@/lib/show/moves'
import { reduceShow } from '@/lib/show/reducer'
import { slideState } from '@/lib/show/slide-state'
import type { Show, ShowAction } from '@/lib/show/types'
import type { OutputDisplay } from './output-display'
import { createProgressSaver } from './show-progress'

export interface ShowSession {
  dispatch(action: ShowAction): void
  /** Resolves when the show's place has been saved. */
  end(): Promise<void>
}

interface Surroundings {
  output: OutputDisplay
  repository: Repository
  onChange: (show: Show) => void
}

export function openShowSession(
  start: ShowStart,
  { output, repository, onChange }: Surroundings,
): ShowSession {
  const progress = createProgressSaver(repository)
  const display = start.rehearsal ? null : output
  let show = createShow(start)

  function publish(): void {
    display?.render(slideState(show))
    progress.note(show)
    onChange(show)
  }

  function dispatch(action: ShowAction): void {
    const next = reduceShow(show, action)
    if (next === show) return
    show = next
    publish()
  }

  // A rehearsal holds it too, black, or the system would mirror the notes.
  output.connect()
  publish()
  const stopListening = display?.listen((event) =>
    dispatch({ action: 'display', size: event.type === 'display-added' ? event.size : null }),
  )

  return {
    dispatch,
    end() {
      stopListening?.()
      display?.render(null)
      output.disconnect()
      return progress.finish(show)
    },
  }
}
