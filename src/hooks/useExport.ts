// One export at a time, for as long as its screen is open.
import { useEffect, useRef, useState } from 'react'
import { describeError } from '@/lib/errors'
import { printer } from '@/platform/printer'
import { exportDeck, type ExportResult } from '@/stores/export'
import type { Snapshot } from '@/stores/snapshots'
import { reportFailure } from '@/stores/toasts'
import type { Presentation, Slide } from '@/types/deck'
import type { Size } from '@/types/geometry'
import { useOutputAspect } from './useOutputAspect'

/** A web slide that the screen is to load and photograph. */
export interface WantedSnapshot {
  slide: Slide
  viewport: Size
  onDone(snapshot: Snapshot | null): void
  onError(error: unknown): void
}

type ExportState =
  | { phase: 'idle'; error?: string }
  | { phase: 'running'; done: number; total: number; wanted?: WantedSnapshot }
  | { phase: 'done'; result: ExportResult }

interface Export {
  state: ExportState
  start(withNotes: boolean): void
  cancel(): void
  share(result: ExportResult): void
}

export function useExport(deck: Presentation): Export {
  const [state, setState] = useState<ExportState>({ phase: 'idle' })
  const aspect = useOutputAspect(deck.outputFormat)
  const running = useRef<AbortController>(null)
  useEffect(() => () => running.current?.abort(), [])

  function share({ file }: ExportResult): void {
    printer.share(file).catch(reportFailure('The PDF was not shared'))
  }

  async function run(withNotes: boolean): Promise<void> {
    const { signal } = (running.current = new AbortController())
    const show: typeof setState = (next) => void (signal.aborted || setState(next))
    const snapshot = (slide: Slide, viewport: Size): Promise<Snapshot | null> =>
      new Promise((onDone, onError) => {
        signal.addEventListener('abort', () => onDone(null))
        show((now) => ({ ...now, wanted: { slide, viewport, onDone, onError } }))
      })
    const onProgress = (done: number, total: number): void =>
      show({ phase: 'running', done, total })

    onProgress(0, deck.slideIds.length)
    try {
      const result = await exportDeck(deck, { aspect, withNotes, signal, snapshot, onProgress })
      show({ phase: 'done', result })
      if (!signal.aborted) share(result)
    } catch (error) {
      show({ phase: 'idle', error: `The PDF was not made. ${describeError(error)}` })
    }
  }

  return {
    state,
    start: (withNotes) => void run(withNotes),
    cancel() {
      running.current?.abort()
      setState({ phase: 'idle' })
    },
    share,
  }
}
