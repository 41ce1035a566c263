// PDFs that another app opened in this one, until the user has said which deck gets them.
import { create } from 'zustand'
import { repository } from '@/data/repository'
import { titleFromFileName } from '@/lib/deck/file-names'
import type { PickedFile } from '@/platform/files/types'
import { picker } from '@/platform/picker'
import { importPdf } from './pdf'
import { queueImports } from './queue'

export const useHandedOver = create<{ files: PickedFile[] }>(() => ({ files: [] }))

/** Returns the function that stops listening. */
export function listenForFiles(): () => void {
  return picker.onHandedOver((file) =>
    useHandedOver.setState(({ files }) => ({
      files: files.some(({ uri }) => uri === file.uri) ? files : [...files, file],
    })),
  )
}

export function endOffer(file: PickedFile): void {
  useHandedOver.setState(({ files }) => ({ files: files.filter((other) => other !== file) }))
}

/** Starts the import, into a new deck if none is given. Gives the deck's id. */
export async function importHandedOver(file: PickedFile, deckId?: string): Promise<string> {
  const presentationId =
    deckId ?? (await repository.presentations.create(titleFromFileName(file.name)))
  queueImports([file], importPdf, { presentationId })
  return presentationId
}
