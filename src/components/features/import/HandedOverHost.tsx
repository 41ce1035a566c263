// Offers to import a PDF that was opened from Files or Mail. A running show is never interrupted.
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useEffect, type ReactElement } from 'react'
import { ChooseDeckSheet } from '@/components/features/web/ChooseDeckSheet'
import { libraryQuery } from '@/data/queries'
import type { PickedFile } from '@/platform/files/types'
import { picker } from '@/platform/picker'
import {
  endOffer,
  importHandedOver,
  listenForFiles,
  useHandedOver,
} from '@/stores/import/handed-over'
import { useShow } from '@/stores/show'
import { reportFailure } from '@/stores/toasts'

export function HandedOverHost(): ReactElement | null {
  const file = useHandedOver(({ files }) => files[0])
  const presenting = useShow(({ show }) => show !== null)
  useEffect(() => listenForFiles(), [])
  return file && !presenting ? <Offer key={file.uri} file={file} /> : null
}

function Offer({ file }: { file: PickedFile }): ReactElement {
  const navigation = useNavigation()
  const { data: decks = [] } = useQuery(libraryQuery)

  async function accept(deckId?: string): Promise<void> {
    const presentationId = await importHandedOver(file, deckId)
    // Whatever screen was open belongs to another task, or to another deck.
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'Editor', params: { presentationId } }],
    })
  }

  return (
    <ChooseDeckSheet
      message={`Each page of ${file.name} becomes a slide.`}
      decks={decks}
      onChoose={(deck) => accept(deck?.id).catch(reportFailure('The PDF was not imported'))}
      onDismiss={() => picker.release(file).catch(reportFailure('The file’s copy was not removed'))}
      onClose={() => endOffer(file)}
    />
  )
}
