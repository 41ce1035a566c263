// One file's import. However it ends, it leaves all of its slides or none, and no unused file.
import { repository } from '@/data/repository'
import { newFilePath, removeStoredFiles } from '@/data/stored-files'
import type { Tables } from '@/data/types'
import { describeError } from '@/lib/errors'
import { files } from '@/platform/files'
import type { PickedFile } from '@/platform/files/types'
import { picker } from '@/platform/picker'
import { whenAborted } from './abort'
import { endJob, updateJob, type ImportJob, type ImportNotice } from './state'
import type { Importer, ImportTask } from './types'
import { areWorkedOn } from './worked-on'

/** Where the files that were picked together go. */
export interface Destination {
  presentationId: string
  /** Slides go after the last of these that still exists, or else at the end. */
  anchors: string[]
}

export interface PreparedJob {
  card: ImportJob
  /** Begins after `start`, writes after `turn`, and resolves to pass the turn on. It never rejects. */
  run(start: Promise<void> | undefined, turn: Promise<void> | undefined): Promise<void>
}

const KEPT = 'The import was not cancelled, because you have already edited its slides.'

let lastId = 0

export function prepareJob(file: PickedFile, importer: Importer, to: Destination): PreparedJob {
  const id = ++lastId
  const { presentationId } = to
  const abort = new AbortController()
  const { signal } = abort
  const aborted = whenAborted(signal)
  const madeFiles: string[] = []
  const sentences: string[] = []
  let addedIds: string[] = []
  let hasCommitted = false
  let turn: Promise<void> | undefined
  let passTurn = (): void => {}

  async function cancel(): Promise<void> {
    updateJob(id, { question: null, cancel: null })
    const keep = addedIds.length > 0 && (await areWorkedOn(addedIds).catch(() => true))
    if (keep) task.notify(KEPT)
    else abort.abort()
  }

  function stopIfCancelled(): void {
    if (signal.aborted) throw new Error('The import was cancelled.')
  }

  async function waitFor(moment: Promise<void> | undefined): Promise<void> {
    await Promise.race([moment, aborted])
    stopIfCancelled()
  }

  async function write<Result>(change: (tables: Tables) => Promise<Result>): Promise<Result> {
    await task.awaitTurn()
    const result = await repository.transaction(async (tables) => {
      if (!(await tables.presentations.get(presentationId))) abort.abort()
      stopIfCancelled()
      return change(tables)
    })
    hasCommitted = true
    passTurn()
    return result
  }

  const task: ImportTask = {
    presentationId,
    signal,
    awaitTurn: () => waitFor(turn),

    progress(label, share = 0) {
      stopIfCancelled()
      updateJob(id, { progress: { label, share } })
    },

    newFile(extension) {
      stopIfCancelled()
      const path = newFilePath(extension)
      madeFiles.push(path)
      return path
    },

    async copyIn(extension) {
      task.progress('Copying…')
      const path = task.newFile(extension)
      await files.copyIn(file, path)
      if ((await files.size(path)) === null) throw new Error('This file is empty.')
      stopIfCancelled()
      return path
    },

    async ask<Answer>(question: Parameters<typeof task.ask<Answer>>[0]) {
      task.progress('Waiting for your answer')
      const answer = new Promise<Answer>((give) => updateJob(id, { question: question(give) }))
      await Promise.race([answer, aborted])
      stopIfCancelled()
      updateJob(id, { question: null })
      return answer
    },

    async addSlides(slides, document) {
      const added = await write(async (tables) => {
        const docId = document ? await tables.documents.add(document) : null
        const afterSlideId = (await tables.slides.getMany(to.anchors)).at(-1)?.id
        const rows = slides.map((slide) => ({ ...slide, docId }))
        return { docId, slideIds: await tables.slides.add({ presentationId, afterSlideId }, rows) }
      })
      addedIds = added.slideIds
      if (to.anchors.length > 0) to.anchors.push(...addedIds.slice(-1))
      stopIfCancelled()
      return added
    },

    async removeSlides() {
      await repository.slides.removeMany(addedIds)
      hasCommitted = false
    },

    commit(change) {
      updateJob(id, { cancel: null })
      return write(change)
    },

    notify: (text) => void sentences.push(text),
  }

  async function work(start: Promise<void> | undefined): Promise<ImportNotice['tone'] | null> {
    try {
      await waitFor(start)
      await importer(file, task)
    } catch (error) {
      if (!signal.aborted) throw error
    } finally {
      updateJob(id, { cancel: null })
    }
    if (!signal.aborted) return sentences.length > 0 ? 'info' : null
    await task.removeSlides()
    return null
  }

  async function removeUnusedFiles(): Promise<void> {
    const used = new Set(await repository.files.used())
    await removeStoredFiles(madeFiles.filter((path) => !used.has(path)))
  }

  async function finish(start: Promise<void> | undefined): Promise<void> {
    const tone = await work(start).catch((error: unknown) => {
      // What was said of slides that never arrived is not true.
      if (!hasCommitted) sentences.length = 0
      sentences.push(describeError(error))
      return 'error' as const
    })
    // What cannot be removed now is swept at the next start.
    await Promise.allSettled([removeUnusedFiles(), picker.release(file)])
    endJob(id, tone && { id, presentationId, fileName: file.name, text: sentences.join(' '), tone })
  }

  const progress = { label: 'Waiting…', share: 0 }
  return {
    card: { id, presentationId, fileName: file.name, progress, question: null, cancel },
    async run(start, ownTurn) {
      turn = ownTurn
      const passed = new Promise<void>((resolve) => (passTurn = resolve))
      await Promise.all([turn, Promise.race([passed, finish(start)])])
    },
  }
}
