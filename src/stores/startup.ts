// Opens the stored presentations, once this is the only running copy of the app.
import { create } from 'zustand'
import { libraryQuery } from '@/data/queries'
import { queryClient } from '@/data/query-client'
import { repository } from '@/data/repository'
import { keepReserve } from '@/data/full-disk'
import { sweepStrayFiles } from '@/data/stored-files'
import { describeError } from '@/lib/errors'
import { becomeOnlyInstance } from '@/platform/instance'
import { picker } from '@/platform/picker'
import { resumeReading } from './import/pdf-fill-in'
import { reportFailure } from './toasts'

export type Startup =
  { status: 'opening' | 'elsewhere' | 'ready' } | { status: 'failed'; reason: string }

/** A window that has just closed may hold the database's file a moment longer than its lock. */
const PATIENCE = { retry: 4, retryDelay: 250 }
/** The sweep waits for the first screen to be drawn. */
const SWEEP_DELAY_MS = 1000

export const useStartup = create<Startup>(() => ({ status: 'opening' }))

let onlyInstance: Promise<void> | undefined

/** May be called again after a failure. */
export async function startUp(): Promise<void> {
  useStartup.setState({ status: 'opening' })
  try {
    await (onlyInstance ??= becomeOnlyInstance(() => useStartup.setState({ status: 'elsewhere' })))
    await queryClient.fetchQuery({ ...libraryQuery, ...PATIENCE })
  } catch (error) {
    return useStartup.setState({ status: 'failed', reason: describeError(error) })
  }
  useStartup.setState({ status: 'ready' })
  resumeReading().catch(reportFailure('A PDF’s titles and notes were not read'))
  setTimeout(() => {
    void Promise.all([
      sweepStrayFiles(repository),
      picker.sweep(),
      repository.documents.removeFailed(),
    ])
      .catch(reportFailure('Unused files were not cleared'))
      .then(keepReserve)
  }, SWEEP_DELAY_MS)
}
